import type { ReactNode } from 'react';
import { callLink, emailLink, textLink } from '../../domain/contactLinks';
import type { Customer } from '../../domain/records/customer';
import { usePorts } from '../../state/context';
import { RowCard } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { useNav } from '../shared/routes';
import { useDialogs } from '../shared/dialogs';
import { useWords } from '../shared/words';

export function ContactCard({ customer }: { customer: Customer }): ReactNode {
  const t = useWords();
  const nav = useNav();
  const { links } = usePorts();
  const { tell } = useDialogs();
  const { phone, email } = customer;
  const open = (url: string): void =>
    void links
      .open(url)
      .catch(() => tell({ title: t('common.failed'), message: t('customer.noApp') }));
  return (
    <RowCard>
      {!!phone && (
        <LinkRow
          icon="phone"
          title={t('customer.call')}
          detail={phone}
          onPress={() => open(callLink(phone))}
        />
      )}
      {!!phone && (
        <LinkRow icon="message" title={t('customer.text')} onPress={() => open(textLink(phone))} />
      )}
      {!!email && (
        <LinkRow
          icon="email"
          title={t('customer.email')}
          detail={email}
          onPress={() => open(emailLink(email))}
        />
      )}
      {!phone && !email && (
        <LinkRow
          icon="phone"
          title={t('customer.addContact')}
          onPress={() => nav.navigate('EditCustomer', { customer })}
        />
      )}
    </RowCard>
  );
}
