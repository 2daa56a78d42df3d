import { formatReading, type Reading } from '../domain/readings';
import type { ThresholdRule } from '../domain/records/thresholdRule';
import { compareTread, figureOf } from '../domain/thresholds';
import { stateName } from '../domain/usStates';
import type { Words } from './words';

function outcome(t: Words, tread: Reading<'tread'>, rule: ThresholdRule): string {
  const figure = figureOf(rule);
  return t(`threshold.outcome.${compareTread(tread, rule)}`, {
    figure: figure && formatReading(figure),
  });
}

function whose(t: Words, { usState, value }: ThresholdRule): string {
  const state = stateName(usState);
  if (!state) return t('threshold.namedForUk');
  return value === null ? `(${state})` : t('threshold.namedForState', { state });
}

/** The line under the tread field. It quotes the reading as typed, so it cannot contradict itself. */
export const comparisonLine = (t: Words, tread: Reading<'tread'>, rule: ThresholdRule): string =>
  t('threshold.line', {
    reading: formatReading(tread),
    outcome: outcome(t, tread, rule),
    whose: whose(t, rule),
  });

/** For the sheet, which prints the reading above it and the threshold in full below. */
export const briefComparison = (t: Words, tread: Reading<'tread'>, rule: ThresholdRule): string =>
  t('threshold.brief', { outcome: outcome(t, tread, rule) });
