import type { ReactNode } from 'react';
import type { TaxForm } from '../../domain/records/draftForm';
import { Segmented } from '../../ui/choices';
import { Field } from '../../ui/Field';
import { Card, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { textField, type FormPart } from './useForm';
import { useWords } from './words';

export function TaxFields({ form }: { form: FormPart<TaxForm> }): ReactNode {
  const t = useWords();
  return (
    <Card gap="m">
      <Row gap="m" style={{ alignItems: 'flex-start' }}>
        <Stack fill>
          <Field label={t('price.taxName')} {...textField(form, 'name', 'taxName')} />
        </Stack>
        <Stack fill>
          <Field
            kind="number"
            label={t('price.taxRate')}
            after={
              !form.values.rate.includes('%') && (
                <Text kind="heading" colour="muted">
                  %
                </Text>
              )
            }
            {...textField(form, 'rate', 'taxRate')}
          />
        </Stack>
      </Row>
      <Segmented
        label={t('price.taxMode')}
        options={[
          { value: 'added', label: t('price.added') },
          { value: 'included', label: t('price.included') },
        ]}
        value={form.values.included ? 'included' : 'added'}
        onChange={(mode) => form.change({ included: mode === 'included' })}
      />
      <Text kind="small" colour="muted">
        {t('price.taxHint')}
      </Text>
    </Card>
  );
}
