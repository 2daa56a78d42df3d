import type { Position } from '../domain/corners';
import { readJobForm } from '../domain/forms/jobForm';
import { limits } from '../domain/limits';
import { requireCovered } from '../domain/newJob';
import type { Corner } from '../domain/records/corner';
import type { Vehicle } from '../domain/records/customer';
import type { JobForm } from '../domain/records/draftForm';
import type { Job } from '../domain/records/job';
import { Refusal } from '../domain/refusal';
import type { Db } from './schema';

type DraftKey = Pick<Job, 'id' | 'currency'>;

/** Stores the raw text, and beside it the values of those fields that can be read. */
export async function saveDraftForm(
  db: Db,
  { id, currency }: DraftKey,
  form: JobForm,
): Promise<void> {
  if (JSON.stringify(form).length > limits.draftCharacters) throw new Refusal('draftTooLarge');
  const { value } = readJobForm(form, currency);
  await db
    .updateTable('job')
    .set({ ...value, form })
    .where('id', '=', id)
    .execute();
}

export interface CornerChange {
  /** The corner whose sheet was open. It is cleared unless `corners` holds it. */
  position: Position;
  corners: Corner[];
  /** The draft's form, without that sheet's raw text. */
  form: JobForm;
}

export const saveCorners = (
  db: Db,
  job: DraftKey,
  { position, corners, form }: CornerChange,
): Promise<void> =>
  db.transaction().execute(async (tx) => {
    const touched = [position, ...corners.map((corner) => corner.position)];
    await tx
      .deleteFrom('corner')
      .where('jobId', '=', job.id)
      .where('position', 'in', touched)
      .execute();
    if (corners.length > 0) await tx.insertInto('corner').values(corners).execute();
    await saveDraftForm(tx, job, form);
  });

/** Does nothing to a correction, which keeps the rule of the sheet it corrects. */
export async function setDraftState(db: Db, id: string, usState: string): Promise<void> {
  await db
    .updateTable('job')
    .set({ usState })
    .where('id', '=', id)
    .where('region', '=', 'US')
    .where('correctsJobId', 'is', null)
    .execute();
}

/** Moves a draft to another vehicle of the same customer. */
export async function setDraftVehicle(db: Db, id: string, vehicle: Vehicle): Promise<void> {
  requireCovered(vehicle);
  await db
    .updateTable('job')
    .set({ vehicleId: vehicle.id })
    .where('id', '=', id)
    .where('customerId', '=', vehicle.customerId)
    .execute();
}

export async function deleteDraft(db: Db, id: string): Promise<void> {
  await db.deleteFrom('job').where('id', '=', id).execute();
}
