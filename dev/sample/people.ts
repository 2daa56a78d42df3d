import type { Customer, Vehicle } from '../../src/domain/records/customer';
import type { Region } from '../../src/domain/region';
import { foldForSearch, normalizeRegistration } from '../../src/domain/search';
import { firstNames, lastNames, regionFacts } from './facts';
import type { Random } from './random';

export interface Owner {
  customer: Customer;
  vehicles: Vehicle[];
}

export function sampleOwner(
  random: Random,
  region: Region,
  createdAt: string,
  fleetSize?: number,
): Owner {
  const facts = regionFacts[region];
  const name = fleetSize ? facts.fleet : `${random.pick(firstNames)} ${random.pick(lastNames)}`;
  const customer: Customer = {
    id: random.id(),
    name,
    phone: facts.phone[0] + random.pattern(facts.phone[1]),
    email: random.next() < 0.7 ? `${foldForSearch(name)}@example.com` : null,
    createdAt,
  };
  const vehicles = Array.from({ length: fleetSize ?? random.pick([1, 1, 1, 2]) }, (): Vehicle => {
    const plate = random.pattern(facts.plate);
    const [make = null, model = null] = random.pick(facts.cars).split(' ');
    return {
      id: random.id(),
      customerId: customer.id,
      registration: normalizeRegistration(plate),
      plate,
      make,
      model,
      vehicleClass: 'car',
    };
  });
  return { customer, vehicles };
}
