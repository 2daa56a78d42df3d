import type { Analytics } from '../ports';

interface RejectionTracking {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
    onHandled(): void;
  }): void;
}

const longestWaitMs = 1500;

/** Reports uncaught exceptions and unhandled rejections, then lets React Native deal with them. */
export function reportCrashes(analytics: Pick<Analytics, 'captureException'>): void {
  const previousHandler = ErrorUtils.getGlobalHandler();

  function handle(error: unknown, isFatal = false): void {
    const stored = analytics.captureException(error);
    if (!isFatal) return previousHandler(error, false);
    // The previous handler kills the app, and must do so even if storage hangs.
    const timeout = new Promise<void>((resolve) => setTimeout(resolve, longestWaitMs));
    void Promise.race([stored, timeout]).finally(() => previousHandler(error, true));
  }

  ErrorUtils.setGlobalHandler(handle);

  // React Native turns this on in debug builds only.
  (HermesInternal as RejectionTracking).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => handle(reason),
    onHandled: () => undefined,
  });
}
