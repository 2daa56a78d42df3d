export const regions = ['UK', 'US'] as const;
export type Region = (typeof regions)[number];

export const currencies = ['GBP', 'USD'] as const;
export type Currency = (typeof currencies)[number];

export const currencyOf: Record<Region, Currency> = { UK: 'GBP', US: 'USD' };

/** A first guess, from how far the clock is behind Greenwich. */
export const likelyRegion = (now: Date): Region =>
  now.getTimezoneOffset() >= 3 * 60 ? 'US' : 'UK';
