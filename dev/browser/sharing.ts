import type { FilePath, Sharing } from '../../src/ports';
import { standIns } from '../standIns/settings';
import { fileAt, fileName } from './files';

const urlOf = async (path: FilePath, type: string): Promise<string> =>
  URL.createObjectURL(new Blob([await fileAt(path)], { type }));

export const sharing: Sharing = {
  async share(path, mimeType) {
    if (standIns().sharing === 'cancelled') return 'cancelled';
    Object.assign(document.createElement('a'), {
      href: await urlOf(path, mimeType),
      download: fileName(path),
    }).click();
    return 'shared';
  },
  async print(path) {
    document.querySelector('iframe')?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      src: await urlOf(path, 'application/pdf'),
      hidden: true,
    });
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
};
