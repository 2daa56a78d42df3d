import { finishBlocker } from '../domain/finishRules';
import { freezeJob } from '../domain/freeze';
import type { ThresholdRule } from '../domain/records/thresholdRule';
import { Refusal } from '../domain/refusal';
import { encodeStrokes, isSignature, type Stroke } from '../domain/signature';
import type { Book } from './book';
import { getJob, getJobDetail } from './jobs';
import { addMedia } from './media';
import { refreshOwing } from './owing';
import { getProfile } from './profile';
import type { Db } from './schema';

async function takeSheetNumber(db: Db): Promise<number> {
  const { lastSheetNumber } = await db
    .updateTable('book')
    .set((eb) => ({ lastSheetNumber: eb('lastSheetNumber', '+', 1) }))
    .returning('lastSheetNumber')
    .executeTakeFirstOrThrow();
  return lastSheetNumber;
}

/** Signs, numbers and freezes a draft. False if it was finished already, as after a second tap. */
export async function finishJob(
  book: Book,
  id: string,
  signature: Stroke[],
  rules: ThresholdRule[],
): Promise<boolean> {
  if (!isSignature(signature)) throw new Refusal('noSignature');

  return addMedia(book, { bytes: encodeStrokes(signature), extension: 'json' }, (signaturePath) =>
    book.db.transaction().execute(async (db) => {
      const draft = await getJobDetail(db, id);
      if (draft.job.status === 'finished') return false;
      const blocker = finishBlocker(draft);
      if (blocker) throw new Refusal(blocker.problem.code, blocker.problem.values);

      const { correctsJobId } = draft.job;
      const finished = freezeJob(draft, {
        now: book.now(),
        sheetNumber: await takeSheetNumber(db),
        signaturePath,
        business: await getProfile(db),
        rules,
        corrected: correctsJobId ? await getJob(db, correctsJobId) : null,
      });
      await db.updateTable('job').set(finished).where('id', '=', id).execute();
      if (correctsJobId) {
        await db
          .updateTable('payment')
          .set({ jobId: id })
          .where('jobId', '=', correctsJobId)
          .execute();
      }
      await refreshOwing(db, correctsJobId ? [id, correctsJobId] : [id]);
      return true;
    }),
  );
}
