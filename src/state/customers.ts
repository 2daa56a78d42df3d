import type { Customer, Vehicle } from '../domain/records/customer';
import {
  customerStake,
  deleteCustomer,
  getCustomer,
  type CustomerStake,
} from '../storage/customers';
import { searchCustomers, type CustomerMatch } from '../storage/customerSearch';
import { cornerHistory, earlierEntries, type PastCorner } from '../storage/tireHistory';
import {
  deleteVehicle,
  getVehicle,
  hasJobs,
  saveCustomerAndVehicle,
  vehiclesOf,
} from '../storage/vehicles';
import { useBook } from './context';
import { usePagedRead, useRead, useReadOnce, type PagedRead, type Read } from './reads';
import { emptyCache } from './session';
import { useWrites } from './writes';

export type { CustomerMatch, CustomerStake, PastCorner };

export const useCustomerSearch = (text: string): PagedRead<CustomerMatch> =>
  usePagedRead(['customers', text], ({ db }, after) => searchCustomers(db, text, after));

export const useCustomer = (id: string): Read<{ customer: Customer; vehicles: Vehicle[] }> =>
  useRead(['customer', id], async ({ db }) => ({
    customer: await getCustomer(db, id),
    vehicles: await vehiclesOf(db, id),
  }));

export const useVehicle = (
  id: string,
): Read<{ vehicle: Vehicle; history: PastCorner[]; used: boolean }> =>
  useRead(['vehicle', id], async ({ db }) => ({
    vehicle: await getVehicle(db, id),
    history: await cornerHistory(db, id),
    used: await hasJobs(db, id),
  }));

export const useEarlierEntries = (
  field: 'fittedMake' | 'fittedSize',
  vehicleId: string,
): string[] =>
  useReadOnce(['entries', field, vehicleId], ({ db }) => earlierEntries(db, field, vehicleId))
    .data ?? [];

interface CustomerActions {
  save(customer: Customer | null, vehicle: Vehicle | null): Promise<void>;
  vehiclesOf(customerId: string): Promise<Vehicle[]>;
  stakeOf(id: string): Promise<CustomerStake>;
  removeCustomer(id: string): Promise<void>;
  removeVehicle(id: string): Promise<void>;
}

export function useCustomerActions(): CustomerActions {
  const { db, files } = useBook();
  const { write, writeAndTidy } = useWrites();
  return {
    save: (customer, vehicle) => write(() => saveCustomerAndVehicle(db, customer, vehicle)),
    vehiclesOf: (customerId) => vehiclesOf(db, customerId),
    stakeOf: (id) => customerStake(db, id),
    async removeCustomer(id) {
      await emptyCache(files);
      await writeAndTidy(() => deleteCustomer(db, id));
    },
    removeVehicle: (id) => write(() => deleteVehicle(db, id)),
  };
}
