/** How a screen follows and stops long work. */
export interface Watcher {
  signal: { readonly aborted: boolean };
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

export class Cancelled extends Error {}

/** Reports progress, and is where the work stops if it was cancelled. */
export function checkpoint({ signal, onProgress }: Watcher, fraction: number): void {
  if (signal.aborted) throw new Cancelled();
  onProgress(fraction);
}
