import { loopback } from '../../test/loopback';
import { createHttpAds } from './httpAds';

const ad = { id: 'a', title: 'Valves', body: 'By the box', url: 'https://example.com/valves' };
const json = (...ads) => JSON.stringify({ ads });
let server;

async function adFrom(reply) {
  server = await loopback(reply);
  return createHttpAds(server.url, 1500).next();
}

afterEach(() => server.close());

test('fetches /ads.json, sending nothing, and passes over a bad entry', async () => {
  expect(await adFrom((response) => response.end(json({ title: 7 }, ad)))).toEqual(ad);
  expect(server.requests).toMatchObject([{ method: 'GET', url: '/ads.json', body: '' }]);
});

test.each([
  ['a refusal', (response) => response.writeHead(403).end(json(ad))],
  ['a 429', (response) => response.writeHead(429, { 'Retry-After': '1' }).end(json(ad))],
  ['a 500', (response) => response.writeHead(500).end(json(ad))],
  ['a hang', () => undefined],
  ['a reply that stalls half way', (response) => response.write('{"ads":[')],
  ['junk', (response) => response.end('<html>')],
  ['JSON of another shape', (response) => response.end('[1]')],
  ['an oversized reply', (response) => response.end(json(ad) + ' '.repeat(1e5))],
  [
    'an oversized reply of unstated length',
    (response) => response.write(json(ad), () => response.end(' '.repeat(1e5))),
  ],
])('%s gives no ad and no error, and is not tried again', async (_, reply) => {
  expect(await adFrom(reply)).toBeNull();
  expect(server.requests).toHaveLength(1);
});

test.each([
  'http://example.com',
  'javascript:alert(1)',
  'tel:123',
  'intent://x',
  'https://bank.example@example.com',
  ' https://example.com',
])('an ad that links to %j is not shown', async (url) => {
  expect(await adFrom((response) => response.end(json({ ...ad, url })))).toBeNull();
});

test('a refused connection, or a build with no backend, gives no ad', async () => {
  server = await loopback(() => undefined);
  await server.close();
  expect([await createHttpAds(server.url).next(), await createHttpAds(null).next()]).toEqual([
    null,
    null,
  ]);
});
