import { isBelow, type Reading } from './readings';
import type { Place } from './records/fields';
import type { ThresholdRule } from './records/thresholdRule';

export type Outcome = 'atOrAbove' | 'below' | 'noFigure';

export const figureOf = ({ value, unit }: ThresholdRule): Reading<'tread'> | null =>
  value === null ? null : { value, unit };

export function compareTread(tread: Reading<'tread'>, rule: ThresholdRule): Outcome {
  const figure = figureOf(rule);
  if (!figure) return 'noFigure';
  return isBelow(tread, figure) ? 'below' : 'atOrAbove';
}

/** The rule that a job is judged against: its own copy if it has one, and else the table's. */
export function ruleFor(
  job: Place & { thresholdSnapshot?: ThresholdRule | null },
  rules: ThresholdRule[],
): ThresholdRule {
  const rule =
    job.thresholdSnapshot ??
    rules.find(({ region, usState }) => region === job.region && usState === job.usState);
  if (!rule) throw new Error(`The threshold table has no rule for ${job.usState ?? job.region}`);
  return rule;
}
