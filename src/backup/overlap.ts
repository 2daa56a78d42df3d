export interface Overlap<T> {
  /** Starts on `work`, and waits only if too much is already under way. */
  add(work: Promise<T>): Promise<void>;
}

/** Enough to keep the disk busy while JavaScript works, and few enough to bound memory. */
const width = 4;

/**
 * Lets `feed` keep a few file operations under way at once, and hands their results to `take` in
 * order. However it ends, none is still running afterwards, so cleaning up cannot race with one.
 */
export async function overlapping<T>(
  feed: (overlap: Overlap<T>) => Promise<void>,
  take: (result: T) => Promise<void> | void,
): Promise<void> {
  const running: Promise<T>[] = [];
  const drainTo = async (length: number): Promise<void> => {
    while (running.length > length) await take(await (running.shift() as Promise<T>));
  };
  try {
    await feed({
      add(work) {
        // Its failure is met in its turn, and must not count as unhandled before then.
        work.catch(() => undefined);
        running.push(work);
        return drainTo(width - 1);
      },
    });
    await drainTo(0);
  } finally {
    for (const work of running) await work.catch(() => undefined);
  }
}
