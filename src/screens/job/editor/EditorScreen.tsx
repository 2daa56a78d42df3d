import { useState, type ReactNode } from 'react';
import { readJobForm } from '../../../domain/forms/jobForm';
import { makeAndModel } from '../../../domain/labels';
import { stages } from '../../../domain/records/photo';
import { Refusal } from '../../../domain/refusal';
import { joinPresent } from '../../../domain/text';
import { stateName } from '../../../domain/usStates';
import { useDraftActions, useReturnHere } from '../../../state/draftActions';
import { useJobText, useOpenJob } from '../../../state/openJob';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/Field';
import { Notice } from '../../../ui/Notice';
import { Body } from '../../../ui/Screen';
import { Page } from '../../shared/Page';
import { StateChoice } from '../../shared/PlaceFields';
import { useNav, type RouteOf } from '../../shared/routes';
import { useAction } from '../../shared/useAction';
import { useFields } from '../../shared/useFields';
import { textField } from '../../shared/useForm';
import { useWords } from '../../shared/words';
import { SaveFailure } from '../SaveFailure';
import { Diagram } from './Diagram';
import { DraftMenu } from './DraftMenu';
import { PhotoStrip } from './PhotoStrip';
import { PriceField } from './PriceField';

export function EditorScreen({ route }: RouteOf<'Editor'>): ReactNode {
  const t = useWords();
  const nav = useNav();
  const draft = useDraftActions();
  const { job, customer, vehicle } = useOpenJob(({ detail }) => detail);
  const values = useJobText();
  const change = useOpenJob(({ edit }) => edit);
  const { value, problems } = readJobForm(values, job.currency);
  const form = { values, change, fields: useFields(problems) };
  const { scroller } = form.fields;
  const [extrasShown, setExtrasShown] = useState(!!(values.odometer || values.orderReference));
  const setState = useAction(draft.setState, t('common.notSaved'));
  useReturnHere();

  const finish = useAction(async () => {
    const blocker = await draft.findBlocker();
    if (!blocker || blocker.field === 'signerName') return nav.navigate('Sign');
    const { position, field, problem } = blocker;
    if (position) return nav.navigate('Corner', { position, fault: { field } });
    if (!field) throw new Refusal(problem.code);
    return field in values ? form.fields.check() : nav.navigate('Breakdown', { fault: { field } });
  }, t('job.notReady'));

  return (
    <Page
      title={vehicle.plate}
      subtitle={joinPresent([customer.name, makeAndModel(vehicle)], ' · ')}
      actions={<DraftMenu />}
      footer={
        <>
          <SaveFailure />
          <Button kind="main" label={t('job.finish')} busy={finish.busy} onPress={finish.run} />
        </>
      }
    >
      <Body ref={scroller} banner={<Diagram />}>
        {route.params.photoLost && <Notice text={t('photos.lostBehindCamera')} />}
        {!!job.correctsJobId && (
          <Notice
            text={t('job.isCorrection', { place: stateName(job.usState) ?? t('place.UK') })}
          />
        )}
        {job.region === 'US' && !job.correctsJobId && (
          <StateChoice value={job.usState} onChange={setState.run} />
        )}
        <PriceField form={form} read={value} currency={job.currency} />
        {stages.map((stage) => (
          <PhotoStrip key={stage} stage={stage} />
        ))}
        <Field kind="paragraph" label={t('job.notes')} {...textField(form, 'notes')} />
        {extrasShown ? (
          <>
            <Field kind="number" label={t('job.odometerMiles')} {...textField(form, 'odometer')} />
            <Field
              kind="verbatim"
              label={t('job.orderReference')}
              {...textField(form, 'orderReference')}
            />
          </>
        ) : (
          <Button
            kind="quiet"
            icon="add"
            label={t('job.extras')}
            onPress={() => setExtrasShown(true)}
          />
        )}
      </Body>
    </Page>
  );
}
