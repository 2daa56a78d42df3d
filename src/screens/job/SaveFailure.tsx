import type { ReactNode } from 'react';
import { errorText } from '../../i18n/problemText';
import { useOpenJob } from '../../state/openJob';
import { Alert } from '../../ui/Alert';
import { Button } from '../../ui/Button';
import { useAction } from '../shared/useAction';
import { useWords } from '../shared/words';

/** Stays in a draft's footer for as long as what was typed is not stored. */
export function SaveFailure(): ReactNode {
  const t = useWords();
  const error = useOpenJob(({ saveError }) => saveError);
  const retry = useAction(
    useOpenJob(({ flush }) => flush),
    t('common.notSaved'),
  );
  if (!error) return null;
  return (
    <>
      <Alert message={`${t('job.typingNotSaved')} ${errorText(t, error)}`} />
      <Button label={t('common.tryAgain')} busy={retry.busy} onPress={retry.run} />
    </>
  );
}
