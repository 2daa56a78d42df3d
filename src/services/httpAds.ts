import * as z from 'zod';
import type { Ad, AdSource } from '../ports';
import { endpoint, request } from './http';

const maxReplyLength = 64 * 1024;

const isHttpsLink = (url: string): boolean => /^https:\/\/[^\s/\\@]+([/?#]\S*)?$/i.test(url);

const adSchema = z.object({
  id: z.string(),
  title: z.string().trim().min(1).max(60),
  body: z.string().max(140),
  url: z.string().max(2000).refine(isHttpsLink),
});

async function readAds(response: Response): Promise<Ad[]> {
  if (!response.ok || Number(response.headers.get('content-length')) > maxReplyLength) return [];
  const text = await response.text();
  if (text.length > maxReplyLength) return [];
  const { ads } = z.object({ ads: z.array(z.unknown()) }).parse(JSON.parse(text));
  return ads.flatMap((ad) => adSchema.safeParse(ad).data ?? []);
}

/** Picks from the backend's `/ads.json`. With no backend there are no requests and no ads. */
export const createHttpAds = (backendUrl: string | null, timeoutMs: number = 3000): AdSource => ({
  async next() {
    if (!backendUrl) return null;
    const ads = await request(endpoint(backendUrl, '/ads.json'), { timeoutMs }, readAds).catch(
      () => [],
    );
    return ads[Math.floor(Math.random() * ads.length)] ?? null;
  },
});
