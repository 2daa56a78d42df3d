import { useState, type ReactNode } from 'react';
import { formatDate } from '../../domain/dates';
import { periodOf, takingsWindows, type TakingsWindow } from '../../domain/takings';
import { useShareCsv, useTakings } from '../../state/takings';
import { Button, IconButton } from '../../ui/Button';
import { Segmented } from '../../ui/choices';
import { Row, Stack } from '../../ui/layout';
import { EmptyState } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { Asphalt } from '../../ui/theme';
import { column, space, target } from '../../ui/tokens';
import { AdBanner } from '../shared/AdBanner';
import { JobList } from '../shared/JobList';
import { SectionPage } from '../shared/Page';
import { useAction } from '../shared/useAction';
import { Waiting } from '../shared/Waiting';
import { useRegion, useWords } from '../shared/words';
import { TakingsTotals } from './TakingsTotals';
import { useToday } from './useToday';

export function TakingsScreen(): ReactNode {
  const t = useWords();
  const region = useRegion();
  const [{ kind, monthsBack }, setView] = useState<{ kind: TakingsWindow; monthsBack: number }>({
    kind: 'month',
    monthsBack: 0,
  });
  const period = periodOf(kind, useToday(), monthsBack);
  const read = useTakings(period);
  const shareCsv = useAction(useShareCsv());
  const { start, end } = read.data?.period ?? period;
  const step = (months: number): void => setView({ kind, monthsBack: monthsBack + months });

  const header = (
    <Asphalt>
      <Stack gap="xs" style={[column, { paddingHorizontal: space.l, paddingBottom: space.l }]}>
        <Row gap="xs" style={{ minHeight: target.any }}>
          <Text
            kind="strong"
            style={{ flex: 1 }}
          >{`${formatDate(start, region, 'short')} – ${formatDate(end, region, 'medium')}`}</Text>
          {kind === 'month' && (
            <IconButton
              repeatable
              icon="earlier"
              label={t('takings.earlierMonth')}
              onPress={() => step(1)}
            />
          )}
          {kind === 'month' && (
            <IconButton
              repeatable
              icon="later"
              label={t('takings.laterMonth')}
              disabled={monthsBack === 0}
              onPress={() => step(-1)}
            />
          )}
        </Row>
        {read.data && !read.error ? <TakingsTotals summary={read.data} /> : <Waiting read={read} />}
      </Stack>
    </Asphalt>
  );
  return (
    <SectionPage
      title={t('sections.Takings')}
      actions={
        <Button
          kind="quiet"
          icon="csv"
          text={t('takings.csv')}
          label={t('takings.shareCsv')}
          busy={shareCsv.busy}
          onPress={() => shareCsv.run(period)}
        />
      }
      tools={
        <Segmented
          label={t('takings.period')}
          options={takingsWindows.map((value) => ({ value, label: t(`takings.window.${value}`) }))}
          value={monthsBack === 0 ? kind : null}
          onChange={(chosen) => setView({ kind: chosen, monthsBack: 0 })}
        />
      }
    >
      <JobList
        scope={{ kind: 'takings', period }}
        header={header}
        empty={<EmptyState icon="takings" title={t('takings.none')} text={t('takings.noneHint')} />}
      />
      <AdBanner />
    </SectionPage>
  );
}
