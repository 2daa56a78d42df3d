import { sql } from 'kysely';
import type { Currency } from '../domain/region';
import type { Period } from '../domain/takings';
import { isCounted } from './replaced';
import type { Db } from './schema';

export const amountPaid = sql<number>`(SELECT coalesce(sum(amount), 0) FROM payment WHERE jobId = job.id)`;

/**
 * Recomputes the `owing` table for these jobs, or for all. It holds only the jobs that are not
 * settled, so that showing what is owed never reads the years of jobs that are.
 */
export async function refreshOwing(db: Db, jobIds?: string[]): Promise<void> {
  const among = (column: string): ReturnType<typeof sql> =>
    jobIds ? sql`${sql.ref(column)} IN (${sql.join(jobIds)})` : sql`TRUE`;
  await sql`DELETE FROM owing WHERE ${among('jobId')}`.execute(db);
  await sql`
    INSERT INTO owing (jobId, amount, currency, listedAt)
    SELECT id, price - ${amountPaid}, currency, listedAt FROM profile CROSS JOIN job
    WHERE paymentsSince IS NOT NULL AND ${among('job.id')} AND ${isCounted}
      AND price > ${amountPaid} AND (takingsAt >= paymentsSince OR ${amountPaid} > 0)
  `.execute(db);
}

export interface Total {
  currency: Currency;
  amount: number;
}

/** What is owed in each currency: in all, or on the jobs of one period. */
export function totalOwed(db: Db, period?: Period): Promise<Total[]> {
  const totals = db
    .selectFrom('owing')
    .select(({ fn }) => ['currency', fn.sum<number>('amount').as('amount')])
    .groupBy('currency');
  if (!period) return totals.execute();
  const jobs = db
    .selectFrom('job')
    .select('id')
    .where('takingsAt', '>=', period.start)
    .where('takingsAt', '<=', period.end);
  return totals.where('jobId', 'in', jobs).execute();
}
