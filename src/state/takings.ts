import { takingsCsv } from '../csv/takingsCsv';
import { localDay } from '../domain/dates';
import type { Period, Takings } from '../domain/takings';
import { wordsFor } from '../i18n/words';
import type { FilePath } from '../ports';
import { totalOwed, type Total } from '../storage/owing';
import { ledgerOf, takingsIn } from '../storage/takings';
import { useBook, usePorts, useProfile } from './context';
import { useRead, type Read } from './reads';

/** Carries its own period, so that the dates on screen always belong to the figures beside them. */
export interface TakingsSummary {
  period: Period;
  takings: Takings[];
  owed: Total[];
}

export const useTakings = (period: Period): Read<TakingsSummary> =>
  useRead(['takings', period], async ({ db }) => ({
    period,
    takings: await takingsIn(db, period),
    owed: await totalOwed(db, period),
  }));

export function useShareCsv(): (period: Period) => Promise<void> {
  const { db, files } = useBook();
  const { sharing } = usePorts();
  const { region, paymentsSince } = useProfile();
  return async (period) => {
    const path: FilePath = `cache/takings-${localDay(period.start)}-to-${localDay(period.end)}.csv`;
    await files.write(
      path,
      takingsCsv(wordsFor(region), await ledgerOf(db, period), paymentsSince !== null),
    );
    await sharing.share(path, 'text/csv');
  };
}
