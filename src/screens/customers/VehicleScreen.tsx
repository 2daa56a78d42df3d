import type { ReactNode } from 'react';
import { makeAndModel } from '../../domain/labels';
import { useCustomerActions, useVehicle } from '../../state/customers';
import { Button, IconButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useDialogs } from '../shared/dialogs';
import { Page } from '../shared/Page';
import { useNav, type RouteOf } from '../shared/routes';
import { useAction } from '../shared/useAction';
import { useStartJobOn } from '../shared/useGoToJob';
import { WaitingPage } from '../shared/Waiting';
import { useWords } from '../shared/words';
import { PastJobs } from './PastJobs';
import { TreadHistory } from './TreadHistory';

export function VehicleScreen({ route }: RouteOf<'Vehicle'>): ReactNode {
  const { id } = route.params;
  const t = useWords();
  const nav = useNav();
  const { confirm } = useDialogs();
  const actions = useCustomerActions();
  const start = useStartJobOn();
  const read = useVehicle(id);
  const remove = useAction(async () => {
    if (
      !(await confirm({
        title: t('vehicle.deleteTitle'),

        yes: t('vehicle.delete'),
      }))
    )
      return;
    await actions.removeVehicle(id);
    nav.goBack();
  });
  if (!read.data) return <WaitingPage read={read} />;
  const { vehicle, history, used } = read.data;
  return (
    <Page
      title={vehicle.plate}
      subtitle={makeAndModel(vehicle)}
      actions={
        <>
          <IconButton
            icon="edit"
            label={t('vehicle.edit')}
            onPress={() => nav.navigate('EditVehicle', { customerId: vehicle.customerId, vehicle })}
          />
          {!used && <IconButton icon="delete" label={t('vehicle.delete')} onPress={remove.run} />}
        </>
      }
      footer={
        <Button kind="main" icon="add" label={t('newJob.start')} onPress={() => start.run(id)} />
      }
    >
      <PastJobs scope={{ kind: 'vehicle', id }}>
        {vehicle.vehicleClass === 'excluded' && <Notice text={t('problem.excludedVehicle')} />}
        <TreadHistory history={history} />
      </PastJobs>
    </Page>
  );
}
