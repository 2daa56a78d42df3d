import * as z from 'zod';
import { takeTurns } from '../domain/turns';
import type { Ports } from '../ports';

const keys = {
  queue: 'analytics.queue',
  installId: 'analytics.installId',
  optOut: 'analytics.optOut',
};

const maxQueued = 200;
const maxAgeMs = 7 * 24 * 60 * 60 * 1000;

const queuedSchema = z.object({
  id: z.string(),
  at: z.number(),
  name: z.string(),
  crash: z.object({ kind: z.string(), positions: z.array(z.string()) }).optional(),
});
export type QueuedEvent = z.infer<typeof queuedSchema>;

export interface QueuePorts extends Pick<Ports, 'keyValue' | 'now'> {
  /** A UUID that says nothing, not even when it was made. */
  randomId(): string;
}

export interface Batch {
  installId: string;
  events: QueuedEvent[];
}

export interface AnalyticsQueue {
  add(event: Pick<QueuedEvent, 'name' | 'crash'>): Promise<void>;
  /** All that waits, or null if nothing does. */
  peek(): Promise<Batch | null>;
  remove(events: QueuedEvent[]): Promise<void>;
  isEnabled(): Promise<boolean>;
  setEnabled(enabled: boolean): Promise<void>;
}

function parseQueue(stored: string | null): QueuedEvent[] {
  try {
    return z.array(queuedSchema).parse(JSON.parse(stored ?? '[]'));
  } catch {
    return [];
  }
}

/** The events that wait to be sent, kept where they survive a relaunch. */
export function createAnalyticsQueue({ keyValue, now, randomId }: QueuePorts): AnalyticsQueue {
  const inTurn = takeTurns();
  const isEnabled = async (): Promise<boolean> => (await keyValue.getItem(keys.optOut)) !== 'true';

  async function change(edit: (events: QueuedEvent[]) => QueuedEvent[]): Promise<QueuedEvent[]> {
    const stored = await keyValue.getItem(keys.queue);
    const fresh = parseQueue(stored).filter(({ at }) => now().getTime() - at < maxAgeMs);
    const events = (await isEnabled()) ? edit(fresh).slice(-maxQueued) : [];
    const text = JSON.stringify(events);
    if (text !== (stored ?? '[]')) await keyValue.setItem(keys.queue, text);
    return events;
  }

  async function installId(): Promise<string> {
    const known = await keyValue.getItem(keys.installId);
    if (known) return known;
    const id = randomId();
    await keyValue.setItem(keys.installId, id);
    return id;
  }

  return {
    async add(event) {
      const queued = { ...event, id: randomId(), at: now().getTime() };
      await inTurn(() => change((events) => [...events, queued]));
    },
    peek: () =>
      inTurn(async () => {
        const events = await change((all) => all);
        return events.length > 0 ? { installId: await installId(), events } : null;
      }),
    async remove(sent) {
      const ids = new Set(sent.map(({ id }) => id));
      await inTurn(() => change((events) => events.filter(({ id }) => !ids.has(id))));
    },
    isEnabled: () => inTurn(isEnabled),
    setEnabled: (enabled) =>
      inTurn(async () => {
        await keyValue.setItem(keys.optOut, String(!enabled));
        await change((all) => all);
      }),
  };
}
