import type { ReactNode } from 'react';
import { useCustomer } from '../../state/customers';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/layout';
import { Body } from '../../ui/Screen';
import { Page } from '../shared/Page';
import { useNav, type RouteOf } from '../shared/routes';
import { useFirstFew } from '../shared/useFirstFew';
import { useStartJobOn } from '../shared/useGoToJob';
import { StartJobRow } from '../shared/VehicleRow';
import { Waiting } from '../shared/Waiting';
import { useWords } from '../shared/words';

export function PickVehicleScreen({ route }: RouteOf<'PickVehicle'>): ReactNode {
  const t = useWords();
  const nav = useNav();
  const { customerId } = route.params;
  const read = useCustomer(customerId);
  const [vehicles, showMore] = useFirstFew(read.data?.vehicles ?? [], 30);
  const start = useStartJobOn();
  return (
    <Page
      title={t('newJob.whichVehicle')}
      subtitle={read.data?.customer.name}
      footer={
        <Button
          kind="main"
          icon="add"
          label={t('vehicle.new')}
          onPress={() => nav.navigate('EditVehicle', { customerId, startJob: true })}
        />
      }
    >
      <Body>
        {read.data ? (
          <RowCard>
            {vehicles.map((vehicle) => (
              <StartJobRow key={vehicle.id} vehicle={vehicle} onStart={start.run} />
            ))}
            {showMore}
          </RowCard>
        ) : (
          <Waiting read={read} />
        )}
      </Body>
    </Page>
  );
}
