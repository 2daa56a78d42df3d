import { useState, type ReactNode } from 'react';
import { lacksTorque } from '../../../domain/finishRules';
import type { Problems } from '../../../domain/form';
import { cornerFormOf, readCornerForm, saysTheSame } from '../../../domain/forms/cornerForm';
import { cornerAt, type Corner } from '../../../domain/records/corner';
import type { CornerForm } from '../../../domain/records/draftForm';
import { useProfile } from '../../../state/context';
import { useReturnHere } from '../../../state/draftActions';
import { useOpenJob } from '../../../state/openJob';
import { Alert } from '../../../ui/Alert';
import { Button, IconButton } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Body, Screen } from '../../../ui/Screen';
import { useDialogs } from '../../shared/dialogs';
import { useGoBack, useNav, type RouteOf } from '../../shared/routes';
import { useAction } from '../../shared/useAction';
import { useFields } from '../../shared/useFields';
import { useWords } from '../../shared/words';
import { SaveFailure } from '../SaveFailure';
import { CornerFields } from './CornerFields';
import { useSaveQuestions } from './useSaveQuestions';

export function CornerScreen({ route }: RouteOf<'Corner'>): ReactNode {
  const { position, fault } = route.params;
  const t = useWords();
  const nav = useNav();
  const goBack = useGoBack();
  const { confirm } = useDialogs();
  const ask = useSaveQuestions();
  const { detail, form: jobForm, editCorner, saveCorners } = useOpenJob((open) => open);
  const recorded = cornerAt(detail.corners, position);
  const asRecorded = cornerFormOf(recorded, useProfile().units);
  const [leftUnsaved] = useState(jobForm.corners[position]);
  const [values, setValues] = useState(leftUnsaved ?? asRecorded);
  useReturnHere(position);

  const { value: corners, problems } = readCornerForm(
    values,
    { jobId: detail.job.id, position },
    detail.corners,
  );
  // Only Finish needs the torque, so its absence is marked and does not stop Save.
  const wanted: Problems =
    fault && lacksTorque(corners[0]) ? { torque: { code: 'torqueNeeded' } } : {};
  const fields = useFields(problems, fault, wanted);
  const { scroller } = fields;

  function change(changes: Partial<CornerForm>): void {
    const next = { ...values, ...changes };
    setValues(next);
    editCorner(position, saysTheSame(next, asRecorded) ? null : next);
  }

  async function store(result: Corner[]): Promise<void> {
    if (!nav.isFocused()) return;
    await saveCorners(position, result);
    goBack();
  }

  const save = useAction(async () => {
    if (problems.action) scroller.current?.scrollTo({ y: 0 });
    if (!fields.check()) return;
    const agreed = await ask(corners);
    if (agreed) await store(agreed);
  }, t('common.notSaved'));

  const clear = useAction(async () => {
    if (
      await confirm({
        title: t('corner.clearTitle'),
        message: t('corner.clearMessage'),
        yes: t('corner.clear'),
      })
    )
      await store([]);
  }, t('common.notSaved'));

  function discard(): void {
    editCorner(position, null);
    goBack();
  }

  return (
    <Screen
      title={t(`corner.label.${position}`)}
      subtitle={`${t(`corner.name.${position}`)} · ${detail.vehicle.plate}`}
      leading={<IconButton icon="close" label={t('common.close')} onPress={goBack} />}
      actions={
        recorded && <IconButton icon="delete" label={t('corner.clear')} onPress={clear.run} />
      }
      footer={
        <>
          <SaveFailure />
          <Alert message={fields.error('action') ?? fields.error('rotatedFrom')} />
          <Row wrap>
            {leftUnsaved && <Button label={t('common.discard')} onPress={discard} />}
            <Button
              grow
              kind="main"
              label={t('corner.save', { count: corners.length })}
              onPress={save.run}
            />
          </Row>
        </>
      }
    >
      <Body ref={scroller}>
        {leftUnsaved && <Notice text={t('problem.unsavedCorner')} />}
        <CornerFields position={position} form={{ values, change, fields }} />
      </Body>
    </Screen>
  );
}
