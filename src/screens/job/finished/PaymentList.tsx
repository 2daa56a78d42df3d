import type { ReactNode } from 'react';
import { formatDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import type { Payment } from '../../../domain/records/payment';
import type { Currency } from '../../../domain/region';
import { usePaymentActions } from '../../../state/payments';
import { IconButton } from '../../../ui/Button';
import { Row, RowCard, Section, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/tokens';
import { useDialogs } from '../../shared/dialogs';
import { useAction } from '../../shared/useAction';
import { useRegion, useWords } from '../../shared/words';

export function PaymentList({
  payments,
  currency,
}: {
  payments: Payment[];
  currency: Currency;
}): ReactNode {
  const t = useWords();
  const region = useRegion();
  const { confirm } = useDialogs();
  const actions = usePaymentActions();
  const how = ({ method, paidOn }: Payment): string =>
    `${t(`payment.method.${method}`)} · ${formatDate(paidOn, region, 'medium')}`;
  const summary = (payment: Payment): string =>
    `${formatMoney(payment.amount, currency)} · ${how(payment)}`;
  const remove = useAction(async (payment: Payment) => {
    if (
      await confirm({
        title: t('payment.removeTitle'),
        message: summary(payment),
        yes: t('payment.remove'),
      })
    )
      await actions.remove(payment);
  });
  return (
    <Section title={t('payment.received')}>
      <RowCard>
        {payments.map((payment) => (
          <Row key={payment.id} style={{ padding: space.s, paddingLeft: space.l }}>
            <Stack fill>
              <Text kind="heading">{formatMoney(payment.amount, currency)}</Text>
              <Text kind="small" colour="muted">
                {how(payment)}
              </Text>
            </Stack>
            <IconButton
              icon="delete"
              label={`${t('payment.remove')}, ${summary(payment)}`}
              onPress={() => remove.run(payment)}
            />
          </Row>
        ))}
      </RowCard>
    </Section>
  );
}
