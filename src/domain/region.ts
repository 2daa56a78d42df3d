export const regions = ['UK', 'US'] as const;
export type Region = (typeof regions)[number];

export const currencies = ['GBP', 'USD'] as const;
export type Currency = (typeof currencies)[number];

export const currencyOf: Record<Region, Currency> = { UK: 'GBP', US: 'USD' };
