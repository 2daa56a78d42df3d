import type { ReactNode } from 'react';
import { currencySymbols } from '../../domain/money';
import type { Currency } from '../../domain/region';
import { Field, type FieldProps } from '../../ui/Field';
import { Text } from '../../ui/Text';

export function MoneyField({ currency, ...field }: FieldProps & { currency: Currency }): ReactNode {
  const symbol = currencySymbols[currency];
  const sign = !field.value.includes(symbol) && (
    <Text kind="title" colour="muted">
      {symbol}
    </Text>
  );
  return <Field kind="number" before={sign} {...field} />;
}
