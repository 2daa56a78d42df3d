import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Ad } from '../ports';
import type { Entitlement } from '../services/entitlement';
import { usePorts, useSession } from './context';

export const useEntitlement = (): Entitlement => useStore(useSession().entitlement);

/** The store's own price, if it can be reached. Asked again each time the screen comes to the front. */
export function useUnlockPrice(): string | undefined {
  const { billing } = usePorts();
  const wanted = useEntitlement().adFree === false;
  const enabled = useIsFocused() && wanted;
  return useQuery({ queryKey: ['price'], queryFn: () => billing.price(), staleTime: 0, enabled })
    .data;
}

export function useAd(): Ad | null {
  const { ads } = usePorts();
  const wanted = useEntitlement().adFree === false;
  const enabled = useIsFocused() && wanted;
  const { data } = useQuery({
    queryKey: ['ad'],
    queryFn: () => ads.next(),
    staleTime: 60_000,
    enabled,
  });
  return wanted && data ? data : null;
}
