import { memo, useState, type ReactNode } from 'react';
import { looksLikeRegistration } from '../../domain/search';
import { useCustomerSearch, type CustomerMatch } from '../../state/customers';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Divider, Row, Stack } from '../../ui/layout';
import { EmptyState } from '../../ui/Notice';
import { TouchRow } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { AdBanner } from '../shared/AdBanner';
import { SectionPage } from '../shared/Page';
import { PagedList } from '../shared/PagedList';
import { Plate } from '../shared/Plate';
import { useNav } from '../shared/routes';
import { SearchBox } from '../shared/SearchBox';
import { useWords } from '../shared/words';

const CustomerLine = memo(function CustomerLine({
  customer,
}: {
  customer: CustomerMatch;
}): ReactNode {
  const t = useWords();
  const nav = useNav();
  const plates = customer.vehicles.slice(0, 2).map(({ plate }) => plate);
  const more = customer.vehicleCount - plates.length;
  return (
    <Stack style={{ backgroundColor: usePalette().surface }}>
      <TouchRow
        label={[customer.name, ...plates].join(', ')}
        onPress={() => nav.navigate('Customer', { id: customer.id })}
      >
        <Stack fill gap="xs">
          <Text kind="strong" numberOfLines={1}>
            {customer.name}
          </Text>
          <Row style={{ flexWrap: 'wrap' }}>
            {plates.map((plate, index) => (
              <Plate key={index} plate={plate} />
            ))}
            <Text kind="small" colour="muted">
              {customer.vehicleCount === 0
                ? t('customers.vehicleCount', { count: 0 })
                : more > 0 && `+${more}`}
            </Text>
          </Row>
        </Stack>
        <Icon name="later" colour="muted" />
      </TouchRow>
      <Divider />
    </Stack>
  );
});

export function CustomersScreen(): ReactNode {
  const t = useWords();
  const nav = useNav();
  const [search, setSearch] = useState('');
  const typed = search.trim();
  const add = (): void =>
    nav.navigate(
      'NewCustomer',
      looksLikeRegistration(typed) ? { plate: typed.toUpperCase() } : { name: typed },
    );
  const empty = typed ? (
    <EmptyState icon="search" title={t('customers.noMatch')} text={t('customers.noMatchHint')} />
  ) : (
    <EmptyState icon="customers" title={t('customers.none')} text={t('customers.noneHint')} />
  );
  return (
    <SectionPage
      title={t('sections.Customers')}
      tools={
        <SearchBox value={search} onChangeText={setSearch} placeholder={t('customers.searchBy')} />
      }
      footer={<Button kind="main" icon="addCustomer" label={t('customer.new')} onPress={add} />}
    >
      <PagedList
        read={useCustomerSearch(typed)}
        view={typed}
        row={(customer) => <CustomerLine customer={customer} />}
        empty={empty}
      />
      <AdBanner />
    </SectionPage>
  );
}
