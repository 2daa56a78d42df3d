import type { ReactNode } from 'react';
import { makeAndModel } from '../../domain/labels';
import { joinPresent } from '../../domain/text';
import type { CustomerMatch } from '../../state/customers';
import { Row } from '../../ui/layout';
import { TouchRow } from '../../ui/rows';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Plate } from './Plate';
import { useWords } from './words';

interface Props {
  vehicle: CustomerMatch['vehicles'][number];
}

export const VehicleName = ({ vehicle }: Props): ReactNode => (
  <Row fill style={{ flexWrap: 'wrap', rowGap: 2 }}>
    <Plate plate={vehicle.plate} />
    <Text kind="small" colour="muted" numberOfLines={1}>
      {makeAndModel(vehicle)}
    </Text>
  </Row>
);

/** A vehicle that one tap starts a job on. */
export function StartJobRow({
  vehicle,
  onStart,
}: Props & { onStart(vehicleId: string): void }): ReactNode {
  const t = useWords();
  const excluded = vehicle.vehicleClass === 'excluded' && t('vehicle.notCovered');
  return (
    <TouchRow
      label={joinPresent([t('newJob.start'), vehicle.plate, makeAndModel(vehicle), excluded], ', ')}
      onPress={() => onStart(vehicle.id)}
    >
      <VehicleName vehicle={vehicle} />
      <Tag text={excluded || t('newJob.start')} tone={excluded ? 'neutral' : 'accent'} />
    </TouchRow>
  );
}
