import { limits } from '../domain/limits';
import type { Stage } from '../domain/records/photo';
import { Refusal } from '../domain/refusal';
import type { Book } from './book';
import { addMedia } from './media';
import type { Db } from './schema';

/** How many more photos the job can take. Refuses if none. */
export async function roomForPhotos(db: Db, jobId: string): Promise<number> {
  const { length } = await db.selectFrom('photo').select('id').where('jobId', '=', jobId).execute();
  if (length >= limits.photosPerJob)
    throw new Refusal('tooManyPhotos', { max: limits.photosPerJob });
  return limits.photosPerJob - length;
}

export const addPhoto = (
  book: Book,
  jobId: string,
  stage: Stage,
  jpeg: Uint8Array,
): Promise<void> =>
  addMedia(book, { bytes: jpeg, extension: 'jpg' }, async (path) => {
    await roomForPhotos(book.db, jobId);
    const takenAt = book.now().toISOString();
    await book.db
      .insertInto('photo')
      .values({ id: book.newId(), jobId, stage, path, takenAt })
      .execute();
  });

export async function deletePhoto(db: Db, id: string): Promise<void> {
  await db.deleteFrom('photo').where('id', '=', id).execute();
}
