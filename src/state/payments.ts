import type { Payment } from '../domain/records/payment';
import { totalOwed, type Total } from '../storage/owing';
import { addPayment, deletePayment, paymentsOf } from '../storage/payments';
import { useRead, type Read } from './reads';
import { useWrites } from './writes';

export type { Total };

export const useTotalOwed = (): Total[] => useRead(['owed'], ({ db }) => totalOwed(db)).data ?? [];

export const usePayments = (jobId: string): Read<Payment[]> =>
  useRead(['payments', jobId], ({ db }) => paymentsOf(db, jobId));

export function usePaymentActions(): Record<'add' | 'remove', (payment: Payment) => Promise<void>> {
  const { write } = useWrites();
  return {
    add: (payment) => write(({ db }) => addPayment(db, payment)),
    remove: (payment) => write(({ db }) => deletePayment(db, payment)),
  };
}
