import type { FieldReader } from '../form';
import { readMoney } from '../money';
import type { PaymentDetails } from '../records/payment';
import { Refusal } from '../refusal';
import type { Currency } from '../region';
import { required } from '../text';

export type PaymentForm = Omit<PaymentDetails, 'amount'> & { amount: string };

function readAmount(typed: string, currency: Currency): number {
  const amount = required(readMoney(typed, currency));
  if (amount === 0) throw new Refusal('aboveZero');
  return amount;
}

export const readPayment = (
  field: FieldReader,
  form: PaymentForm,
  currency: Currency,
): PaymentDetails => ({
  ...form,
  amount: field('amount', () => readAmount(form.amount, currency), 0),
});
