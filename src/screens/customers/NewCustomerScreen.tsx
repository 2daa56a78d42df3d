import { useState, type ReactNode } from 'react';
import {
  contactFormOf,
  readContact,
  readVehicle,
  vehicleFormOf,
} from '../../domain/forms/customerForm';
import { usePorts } from '../../state/context';
import { Field } from '../../ui/Field';
import { FormPage } from '../shared/Page';
import type { RouteOf } from '../shared/routes';
import { textField, useForm } from '../shared/useForm';
import { useWords } from '../shared/words';
import { PhoneAndEmailFields, VehicleFields } from './detailFields';
import { useSaveAndStart } from './useSaveAndStart';

export function NewCustomerScreen({ route: { params } }: RouteOf<'NewCustomer'>): ReactNode {
  const t = useWords();
  const { now, newId } = usePorts();
  const [customerId] = useState(newId);
  const [vehicleId] = useState(newId);
  const { save, label, ...ending } = useSaveAndStart(params.startJob);
  const form = useForm({
    initial: { ...contactFormOf(params), ...vehicleFormOf(params) },
    read: (field, values) => ({
      contact: readContact(field, values),
      vehicle:
        params.startJob || (values.plate + values.make + values.model).trim()
          ? readVehicle(field, values)
          : null,
    }),
    save: ({ contact, vehicle }) =>
      save(
        { id: customerId, createdAt: now().toISOString(), ...contact },
        vehicle && { id: vehicleId, customerId, ...vehicle },
      ),
    ...ending,
  });
  return (
    <FormPage title={t('customer.new')} form={form} submitLabel={label}>
      <Field
        kind="name"
        autoFocus={!params.name}
        label={t('customer.name')}
        {...textField(form, 'name')}
      />
      <VehicleFields form={form} />
      <PhoneAndEmailFields form={form} />
    </FormPage>
  );
}
