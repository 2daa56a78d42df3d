import { useRef, type ReactNode } from 'react';
import { useProfileActions } from '../../state/profile';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/Notice';
import { Body } from '../../ui/Screen';
import { Page } from '../shared/Page';
import { useNav } from '../shared/routes';
import { SignaturePad, type Pad } from '../shared/SignaturePad';
import { useAction } from '../shared/useAction';
import { useWords } from '../shared/words';

export function BusinessSignatureScreen(): ReactNode {
  const t = useWords();
  const nav = useNav();
  const pad = useRef<Pad>(null);
  const { drawSignature } = useProfileActions();
  const save = useAction(async () => {
    const signature = nav.isFocused() && pad.current?.signature();
    if (!signature) return;
    await drawSignature(signature);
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
      <SignaturePad ref={pad} prompt={t('business.signHere')} />
    </Page>
  );
}
