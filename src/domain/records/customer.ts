import * as z from 'zod';
import { limits } from '../limits';
import { id, instant, name, orNull, text } from './fields';

export const contactSchema = z.object({
  name: name.min(1),
  phone: orNull(name),
  email: orNull(name),
});
export type Contact = z.infer<typeof contactSchema>;

export const customerSchema = z.object({ id, ...contactSchema.shape, createdAt: instant });
export type Customer = z.infer<typeof customerSchema>;

export const vehicleLabelSchema = z.object({
  /** The registration with the spacing that was typed. */
  plate: text(limits.registration).min(1),
  make: orNull(name),
  model: orNull(name),
});
export type VehicleLabel = z.infer<typeof vehicleLabelSchema>;

export const vehicleSchema = z.object({
  id,
  customerId: id,
  /** Upper case, without spaces or punctuation. */
  registration: name.min(1),
  ...vehicleLabelSchema.shape,
  vehicleClass: z.enum(['car', 'excluded']),
});
export type Vehicle = z.infer<typeof vehicleSchema>;
export type VehicleDetails = Omit<Vehicle, 'id' | 'customerId'>;
