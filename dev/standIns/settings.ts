import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** What the panel can set. The first option of each is how it starts. */
export const choices = {
  camera: { label: 'Camera access', options: ['allowed', 'denied', 'unavailable'] },
  gallery: {
    label: 'Photo access',
    options: ['system picker', 'whole library', 'limited', 'denied'],
  },
  sharing: { label: 'Sharing', options: ['downloads', 'cancelled'] },
  storage: { label: 'Storage', options: ['normal', 'slow', 'full'] },
  network: { label: 'Network', options: ['online', 'offline'] },
  store: {
    label: 'App store',
    options: ['purchased', 'pending', 'cancelled', 'failed', 'unreachable'],
  },
  account: { label: 'Store account holds', options: ['nothing', 'pending', 'purchased'] },
} as const;

export type Choice = keyof typeof choices;

export type StandIns = { [C in Choice]: (typeof choices)[C]['options'][number] } & {
  backendUrl: string;
};

const starting = Object.fromEntries(
  Object.entries(choices).map(([name, { options }]) => [name, options[0]]),
);

export const useStandIns = create<StandIns>()(
  persist(() => ({ ...starting, backendUrl: '' }) as StandIns, { name: 'standIns' }),
);

export const standIns = useStandIns.getState;

export const isOffline = (): boolean => standIns().network === 'offline' || !navigator.onLine;
