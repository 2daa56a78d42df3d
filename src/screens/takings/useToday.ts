import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { usePorts } from '../../state/context';

/** The time, read again whenever the screen or the app comes to the front: it may be a new day. */
export function useToday(): Date {
  const { now } = usePorts();
  const [today, setToday] = useState(now);
  useFocusEffect(
    useCallback(() => {
      setToday(now());
      const subscription = AppState.addEventListener('change', () => setToday(now()));
      return () => subscription.remove();
    }, [now]),
  );
  return today;
}
