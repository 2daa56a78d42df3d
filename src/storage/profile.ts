import type { Profile } from '../domain/records/profile';
import { recordGone, type Book } from './book';
import { addMedia, type NewMedia } from './media';
import { refreshOwing } from './owing';
import { fieldsOf, type Db } from './schema';

export type FirstRun = Pick<Profile, 'name' | 'region' | 'usState' | 'units'>;
export type BusinessMark = 'logoPath' | 'signaturePath';

/** Null until first run is complete. */
export async function findProfile(db: Db): Promise<Profile | null> {
  return (await db.selectFrom('profile').select(fieldsOf('profile')).executeTakeFirst()) ?? null;
}

export async function getProfile(db: Db): Promise<Profile> {
  const profile = await findProfile(db);
  if (!profile) throw recordGone();
  return profile;
}

export async function createProfile(db: Db, answers: FirstRun): Promise<void> {
  await db.insertInto('profile').values(answers).execute();
}

export const updateProfile = (db: Db, changes: Partial<Profile>): Promise<void> =>
  db.transaction().execute(async (tx) => {
    await tx.updateTable('profile').set(changes).execute();
    if (changes.paymentsSince !== undefined) await refreshOwing(tx);
  });

export const setBusinessMark = (
  book: Book,
  mark: BusinessMark,
  media: NewMedia | null,
): Promise<void> =>
  media
    ? addMedia(book, media, (name) => updateProfile(book.db, { [mark]: name }))
    : updateProfile(book.db, { [mark]: null });
