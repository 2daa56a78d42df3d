import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

/** Covers the app until `close` is called, and resolves to what that was given. */
export type ShowOverlay = <T>(
  render: (close: (answer: T | null) => void) => ReactNode,
) => Promise<T | null>;

const OverlayContext = createContext<ShowOverlay>(() =>
  Promise.reject(new Error('There is no overlay host here')),
);

export const useOverlay = (): ShowOverlay => use(OverlayContext);

/** Takes over Android's back button while mounted, for as long as `handle` returns true. */
export function useBackButton(handle: () => boolean): void {
  const latest = useRef(handle);
  useEffect(() => void (latest.current = handle));
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => latest.current());
    return () => subscription.remove();
  }, []);
}

/** Props that take a view away from screen readers and, in a browser, from the Tab key. */
export const outOfReach = (away: boolean): object => ({ 'aria-hidden': away, inert: away });

const Layer = ({ covered, children }: { covered: boolean; children: ReactNode }): ReactNode => (
  <View style={StyleSheet.absoluteFill} collapsable={false} {...outOfReach(covered)}>
    {children}
  </View>
);

/**
 * Dialogs are views above the app and not native modals: iOS refuses to present a share sheet or a
 * picker while a modal is still closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlays, setOverlays] = useState<{ key: number; content: ReactNode }[]>([]);
  const shown = useRef(0);
  const show = useCallback<ShowOverlay>(
    (render) =>
      new Promise((resolve) => {
        const key = (shown.current += 1);
        const content = render((answer) => {
          setOverlays((all) => all.filter((overlay) => overlay.key !== key));
          resolve(answer);
        });
        Keyboard.dismiss();
        setOverlays((all) => [...all, { key, content }]);
      }),
    [],
  );
  return (
    <OverlayContext value={show}>
      <Layer covered={overlays.length > 0}>{children}</Layer>
      {overlays.slice(-1).map(({ key, content }) => (
        <Layer key={key} covered={false}>
          {content}
        </Layer>
      ))}
    </OverlayContext>
  );
}
