import { Linking, Platform } from 'react-native';
import type { Links } from '../ports';

/** iOS asks before it dials, and reports "Cancel" as a failure to open. */
async function wasCallDeclined(url: string): Promise<boolean> {
  return Platform.OS === 'ios' && url.startsWith('tel:') && (await Linking.canOpenURL(url));
}

export const links: Links = {
  async open(url) {
    try {
      await Linking.openURL(url);
    } catch (error) {
      if (!(await wasCallDeclined(url))) throw error;
    }
  },
  openAppSettings: () => Linking.openSettings(),
};
