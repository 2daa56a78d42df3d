import { limits } from '../domain/limits';
import { Refusal } from '../domain/refusal';
import { prepareImage, type ImageKind } from '../images/prepareImage';
import type { FilePath, Files } from '../ports';

/** The JPEG to store for a picked file. The picked copy, with its location tags, is deleted. */
export async function readPickedImage(
  files: Files,
  path: FilePath,
  kind: ImageKind,
): Promise<Uint8Array> {
  try {
    if (Number(await files.size(path)) > limits.imageBytes) {
      throw new Refusal('imageTooLarge', { max: limits.imageBytes / 2 ** 20 });
    }
    return prepareImage(await files.read(path), kind);
  } finally {
    await files.remove(path);
  }
}
