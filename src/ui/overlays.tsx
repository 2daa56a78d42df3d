import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createOverlayStack, type ShowOverlay } from './overlayStack';

const OverlayContext = createContext<ShowOverlay>(() =>
  Promise.reject(new Error('There is no overlay host here')),
);

export const useOverlay = (): ShowOverlay => use(OverlayContext);

/** Props that take a view away from screen readers and, in a browser, from the Tab key. */
export const outOfReach = (away: boolean): object => ({ 'aria-hidden': away, inert: away });

/**
 * Dialogs are views above the app and not native modals: iOS refuses to present a share sheet or a
 * picker while a modal is still closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [stack] = useState(createOverlayStack);
  const overlays = useStore(stack.shown);
  useEffect(() => stack.attach(), [stack]);
  return (
    <OverlayContext value={stack.show}>
      <View
        style={StyleSheet.absoluteFill}
        collapsable={false}
        {...outOfReach(overlays.length > 0)}
      >
        {children}
      </View>
      {overlays.map(({ key, content }, index) => (
        <View
          key={key}
          style={[StyleSheet.absoluteFill, index < overlays.length - 1 && { display: 'none' }]}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}
