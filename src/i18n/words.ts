import { createInstance, type TFunction } from 'i18next';
import type { Region } from '../domain/region';
import { vocabularies } from './vocabulary';
import { wording } from './wording';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof wording> };
  }
}

export type Words = TFunction;

export const languages: Record<Region, string> = { UK: 'en-GB', US: 'en-US' };

export const i18n = createInstance();

void i18n.init({
  lng: languages.US,
  fallbackLng: false,
  initAsync: false,
  resources: {
    [languages.UK]: { translation: wording(vocabularies.UK) },
    [languages.US]: { translation: wording(vocabularies.US) },
  },
  // Nothing here becomes HTML, and escaping would print 3/32 as 3&#x2F;32.
  interpolation: { escapeValue: false },
});

export const wordsFor = (region: Region): Words => i18n.getFixedT(languages[region]);
