import type { FilePath, PickedImages } from '../../ports';
import { usePorts } from '../../state/context';
import { useOverlay } from '../../ui/overlays';
import { useDialogs } from './dialogs';
import { LibraryGrid } from './LibraryGrid';
import { useWords } from './words';

export type ImageSource = 'camera' | 'gallery';

/** Each gives the picked files, or none. A refused camera leads to the gallery, and that to Settings. */
export function useImagePicker(
  maxSide: number,
): Record<ImageSource, (limit: number) => Promise<FilePath[]>> {
  const t = useWords();
  const ports = usePorts();
  const { camera, links } = ports;
  const show = useOverlay();
  const { choose, confirm, tell } = useDialogs();

  async function pick(limit: number): Promise<PickedImages> {
    const { gallery } = ports;
    if (gallery.kind === 'system') return gallery.pick(maxSide, limit);
    const access = await gallery.requestAccess();
    if (access === 'denied') return { status: 'denied' };
    const uris = await show<string[]>((close) => (
      <LibraryGrid library={gallery} limited={access === 'limited'} limit={limit} close={close} />
    ));
    const paths: FilePath[] = [];
    for (const uri of uris ?? []) {
      const path = await gallery.copy(uri, maxSide).catch(() => null);
      if (path) paths.push(path);
    }
    if (uris && paths.length < uris.length)
      await tell({ title: t('photos.notAdded'), message: t('photos.notCopied') });
    return { status: 'picked', paths };
  }

  async function fromGallery(limit: number): Promise<FilePath[]> {
    const result = await pick(limit);
    if (result.status === 'picked') return result.paths;
    if (result.status === 'cancelled') return [];
    const question = { title: t('photos.galleryDenied'), message: t('photos.galleryDeniedHelp') };
    if (await confirm({ ...question, yes: t('photos.openSettings'), kind: 'main' }))
      await links.openAppSettings();
    return [];
  }

  async function fromCamera(limit: number): Promise<FilePath[]> {
    const result = await camera.takePhoto(maxSide);
    if (result.status === 'picked') return result.paths;
    if (result.status === 'cancelled') return [];
    const denied = result.status === 'denied';
    const choice = await choose<'gallery' | 'settings'>(
      {
        title: t(denied ? 'photos.cameraDenied' : 'photos.noCamera'),
        message: t('photos.cameraHelp'),
      },
      [
        { value: 'gallery', title: t('photos.chooseFromGallery'), icon: 'gallery' },
        ...(denied
          ? [{ value: 'settings', title: t('photos.openSettings'), icon: 'settings' } as const]
          : []),
      ],
    );
    if (choice === 'settings') await links.openAppSettings();
    return choice === 'gallery' ? fromGallery(limit) : [];
  }

  return { camera: fromCamera, gallery: fromGallery };
}
