import type { ReactNode } from 'react';
import { contactFormOf, readContact } from '../../domain/forms/customerForm';
import { useCustomerActions } from '../../state/customers';
import { Field } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { FormPage } from '../shared/Page';
import type { RouteOf } from '../shared/routes';
import { textField, useForm } from '../shared/useForm';
import { useWords } from '../shared/words';
import { PhoneAndEmailFields } from './detailFields';

export function EditCustomerScreen({ route }: RouteOf<'EditCustomer'>): ReactNode {
  const { customer } = route.params;
  const t = useWords();
  const actions = useCustomerActions();
  const form = useForm({
    initial: contactFormOf(customer),
    read: readContact,
    save: (contact) => actions.save({ ...customer, ...contact }, null),
  });
  return (
    <FormPage title={t('customer.edit')} form={form}>
      <Field kind="name" label={t('customer.name')} {...textField(form, 'name')} />
      <PhoneAndEmailFields form={form} />
      <Text kind="small" colour="muted">
        {t('common.oldSheetsStay')}
      </Text>
    </FormPage>
  );
}
