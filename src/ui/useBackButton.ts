import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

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
