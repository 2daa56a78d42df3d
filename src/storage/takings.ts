import { sql, type RawBuilder } from 'kysely';
import {
  addUpTakings,
  type LedgerEntry,
  type Period,
  type Sale,
  type Takings,
} from '../domain/takings';
import { amountPaid } from './owing';
import { isCounted } from './replaced';
import type { Db } from './schema';

export const countedIn = ({ start, end }: Period): RawBuilder<boolean> =>
  sql`(job.takingsAt BETWEEN ${start} AND ${end} AND ${isCounted})`;

export async function takingsIn(db: Db, period: Period): Promise<Takings[]> {
  const sales = await db
    .selectFrom('job')
    .select(['takingsAt', 'price', 'currency'])
    .where(countedIn(period))
    .$castTo<Sale>()
    .execute();
  return addUpTakings(sales, period);
}

/** The period's jobs as an accountant wants them, oldest first. */
export const ledgerOf = (db: Db, period: Period): Promise<LedgerEntry[]> =>
  db
    .selectFrom('job')
    .leftJoin('owing', 'owing.jobId', 'job.id')
    .select([
      'takingsAt',
      'price',
      'job.currency',
      'sheetNumber',
      'frozen',
      'breakdown',
      'orderReference',
    ])
    .select([amountPaid.as('paid'), 'owing.amount as owed'])
    .where(countedIn(period))
    .orderBy('takingsAt')
    .orderBy('sheetNumber')
    .$castTo<LedgerEntry>()
    .execute();
