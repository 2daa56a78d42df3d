import type { ReactNode } from 'react';
import { axlePartner, otherPositions, type Position } from '../../../domain/corners';
import { tickWheels } from '../../../domain/forms/cornerForm';
import type { CornerForm, OtherWheelForm } from '../../../domain/records/draftForm';
import { Button } from '../../../ui/Button';
import { Check } from '../../../ui/choices';
import { Field } from '../../../ui/Field';
import { Card, Row, Section } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import type { FormPart } from '../../shared/useForm';
import { useWords } from '../../shared/words';
import { TreadInput } from './ReadingInput';

interface Props {
  position: Position;
  form: FormPart<CornerForm>;
}

/** The fields that are a ticked wheel's own. */
function OwnFields({ position, form: { values, change, fields } }: Props): ReactNode {
  const t = useWords();
  const wheel = values.others[position];
  if (!wheel) return null;
  const corner = t(`corner.label.${position}`);
  const edit = (changes: Partial<OtherWheelForm>): void =>
    change({ others: { ...values.others, [position]: { ...wheel, ...changes } } });
  return (
    <Card gap="m">
      <TreadInput
        label={t(
          values.action === 'replaced' ? 'corner.others.removedTread' : 'corner.others.tread',
          { corner },
        )}
        field={wheel.tread}
        onChange={(tread) => edit({ tread })}
        {...fields.bind(`${position}.tread`)}
      />
      <Field
        kind="verbatim"
        label={t(values.shareDotCode ? 'corner.others.dotIfDifferent' : 'corner.others.dotCode', {
          corner,
        })}
        value={wheel.dotCode}
        onChangeText={(dotCode) => edit({ dotCode })}
        {...fields.bind(`${position}.dotCode`)}
      />
    </Card>
  );
}

export function OtherWheels({ position, form }: Props): ReactNode {
  const t = useWords();
  const { values, change } = form;
  const others = otherPositions(position);
  const ticked = others.filter((other) => values.others[other]);
  const tick = (wheels: Position[]): void => change({ others: tickWheels(values, wheels) });
  return (
    <Section title={t('corner.others.title')}>
      <Row wrap>
        <Button
          grow
          label={t('corner.others.axle')}
          onPress={() => tick([axlePartner[position]])}
        />
        <Button grow label={t('corner.others.all')} onPress={() => tick(others)} />
      </Row>
      <Row wrap>
        {others.map((other) => (
          <Check
            key={other}
            label={t(`corner.label.${other}`)}
            checked={ticked.includes(other)}
            onChange={(checked) =>
              tick(checked ? [...ticked, other] : ticked.filter((wheel) => wheel !== other))
            }
          />
        ))}
      </Row>
      {ticked.length > 0 && (
        <>
          <Text kind="small" colour="muted">
            {t('corner.others.hint')}
          </Text>
          <Check
            label={t('corner.others.sameDot')}
            checked={values.shareDotCode}
            onChange={(shareDotCode) => change({ shareDotCode })}
          />
          {ticked.map((other) => (
            <OwnFields key={other} position={other} form={form} />
          ))}
        </>
      )}
    </Section>
  );
}
