import type { Batch, QueuedEvent } from './analyticsQueue';
import { endpoint, request } from './http';

export interface AppInfo {
  version: string;
  platform: string;
}

const severity = { info: 9, error: 17 };
const retriedStatuses = [429, 502, 503, 504];

const attributes = (values: Record<string, string>): object[] =>
  Object.entries(values).map(([key, stringValue]) => ({ key, value: { stringValue } }));

const logRecord = ({ id, at, name, crash }: QueuedEvent): object => ({
  timeUnixNano: `${at}000000`,
  severityNumber: crash ? severity.error : severity.info,
  eventName: name,
  body: { stringValue: name },
  attributes: attributes({
    'log.record.uid': id,
    ...(crash && {
      'exception.type': crash.kind,
      'exception.stacktrace': crash.positions.map((position) => `bundle:${position}`).join('\n'),
    }),
  }),
});

function logsRequest({ installId, events }: Batch, { version, platform }: AppInfo): object {
  const name = 'tire-job-sheet';
  const resource = {
    attributes: attributes({
      'service.name': name,
      'service.version': version,
      'os.name': platform,
      'app.installation.id': installId,
    }),
  };
  return {
    resourceLogs: [
      { resource, scopeLogs: [{ scope: { name }, logRecords: events.map(logRecord) }] },
    ],
  };
}

/** `done` covers a refusal too: OTLP forbids sending again what was refused, in whole or in part. */
export type Delivery = { done: true } | { done: false; retryAfter: string | null };

/** Posts the batch as OTLP/HTTP JSON log records. */
export const postLogs = (
  backendUrl: string,
  batch: Batch,
  app: AppInfo,
  timeoutMs: number,
): Promise<Delivery> =>
  request(
    endpoint(backendUrl, '/v1/logs'),
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(logsRequest(batch, app)),
      timeoutMs,
    },
    ({ status, headers }): Delivery =>
      retriedStatuses.includes(status)
        ? { done: false, retryAfter: headers.get('retry-after') }
        : { done: true },
  ).catch(() => ({ done: false, retryAfter: null }));
