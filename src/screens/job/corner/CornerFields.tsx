import type { ReactNode } from 'react';
import { actions, otherPositions, type Position } from '../../../domain/corners';
import type { CornerForm } from '../../../domain/records/draftForm';
import { Tiles } from '../../../ui/choices';
import { Field } from '../../../ui/Field';
import { Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { textField, type FormPart } from '../../shared/useForm';
import { useWords } from '../../shared/words';
import { FittedField } from './FittedField';
import { OtherWheels } from './OtherWheels';
import { ReadingInput, TreadInput } from './ReadingInput';

export function CornerFields({
  position,
  form,
}: {
  position: Position;
  form: FormPart<CornerForm>;
}): ReactNode {
  const t = useWords();
  const { values, change, fields } = form;
  const replaced = values.action === 'replaced';
  return (
    <>
      <Tiles
        label={t('corner.field.action')}
        options={actions.map((value) => ({
          value,
          icon: value,
          label: t(`corner.action.${value}`),
        }))}
        value={values.action}
        onChange={(action) => change({ action })}
      />
      <TreadInput
        label={t(replaced ? 'corner.removedTread' : 'corner.ownTread')}
        field={values.tread}
        onChange={(tread) => change({ tread })}
        {...fields.bind('tread')}
      />
      <ReadingInput
        quantity="pressure"
        label={t('corner.pressureSet')}
        field={values.pressure}
        onChange={(pressure) => change({ pressure })}
        {...fields.bind('pressure')}
      />
      <ReadingInput
        quantity="torque"
        label={t('corner.torqueUsed')}
        field={values.torque}
        onChange={(torque) => change({ torque })}
        {...fields.bind('torque')}
      />
      <Field
        kind="verbatim"
        label={t(replaced ? 'corner.fittedDot' : 'corner.field.dotCode')}
        {...textField(form, 'dotCode')}
      />
      {replaced && <FittedField form={form} name="fittedMake" />}
      {replaced && <FittedField form={form} name="fittedSize" />}
      {values.action === 'rotated' && (
        <Stack gap="xs">
          <Text kind="label">{t('corner.cameFrom')}</Text>
          <Tiles
            label={t('corner.cameFrom')}
            options={otherPositions(position).map((value) => ({
              value,
              label: t('corner.from', { corner: t(`corner.label.${value}`) }),
            }))}
            value={values.rotatedFrom}
            onChange={(from) => change({ rotatedFrom: from === values.rotatedFrom ? null : from })}
          />
        </Stack>
      )}
      <Field kind="paragraph" label={t('corner.note')} {...textField(form, 'note')} />
      <OtherWheels position={position} form={form} />
    </>
  );
}
