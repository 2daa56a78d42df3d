import type { ReactNode } from 'react';
import { blankLine, isBlankLine, taxFormOf } from '../../../domain/forms/breakdownForm';
import type { JobFields } from '../../../domain/forms/jobForm';
import { formatMoney } from '../../../domain/money';
import type { JobText } from '../../../domain/records/draftForm';
import { currencyOf, type Currency } from '../../../domain/region';
import { useProfile } from '../../../state/context';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/layout';
import { LinkRow } from '../../../ui/rows';
import { MoneyField } from '../../shared/MoneyField';
import { useNav } from '../../shared/routes';
import { textField, type FormPart } from '../../shared/useForm';
import { useWords } from '../../shared/words';

interface Props {
  form: FormPart<JobText>;
  read: JobFields;
  currency: Currency;
}

/** The one price, or the total of the lines once there are any. */
export function PriceField({ form, read: { breakdown, price }, currency }: Props): ReactNode {
  const t = useWords();
  const nav = useNav();
  const { tax, region } = useProfile();
  const typed = form.values.breakdown;
  const hasLines = !!typed && !typed.lines.every(isBlankLine);

  function openBreakdown(): void {
    const unitPrice = form.values.price.trim();
    const first = unitPrice
      ? { ...blankLine, description: t('price.firstLine'), unitPrice }
      : blankLine;
    const usualTax = taxFormOf(
      currencyOf[region] === currency ? tax : null,
      t('price.usualTaxName'),
    );
    if (!hasLines) form.change({ breakdown: { lines: [first], tax: typed?.tax ?? usualTax } });
    nav.navigate('Breakdown', {});
  }

  if (!hasLines) {
    const button = <Button icon="lines" label={t('price.breakdown')} onPress={openBreakdown} />;
    return (
      <MoneyField
        label={t('price.price')}
        currency={currency}
        beside={button}
        {...textField(form, 'price')}
      />
    );
  }
  return (
    <RowCard>
      <LinkRow
        icon={breakdown ? 'lines' : 'alert'}
        title={breakdown ? `${t('price.price')} ${formatMoney(price, currency)}` : t('price.price')}
        detail={
          breakdown
            ? t('price.lineCount', { count: breakdown.lines.length })
            : t('price.incomplete')
        }
        onPress={openBreakdown}
      />
    </RowCard>
  );
}
