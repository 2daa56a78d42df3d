import { useState } from 'react';
import { readForm, type FieldReader } from '../../domain/form';
import type { FieldProps } from '../../ui/Field';
import { useNav } from './routes';
import { useAction, type Action } from './useAction';
import { useFields, type Fields } from './useFields';
import { useLeaveGuard } from './useLeaveGuard';
import { useWords } from './words';

/** What a group of fields needs from whichever form it stands in. */
export interface FormPart<Values> {
  values: Values;
  change(changes: Partial<Values>): void;
  fields: Fields;
}

type TextKey<Values> = { [K in keyof Values]: string extends Values[K] ? K : never }[keyof Values] &
  string;

/** Wires a `Field` to one text of a form. `name` is what the form's reader calls it. */
export const textField = <Values>(
  { values, change, fields }: FormPart<Values>,
  key: TextKey<Values>,
  name: string = key,
): Pick<FieldProps, 'value' | 'onChangeText' | 'error' | 'ref'> => ({
  value: values[key] as string,
  onChangeText: (text) => change({ [key]: text } as Partial<Values>),
  ...fields.bind(name),
});

interface Options<Values, Result, Saved> {
  initial: Values;
  read(field: FieldReader, values: Values): Result;
  save(result: Result): Promise<Saved>;
  /** Where to go once saved, if not back. */
  leave?(saved: Saved): void;
  failureTitle?: string;
}

/** A screen's form that is stored by its main button, and not as it is typed. */
export function useForm<Values, Result, Saved>({
  initial,
  read,
  save,
  leave,
  failureTitle,
}: Options<Values, Result, Saved>): FormPart<Values> & { result: Result; submit: Action<[]> } {
  const t = useWords();
  const nav = useNav();
  const [opened] = useState(initial);
  const [values, setValues] = useState(initial);
  const { value, problems } = readForm((field) => read(field, values));
  const fields = useFields(problems);
  const release = useLeaveGuard(JSON.stringify(values) !== JSON.stringify(opened));
  const submit = useAction(
    async () => {
      // A screen that is sliding away can still be tapped.
      if (!nav.isFocused() || !fields.check()) return;
      const saved = await save(value);
      release();
      if (leave) leave(saved);
      else nav.goBack();
    },
    failureTitle ?? t('common.notSaved'),
  );
  return {
    values,
    change: (changes) => setValues((old) => ({ ...old, ...changes })),
    fields,
    result: value,
    submit,
  };
}
