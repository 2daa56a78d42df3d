/** Builds the browser app for release, and serves it on a free loopback port. */
export async function serveApp(): Promise<{ url: string; stop(): Promise<void> }> {
  const { build, preview } = await import('vite');
  const options = { configFile: 'dev/vite.config.mts', logLevel: 'error' } as const;
  await build(options);
  const server = await preview({ ...options, preview: { host: '127.0.0.1', port: 0 } });
  return { url: server.resolvedUrls?.local[0] ?? '', stop: () => server.close() };
}
