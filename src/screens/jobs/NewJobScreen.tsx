import { useState, type ReactNode } from 'react';
import { looksLikeRegistration } from '../../domain/search';
import { useCustomerSearch, type CustomerMatch } from '../../state/customers';
import { Button } from '../../ui/Button';
import { RowCard, Stack } from '../../ui/layout';
import { EmptyState } from '../../ui/Notice';
import { LinkRow } from '../../ui/rows';
import { space } from '../../ui/tokens';
import { Page } from '../shared/Page';
import { PagedList } from '../shared/PagedList';
import { useNav, type RouteOf } from '../shared/routes';
import { SearchBox } from '../shared/SearchBox';
import { useStartJobOn } from '../shared/useGoToJob';
import { StartJobRow } from '../shared/VehicleRow';
import { useWords } from '../shared/words';

export function NewJobScreen({ route }: RouteOf<'NewJob'>): ReactNode {
  const t = useWords();
  const nav = useNav();
  const start = useStartJobOn();
  const [search, setSearch] = useState('');
  const { plate: newPlate } = route.params;
  const typed = search.trim();
  const matches = useCustomerSearch(typed);
  const typedPlate = !newPlate && looksLikeRegistration(typed) ? typed.toUpperCase() : undefined;

  function pick({ id: customerId, vehicleCount }: CustomerMatch): void {
    if (newPlate || vehicleCount === 0)
      nav.navigate('EditVehicle', { customerId, plate: newPlate, startJob: true });
    else nav.navigate('PickVehicle', { customerId });
  }
  const addCustomer = (): void =>
    nav.navigate('NewCustomer', {
      plate: newPlate ?? typedPlate,
      name: typedPlate ? '' : typed,
      startJob: true,
    });

  const nobody = typed ? (
    <EmptyState icon="search" title={t('customers.noMatch')} text={t('newJob.carriesOver')} />
  ) : (
    <EmptyState icon="vehicle" title={t('newJob.first')} text={t('newJob.firstHint')} />
  );
  return (
    <Page
      title={t(newPlate ? 'newJob.whose' : 'newJob.title')}
      subtitle={newPlate}
      tools={
        <SearchBox
          autoFocus
          value={search}
          onChangeText={setSearch}
          placeholder={t(newPlate ? 'customer.name' : 'customers.searchBy')}
        />
      }
      footer={
        <>
          {!!typedPlate && matches.data?.length === 0 && (
            <Button
              icon="customers"
              label={t('newJob.existingOwner')}
              onPress={() => nav.push('NewJob', { plate: typedPlate })}
            />
          )}
          <Button kind="main" icon="addCustomer" label={t('customer.new')} onPress={addCustomer} />
        </>
      }
    >
      <PagedList
        read={matches}
        view={typed}
        empty={nobody}
        row={(customer) => (
          <Stack style={{ paddingHorizontal: space.l, paddingTop: space.m }}>
            <RowCard>
              <LinkRow
                title={customer.name}
                detail={t('customers.vehicleCount', { count: customer.vehicleCount })}
                onPress={() => pick(customer)}
              />
              {!newPlate &&
                customer.vehicles.map((vehicle, index) => (
                  <StartJobRow key={index} vehicle={vehicle} onStart={start.run} />
                ))}
            </RowCard>
          </Stack>
        )}
      />
    </Page>
  );
}
