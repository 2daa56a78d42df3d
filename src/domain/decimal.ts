import { Refusal } from './refusal';

/** A number of zero or more in plain digits, such as "1.50". Text, so that nothing is rounded. */
export type Decimal = string;

const grouped = /^[1-9]\d{0,2}([,. ])\d{3}(\1\d{3})*$/;

/**
 * Reads a number as people type it, or null if blank. A comma before one or two last digits is a
 * decimal mark; before three, it marks thousands.
 */
export function readDecimal(typed: string, maxPlaces: number): Decimal | null {
  const text = typed.normalize('NFKC').trim();
  if (!text) return null;
  if (/^[-−–]\s*[\d.,]/.test(text)) throw new Refusal('negative');
  if (!/^[\d., ]+$/.test(text) || !/\d/.test(text)) throw new Refusal('notANumber');

  const [whole = '', fraction = '', ...extra] = text.split(/,\d{0,2}$/.test(text) ? ',' : '.');
  if (extra.length > 0) throw new Refusal('twoDecimalMarks');
  if (/\D/.test(fraction) || (/\D/.test(whole) && !grouped.test(whole))) {
    throw new Refusal('unclearSeparator');
  }
  if (fraction.length > maxPlaces) {
    throw maxPlaces ? new Refusal('tooManyDecimals', { max: maxPlaces }) : new Refusal('notWhole');
  }
  const digits = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return fraction ? `${digits}.${fraction}` : digits;
}

export const groupThousands = (value: Decimal): string =>
  value.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

export function atMost(value: Decimal | null, max: number): Decimal | null {
  if (Number(value) > max)
    throw new Refusal('outOfRange', { min: 0, max: groupThousands(String(max)) });
  return value;
}
