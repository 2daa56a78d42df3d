import type { ReactNode } from 'react';
import { makeAndModel } from '../../domain/labels';
import type { Vehicle } from '../../domain/records/customer';
import { joinPresent } from '../../domain/text';
import { useCustomer } from '../../state/customers';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row, RowCard, Section, Stack } from '../../ui/layout';
import { TouchRow } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { Page } from '../shared/Page';
import { useNav, type RouteOf } from '../shared/routes';
import { useFirstFew } from '../shared/useFirstFew';
import { useStartJobOn } from '../shared/useGoToJob';
import { VehicleName } from '../shared/VehicleRow';
import { WaitingPage } from '../shared/Waiting';
import { useWords } from '../shared/words';
import { ContactCard } from './ContactCard';
import { CustomerActions } from './CustomerActions';
import { PastJobs } from './PastJobs';

export function CustomerScreen({ route }: RouteOf<'Customer'>): ReactNode {
  const { id } = route.params;
  const t = useWords();
  const nav = useNav();
  const start = useStartJobOn();
  const read = useCustomer(id);
  const [vehicles, showMore] = useFirstFew(read.data?.vehicles ?? [], 6);
  if (!read.data) return <WaitingPage read={read} />;
  const { customer } = read.data;

  const vehicleRow = (vehicle: Vehicle): ReactNode => (
    <Row key={vehicle.id} style={{ gap: 0, paddingRight: space.s, paddingVertical: space.xs }}>
      <TouchRow
        label={joinPresent([vehicle.plate, makeAndModel(vehicle)], ', ')}
        onPress={() => nav.navigate('Vehicle', { id: vehicle.id })}
        style={{ flex: 1, paddingRight: space.s }}
      >
        <VehicleName vehicle={vehicle} />
        <Icon name="later" colour="muted" />
      </TouchRow>
      <Button
        text={t('newJob.start')}
        label={`${t('newJob.start')}, ${vehicle.plate}`}
        onPress={() => start.run(vehicle.id)}
      />
    </Row>
  );
  return (
    <Page title={t('sheet.customer')} actions={<CustomerActions customer={customer} />}>
      <PastJobs scope={{ kind: 'customer', id }}>
        <Stack gap="m">
          <Text kind="title" role="heading" aria-level={2}>
            {customer.name}
          </Text>
          <ContactCard customer={customer} />
        </Stack>
        <Section title={t('customer.vehicles')}>
          <RowCard>
            {vehicles.map(vehicleRow)}
            {showMore}
            <Button
              kind="quiet"
              icon="add"
              label={t('vehicle.add')}
              onPress={() => nav.navigate('EditVehicle', { customerId: id })}
            />
          </RowCard>
        </Section>
      </PastJobs>
    </Page>
  );
}
