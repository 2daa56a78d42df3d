import * as z from 'zod';
import { limits } from '../domain/limits';
import { instant } from '../domain/records/fields';
import { sheetNumber } from '../domain/records/job';
import { Refusal } from '../domain/refusal';
import { recordSchemas, type RecordTable } from '../storage/schema';

export const formatVersion = 1;

/** The members of the file's one object that are not lists. */
export const headerSchema = z.object({
  formatVersion: z.literal(formatVersion),
  createdAt: instant,
  rulesVersion: z.string(),
  lastSheetNumber: sheetNumber.or(z.literal(0)),
  profile: recordSchemas.profile,
});
export type Header = z.infer<typeof headerSchema>;

/** The file's lists of records, and the table of each. */
export const recordLists = new Map<string, RecordTable>([
  ['customers', 'customer'],
  ['vehicles', 'vehicle'],
  ['jobs', 'job'],
  ['corners', 'corner'],
  ['photos', 'photo'],
  ['payments', 'payment'],
]);

export const mediaList = 'media';

export const recordTooLarge = (what: string): Refusal =>
  new Refusal('backupRecordTooLarge', { what, max: limits.backupRecordBytes / 2 ** 20 });

/** The writer and the reader both pass each record through this, so they cannot disagree. */
export function validated<T>(schema: z.ZodType<T>, value: unknown, where: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const what = [where, ...(issue?.path ?? [])].filter((part) => part !== '').join('.');
  throw new Refusal(issue?.message === 'unsafePath' ? 'backupUnsafePath' : 'backupBadValue', {
    what,
  });
}
