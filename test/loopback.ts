import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** A real HTTP server on this machine. `reply` is told how many requests came before. */
export async function loopback(reply) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request).catch(() => '') });
    reply(response, requests.length - 1);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    requests,
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}

/** The OTLP log records in the bodies of these requests. */
export const logRecords = (requests) =>
  requests
    .filter(({ method, body }) => method === 'POST' && body)
    .flatMap(({ body }) => JSON.parse(body).resourceLogs[0].scopeLogs[0].logRecords);
