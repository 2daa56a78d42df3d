import { readForm } from './form';
import {
  convert,
  readValue,
  unitTypedIn,
  type Quantity,
  type Reading,
  type Unit,
} from './readings';

/** A reading while it is being entered. The unit toggle moves `shownIn`, and leaves the rest. */
export interface ReadingField<Q extends Quantity = Quantity> {
  text: string;
  unit: Unit<Q>;
  shownIn: Unit<Q>;
}

export const readingField = <Q extends Quantity>(
  reading: Reading<Q> | null,
  shownIn: Unit<Q>,
): ReadingField<Q> => ({ text: reading?.value ?? '', unit: reading?.unit ?? shownIn, shownIn });

/** The field's reading, or null while it is blank or invalid. */
export function readingIn<Q extends Quantity>({ text, unit }: ReadingField<Q>): Reading<Q> | null {
  const { value } = readForm((field) => field('text', () => readValue(text, unit), null));
  return value === null ? null : { value, unit };
}

export function typeInto<Q extends Quantity>(
  quantity: Q,
  field: ReadingField<Q>,
  text: string,
): ReadingField<Q> {
  const unit = unitTypedIn(quantity, text) ?? field.shownIn;
  return { text, unit, shownIn: unit };
}

/** Text that is no reading has nothing to convert, so there the toggle corrects its unit. */
export const showIn = <Q extends Quantity>(
  field: ReadingField<Q>,
  unit: Unit<Q>,
): ReadingField<Q> => ({
  text: field.text,
  unit: readingIn(field) ? field.unit : unit,
  shownIn: unit,
});

export function shownText<Q extends Quantity>(field: ReadingField<Q>): string {
  const reading = field.shownIn === field.unit ? null : readingIn(field);
  return reading ? convert(reading, field.shownIn).value : field.text;
}
