import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { sum } from './money';
import type { FinishedJob } from './records/job';
import { currencies, type Currency } from './region';

export const takingsWindows = ['month', 'last30', 'last7'] as const;
export type TakingsWindow = (typeof takingsWindows)[number];

/** Whole local days, as their first and last instants. */
export interface Period {
  start: string;
  end: string;
}

const between = (start: Date, end: Date): Period => ({
  start: start.toISOString(),
  end: end.toISOString(),
});

export function periodOf(kind: TakingsWindow, now: Date, monthsBack: number = 0): Period {
  if (kind === 'month') {
    const month = addMonths(now, -monthsBack);
    return between(startOfMonth(month), endOfMonth(month));
  }
  return between(startOfDay(addDays(now, kind === 'last30' ? -29 : -6)), endOfDay(now));
}

export interface Sale {
  takingsAt: string;
  price: number;
  currency: Currency;
}

export interface LedgerEntry
  extends Sale, Pick<FinishedJob, 'sheetNumber' | 'frozen' | 'breakdown' | 'orderReference'> {
  paid: number;
  owed: number | null;
}

export interface Takings {
  currency: Currency;
  total: number;
  jobs: number;
  /** One total for each day of the period. */
  days: number[];
}

/** One entry for each currency that has a sale: pounds and dollars are never added. */
export function addUpTakings(sales: Sale[], period: Period): Takings[] {
  const days = eachDayOfInterval(period).map((day) => between(day, endOfDay(day)));
  const total = (some: Sale[]): number => sum(some.map((sale) => sale.price));
  return currencies.flatMap((currency) => {
    const own = sales.filter((sale) => sale.currency === currency);
    const on = ({ start, end }: Period): number =>
      total(own.filter(({ takingsAt }) => takingsAt >= start && takingsAt <= end));
    return own.length
      ? [{ currency, total: total(own), jobs: own.length, days: days.map(on) }]
      : [];
  });
}
