import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import type { Region } from '../../domain/region';
import { i18n, languages, type Words } from '../../i18n/words';

/** The region of the profile or, inside a job, the one that the job was started in. */
export const RegionContext = createContext<Region>('US');

export const useRegion = (): Region => use(RegionContext);

export const useWords = (): Words =>
  useTranslation(undefined, { i18n, lng: languages[useRegion()] }).t;
