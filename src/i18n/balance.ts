import { formatMoney } from '../domain/money';
import type { FinishedJob } from '../domain/records/job';
import { balanceOf, type Payment } from '../domain/records/payment';
import type { Words } from './words';

export function balanceText(
  t: Words,
  job: FinishedJob,
  payments: Payment[],
  paymentsSince: string | null,
): string {
  if (payments.length === 0 && (job.price === 0 || job.takingsAt < (paymentsSince ?? '')))
    return t('payment.untracked');
  const balance = balanceOf(job.price, payments);
  if (balance === 0) return t('payment.paidInFull');
  return t(balance > 0 ? 'payment.owed' : 'payment.overpaid', {
    amount: formatMoney(Math.abs(balance), job.currency),
  });
}
