import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { CornerForm } from '../../../domain/records/draftForm';
import { foldForSearch } from '../../../domain/search';
import { useEarlierEntries } from '../../../state/customers';
import { useOpenJob } from '../../../state/openJob';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/Field';
import { Stack } from '../../../ui/layout';
import { space } from '../../../ui/tokens';
import { textField, type FormPart } from '../../shared/useForm';
import { useWords } from '../../shared/words';

/** Free text, with the fitter's own earlier entries one tap away. */
export function FittedField({
  form,
  name,
}: {
  form: FormPart<CornerForm>;
  name: 'fittedMake' | 'fittedSize';
}): ReactNode {
  const t = useWords();
  const typed = form.values[name];
  const sought = foldForSearch(typed);
  const offers = useEarlierEntries(
    name,
    useOpenJob(({ detail }) => detail.vehicle.id),
  )
    .filter((entry) => entry !== typed && foldForSearch(entry).includes(sought))
    .slice(0, 5);
  return (
    <Stack gap="s">
      <Field kind="name" label={t(`corner.field.${name}`)} {...textField(form, name)} />
      {offers.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ gap: space.s }}
        >
          {offers.map((entry) => (
            <Button
              key={entry}
              icon="restore"
              label={entry}
              onPress={() => form.change({ [name]: entry })}
            />
          ))}
        </ScrollView>
      )}
    </Stack>
  );
}
