import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

/** Covers the app until `close` is called, and resolves to what that was given. */
export type ShowOverlay = <T>(
  render: (close: (answer: T | null) => void) => ReactNode,
) => Promise<T | null>;

interface Overlay {
  key: number;
  content: ReactNode;
  close(answer: null): void;
}

interface OverlayStack {
  shown: StoreApi<Overlay[]>;
  show: ShowOverlay;
  /** Once detached again, every question counts as cancelled, so that no work waits for ever. */
  attach(): () => void;
}

export function createOverlayStack(): OverlayStack {
  const shown = createStore<Overlay[]>(() => []);
  let detached = false;
  let count = 0;
  return {
    shown,
    show: (render) =>
      new Promise((resolve) => {
        if (detached) return resolve(null);
        const key = (count += 1);
        const close: Parameters<typeof render>[0] = (answer) => {
          shown.setState((all) => all.filter((overlay) => overlay.key !== key), true);
          resolve(answer);
        };
        Keyboard.dismiss();
        shown.setState((all) => [...all, { key, close, content: render(close) }], true);
      }),
    attach() {
      detached = false;
      return () => {
        detached = true;
        for (const { close } of shown.getState()) close(null);
      };
    },
  };
}
