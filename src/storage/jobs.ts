import { sql } from 'kysely';
import type { Job, JobDetail } from '../domain/records/job';
import { recordGone } from './book';
import { getCustomer } from './customers';
import { fieldsOf, type Db } from './schema';
import { getVehicle } from './vehicles';

const jobWhere = (db: Db, column: 'id' | 'correctsJobId', id: string): Promise<Job | undefined> =>
  db.selectFrom('job').select(fieldsOf('job')).where(column, '=', id).executeTakeFirst();

export const findJob = (db: Db, id: string): Promise<Job | undefined> => jobWhere(db, 'id', id);

/** The one correction that a sheet can have, draft or finished. */
export const findCorrection = async (db: Db, id: string): Promise<Job | null> =>
  (await jobWhere(db, 'correctsJobId', id)) ?? null;

export async function getJob(db: Db, id: string): Promise<Job> {
  const job = await findJob(db, id);
  if (!job) throw recordGone();
  return job;
}

export async function getJobDetail(db: Db, id: string): Promise<JobDetail> {
  const job = await getJob(db, id);
  return {
    job,
    customer: await getCustomer(db, job.customerId),
    vehicle: await getVehicle(db, job.vehicleId),
    corners: await db
      .selectFrom('corner')
      .selectAll()
      .where('jobId', '=', id)
      .orderBy('position')
      .execute(),
    photos: await db
      .selectFrom('photo')
      .selectAll()
      .where('jobId', '=', id)
      .orderBy(sql`rowid`)
      .execute(),
  };
}
