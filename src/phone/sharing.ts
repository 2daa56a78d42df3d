import { Platform, type TurboModule, TurboModuleRegistry } from 'react-native';
// Its types declare named exports, but only the default one exists.
import Print from 'react-native-print';
import type { FilePath, Sharing } from '../ports';
import { absolutePath, fileUri } from './paths';

/**
 * ShareChooserModule.kt. On Android, react-native-share reports most real shares as cancelled, so
 * a backup would seldom count as made.
 */
interface ShareChooser extends TurboModule {
  share(path: string, mimeType: string): Promise<boolean>;
}

async function offer(path: FilePath, mimeType: string): Promise<boolean> {
  if (Platform.OS === 'android') {
    const chooser = TurboModuleRegistry.getEnforcing<ShareChooser>('ShareChooser');
    return chooser.share(absolutePath(path), mimeType);
  }
  // Importing react-native-share throws on Android, where it is not linked.
  const { default: Share } = await import('react-native-share');
  const { success } = await Share.open({ url: fileUri(path), failOnCancel: false });
  return success;
}

export const sharing: Sharing = {
  share: async (path, mimeType) => ((await offer(path, mimeType)) ? 'shared' : 'cancelled'),

  // Resolves when the dialog closes, printed or cancelled. It cannot read a file:// address.
  async print(path) {
    await Print.print({ filePath: absolutePath(path), jobName: path.split('/').at(-1) });
  },
};
