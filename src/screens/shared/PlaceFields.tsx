import type { ReactNode } from 'react';
import { quantities, unitsOf, type Quantity, type Unit, type Units } from '../../domain/readings';
import { regions, type Region } from '../../domain/region';
import { stateName } from '../../domain/usStates';
import { Segmented } from '../../ui/choices';
import { Card, Row, RowCard } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { useStatePicker } from './useStatePicker';
import { useWords } from './words';

interface Props<T> {
  value: T;
  onChange(value: NonNullable<T>): void;
}

export function RegionChoice(props: Props<Region | null>): ReactNode {
  const t = useWords();
  return (
    <Segmented
      label={t('place.region')}
      options={regions.map((value) => ({ value, label: t(`place.${value}`) }))}
      {...props}
    />
  );
}

export function StateChoice({ value, onChange }: Props<string | null>): ReactNode {
  const t = useWords();
  const pickState = useStatePicker();
  return (
    <RowCard>
      <LinkRow
        icon="place"
        title={t('place.state')}
        detail={stateName(value) ?? t('place.chooseState')}
        onPress={() => void pickState(value).then((code) => code && onChange(code))}
      />
    </RowCard>
  );
}

export function UnitToggle<Q extends Quantity>({
  quantity,
  ...props
}: Props<Unit<Q>> & { quantity: Q }): ReactNode {
  const t = useWords();
  const units: readonly Unit<Q>[] = unitsOf[quantity];
  const options = units.map((value) => ({ value, label: t(`units.name.${value as Unit}`) }));
  return (
    <Segmented snug label={t(`units.of.${quantity as Quantity}`)} options={options} {...props} />
  );
}

export function UnitChoices({ value, onChange }: Props<Units>): ReactNode {
  const t = useWords();
  return (
    <Card gap="s">
      {quantities.map((quantity) => (
        <Row key={quantity} style={{ justifyContent: 'space-between', flexWrap: 'wrap' }}>
          <Text kind="strong">{t(`corner.field.${quantity}`)}</Text>
          <UnitToggle
            quantity={quantity}
            value={value[quantity]}
            onChange={(unit) => onChange({ ...value, [quantity]: unit })}
          />
        </Row>
      ))}
    </Card>
  );
}
