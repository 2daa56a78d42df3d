import { useRef, type ReactNode } from 'react';
import { readJobForm } from '../../domain/forms/jobForm';
import { fittedTire } from '../../domain/labels';
import { formatMoney } from '../../domain/money';
import type { Corner } from '../../domain/records/corner';
import { joinPresent } from '../../domain/text';
import { useProfile } from '../../state/context';
import { useDraftActions } from '../../state/draftActions';
import { useOpenJob } from '../../state/openJob';
import { usePreloadedSheetMaker, useUnprintable } from '../../state/sheets';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Card, Divider, Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Body } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Page } from '../shared/Page';
import { SignaturePad, type Pad } from '../shared/SignaturePad';
import { useAction } from '../shared/useAction';
import { useFields } from '../shared/useFields';
import { textField } from '../shared/useForm';
import { VehicleName } from '../shared/VehicleRow';
import { useWords } from '../shared/words';
import { SaveFailure } from './SaveFailure';

/** What the customer is signing for. Wheels that had the same work share a line. */
function Summary(): ReactNode {
  const t = useWords();
  const { job, vehicle, corners } = useOpenJob(({ detail }) => detail);
  const workAt = (corner: Corner): string =>
    joinPresent([t(`corner.action.${corner.action}`), fittedTire(corner)], ': ');
  const wheelsWith = (work: string): string[] =>
    corners
      .filter((corner) => workAt(corner) === work)
      .map(({ position }) => t(`corner.label.${position}`));
  return (
    <Card gap="s">
      <Row>
        <VehicleName vehicle={vehicle} />
        <Text kind="title">{formatMoney(job.price, job.currency)}</Text>
      </Row>
      <Divider />
      {Array.from(new Set(corners.map(workAt)), (work) => (
        <Stack key={work}>
          <Text kind="heading">{wheelsWith(work).join(', ')}</Text>
          <Text>{work}</Text>
        </Stack>
      ))}
    </Card>
  );
}

export function SignScreen(): ReactNode {
  const t = useWords();
  const { detail, form: values, edit: change } = useOpenJob((job) => job);
  const fields = useFields(readJobForm(values, detail.job.currency).problems);
  const { scroller } = fields;
  const { name: business } = useProfile();
  const pad = useRef<Pad>(null);
  const unprintable = useUnprintable();
  const draft = useDraftActions();
  const finish = useAction(async () => {
    const signature = fields.check() && pad.current?.signature();
    if (signature) await draft.finish(signature);
  }, t('sign.notFinished'));
  usePreloadedSheetMaker();
  return (
    <Page
      title={t('sign.title')}
      subtitle={detail.customer.name}
      footer={
        <>
          <SaveFailure />
          <Button
            kind="main"
            icon="draw"
            label={t('sign.finish')}
            busy={finish.busy}
            onPress={finish.run}
          />
        </>
      }
    >
      <Body ref={scroller}>
        {unprintable.length > 0 && (
          <Notice text={`${t('sign.unprintable')} ${unprintable.join(' ')}`} />
        )}
        {!business && <Notice text={t('sign.noBusiness')} />}
        <Summary />
        <Field
          kind="name"
          label={t('sign.signerName')}
          {...textField({ values, change, fields }, 'signerName')}
        />
      </Body>
      <Divider />
      <SignaturePad ref={pad} prompt={t('sheet.customerSignature')} />
    </Page>
  );
}
