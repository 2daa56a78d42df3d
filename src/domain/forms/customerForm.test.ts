import fc from 'fast-check';
import { readForm } from '../form';
import { contactSchema, vehicleSchema } from '../records/customer';
import { readContact, readVehicle } from './customerForm';

const junk = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 25 }),
  fc.constantFrom('', '---', 'ab12 cde', 'ﷺ'.repeat(20), 'x'.repeat(201)),
);

test('whatever is pasted is either refused beside its field, or makes a record that a backup accepts', () => {
  const details = vehicleSchema.omit({ id: true, customerId: true });
  let accepted = 0;
  fc.assert(
    fc.property(junk, junk, junk, (name, plate, make) => {
      const { value, problems } = readForm((field) => [
        readContact(field, { name, phone: '', email: '' }),
        readVehicle(field, { plate, make, model: '', vehicleClass: 'car' }),
      ]);
      if (Object.keys(problems).length > 0) return;
      accepted += 1;
      expect([contactSchema.parse(value[0]), details.parse(value[1])]).toEqual(value);
    }),
    { seed: 11, numRuns: 1000 },
  );
  expect(accepted).toBeGreaterThan(100);
});
