import { useEffect, useMemo } from 'react';
import type { FilePath } from '../ports';
import { unprintableIn } from '../sheet/printable';
import type { SheetRecord } from '../sheet/sheetFiles';
import { useBook, useProfile, useSession } from './context';
import { useOpenJob } from './openJob';
import { useReadOnce, type Read } from './reads';
import { preloadSheetMaker, writeSheetFile } from './sheetFile';

interface Sheet {
  file: Read<FilePath>;
  share(): Promise<void>;
  print(): Promise<void>;
}

export function useSheet(record: SheetRecord): Sheet {
  const { ports, queries } = useSession();
  const book = useBook();
  const query = { queryKey: ['sheet', record.job.id], queryFn: () => writeSheetFile(book, record) };
  // A tap that comes before the file is ready waits for it.
  const path = (): Promise<FilePath> => queries.fetchQuery(query);
  return {
    file: useReadOnce(query.queryKey, query.queryFn),
    async share() {
      const outcome = await ports.sharing.share(await path(), 'application/pdf');
      if (outcome === 'shared') ports.analytics.capture('sheet_shared');
    },
    print: async () => ports.sharing.print(await path()),
  };
}

/** Loads the sheet's code while the customer reads. If that fails, making the sheet will say so. */
export function usePreloadedSheetMaker(): void {
  useEffect(() => void preloadSheetMaker().catch(() => undefined), []);
}

/** The characters of the open draft that its sheet will not be able to print. */
export function useUnprintable(): string[] {
  const profile = useProfile();
  const { job, customer, vehicle, corners } = useOpenJob(({ detail }) => detail);
  const signerName = useOpenJob(({ form }) => form.signerName);
  return useMemo(
    () => unprintableIn([customer, vehicle, corners, { ...job, signerName, form: null }, profile]),
    [job, customer, vehicle, corners, signerName, profile],
  );
}
