import { sql } from 'kysely';
import { withSearchName } from '../customers';
import { fieldsOf, recordTables, type Db, type Records, type RecordTable } from '../schema';

// The temporary store of a restore: a twin of each table, without constraints, that the app never reads.

export const staged = (table: RecordTable | 'media'): string => `staged_${table}`;

export const columnsOf = (table: RecordTable): string[] =>
  table === 'customer' ? [...fieldsOf(table), 'searchName'] : fieldsOf(table);

export async function dropStaging(db: Db): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM sqlite_schema WHERE type = 'table' AND name GLOB 'staged_*'
  `.execute(db);
  for (const { name } of rows) await sql`DROP TABLE ${sql.table(name)}`.execute(db);
}

export const createStaging = (db: Db): Promise<void> =>
  db.transaction().execute(async (tx) => {
    for (const table of recordTables) {
      await sql
        .raw(
          `CREATE TABLE ${staged(table)} AS SELECT ${columnsOf(table).join()} FROM ${table} LIMIT 0`,
        )
        .execute(tx);
    }
    await sql.raw(`CREATE TABLE ${staged('media')} (path TEXT)`).execute(tx);
  });

/** The rows cross to SQLite as one JSON text, which is far quicker than binding each value. */
async function insertAll(db: Db, table: string, columns: string[], rows: object[]): Promise<void> {
  const values = sql.raw(columns.map((column) => `value ->> '$.${column}'`).join());
  await sql`INSERT INTO ${sql.table(table)} SELECT ${values} FROM json_each(${JSON.stringify(rows)})`.execute(
    db,
  );
}

export function stageRecords<T extends RecordTable>(
  db: Db,
  table: T,
  records: Records[T][],
): Promise<void> {
  const rows =
    table === 'customer' ? (records as Records['customer'][]).map(withSearchName) : records;
  return insertAll(db, staged(table), columnsOf(table), rows);
}

export const stageMediaNames = (db: Db, names: string[]): Promise<void> =>
  insertAll(
    db,
    staged('media'),
    ['path'],
    names.map((path) => ({ path })),
  );
