import { formatSheetNumber } from '../domain/labels';
import type { FinishedJob, JobDetail } from '../domain/records/job';
import { normalizeRegistration } from '../domain/search';
import { joinPresent } from '../domain/text';

/** All that a sheet is made from, but for the bytes of its media. */
export type SheetRecord = Pick<JobDetail<FinishedJob>, 'job' | 'corners' | 'photos'>;

export function mediaOnSheet({ job, photos }: SheetRecord): string[] {
  const { logoPath, signaturePath } = job.frozen.business;
  const names = [
    job.customerSignaturePath,
    logoPath,
    signaturePath,
    ...photos.map(({ path }) => path),
  ];
  return names.filter((name) => name !== null);
}

/** Unique by its sheet number, and made only of characters that every file system and mailer takes. */
export function sheetFileName({ sheetNumber, frozen }: FinishedJob): string {
  const plate = normalizeRegistration(frozen.vehicle.plate).replace(/[^A-Z\d]/g, '');
  return `${joinPresent(['Job-sheet', formatSheetNumber(sheetNumber), plate, frozen.localDate], '-')}.pdf`;
}
