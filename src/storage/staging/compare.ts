import { sql } from 'kysely';
import { countRecords, type Contents } from '../allRecords';
import type { Db } from '../schema';
import { staged } from './tables';

export interface Comparison {
  incoming: Contents;
  current: Contents;
  /** Jobs here that the incoming records lack, or hold only as a draft. */
  jobsOnlyHere: number;
}

export async function compareStaging(db: Db): Promise<Comparison> {
  const { jobsOnlyHere } = await db
    .selectFrom('job')
    .select(({ fn }) => fn.countAll<number>().as('jobsOnlyHere'))
    .where(
      sql<boolean>`NOT EXISTS (SELECT 1 FROM ${sql.table(staged('job'))} AS incoming
        WHERE incoming.id = job.id AND incoming.status IN (job.status, 'finished'))`,
    )
    .executeTakeFirstOrThrow();
  return {
    incoming: await countRecords(db, staged),
    current: await countRecords(db),
    jobsOnlyHere,
  };
}
