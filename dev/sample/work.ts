import { totalsOf } from '../../src/domain/breakdown';
import { needsTorque, positions, type Action, type Position } from '../../src/domain/corners';
import type { PriceLine } from '../../src/domain/records/breakdown';
import type { Corner } from '../../src/domain/records/corner';
import type { Job } from '../../src/domain/records/job';
import { regionFacts, tireMakes, tireSizes } from './facts';
import type { Random } from './random';

const visits: [Action, readonly Position[]][] = [
  ['replaced', positions],
  ['replaced', ['FL', 'FR']],
  ['replaced', ['FL', 'FR']],
  ['replaced', ['RL', 'RR']],
  ['replaced', ['FL']],
  ['repaired', ['RR']],
  ['rotated', positions],
  ['inspected', positions],
];

const frontToBack: Record<Position, Position> = { FL: 'RL', FR: 'RR', RL: 'FL', RR: 'FR' };

const line = (description: string, count: number, unitPrice: number): PriceLine => ({
  description,
  quantity: String(count),
  unitPrice,
  taxExempt: false,
});

const wornOutMm = 2.6;

/** A fleet van's tread at its next check, given what it was at the last. */
export const wornOn = (random: Random, mm: number = random.between(40, 50) / 10): number =>
  (mm < wornOutMm ? 8 : mm) - random.between(4, 7) / 10;

/** Fills a blank job with a believable visit. Given a tread, it is a fleet check of all four wheels. */
export function sampleWork(
  random: Random,
  blank: Job,
  fleetMm?: number,
): { job: Job; corners: Corner[] } {
  const { profile, notes } = regionFacts[blank.region];
  const { units, tax } = profile;
  const [action, wheels] = fleetMm
    ? ([fleetMm < wornOutMm ? 'replaced' : 'inspected', positions] as const)
    : random.pick(visits);
  const replaced = action === 'replaced';
  const [fittedMake, fittedSize, dotCode] = [
    random.pick(tireMakes),
    random.pick(tireSizes),
    `DOT ${random.pattern('9A9A AAAA 19')}26`,
  ];
  const pressureValue = String(random.between(30, 38));
  const torqueValue = String(random.pick(units.torque === 'Nm' ? [110, 120, 135] : [80, 90, 100]));
  const treadMm = (): number =>
    fleetMm
      ? fleetMm + random.next() / 4
      : (replaced ? random.between(10, 30) : random.between(35, 70)) / 10;

  const corners = wheels.map((position): Corner => ({
    jobId: blank.id,
    position,
    action,
    treadValue: units.tread === 'mm' ? treadMm().toFixed(1) : (treadMm() * 1.26).toFixed(0),
    treadUnit: units.tread,
    pressureValue,
    pressureUnit: units.pressure,
    torqueValue: needsTorque(action) ? torqueValue : null,
    torqueUnit: units.torque,
    ...(replaced
      ? { dotCode, fittedMake, fittedSize }
      : { dotCode: null, fittedMake: null, fittedSize: null }),
    note: action === 'repaired' ? 'Screw in the tread. Plug and patch.' : null,
    rotatedFrom: action === 'rotated' ? frontToBack[position] : null,
  }));

  const lines = [
    line(`${fittedMake} ${fittedSize}`, wheels.length, random.between(62, 140) * 100),
    line('Fitting, valve and balance', wheels.length, 1200),
    line('Disposal', wheels.length, 250),
    line('Call-out', 1, 2500),
  ];
  const breakdown = replaced ? { lines, tax } : null;
  const job: Job = {
    ...blank,
    breakdown,
    price: breakdown ? totalsOf(breakdown).total : random.between(6, 13) * 500,
    notes: replaced ? random.pick(notes) : '',
    odometer: { value: random.between(8_000, 120_000), unit: 'mi' },
  };
  return { job, corners };
}
