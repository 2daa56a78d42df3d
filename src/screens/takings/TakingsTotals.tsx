import type { ReactNode } from 'react';
import { formatMoney } from '../../domain/money';
import { currencyOf } from '../../domain/region';
import type { Takings } from '../../domain/takings';
import type { TakingsSummary } from '../../state/takings';
import { Row, Stack } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useRegion, useWords } from '../shared/words';
import { DayBars } from './DayBars';

export function TakingsTotals({
  summary: { takings, owed, period },
}: {
  summary: TakingsSummary;
}): ReactNode {
  const t = useWords();
  const nothing: Takings = { currency: currencyOf[useRegion()], total: 0, jobs: 0, days: [] };
  return (takings.length > 0 ? takings : [nothing]).map((own, index) => {
    const { currency, total, jobs } = own;
    const unpaid = owed.find((debt) => debt.currency === currency);
    return (
      <Stack key={currency} gap="m" style={index > 0 && { marginTop: space.xl }}>
        <Stack>
          <Text kind="hero" role="heading" aria-level={2}>
            {formatMoney(total, currency)}
          </Text>
          <Row style={{ flexWrap: 'wrap' }}>
            <Text colour="muted">{t('takings.jobCount', { count: jobs })}</Text>
            {unpaid && (
              <Tag
                tone="danger"
                text={t('payment.stillOwed', { amount: formatMoney(unpaid.amount, currency) })}
              />
            )}
          </Row>
        </Stack>
        {jobs > 0 && <DayBars takings={own} period={period} />}
      </Stack>
    );
  });
}
