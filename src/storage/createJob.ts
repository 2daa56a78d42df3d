import {
  anotherVisit,
  blankJob,
  correctionOf,
  requireCovered,
  type Draft,
  type DuplicateMeaning,
} from '../domain/newJob';
import type { Job } from '../domain/records/job';
import { Refusal } from '../domain/refusal';
import { recordGone, type Book } from './book';
import { findCorrection, findJob, getJobDetail } from './jobs';
import { getProfile } from './profile';
import { getVehicle } from './vehicles';

export type JobOrigin = { vehicleId: string } | { duplicateOf: string; meaning: DuplicateMeaning };

async function draftFrom({ db, now, newId }: Book, id: string, origin: JobOrigin): Promise<Draft> {
  const blankFor = async (vehicleId: string): Promise<Job> => {
    const vehicle = await getVehicle(db, vehicleId);
    requireCovered(vehicle);
    return blankJob(id, vehicle, await getProfile(db), now());
  };
  if ('vehicleId' in origin)
    return { job: await blankFor(origin.vehicleId), corners: [], photos: [] };

  const original = await getJobDetail(db, origin.duplicateOf);
  if (original.job.status !== 'finished') throw recordGone();
  const blank = await blankFor(original.job.vehicleId);
  if (origin.meaning === 'visit') return anotherVisit(original, blank);
  if (await findCorrection(db, original.job.id)) throw new Refusal('alreadyCorrected');
  return correctionOf(original, blank, newId);
}

/**
 * The one way that a job comes to be. The caller chooses the id, so a second tap with the same id
 * makes no second job; the result says whether this call made it.
 */
export const createJob = (book: Book, id: string, origin: JobOrigin): Promise<boolean> =>
  book.db.transaction().execute(async (db) => {
    if (await findJob(db, id)) return false;
    const { job, corners, photos } = await draftFrom({ ...book, db }, id, origin);
    await db.insertInto('job').values(job).execute();
    if (corners.length > 0) await db.insertInto('corner').values(corners).execute();
    if (photos.length > 0) await db.insertInto('photo').values(photos).execute();
    return true;
  });
