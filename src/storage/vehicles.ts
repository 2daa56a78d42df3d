import type { Customer, Vehicle } from '../domain/records/customer';
import { Refusal } from '../domain/refusal';
import { recordGone } from './book';
import { saveCustomer } from './customers';
import { fieldsOf, type Db } from './schema';

export const getVehicle = (db: Db, id: string): Promise<Vehicle> =>
  db
    .selectFrom('vehicle')
    .select(fieldsOf('vehicle'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(recordGone);

export const vehiclesOf = (db: Db, customerId: string): Promise<Vehicle[]> =>
  db
    .selectFrom('vehicle')
    .select(fieldsOf('vehicle'))
    .where('customerId', '=', customerId)
    .orderBy('registration')
    .execute();

/** Adds or changes a customer, a vehicle, or both as one. */
export const saveCustomerAndVehicle = (
  db: Db,
  customer: Customer | null,
  vehicle: Vehicle | null,
): Promise<void> =>
  db.transaction().execute(async (tx) => {
    if (customer) await saveCustomer(tx, customer);
    if (!vehicle) return;
    const { id, customerId, ...details } = vehicle;
    const owned = await vehiclesOf(tx, customerId);
    if (owned.some((other) => other.id !== id && other.registration === details.registration))
      throw new Refusal('vehicleExists');
    await tx
      .insertInto('vehicle')
      .values(vehicle)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(details))
      .execute();
  });

export const hasJobs = async (db: Db, vehicleId: string): Promise<boolean> =>
  !!(await db
    .selectFrom('job')
    .select('id')
    .where('vehicleId', '=', vehicleId)
    .limit(1)
    .executeTakeFirst());

/** The database refuses this for a vehicle that has jobs. */
export async function deleteVehicle(db: Db, id: string): Promise<void> {
  await db.deleteFrom('vehicle').where('id', '=', id).execute();
}
