import { sql } from 'kysely';
import type { Corner } from '../domain/records/corner';
import { isCounted } from './replaced';
import type { Db } from './schema';

export type PastCorner = Corner & { takingsAt: string };

/** Every corner of a vehicle's finished jobs, newest first. A correction stands for its original. */
export const cornerHistory = (db: Db, vehicleId: string): Promise<PastCorner[]> =>
  db
    .selectFrom('job')
    .innerJoin('corner', 'corner.jobId', 'job.id')
    .selectAll('corner')
    .select('takingsAt')
    .where('vehicleId', '=', vehicleId)
    .where(isCounted)
    .orderBy('takingsAt', 'desc')
    .orderBy('sheetNumber', 'desc')
    .$castTo<PastCorner>()
    .execute();

/** Looking no further back keeps the cost flat, and lets a make that is no longer stocked fade. */
const recentCorners = 2000;

/** What the fitter has typed in this field before: for this vehicle first, then the most used. */
export async function earlierEntries(
  db: Db,
  field: 'fittedMake' | 'fittedSize',
  vehicleId: string,
): Promise<string[]> {
  const entry = sql.ref(field);
  const { rows } = await sql<{ entry: string }>`
    SELECT entry FROM (
      SELECT ${entry} AS entry, 1 AS own FROM job JOIN corner ON jobId = job.id WHERE vehicleId = ${vehicleId}
      UNION ALL
      SELECT * FROM (SELECT ${entry}, 0 FROM corner ORDER BY rowid DESC LIMIT ${recentCorners})
    ) WHERE entry IS NOT NULL GROUP BY entry ORDER BY max(own) DESC, count(*) DESC, entry
  `.execute(db);
  return rows.map((row) => row.entry);
}
