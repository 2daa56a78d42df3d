import { Component, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useWords } from '../shared/words';

function CrashScreen({ onRecover }: { onRecover(): void }): ReactNode {
  const t = useWords();
  return (
    <Screen
      title={t('appName')}
      footer={<Button kind="main" label={t('crash.recover')} onPress={onRecover} />}
    >
      <EmptyState icon="alert" title={t('crash.title')} text={t('crash.kept')} />
    </Screen>
  );
}

interface Props {
  onCrash(error: unknown): void;
  children: ReactNode;
}

/** Catches an error in drawing a screen, and starts the screens again on request. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <CrashScreen onRecover={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
