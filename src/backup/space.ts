import { Refusal } from '../domain/refusal';
import type { Files } from '../ports';

/** Room for the phone to go on working. */
const reserveBytes = 20e6;

export async function requireSpace(files: Files, bytes: number): Promise<void> {
  const [needed, free] = [bytes + reserveBytes, await files.freeBytes()];
  if (free < needed) {
    throw new Refusal('noSpace', { needed: Math.ceil(needed / 1e6), free: Math.floor(free / 1e6) });
  }
}
