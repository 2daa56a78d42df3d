import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Region } from './region';

const patterns = {
  long: { UK: 'd MMMM yyyy', US: 'MMMM d, yyyy' },
  medium: { UK: 'd MMM yyyy', US: 'MMM d, yyyy' },
  short: { UK: 'd MMM', US: 'MMM d' },
} satisfies Record<string, Record<Region, string>>;

/** An instant, or a calendar day such as "2026-07-01", which is the same day in every time zone. */
export type Moment = Date | string;

const local = (moment: Moment): Date => (typeof moment === 'string' ? parseISO(moment) : moment);

/** Spells the month, since 1/7 means different days on the two sides of the Atlantic. */
export const formatDate = (moment: Moment, region: Region, style: keyof typeof patterns): string =>
  format(local(moment), patterns[style][region]);

export const localDay = (moment: Moment): string => format(local(moment), 'yyyy-MM-dd');

export const dayAfter = (day: string, days: number): string => localDay(addDays(local(day), days));
