import { Refusal, type Problem } from '../domain/refusal';
import type { Words } from './words';

export const problemText = (t: Words, { code, values }: Problem): string =>
  t(`problem.${code}`, { replace: values });

/** What to tell the fitter about anything that was thrown. */
export const errorText = (t: Words, error: unknown): string =>
  error instanceof Refusal ? problemText(t, error.problem) : t('common.unexpected');
