import * as z from 'zod';
import { sum } from '../money';
import { calendarDay, id, money } from './fields';

export const paymentMethods = ['card', 'cash', 'transfer', 'cheque', 'other'] as const;

export const paymentSchema = z.object({
  id,
  jobId: id,
  amount: money.min(1),
  paidOn: calendarDay,
  method: z.enum(paymentMethods),
});
export type Payment = z.infer<typeof paymentSchema>;
export type PaymentDetails = Omit<Payment, 'id' | 'jobId'>;

/** Below zero if more was paid than the price. */
export const balanceOf = (price: number, payments: Payment[]): number =>
  price - sum(payments.map(({ amount }) => amount));
