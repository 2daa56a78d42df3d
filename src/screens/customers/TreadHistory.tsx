import type { ReactNode } from 'react';
import { positions, type Position } from '../../domain/corners';
import { formatDate } from '../../domain/dates';
import { fittedTire } from '../../domain/labels';
import { convert } from '../../domain/readings';
import { readingOf } from '../../domain/records/corner';
import { joinPresent } from '../../domain/text';
import { shownReading } from '../../i18n/shownReading';
import { useProfile } from '../../state/context';
import type { PastCorner } from '../../state/customers';
import { Card, Row, Section, Stack } from '../../ui/layout';
import { Meter } from '../../ui/Meter';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useFirstFew } from '../shared/useFirstFew';
import { useRegion, useWords } from '../shared/words';

/** A full bar: a little over a new car tire. */
const fullTreadMm = 9;

const tellsOfTread = ({ treadValue, action }: PastCorner): boolean =>
  treadValue !== null || action === 'replaced' || action === 'rotated';

function Visit({ corner }: { corner: PastCorner }): ReactNode {
  const t = useWords();
  const region = useRegion();
  const { units } = useProfile();
  const reading = readingOf(corner, 'tread');
  const tread = reading && shownReading(t, reading, units.tread);
  const replaced = corner.action === 'replaced';
  const remarks = joinPresent(
    [
      replaced && tread && t('corner.removedTread'),
      tread?.enteredAs,
      fittedTire(corner) && `${t('sheet.fitted')}: ${fittedTire(corner)}`,
      corner.rotatedFrom && `${t('sheet.movedFrom')} ${t(`corner.label.${corner.rotatedFrom}`)}`,
    ],
    ' · ',
  );
  return (
    <Stack gap="xs">
      <Row style={{ flexWrap: 'wrap' }}>
        <Text kind="small">{formatDate(corner.takingsAt, region, 'medium')}</Text>
        {(replaced || corner.action === 'rotated') && (
          <Tag text={t(`corner.action.${corner.action}`)} tone={replaced ? 'accent' : 'neutral'} />
        )}
        <Text kind="strong" style={{ flexGrow: 1, textAlign: 'right' }}>
          {tread?.text}
        </Text>
      </Row>
      {reading && <Meter fraction={Number(convert(reading, 'mm').value) / fullTreadMm} />}
      {!!remarks && (
        <Text kind="small" colour="muted">
          {remarks}
        </Text>
      )}
    </Stack>
  );
}

function CornerHistory({
  position,
  visits,
}: {
  position: Position;
  visits: PastCorner[];
}): ReactNode {
  const t = useWords();
  const [latest, showMore] = useFirstFew(visits, 4);
  return (
    <Card gap="m" role="group" aria-label={t(`corner.label.${position}`)}>
      <Row>
        <Text kind="heading">{t(`corner.label.${position}`)}</Text>
        <Text kind="small" colour="muted">
          {visits.length > 0 ? t(`corner.name.${position}`) : t('vehicle.noReadings')}
        </Text>
      </Row>
      {latest.map((corner) => (
        <Visit key={corner.jobId} corner={corner} />
      ))}
      {showMore}
    </Card>
  );
}

export function TreadHistory({ history }: { history: PastCorner[] }): ReactNode {
  const t = useWords();
  const visits = history.filter(tellsOfTread);
  return (
    <Section title={t('vehicle.history')}>
      <Text kind="small" colour="muted">
        {t(visits.length > 0 ? 'corner.singlePoints' : 'vehicle.noHistory')}
      </Text>
      {visits.length > 0 &&
        positions.map((position) => (
          <CornerHistory
            key={position}
            position={position}
            visits={visits.filter((corner) => corner.position === position)}
          />
        ))}
    </Section>
  );
}
