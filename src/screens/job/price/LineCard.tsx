import type { ReactNode } from 'react';
import { lineAmount } from '../../../domain/breakdown';
import { readForm } from '../../../domain/form';
import { readPriceLine } from '../../../domain/forms/breakdownForm';
import { formatMoney } from '../../../domain/money';
import type { LineForm } from '../../../domain/records/draftForm';
import type { Currency } from '../../../domain/region';
import { IconButton } from '../../../ui/Button';
import { Check } from '../../../ui/choices';
import { Field } from '../../../ui/Field';
import { Card, Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { MoneyField } from '../../shared/MoneyField';
import { textField, type FormPart } from '../../shared/useForm';
import { useWords } from '../../shared/words';

interface Props {
  index: number;
  form: FormPart<LineForm>;
  currency: Currency;
  taxed: boolean;
  onRemove(): void;
}

export function LineCard({ index, form, currency, taxed, onRemove }: Props): ReactNode {
  const t = useWords();
  const named = (caption: string): { label: string; caption: string } => ({
    caption,
    label: t('price.ofLine', { what: caption, number: index + 1 }),
  });
  const { value, problems } = readForm((field) =>
    readPriceLine(field, form.values, index, currency),
  );
  const priced = !problems[`${index}.quantity`] && !problems[`${index}.unitPrice`];
  return (
    <Card gap="m">
      <Field
        {...named(t('price.description'))}
        beside={
          <IconButton icon="delete" label={named(t('common.remove')).label} onPress={onRemove} />
        }
        {...textField(form, 'description', `${index}.description`)}
      />
      <Row gap="m" style={{ alignItems: 'flex-start' }}>
        <Stack style={{ flex: 2 }}>
          <Field
            kind="number"
            {...named(t('price.quantity'))}
            {...textField(form, 'quantity', `${index}.quantity`)}
          />
        </Stack>
        <Stack style={{ flex: 3 }}>
          <MoneyField
            currency={currency}
            {...named(t('price.unitPrice'))}
            {...textField(form, 'unitPrice', `${index}.unitPrice`)}
          />
        </Stack>
      </Row>
      <Row style={{ justifyContent: 'space-between', flexWrap: 'wrap' }}>
        <Stack>
          {taxed && (
            <Check
              text={t('price.taxExempt')}
              label={named(t('price.taxExempt')).label}
              checked={form.values.taxExempt}
              onChange={(taxExempt) => form.change({ taxExempt })}
            />
          )}
        </Stack>
        <Text kind="heading" colour={priced ? 'text' : 'muted'}>
          {priced ? formatMoney(lineAmount(value), currency) : '—'}
        </Text>
      </Row>
    </Card>
  );
}
