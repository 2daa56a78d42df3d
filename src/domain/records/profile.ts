import * as z from 'zod';
import { limits } from '../limits';
import { quantities, unitsOf, usualUnits } from '../readings';
import { taxSchema } from './breakdown';
import { instant, isWholePlace, mediaName, name, orNull, place, text, type Place } from './fields';

/** What a sheet prints about the business. */
export const businessSchema = z.object({
  name,
  address: orNull(text(limits.address)),
  phone: orNull(name),
  email: orNull(name),
  taxNumber: orNull(name),
  footer: orNull(text(limits.note)),
  logoPath: orNull(mediaName),
  signaturePath: orNull(mediaName),
});
export type Business = z.infer<typeof businessSchema>;

export const profileSchema = z
  .object({
    ...businessSchema.shape,
    ...place.shape,
    units: z.object({
      tread: z.enum(unitsOf.tread),
      pressure: z.enum(unitsOf.pressure),
      torque: z.enum(unitsOf.torque),
    }),
    /** What a new price breakdown starts with. */
    tax: orNull(taxSchema),
    /** Jobs from this moment on are owed until paid. Null while payments are switched off. */
    paymentsSince: orNull(instant),
  })
  .refine(isWholePlace, { path: ['usState'] });
export type Profile = z.infer<typeof profileSchema>;

/** A new country does not inherit the old one's tax, nor units that were only its usual ones. */
export function movedTo(profile: Profile, { region, usState }: Place): Partial<Profile> {
  if (region === profile.region) return { usState };
  const wereUsual = quantities.every((it) => profile.units[it] === usualUnits[profile.region][it]);
  return { region, usState, tax: null, units: wereUsual ? usualUnits[region] : profile.units };
}
