import { Refusal, type Problem } from './refusal';

/** Problems by field name, in the order that the fields were read. */
export type Problems = Partial<Record<string, Problem>>;

export interface FormResult<T> {
  value: T;
  problems: Problems;
}

/** Reads one field. If `read` refuses, the problem is noted and the field counts as `blank`. */
export type FieldReader = <V>(name: string, read: () => V, blank: V) => V;

export function readForm<T>(readFields: (field: FieldReader) => T): FormResult<T> {
  const problems: Problems = {};
  const value = readFields((name, read, blank) => {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems[name] = error.problem;
      return blank;
    }
  });
  return { value, problems };
}

export function firstProblem(problems: Problems): { field: string; problem: Problem } | null {
  const [field, problem] = Object.entries(problems)[0] ?? [];
  return field && problem ? { field, problem } : null;
}
