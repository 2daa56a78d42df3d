import Big from 'big.js';
import { groupThousands, readDecimal, type Decimal } from './decimal';
import { limits } from './limits';
import { Refusal } from './refusal';
import type { Region } from './region';

export const unitsOf = {
  tread: ['mm', '32nds'],
  pressure: ['psi', 'bar'],
  torque: ['Nm', 'lbft'],
} as const;

export type Quantity = keyof typeof unitsOf;
export type Unit<Q extends Quantity = Quantity> = (typeof unitsOf)[Q][number];
export type Units = { [Q in Quantity]: Unit<Q> };

export const quantities = ['tread', 'pressure', 'torque'] as const satisfies Quantity[];

export const usualUnits: Record<Region, Units> = {
  UK: { tread: 'mm', pressure: 'psi', torque: 'Nm' },
  US: { tread: '32nds', pressure: 'psi', torque: 'lbft' },
};

/** The decimal that was typed, and the unit it was typed in. */
export interface Reading<Q extends Quantity = Quantity> {
  value: Decimal;
  unit: Unit<Q>;
}

interface UnitFacts {
  /** One of this unit, in whichever unit of the pair makes that an exact decimal. */
  size: Decimal;
  min: Decimal;
  max: Decimal;
  suffix: string;
  /** How people write the unit after a number. */
  typed: RegExp;
}

const facts: Record<Unit, UnitFacts> = {
  mm: { size: '1', min: '0', max: '20', suffix: ' mm', typed: /mm$/i },
  '32nds': {
    size: '0.79375',
    min: '0',
    max: '25',
    suffix: '/32 in',
    typed: /([/⁄] ?32(nds?)?| 32nds?) ?(in\.?|inch(es)?|["”]|′′|'')?$/i,
  },
  psi: { size: '1', min: '0', max: '150', suffix: ' psi', typed: /psi$/i },
  bar: { size: '14.5038', min: '0', max: '10.3', suffix: ' bar', typed: /bars?$/i },
  Nm: { size: '0.737562', min: '1', max: '1000', suffix: ' Nm', typed: /n[ .·-]?m$/i },
  lbft: {
    size: '1',
    min: '0.737562',
    max: '737.562',
    suffix: ' lb-ft',
    typed: /(lb[sf]?[ ./·-]?ft|ft[ ./·-]?lb[sf]?)$/i,
  },
};

export const unitSuffix = (unit: Unit): string => facts[unit].suffix.trim();

export const formatReading = ({ value, unit }: Reading): string =>
  groupThousands(value) + facts[unit].suffix;

export const isInRange = ({ value, unit }: Reading): boolean =>
  Big(value).gte(facts[unit].min) && Big(value).lte(facts[unit].max);

const magnitude = ({ value, unit }: Reading): Big => Big(value).times(facts[unit].size);

/** Exact across units: nothing is divided or rounded. */
export const isBelow = (a: Reading, b: Reading): boolean => magnitude(a).lt(magnitude(b));

/** For display only. A conversion is rounded; a reading in its own unit stays as typed. */
export function convert<Q extends Quantity>(reading: Reading<Q>, unit: Unit<Q>): Reading<Q> {
  if (reading.unit === unit) return reading;
  const places = unit === '32nds' ? 0 : 1;
  return { value: magnitude(reading).div(facts[unit].size).toFixed(places), unit };
}

/** The unit that the text itself names, as "3/32" and "2.2 bar" do. */
export function unitTypedIn<Q extends Quantity>(quantity: Q, typed: string): Unit<Q> | undefined {
  const text = typed.normalize('NFKC').trim();
  const units: readonly Unit<Q>[] = unitsOf[quantity];
  return units.find((unit) => facts[unit].typed.test(text));
}

/** Reads a value in `unit`, with or without the unit written after it; null if blank. */
export function readValue(typed: string, unit: Unit): Decimal | null {
  const text = typed.normalize('NFKC').trim();
  if (!text) return null;
  const digits = text.replace(facts[unit].typed, '');
  if ((unit === 'mm' || unit === '32nds') && /\d ?[/⁄]/.test(digits)) throw new Refusal('not32nds');
  if (/^[\d., ]+[a-z]+$/i.test(digits)) throw new Refusal('unknownUnit');
  const value = readDecimal(digits, limits.decimalPlaces);
  if (value === null) throw new Refusal('notANumber');
  if (!isInRange({ value, unit })) {
    throw new Refusal('outOfRange', {
      min: Big(facts[unit].min).round(2, Big.roundUp).toString(),
      max: formatReading({ value: Big(facts[unit].max).round(2, Big.roundDown).toString(), unit }),
    });
  }
  return value;
}
