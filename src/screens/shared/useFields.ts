import { useEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { firstProblem, type Problems } from '../../domain/form';
import type { Problem } from '../../domain/refusal';
import { problemText } from '../../i18n/problemText';
import type { FieldProps } from '../../ui/Field';
import type { Scroller } from '../../ui/Screen';
import type { Fault } from './routes';
import { useWords } from './words';

/** These only mean that typing is not over, so they wait until the form is submitted. */
const unfinished: Problem['code'][] = [
  'required',
  'chooseAction',
  'chooseState',
  'notAnEmail',
  'notAPhone',
  'aboveZero',
];

export interface Fields {
  /** For the form's `Body`. */
  scroller: RefObject<Scroller | null>;
  error(name: string): string | undefined;
  bind(name: string): Pick<FieldProps, 'error' | 'ref'>;
  /** Whether the form is free of problems. If not, shows them all and goes to the first. */
  check(): boolean;
}

/** Puts each of a form's problems beside its field. `reminders` show alike, and stop nothing. */
export function useFields(problems: Problems, fault?: Fault, reminders: Problems = {}): Fields {
  const t = useWords();
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const scroller = useRef<Scroller>(null);
  const [submitted, setSubmitted] = useState(false);
  useEffect(() => inputs.get(fault?.field ?? '')?.focus(), [inputs, fault]);

  function error(name: string): string | undefined {
    const problem = problems[name] ?? reminders[name];
    return problem && (submitted || fault || !unfinished.includes(problem.code))
      ? problemText(t, problem)
      : undefined;
  }

  return {
    scroller,
    error,
    bind: (name) => ({ error: error(name), ref: (input) => void inputs.set(name, input) }),
    check() {
      const first = firstProblem(problems);
      if (!first) return true;
      setSubmitted(true);
      inputs.get(first.field)?.focus();
      // On a phone the field may have kept the focus, and then focusing it scrolls nothing.
      scroller.current?.assureFocusedInputVisible();
      return false;
    },
  };
}
