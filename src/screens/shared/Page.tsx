import { DrawerActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../ui/Button';
import { Body, Screen, type ScreenProps } from '../../ui/Screen';
import { useGoBack, useNav } from './routes';
import type { Action } from './useAction';
import type { Fields } from './useFields';
import { useWords } from './words';

/** One of the drawer's screens. */
export function SectionPage(props: ScreenProps): ReactNode {
  const nav = useNav();
  const open = (): void => nav.dispatch(DrawerActions.openDrawer());
  return (
    <Screen
      leading={<IconButton icon="menu" label={useWords()('common.openMenu')} onPress={open} />}
      {...props}
    />
  );
}

/** A screen on top of another. */
export function Page(props: ScreenProps): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen
      leading={<IconButton icon="back" label={useWords()('common.back')} onPress={goBack} />}
      {...props}
    />
  );
}

interface FormPageProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'children'> {
  form: { submit: Action<[]>; fields: Fields };
  submitLabel?: string;
}

export function FormPage({
  form: {
    submit,
    fields: { scroller },
  },
  submitLabel,
  children,
  ...page
}: FormPageProps): ReactNode {
  const t = useWords();
  return (
    <Page
      {...page}
      footer={
        <Button
          kind="main"
          label={submitLabel ?? t('common.save')}
          busy={submit.busy}
          onPress={submit.run}
        />
      }
    >
      <Body ref={scroller}>{children}</Body>
    </Page>
  );
}
