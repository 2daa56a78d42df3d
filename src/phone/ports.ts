import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { v4, v7 } from 'uuid';
import { version } from '../../package.json';
import type { Ports } from '../ports';
import { createHttpAds } from '../services/httpAds';
import { createHttpAnalytics } from '../services/httpAnalytics';
import { createBilling } from './billing';
import { databases } from './databases';
import { documents } from './documents';
import { files } from './files';
import { camera, systemGallery } from './imagePicker';
import { libraryGallery } from './libraryGallery';
import { links } from './links';
import { PdfView } from './PdfView';
import { sharing } from './sharing';

export function phonePorts(backendUrl: string | null): Ports {
  const keyValue = createAsyncStorage('device');
  const now = (): Date => new Date();
  const app = { version, platform: Platform.OS };
  return {
    databases,
    keyValue,
    files,
    camera,
    gallery: Platform.OS === 'ios' ? libraryGallery : systemGallery,
    documents,
    sharing,
    PdfView,
    links,
    billing: createBilling(),
    analytics: createHttpAnalytics({ backendUrl, keyValue, now, randomId: () => v4(), app }),
    ads: createHttpAds(backendUrl),
    now,
    newId: () => v7(),
  };
}
