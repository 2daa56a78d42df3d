import type { ReactNode } from 'react';
import { useProfileActions } from '../../state/profile';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/Notice';
import { Body } from '../../ui/Screen';
import { Page } from '../shared/Page';
import { useNav } from '../shared/routes';
import { SignaturePad, useSigning } from '../shared/SignaturePad';
import { useAction } from '../shared/useAction';
import { useWords } from '../shared/words';

export function BusinessSignatureScreen(): ReactNode {
  const t = useWords();
  const nav = useNav();
  const signing = useSigning();
  const { drawSignature } = useProfileActions();
  const save = useAction(async () => {
    if (!nav.isFocused() || !signing.check()) return;
    await drawSignature(signing.strokes);
    nav.goBack();
  }, t('common.notSaved'));
  return (
    <Page
      title={t('business.signaturePath')}
      footer={<Button kind="main" label={t('common.save')} busy={save.busy} onPress={save.run} />}
    >
      <Body>
        <EmptyState icon="draw" title={t('business.signOnce')} text={t('business.signOnceHint')} />
      </Body>
      <SignaturePad signing={signing} prompt={t('business.signHere')} />
    </Page>
  );
}
