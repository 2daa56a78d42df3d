import { isDiallable } from '../contactLinks';
import type { FieldReader } from '../form';
import { limits } from '../limits';
import type { Contact, VehicleDetails } from '../records/customer';
import { Refusal } from '../refusal';
import { normalizeRegistration } from '../search';
import { readLine, required } from '../text';

export type ContactForm = Record<keyof Contact, string>;

export const contactFormOf = (contact?: Partial<Contact>): ContactForm => ({
  name: contact?.name ?? '',
  phone: contact?.phone ?? '',
  email: contact?.email ?? '',
});

function readPhone(typed: string): string | null {
  const phone = readLine(typed, limits.name);
  if (phone && !isDiallable(phone)) throw new Refusal('notAPhone');
  return phone;
}

function readEmail(typed: string): string | null {
  const email = readLine(typed, limits.name);
  if (email && !/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email)) throw new Refusal('notAnEmail');
  return email;
}

export const readContact = (field: FieldReader, form: ContactForm): Contact => ({
  name: field('name', () => required(readLine(form.name, limits.name)), ''),
  ...readPhoneAndEmail(field, form),
});

export const readPhoneAndEmail = (
  field: FieldReader,
  form: ContactForm,
): Omit<Contact, 'name'> => ({
  phone: field('phone', () => readPhone(form.phone), null),
  email: field('email', () => readEmail(form.email), null),
});

export type VehicleForm = Record<'plate' | 'make' | 'model', string> &
  Pick<VehicleDetails, 'vehicleClass'>;

export const vehicleFormOf = (vehicle?: Partial<VehicleDetails>): VehicleForm => ({
  plate: vehicle?.plate ?? '',
  make: vehicle?.make ?? '',
  model: vehicle?.model ?? '',
  vehicleClass: vehicle?.vehicleClass ?? 'car',
});

function readPlate(typed: string): string {
  const plate = required(readLine(typed.toUpperCase(), limits.registration));
  // Normalizing spells out a symbol such as ™, so the result has to fit too.
  if (!readLine(normalizeRegistration(plate), limits.registration))
    throw new Refusal('notARegistration');
  return plate;
}

export function readVehicle(field: FieldReader, form: VehicleForm): VehicleDetails {
  const plate = field('plate', () => readPlate(form.plate), '');
  return {
    plate,
    registration: normalizeRegistration(plate),
    make: field('make', () => readLine(form.make, limits.name), null),
    model: field('model', () => readLine(form.model, limits.name), null),
    vehicleClass: form.vehicleClass,
  };
}
