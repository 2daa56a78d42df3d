import type { Ad, AdSource } from '../../src/ports';
import { isOffline } from './settings';

const ads: Ad[] = [
  {
    id: 'valves',
    title: 'Valves and weights by the box',
    body: 'Order by 4 pm for next-day delivery.',
    url: 'https://example.com/valves',
  },
  {
    id: 'insurance',
    title: 'Van and tool insurance',
    body: 'Cover made for mobile trades.',
    url: 'https://example.com/insurance',
  },
];

export function sampleAds(): AdSource {
  let shown = 0;
  return { next: async () => (isOffline() ? null : (ads[shown++ % ads.length] ?? null)) };
}
