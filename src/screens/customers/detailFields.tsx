import type { ReactNode } from 'react';
import type { ContactForm, VehicleForm } from '../../domain/forms/customerForm';
import { Alert } from '../../ui/Alert';
import { Tiles } from '../../ui/choices';
import { Field } from '../../ui/Field';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { textField, type FormPart } from '../shared/useForm';
import { useWords } from '../shared/words';

export function PhoneAndEmailFields({ form }: { form: FormPart<ContactForm> }): ReactNode {
  const t = useWords();
  return (
    <>
      <Field kind="phone" label={t('customer.phone')} {...textField(form, 'phone')} />
      <Field kind="email" label={t('customer.email')} {...textField(form, 'email')} />
    </>
  );
}

export function VehicleFields({ form }: { form: FormPart<VehicleForm> }): ReactNode {
  const t = useWords();
  const { vehicleClass } = form.values;
  return (
    <>
      <Field kind="plate" label={t('vehicle.plate')} {...textField(form, 'plate')} />
      <Row gap="m" style={{ alignItems: 'flex-start' }}>
        <Stack fill>
          <Field kind="name" label={t('vehicle.make')} {...textField(form, 'make')} />
        </Stack>
        <Stack fill>
          <Field kind="name" label={t('vehicle.model')} {...textField(form, 'model')} />
        </Stack>
      </Row>
      <Stack gap="xs">
        <Text kind="label">{t('vehicle.class')}</Text>
        <Tiles
          label={t('vehicle.class')}
          options={[
            { value: 'car', label: t('vehicle.car') },
            { value: 'excluded', label: t('vehicle.excluded') },
          ]}
          value={vehicleClass}
          onChange={(chosen) => form.change({ vehicleClass: chosen })}
        />
        <Alert message={vehicleClass === 'excluded' ? t('problem.excludedVehicle') : null} />
      </Stack>
    </>
  );
}
