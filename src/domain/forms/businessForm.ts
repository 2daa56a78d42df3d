import type { FieldReader } from '../form';
import { limits } from '../limits';
import type { Place } from '../records/fields';
import type { Business } from '../records/profile';
import { Refusal } from '../refusal';
import { readLine, readLines } from '../text';
import { contactFormOf, readPhoneAndEmail } from './customerForm';

export type BusinessText = Omit<Business, 'logoPath' | 'signaturePath'>;
export type BusinessForm = Record<keyof BusinessText, string>;

export const businessFormOf = (business: BusinessText): BusinessForm => ({
  ...contactFormOf(business),
  address: business.address ?? '',
  taxNumber: business.taxNumber ?? '',
  footer: business.footer ?? '',
});

/** May be blank, so that nothing stands between a new fitter and their first job. */
export const readBusinessName = (field: FieldReader, typed: string): string =>
  field('name', () => readLine(typed, limits.name), null) ?? '';

export const readBusiness = (field: FieldReader, form: BusinessForm): BusinessText => ({
  name: readBusinessName(field, form.name),
  address: field('address', () => readLines(form.address, limits.address), null),
  ...readPhoneAndEmail(field, form),
  taxNumber: field('taxNumber', () => readLine(form.taxNumber, limits.name), null),
  footer: field('footer', () => readLines(form.footer, limits.note), null),
});

export function readPlace(field: FieldReader, { region, usState }: Place): Place {
  const chosenState = (): string => {
    if (!usState) throw new Refusal('chooseState');
    return usState;
  };
  return { region, usState: region === 'US' ? field('usState', chosenState, null) : null };
}
