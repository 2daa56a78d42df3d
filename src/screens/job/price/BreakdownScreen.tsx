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
import { useNav, type RouteOf } from '../../shared/routes';
import { TaxFields } from '../../shared/TaxFields';
import { useFields } from '../../shared/useFields';
import { useWords } from '../../shared/words';
import { SaveFailure } from '../SaveFailure';
import { LineCard } from './LineCard';

export function BreakdownScreen({ route }: RouteOf<'Breakdown'>): ReactNode {
  const t = useWords();
  const nav = useNav();
  const { detail, form, edit } = useOpenJob((open) => open);
  const { currency } = detail.job;
  const { lines, tax } = form.breakdown ?? { lines: [], tax: taxFormOf(null) };
  const { value, problems } = readPricing({ ...form, price: '' }, currency);
  const fields = useFields(problems, route.params.fault);

  const change = (changes: Partial<BreakdownForm>): void =>
    edit({ breakdown: { lines, tax, ...changes } });
  const changeLine = (index: number, changes: Partial<LineForm>): void =>
    change({ lines: lines.map((line, at) => (at === index ? { ...line, ...changes } : line)) });
  const taxSummary = taxRows(t, value.breakdown).map(
    ({ label, amount }) => `${label} ${formatMoney(amount, currency)}`,
  );

  const footer = (
    <>
      <SaveFailure />
      <Alert message={fields.error('total')} />
      {value.breakdown && (
        <Row>
          <Stack fill>
            {taxSummary.map((row) => (
              <Text key={row} kind="small" colour="muted">
                {row}
              </Text>
            ))}
          </Stack>
          <Text kind="title">{`${t('price.total')} ${formatMoney(value.price, currency)}`}</Text>
        </Row>
      )}
      <Button
        kind="main"
        label={t('common.done')}
        onPress={() => nav.isFocused() && fields.check() && nav.goBack()}
      />
    </>
  );
  return (
    <Page title={t('price.breakdownTitle')} subtitle={detail.vehicle.plate} footer={footer}>
      <Body>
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
