import type { ReactNode } from 'react';
import { businessFormOf, readBusiness } from '../../domain/forms/businessForm';
import { useProfile } from '../../state/context';
import { useProfileActions } from '../../state/profile';
import { Field } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { PhoneAndEmailFields } from '../customers/detailFields';
import { FormPage } from '../shared/Page';
import { textField, useForm } from '../shared/useForm';
import { useWords } from '../shared/words';

export function BusinessScreen(): ReactNode {
  const t = useWords();
  const form = useForm({
    initial: businessFormOf(useProfile()),
    read: readBusiness,
    save: useProfileActions().update,
  });
  return (
    <FormPage title={t('business.title')} form={form}>
      <Text
        kind="small"
        colour="muted"
      >{`${t('business.prints')} ${t('common.oldSheetsStay')}`}</Text>
      <Field kind="name" label={t('business.name')} {...textField(form, 'name')} />
      <Field kind="paragraph" label={t('business.address')} {...textField(form, 'address')} />
      <PhoneAndEmailFields form={form} />
      <Field kind="plate" label={t('business.taxNumber')} {...textField(form, 'taxNumber')} />
      <Field
        kind="paragraph"
        label={t('business.footer')}
        hint={t('business.footerHint')}
        {...textField(form, 'footer')}
      />
    </FormPage>
  );
}
