import type { ReactNode } from 'react';
import {
  readingIn,
  showIn,
  shownText,
  typeInto,
  type ReadingField,
} from '../../../domain/readingField';
import { unitSuffix, unitTypedIn, type Quantity } from '../../../domain/readings';
import { ruleFor } from '../../../domain/thresholds';
import { comparisonLine } from '../../../i18n/comparison';
import { shownReading } from '../../../i18n/shownReading';
import { useSession } from '../../../state/context';
import { useOpenJob } from '../../../state/openJob';
import { Field, type FieldProps } from '../../../ui/Field';
import { Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { UnitToggle } from '../../shared/PlaceFields';
import { useWords } from '../../shared/words';

interface Props<Q extends Quantity> extends Pick<FieldProps, 'label' | 'error' | 'ref'> {
  field: ReadingField<Q>;
  onChange(field: ReadingField<Q>): void;
}

export function ReadingInput<Q extends Quantity>({
  quantity,
  field,
  onChange,
  ...props
}: Props<Q> & { quantity: Q }): ReactNode {
  const t = useWords();
  const reading = readingIn(field);
  const shown = reading && shownReading(t, reading, field.shownIn);
  const value = shownText(field);
  return (
    <Field
      kind="number"
      value={value}
      onChangeText={(text) => onChange(typeInto(quantity, field, text))}
      hint={shown?.enteredAs && `${shown.text}, ${shown.enteredAs}`}
      after={
        reading &&
        field.shownIn === '32nds' &&
        !unitTypedIn(quantity, value) && (
          <Text kind="label" colour="muted">
            {unitSuffix(field.shownIn)}
          </Text>
        )
      }
      beside={
        <UnitToggle
          quantity={quantity}
          value={field.shownIn}
          onChange={(unit) => onChange(showIn(field, unit))}
        />
      }
      {...props}
    />
  );
}

/** A tread reading, with how it compares to the open job's threshold beneath it. */
export function TreadInput(props: Props<'tread'>): ReactNode {
  const t = useWords();
  const rule = ruleFor(
    useOpenJob(({ detail }) => detail.job),
    useSession().rules,
  );
  const reading = readingIn(props.field);
  return (
    <Stack gap="xs">
      <ReadingInput quantity="tread" {...props} />
      {reading && (
        <Text kind="small" accessibilityLiveRegion="polite">
          {comparisonLine(t, reading, rule)}
        </Text>
      )}
    </Stack>
  );
}
