import { sql } from 'kysely';
import { fieldsOf, type Db, type Records, type RecordTable } from './schema';

const batchSize = 100;

/** Hands over a whole table a batch at a time, in the order that its rows were added. */
export async function forEachBatch<T extends RecordTable>(
  db: Db,
  table: T,
  take: (records: Records[T][]) => Promise<void>,
): Promise<void> {
  const fields = sql.join(fieldsOf(table).map(sql.ref));
  for (let after = 0; ;) {
    const { rows } = await sql<{ rowNumber: number }>`
      SELECT rowid AS rowNumber, ${fields} FROM ${sql.table(table)}
      WHERE rowid > ${after} ORDER BY rowid LIMIT ${batchSize}
    `.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    after = last.rowNumber;
    await take(rows.map(({ rowNumber, ...record }) => record as Records[T]));
  }
}

export interface Contents {
  customers: number;
  vehicles: number;
  jobs: number;
  photos: number;
  payments: number;
}

/** Counts the live tables, or those that `tableFor` names instead. */
export async function countRecords(
  db: Db,
  tableFor: (table: RecordTable) => string = String,
): Promise<Contents> {
  const count = (table: RecordTable): ReturnType<typeof sql<number>> =>
    sql<number>`(SELECT count(*) FROM ${sql.table(tableFor(table))})`;
  return db
    .selectNoFrom([
      count('customer').as('customers'),
      count('vehicle').as('vehicles'),
      count('job').as('jobs'),
      count('photo').as('photos'),
      count('payment').as('payments'),
    ])
    .executeTakeFirstOrThrow();
}

export async function bookFacts(
  db: Db,
): Promise<{ lastSheetNumber: number; databaseBytes: number }> {
  const bytes = sql<number>`(SELECT (page_count - freelist_count) * page_size
    FROM pragma_page_count, pragma_freelist_count, pragma_page_size)`;
  return db
    .selectFrom('book')
    .select(['lastSheetNumber', bytes.as('databaseBytes')])
    .executeTakeFirstOrThrow();
}
