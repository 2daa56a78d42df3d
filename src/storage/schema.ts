import type { GeneratedAlways, Kysely } from 'kysely';
import type * as z from 'zod';
import { cornerSchema } from '../domain/records/corner';
import { customerSchema, vehicleSchema } from '../domain/records/customer';
import { jobSchema } from '../domain/records/job';
import { paymentSchema } from '../domain/records/payment';
import { photoSchema } from '../domain/records/photo';
import { profileSchema } from '../domain/records/profile';
import type { Currency } from '../domain/region';

/** The tables that hold the fitter's records. Each field of a record is a column of that name. */
export const recordSchemas = {
  profile: profileSchema,
  customer: customerSchema,
  vehicle: vehicleSchema,
  job: jobSchema,
  corner: cornerSchema,
  photo: photoSchema,
  payment: paymentSchema,
};

export type RecordTable = keyof typeof recordSchemas;
export type Records = { [T in RecordTable]: z.infer<(typeof recordSchemas)[T]> };

export const recordTables = Object.keys(recordSchemas) as RecordTable[];

export const fieldsOf = <T extends RecordTable>(table: T): (keyof Records[T] & string)[] =>
  Object.keys(recordSchemas[table].shape) as (keyof Records[T] & string)[];

/** Columns and aliases that hold JSON text, and are read back as values. */
export const jsonColumns = [
  'units',
  'tax',
  'thresholdSnapshot',
  'odometer',
  'breakdown',
  'frozen',
  'form',
  'vehicles',
];

export interface Schema extends Records {
  customer: Records['customer'] & { searchName: string };
  vehicle: Records['vehicle'] & { searchPlate: GeneratedAlways<string> };
  job: Records['job'] & { listedAt: GeneratedAlways<string> };
  book: { lastSheetNumber: number; mediaFolder: string };
  owing: { jobId: string; amount: number; currency: Currency; listedAt: string };
  looseMedia: { path: string };
}

export type Db = Kysely<Schema>;
