import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const doubleTapMs = 300;
const size = 64;

const useLastTap = create<{ x: number; y: number } | null>(() => null);

/** Where the app begins in the page, which in a browser may not be the corner. */
let origin: View | null = null;
const setOrigin = (view: View | null): void => void (origin = view ?? origin);

export function shieldFromSecondTap(event: GestureResponderEvent | undefined): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  // A key or a screen reader presses no point.
  if (!origin || !pageX || !pageY) return;
  const { left, top } = origin.getBoundingClientRect();
  useLastTap.setState({ x: pageX - left, y: pageY - top }, true);
}

const styles = StyleSheet.create({
  origin: { pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: size, height: size },
});

/**
 * Covers for a moment the spot that was just tapped. A glove often taps twice, and the second tap
 * would land on whatever the first put there: the next screen's button, or a confirmation.
 */
export function TapShield(): ReactNode {
  const tap = useLastTap();
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => useLastTap.setState(null, true), doubleTapMs);
    return () => clearTimeout(timer);
  }, [tap]);
  return (
    <View ref={setOrigin} collapsable={false} style={[StyleSheet.absoluteFill, styles.origin]}>
      {tap && (
        <View
          collapsable={false}
          style={[styles.shield, { left: tap.x - size / 2, top: tap.y - size / 2 }]}
        />
      )}
    </View>
  );
}
