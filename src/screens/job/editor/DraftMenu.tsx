import type { ReactNode } from 'react';
import { makeAndModel } from '../../../domain/labels';
import { useCustomerActions } from '../../../state/customers';
import { useDraftActions } from '../../../state/draftActions';
import { useOpenJob } from '../../../state/openJob';
import { IconButton } from '../../../ui/Button';
import { useDialogs } from '../../shared/dialogs';
import { useNav } from '../../shared/routes';
import { useAction } from '../../shared/useAction';
import { useWords } from '../../shared/words';

export function DraftMenu(): ReactNode {
  const t = useWords();
  const nav = useNav();
  const draft = useDraftActions();
  const { vehiclesOf } = useCustomerActions();
  const { choose, confirm } = useDialogs();
  const { customer, vehicle } = useOpenJob(({ detail }) => detail);

  const open = useAction(async () => {
    const others = (await vehiclesOf(customer.id)).filter(({ id }) => id !== vehicle.id);
    const swap = { value: 'swap', icon: 'rotated', title: t('job.otherVehicle') } as const;
    const choice = await choose({ title: t('job.options') }, [
      { value: 'customer', icon: 'customers', title: t('customer.edit'), detail: customer.name },
      { value: 'vehicle', icon: 'vehicle', title: t('vehicle.edit'), detail: vehicle.plate },
      ...(others.length > 0 ? [swap] : []),
      { value: 'delete', icon: 'delete', title: t('job.delete') },
    ] as const);
    if (choice === 'swap') {
      const other = await choose(
        { title: t('newJob.whichVehicle') },
        others.map((value) => ({ value, title: value.plate, detail: makeAndModel(value) })),
      );
      if (other) await draft.setVehicle(other);
    }
    if (choice === 'customer') nav.navigate('EditCustomer', { customer });
    if (choice === 'vehicle') nav.navigate('EditVehicle', { customerId: customer.id, vehicle });
    if (
      choice === 'delete' &&
      (await confirm({
        title: t('job.deleteTitle'),
        message: t('job.deleteMessage'),
        yes: t('job.delete'),
      }))
    ) {
      await draft.remove();
      nav.goBack();
    }
  });
  return <IconButton icon="more" label={t('job.options')} onPress={open.run} />;
}
