import * as z from 'zod';
import { limits } from '../limits';
import { regions } from '../region';
import { fitsLength } from '../text';
import { stateName } from '../usStates';

export const id = z.guid();

/** Always in UTC with milliseconds, so that instants sort as text. */
export const instant = z.iso
  .datetime({ offset: true })
  .transform((value) => new Date(value).toISOString());

export const calendarDay = z.iso.date();

export const decimal = z.string().regex(/^\d{1,7}(\.\d{1,4})?$/, { abort: true });

export const money = z.int().min(0).max(limits.price);

/** The generated name of a media file. It cannot lead out of the media folder. */
export const mediaName = z.string().regex(/^[a-z0-9][a-z0-9-]{0,63}\.(jpg|json)$/, 'unsafePath');

export const text = (max: number): z.ZodString =>
  z.string().refine((value) => fitsLength(value, max) && !value.includes('\0'));

export const name = text(limits.name);

export const orNull = <T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> =>
  schema.nullable().default(null);

export const place = z.object({
  region: z.enum(regions),
  usState: orNull(z.string().refine(stateName)),
});
export type Place = z.infer<typeof place>;

export const isWholePlace = ({ region, usState }: Place): boolean =>
  (region === 'US') === (usState !== null);
