import type { Analytics } from '../ports';
import { createAnalyticsQueue, type AnalyticsQueue, type QueuePorts } from './analyticsQueue';
import { crashReport } from './crashReport';
import { postLogs, type AppInfo } from './otlp';

interface Options extends QueuePorts {
  /** Null in a build with no backend, which captures nothing. */
  backendUrl: string | null;
  app: AppInfo;
  timeoutMs?: number;
  wait?: (ms: number) => Promise<void>;
}

const firstRetryMs = 5000;
const longestBackoffMs = 30 * 60 * 1000;
const longestWaitMs = 24 * 60 * 60 * 1000;

const sleep = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** Doubles each time, with jitter, and is never sooner than the server's Retry-After. */
function retryDelay(failures: number, retryAfter: string | null, now: Date): number {
  const backoff =
    Math.min(firstRetryMs * 2 ** failures, longestBackoffMs) * (1 + Math.random() / 4);
  const asked = Number(retryAfter) * 1000 || Date.parse(retryAfter ?? '') - now.getTime() || 0;
  return Math.min(Math.max(backoff, asked), longestWaitMs);
}

/** Never fails where the fitter could see it: statistics are not worth a message. */
export function createHttpAnalytics({
  backendUrl,
  app,
  timeoutMs = 10_000,
  wait = sleep,
  ...ports
}: Options): Analytics {
  const queue = createAnalyticsQueue(ports);
  let sending = false;

  async function sendAll(): Promise<void> {
    if (!backendUrl || sending) return;
    sending = true;
    try {
      let failures = 0;
      for (let batch = await queue.peek(); batch; batch = await queue.peek()) {
        const delivery = await postLogs(backendUrl, batch, app, timeoutMs);
        if (delivery.done) await queue.remove(batch.events);
        else await wait(retryDelay(failures, delivery.retryAfter, ports.now()));
        failures = delivery.done ? 0 : failures + 1;
      }
    } catch {
      // The key-value store failed. The next event or launch tries again.
    } finally {
      sending = false;
    }
  }

  async function record(event: Parameters<AnalyticsQueue['add']>[0]): Promise<void> {
    if (!backendUrl) return;
    await queue.add(event).catch(() => undefined);
    void sendAll();
  }

  void sendAll();
  return {
    capture: (name) => void record({ name }),
    captureException: (error) => record({ name: 'exception', crash: crashReport(error) }),
    isEnabled: queue.isEnabled,
    setEnabled: queue.setEnabled,
  };
}
