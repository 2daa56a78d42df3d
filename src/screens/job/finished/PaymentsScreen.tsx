import { useState, type ReactNode } from 'react';
import { localDay } from '../../../domain/dates';
import { readPayment, type PaymentForm } from '../../../domain/forms/paymentForm';
import { formatMoney, moneyDigits } from '../../../domain/money';
import { balanceOf, paymentMethods, type Payment } from '../../../domain/records/payment';
import { balanceText } from '../../../i18n/balance';
import { usePorts, useProfile } from '../../../state/context';
import { usePaymentActions, usePayments } from '../../../state/payments';
import { Tiles } from '../../../ui/choices';
import { Notice } from '../../../ui/Notice';
import { MoneyField } from '../../shared/MoneyField';
import { FormPage } from '../../shared/Page';
import { textField, useForm } from '../../shared/useForm';
import { WaitingPage } from '../../shared/Waiting';
import { useWords } from '../../shared/words';
import { DayStepper } from './DayStepper';
import { PaymentList } from './PaymentList';
import { useFinishedJob } from './useFinishedJob';

function Payments({ payments }: { payments: Payment[] }): ReactNode {
  const t = useWords();
  const { now, newId } = usePorts();
  const { job } = useFinishedJob();
  const actions = usePaymentActions();
  const [id] = useState(newId);
  const today = localDay(now());
  const balance = balanceOf(job.price, payments);
  const initial: PaymentForm = {
    amount: balance > 0 ? moneyDigits(balance) : '',
    paidOn: today,
    method: 'card',
  };
  const form = useForm({
    initial,
    read: (field, values) => readPayment(field, values, job.currency),
    save: (payment) => actions.add({ id, jobId: job.id, ...payment }),
  });
  const excess = form.result.amount - Math.max(balance, 0);
  return (
    <FormPage
      title={t('payment.title')}
      subtitle={balanceText(t, job, payments, useProfile().paymentsSince)}
      form={form}
      submitLabel={t('payment.record')}
    >
      <MoneyField
        label={t('price.amount')}
        currency={job.currency}
        {...textField(form, 'amount')}
      />
      {excess > 0 && (
        <Notice text={t('payment.tooMuch', { amount: formatMoney(excess, job.currency) })} />
      )}
      <Tiles
        label={t('payment.methodLabel')}
        options={paymentMethods.map((value) => ({ value, label: t(`payment.method.${value}`) }))}
        value={form.values.method}
        onChange={(method) => form.change({ method })}
      />
      <DayStepper
        label={t('payment.date')}
        day={form.values.paidOn}
        latest={today}
        onChange={(paidOn) => form.change({ paidOn })}
      />
      {payments.length > 0 && <PaymentList payments={payments} currency={job.currency} />}
    </FormPage>
  );
}

export function PaymentsScreen(): ReactNode {
  const read = usePayments(useFinishedJob().job.id);
  return read.data ? (
    <Payments key={read.data.length} payments={read.data} />
  ) : (
    <WaitingPage read={read} />
  );
}
