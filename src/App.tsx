import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { ThresholdRule } from './domain/records/thresholdRule';
import type { Ports } from './ports';
import { Navigation } from './screens/navigation/Navigation';
import { RegionContext } from './screens/shared/words';
import { CrashBoundary } from './screens/start/CrashBoundary';
import { FirstRunScreen } from './screens/start/FirstRunScreen';
import { UnopenedScreen } from './screens/start/UnopenedScreen';
import { SessionContext, useBookState, useDevice, useSession } from './state/context';
import { noteCrash, sessionFor } from './state/session';
import { OverlayHost } from './ui/overlays';
import { TapShield } from './ui/TapShield';
import { Asphalt, PaletteContext } from './ui/theme';
import { palettes } from './ui/tokens';

function Front(): ReactNode {
  const status = useBookState((state) => state.status);
  const isSetUp = useBookState(({ profile }) => profile !== null);
  if (status === 'opening') return <Asphalt style={{ flex: 1 }} />;
  if (status === 'failed') return <UnopenedScreen />;
  return isSetUp ? <Navigation /> : <FirstRunScreen />;
}

function Shell(): ReactNode {
  const session = useSession();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useDevice((device) => device.theme);
  const region = useBookState(({ profile }) => profile?.region ?? 'US');
  return (
    <PaletteContext value={palettes[theme === 'system' ? system : theme]}>
      <RegionContext value={region}>
        <StatusBar barStyle="light-content" />
        <CrashBoundary onCrash={(error) => noteCrash(session, error)}>
          <OverlayHost>
            <Front />
          </OverlayHost>
        </CrashBoundary>
        <TapShield />
      </RegionContext>
    </PaletteContext>
  );
}

/** The whole app. Its entry point chooses the ports, and the threshold table to judge new jobs by. */
export function App({ ports, rules }: { ports: Ports; rules: ThresholdRule[] }): ReactNode {
  const session = sessionFor(ports, rules);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <SessionContext value={session}>
            <QueryClientProvider client={session.queries}>
              <Shell />
            </QueryClientProvider>
          </SessionContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
