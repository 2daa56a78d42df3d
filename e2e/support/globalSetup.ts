import { serveApp } from './serve';

export default async function globalSetup() {
  const { url, stop } = await serveApp();
  process.env.APP_URL = url;
  return stop;
}
