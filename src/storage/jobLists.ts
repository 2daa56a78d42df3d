import { sql, type RawBuilder } from 'kysely';
import type { Job } from '../domain/records/job';
import type { Period } from '../domain/takings';
import { amountPaid } from './owing';
import { pageOf, pageSize, type Cursor, type Page } from './paging';
import { isReplaced } from './replaced';
import type { Db } from './schema';
import { countedIn } from './takings';

export type JobFilter = 'all' | 'draft' | 'finished' | 'owed';

export type JobScope =
  | { kind: JobFilter }
  | { kind: 'customer' | 'vehicle'; id: string }
  | { kind: 'takings'; period: Period };

export interface JobRow extends Pick<Job, 'id' | 'status' | 'price' | 'currency' | 'sheetNumber'> {
  /** The instant that the list is ordered by, and shows. */
  sortKey: string;
  customerName: string;
  plate: string;
  replaced: 0 | 1;
  paid: number;
  owed: number | null;
}

function within(scope: JobScope, before: RawBuilder<unknown>): RawBuilder<unknown> {
  switch (scope.kind) {
    case 'all':
      return sql`TRUE`;
    case 'draft':
    case 'finished':
      return sql`status = ${scope.kind}`;
    case 'owed':
      return sql`job.id IN (SELECT jobId FROM owing WHERE (listedAt, jobId) < ${before}
        ORDER BY listedAt DESC, jobId DESC LIMIT ${pageSize})`;
    case 'customer':
      return sql`job.customerId = ${scope.id}`;
    case 'vehicle':
      return sql`vehicleId = ${scope.id}`;
    case 'takings':
      return countedIn(scope.period);
  }
}

/** Sorts after every instant. */
const top: Cursor = ['~', ''];

/** One page, newest first. Each scope has an index in this order, so a page costs the same in any year. */
export async function listJobs(
  db: Db,
  scope: JobScope,
  after: Cursor | null,
): Promise<Page<JobRow>> {
  const date = sql.ref(scope.kind === 'takings' ? 'job.takingsAt' : 'job.listedAt');
  const before = sql`(${sql.join(after ?? top)})`;
  const { rows } = await sql<JobRow>`
    SELECT job.id, status, price, currency, sheetNumber, ${date} AS sortKey,
      (SELECT name FROM customer WHERE id = job.customerId) AS customerName,
      (SELECT plate FROM vehicle WHERE id = job.vehicleId) AS plate,
      (SELECT amount FROM owing WHERE jobId = job.id) AS owed,
      ${amountPaid} AS paid, ${isReplaced} AS replaced
    FROM job
    WHERE ${within(scope, before)} AND (${date}, job.id) < ${before}
    ORDER BY ${date} DESC, job.id DESC LIMIT ${pageSize}
  `.execute(db);
  return pageOf(rows);
}

/** When the first job after `instant` was finished, or null if none has been. */
export async function firstFinishedAfter(db: Db, instant: string | null): Promise<string | null> {
  const job = await db
    .selectFrom('job')
    .select('listedAt')
    .where('status', '=', 'finished')
    .where('listedAt', '>', instant ?? '')
    .orderBy('listedAt')
    .limit(1)
    .executeTakeFirst();
  return job?.listedAt ?? null;
}
