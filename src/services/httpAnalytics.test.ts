import { randomUUID } from 'node:crypto';
import { logRecords, loopback } from '../../test/loopback';
import { memoryKeyValue } from '../../test/memoryKeyValue';
import { until } from '../../test/until';
import { createHttpAnalytics } from './httpAnalytics';

let server;
let keyValue;
let now;
let waits;
const status = (code, headers, body) => (response) => response.writeHead(code, headers).end(body);
const ok = status(200, {}, '{}');
const queued = () => JSON.parse(keyValue.items.get('analytics.queue') ?? '[]');
const sent = () => logRecords(server.requests).map(({ eventName }) => eventName);
const forever = () => new Promise(() => undefined);

/** The server gives these replies in turn, and then succeeds. */
async function serve(...replies) {
  server = await loopback((response, index) => (replies[index] ?? ok)(response));
}

const launch = (wait = async () => undefined, options = {}) =>
  createHttpAnalytics({
    backendUrl: `${server.url}/`,
    keyValue,
    now: () => new Date(now),
    randomId: randomUUID,
    app: { version: '1.0.0', platform: 'ios' },
    timeoutMs: 1500,
    wait: (ms) => (waits.push(ms), wait()),
    ...options,
  });

beforeEach(() => {
  [keyValue, now, waits] = [memoryKeyValue(), Date.parse('2027-01-07T10:00Z'), []];
});
afterEach(() => server.close());

test('posts OTLP log records under one random install ID, with nothing else in them', async () => {
  await serve();
  launch().capture('job_created');
  await until(() => sent().length === 1 && queued().length === 0);

  const attribute = (key, stringValue) => ({ key, value: { stringValue } });
  const [{ url, headers, body }] = server.requests;
  expect([url, headers['content-type']]).toEqual(['/v1/logs', 'application/json']);
  expect(JSON.parse(body).resourceLogs[0].resource.attributes).toEqual([
    attribute('service.name', 'tire-job-sheet'),
    attribute('service.version', '1.0.0'),
    attribute('os.name', 'ios'),
    attribute('app.installation.id', keyValue.items.get('analytics.installId')),
  ]);
  expect(logRecords(server.requests)).toEqual([
    {
      timeUnixNano: '1799316000000000000',
      severityNumber: 9,
      eventName: 'job_created',
      body: { stringValue: 'job_created' },
      attributes: [attribute('log.record.uid', expect.stringMatching(/^[\da-f-]{36}$/))],
    },
  ]);
});

test.each([
  ['a refusal', status(400)],
  ['a 500', status(500)],
  ['a partial success', status(200, {}, '{"partialSuccess":{"rejectedLogRecords":"1"}}')],
  ['junk in the reply', status(200, {}, '<html>')],
  ['an oversized reply that never ends', (response) => response.write(Buffer.alloc(20e6))],
])('does not send again after %s', async (_, reply) => {
  await serve(reply);
  launch().capture('job_created');
  await until(() => sent().length > 0 && queued().length === 0);
  expect([sent(), waits]).toEqual([['job_created'], []]);
});

test('retries a hang, a dropped connection, junk for HTTP, 502, 503 and 504, waiting twice as long each time', async () => {
  await serve(
    () => undefined,
    (response) => response.destroy(),
    ({ socket }) => socket.end('junk'),
    status(502),
    status(503),
    status(504),
  );
  launch().capture('job_finished');
  await until(() => sent().length === 7 && queued().length === 0);
  expect(waits.map((ms) => Math.floor(Math.log2(ms / 5000)))).toEqual([0, 1, 2, 3, 4, 5]);
});

test('waits as long as a 429 asks, in seconds or as a date', async () => {
  await serve(
    status(429, { 'Retry-After': '120' }),
    status(429, { 'Retry-After': 'Thu, 07 Jan 2027 10:05:00 GMT' }),
  );
  launch().capture('job_finished');
  await until(() => sent().length === 3);
  expect(waits).toEqual([120_000, 300_000]);
});

test('while the connection is refused, the queue survives a relaunch and drops what is 7 days old', async () => {
  await serve();
  await server.close();
  const offline = launch(forever);
  offline.capture('job_created');
  now += 24 * 3600_000;
  offline.capture('job_finished');
  await until(() => queued().length === 2 && waits.length === 1);

  now += 6 * 24 * 3600_000;
  await serve();
  launch();
  await until(() => queued().length === 0);
  expect(sent()).toEqual(['job_finished']);
});

test('the queue is bounded, and a crash is in it before the app is let die', async () => {
  await serve(status(503));
  const analytics = launch(forever);
  for (let count = 0; count < 250; count += 1) analytics.capture('job_created');
  await analytics.captureException(new TypeError('Seán'));
  expect(queued()).toHaveLength(200);
  expect(queued().at(-1)).toMatchObject({ name: 'exception', crash: { kind: 'TypeError' } });
  await until(() => waits.length === 1);
});

test('opting out empties the queue and stops capture, after a relaunch too', async () => {
  await serve(status(503));
  const analytics = launch(forever);
  analytics.capture('job_created');
  await until(() => waits.length === 1);
  await analytics.setEnabled(false);
  expect(queued()).toEqual([]);

  const relaunched = launch();
  relaunched.capture('job_finished');
  await relaunched.captureException(new Error('x'));
  expect([await relaunched.isEnabled(), queued(), sent()]).toEqual([false, [], ['job_created']]);
});

test('a build with no backend keeps nothing', async () => {
  await serve();
  await launch(forever, { backendUrl: null }).captureException(new Error('x'));
  expect(keyValue.items.size).toBe(0);
});
