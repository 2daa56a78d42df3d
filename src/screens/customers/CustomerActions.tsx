import type { ReactNode } from 'react';
import { formatTotals } from '../../domain/money';
import type { Customer } from '../../domain/records/customer';
import { joinPresent } from '../../domain/text';
import { useCustomerActions } from '../../state/customers';
import { IconButton } from '../../ui/Button';
import { useDialogs } from '../shared/dialogs';
import { useNav } from '../shared/routes';
import { useAction } from '../shared/useAction';
import { useWords } from '../shared/words';

export function CustomerActions({ customer }: { customer: Customer }): ReactNode {
  const t = useWords();
  const nav = useNav();
  const { confirm } = useDialogs();
  const actions = useCustomerActions();
  const remove = useAction(async () => {
    const { signedJobs, drafts, takings } = await actions.stakeOf(customer.id);
    const stake = [
      signedJobs > 0 &&
        t('customer.deleteSigned', { count: signedJobs, amount: formatTotals(takings) }),
      drafts > 0 && t('customer.deleteDrafts', { count: drafts }),
      t('customer.deleteRest'),
    ];
    const message = `${customer.name}\n\n${joinPresent(stake, ' ')}`;
    if (!(await confirm({ title: t('customer.deleteTitle'), message, yes: t('customer.delete') })))
      return;
    await actions.removeCustomer(customer.id);
    nav.goBack();
  });
  return (
    <>
      <IconButton
        icon="edit"
        label={t('customer.edit')}
        onPress={() => nav.navigate('EditCustomer', { customer })}
      />
      <IconButton icon="delete" label={t('customer.delete')} onPress={remove.run} />
    </>
  );
}
