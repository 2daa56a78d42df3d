import { useState, type ReactNode } from 'react';
import { readVehicle, vehicleFormOf } from '../../domain/forms/customerForm';
import { usePorts } from '../../state/context';
import { Text } from '../../ui/Text';
import { FormPage } from '../shared/Page';
import type { RouteOf } from '../shared/routes';
import { useForm } from '../shared/useForm';
import { useWords } from '../shared/words';
import { VehicleFields } from './detailFields';
import { useSaveAndStart } from './useSaveAndStart';

export function EditVehicleScreen({ route }: RouteOf<'EditVehicle'>): ReactNode {
  const { customerId, vehicle, plate, startJob } = route.params;
  const t = useWords();
  const { newId } = usePorts();
  const [id] = useState(() => vehicle?.id ?? newId());
  const { save, label, ...ending } = useSaveAndStart(startJob);
  const form = useForm({
    initial: vehicleFormOf(vehicle ?? { plate }),
    read: readVehicle,
    save: (details) => save(null, { id, customerId, ...details }),
    ...ending,
  });
  return (
    <FormPage title={t(vehicle ? 'vehicle.edit' : 'vehicle.new')} form={form} submitLabel={label}>
      <VehicleFields form={form} />
      {vehicle && (
        <Text kind="small" colour="muted">
          {t('common.oldSheetsStay')}
        </Text>
      )}
    </FormPage>
  );
}
