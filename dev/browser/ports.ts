import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4, v7 } from 'uuid';
import { version } from '../../package.json';
import type { Ports } from '../../src/ports';
import { createHttpAds } from '../../src/services/httpAds';
import { createHttpAnalytics } from '../../src/services/httpAnalytics';
import { standInLibrary } from '../standIns/library';
import { sampleAds } from '../standIns/sampleAds';
import { standIns } from '../standIns/settings';
import { standInStore } from '../standIns/store';
import { databases } from './databases';
import { files } from './files';
import { PdfView } from './PdfView';
import { camera, documents, keepScaled, systemGallery } from './pickers';
import { sharing } from './sharing';

export function browserPorts(): Ports {
  const backendUrl = standIns().backendUrl || null;
  const basics = {
    keyValue: AsyncStorage,
    now: () => new Date(),
    newId: () => v7(),
  };
  const library = standInLibrary(keepScaled);
  return {
    ...basics,
    ...{ databases, files, camera, documents, sharing, PdfView },
    get gallery() {
      return standIns().gallery === 'system picker' ? systemGallery : library;
    },
    links: {
      open: async (url) => void window.open(url, '_blank', 'noopener'),
      openAppSettings: async () => window.alert('A phone opens the app’s page in Settings here.'),
    },
    billing: standInStore(),
    analytics: createHttpAnalytics({
      ...basics,
      backendUrl,
      randomId: () => v4(),
      app: { version, platform: 'web' },
    }),
    ads: backendUrl ? createHttpAds(backendUrl) : sampleAds(),
  };
}
