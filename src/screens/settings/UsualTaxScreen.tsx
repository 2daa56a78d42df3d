import type { ReactNode } from 'react';
import { readTax, taxFormOf } from '../../domain/forms/breakdownForm';
import { useProfile } from '../../state/context';
import { useProfileActions } from '../../state/profile';
import { Text } from '../../ui/Text';
import { FormPage } from '../shared/Page';
import { TaxFields } from '../shared/TaxFields';
import { useForm } from '../shared/useForm';
import { useWords } from '../shared/words';

export function UsualTaxScreen(): ReactNode {
  const t = useWords();
  const { update } = useProfileActions();
  const form = useForm({
    initial: taxFormOf(useProfile().tax, t('price.usualTaxName')),
    read: readTax,
    save: (tax) => update({ tax }),
  });
  return (
    <FormPage title={t('price.tax')} form={form}>
      <Text kind="small" colour="muted">
        {t('settings.taxHint')}
      </Text>
      <TaxFields form={form} />
    </FormPage>
  );
}
