import type { ReactNode } from 'react';
import { blankLine, taxFormOf } from '../../../domain/forms/breakdownForm';
import { readPricing } from '../../../domain/forms/jobForm';
import { limits } from '../../../domain/limits';
import { formatMoney } from '../../../domain/money';
import type { BreakdownForm, LineForm } from '../../../domain/records/draftForm';
import { taxRows } from '../../../i18n/priceRows';
import { useOpenJob } from '../../../state/openJob';
import { Alert } from '../../../ui/Alert';
import { Button } from '../../../ui/Button';
import { Row, Section, Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Body } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { Page } from '../../shared/Page';
import { useGoBack, type RouteOf } from '../../shared/routes';
import { TaxFields } from '../../shared/TaxFields';
import { useFields } from '../../shared/useFields';
import { useWords } from '../../shared/words';
import { SaveFailure } from '../SaveFailure';
import { LineCard } from './LineCard';

export function BreakdownScreen({ route }: RouteOf<'Breakdown'>): ReactNode {
  const t = useWords();
  const goBack = useGoBack();
  const { detail, form, edit } = useOpenJob((open) => open);
  const { currency } = detail.job;
  const { lines, tax } = form.breakdown ?? { lines: [], tax: taxFormOf(null) };
  const { value, problems } = readPricing({ ...form, price: '' }, currency);
  const fields = useFields(problems, route.params.fault);
  const { scroller } = fields;

  const change = (changes: Partial<BreakdownForm>): void =>
    edit({ breakdown: { lines, tax, ...changes } });
  const changeLine = (index: number, changes: Partial<LineForm>): void =>
    change({ lines: lines.map((line, at) => (at === index ? { ...line, ...changes } : line)) });

  const sumRow = (label: string, amount: number, kind: 'small' | 'title'): ReactNode => (
    <Row key={label}>
      <Text kind={kind} style={{ flex: 1 }}>
        {label}
      </Text>
      <Text kind={kind}>{formatMoney(amount, currency)}</Text>
    </Row>
  );
  const footer = (
    <>
      <SaveFailure />
      <Alert message={fields.error('total')} />
      {value.breakdown && (
        <Stack>
          {taxRows(t, value.breakdown).map(({ label, amount }) => sumRow(label, amount, 'small'))}
          {sumRow(t('price.total'), value.price, 'title')}
        </Stack>
      )}
      <Button kind="main" label={t('common.done')} onPress={() => fields.check() && goBack()} />
    </>
  );
  return (
    <Page title={t('price.breakdownTitle')} subtitle={detail.vehicle.plate} footer={footer}>
      <Body ref={scroller}>
        {lines.map((line, index) => (
          <LineCard
            key={index}
            index={index}
            form={{ values: line, change: (changes) => changeLine(index, changes), fields }}
            currency={currency}
            taxed={!!tax.rate.trim()}
            onRemove={() => change({ lines: lines.filter((_, at) => at !== index) })}
          />
        ))}
        {lines.length === 0 && <Notice text={t('price.noLines')} />}
        {lines.length < limits.priceLines ? (
          <Button
            icon="add"
            label={t('price.addLine')}
            onPress={() => change({ lines: [...lines, blankLine] })}
          />
        ) : (
          <Notice text={t('price.tooManyLines', { max: limits.priceLines })} />
        )}
        <Section title={t('price.tax')}>
          <TaxFields
            form={{
              values: tax,
              change: (changes) => change({ tax: { ...tax, ...changes } }),
              fields,
            }}
          />
        </Section>
      </Body>
    </Page>
  );
}
