import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayAfter, formatDate, localDay } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import type { Period, Takings } from '../../domain/takings';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { useRegion, useWords } from '../shared/words';

const styles = StyleSheet.create({
  bars: { height: 88, alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, minHeight: 2, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  axis: { justifyContent: 'space-between', flexWrap: 'wrap' },
});

export function DayBars({
  takings: { days, currency },
  period,
}: {
  takings: Takings;
  period: Period;
}): ReactNode {
  const t = useWords();
  const region = useRegion();
  const { accent, outline } = usePalette();
  const best = Math.max(...days);
  const dayAt = (index: number): string =>
    formatDate(dayAfter(localDay(period.start), index), region, 'short');
  const spoken = days.flatMap((total, index) =>
    total > 0 ? `${dayAt(index)} ${formatMoney(total, currency)}` : [],
  );
  return (
    <Stack gap="xs">
      <Row
        accessible
        role="img"
        aria-label={`${t('takings.byDay')}: ${spoken.join(', ')}`}
        style={styles.bars}
      >
        {days.map((total, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: `${total && (100 * total) / best}%`,
                backgroundColor: total ? accent : outline,
              },
            ]}
          />
        ))}
      </Row>
      <Row style={styles.axis}>
        <Text kind="small" colour="muted">
          {dayAt(0)}
        </Text>
        <Text kind="small" colour="muted">
          {t('takings.bestDay', { amount: formatMoney(best, currency) })}
        </Text>
        <Text kind="small" colour="muted">
          {dayAt(days.length - 1)}
        </Text>
      </Row>
    </Stack>
  );
}
