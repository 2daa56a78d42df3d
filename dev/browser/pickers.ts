import type {
  Camera,
  DocumentPicker,
  FilePath,
  PickedImages,
  SystemGallery,
} from '../../src/ports';
import { standIns } from '../standIns/settings';
import { writeFile } from './files';

const chooseFiles = (accept: string, multiple: boolean): Promise<File[]> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    document.body.appendChild(input).click();
  });

async function keep(file: Blob): Promise<FilePath> {
  const path: FilePath = `cache/picked-${crypto.randomUUID()}`;
  await writeFile(path, file);
  return path;
}

/** Like a phone's picker: a large picture is scaled, a PNG stays one, and anything else comes as it is. */
export async function keepScaled(file: Blob, maxSide: number): Promise<FilePath> {
  const bitmap = await createImageBitmap(file).catch(() => null);
  const scale = bitmap ? maxSide / Math.max(bitmap.width, bitmap.height) : 1;
  if (!bitmap || scale >= 1) return keep(file);
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const isJpeg = new Uint8Array(await file.slice(0, 1).arrayBuffer())[0] === 0xff;
  return keep(
    await canvas.convertToBlob({ type: isJpeg ? 'image/jpeg' : 'image/png', quality: 0.7 }),
  );
}

async function pickImages(maxSide: number, limit: number): Promise<PickedImages> {
  const chosen = await chooseFiles('image/*', limit > 1);
  if (chosen.length === 0) return { status: 'cancelled' };
  return {
    status: 'picked',
    paths: await Promise.all(chosen.map((file) => keepScaled(file, maxSide))),
  };
}

export const camera: Camera = {
  async takePhoto(maxSide) {
    const access = standIns().camera;
    return access === 'allowed' ? pickImages(maxSide, 1) : { status: access };
  },
};

export const systemGallery: SystemGallery = { kind: 'system', pick: pickImages };

export const documents: DocumentPicker = {
  async pick() {
    const [file] = await chooseFiles('', false);
    return file ? keep(file) : null;
  },
};
