import type { ReactNode } from 'react';
import { dayAfter, formatDate } from '../../../domain/dates';
import { IconButton } from '../../../ui/Button';
import { Card, Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useRegion, useWords } from '../../shared/words';

interface Props {
  label: string;
  day: string;
  latest: string;
  onChange(day: string): void;
}

const steps = { muchEarlier: -7, earlier: -1, later: 1, muchLater: 7 };

/** Picks a recent day by days and weeks: a calendar's cells are too small for a glove. */
export function DayStepper({ label, day, latest, onChange }: Props): ReactNode {
  const t = useWords();
  const region = useRegion();
  function step(name: keyof typeof steps): ReactNode {
    const reached = dayAfter(day, steps[name]);
    const next = reached > latest ? latest : reached;
    return (
      <IconButton
        repeatable
        icon={name}
        label={t(`payment.step.${name}`)}
        disabled={next === day}
        onPress={() => onChange(next)}
      />
    );
  }
  return (
    <Stack gap="xs">
      <Text kind="label">{label}</Text>
      <Card style={{ padding: 0 }}>
        <Row style={{ gap: 0 }}>
          {step('muchEarlier')}
          {step('earlier')}
          <Text kind="strong" centred accessibilityLiveRegion="polite" style={{ flex: 1 }}>
            {formatDate(day, region, 'medium')}
          </Text>
          {step('later')}
          {step('muchLater')}
        </Row>
      </Card>
    </Stack>
  );
}
