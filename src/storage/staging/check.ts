import { sql } from 'kysely';
import { Refusal, type BookProblem } from '../../domain/refusal';
import { mediaReferences } from '../media';
import type { Db, RecordTable } from '../schema';
import { staged } from './tables';

const uniqueKeys: [RecordTable | 'media', string[]][] = [
  ['customer', ['id']],
  ['vehicle', ['id']],
  ['job', ['id']],
  ['job', ['sheetNumber']],
  ['job', ['correctsJobId']],
  ['corner', ['jobId', 'position']],
  ['photo', ['id']],
  ['payment', ['id']],
  ['media', ['path']],
];

const references: [child: RecordTable, column: string, parent: RecordTable, also?: string][] = [
  ['vehicle', 'customerId', 'customer'],
  ['job', 'customerId', 'customer'],
  ['job', 'vehicleId', 'vehicle', 'parent.customerId = child.customerId'],
  // An earlier finished sheet of the same customer, which also rules out a loop of corrections.
  [
    'job',
    'correctsJobId',
    'job',
    'parent.customerId = child.customerId AND parent.sheetNumber < coalesce(child.sheetNumber, 1e18)',
  ],
  ['corner', 'jobId', 'job'],
  ['photo', 'jobId', 'job'],
  ['payment', 'jobId', 'job', `parent.status = 'finished'`],
];

/** Refuses, by name, the first thing that does not hold between the staged records. */
export async function checkStaging(db: Db): Promise<void> {
  const refuseAny = async (code: BookProblem, what: string, query: string): Promise<void> => {
    const [row] = (await sql.raw<{ found: string }>(`${query} LIMIT 1`).execute(db)).rows;
    if (row) throw new Refusal(code, { what, value: row.found });
  };

  for (const [table, columns] of uniqueKeys) {
    const key = columns.join(', ');
    await sql
      .raw(`CREATE INDEX ${staged(table)}_${columns.join('_')} ON ${staged(table)} (${key})`)
      .execute(db);
    await refuseAny(
      'backupDuplicate',
      `${table} ${key}`,
      `SELECT ${columns[0]} AS found FROM ${staged(table)} WHERE found IS NOT NULL
        GROUP BY ${key} HAVING count(*) > 1`,
    );
  }
  for (const [child, column, parent, also = 'TRUE'] of references) {
    await refuseAny(
      'backupBrokenReference',
      `${child} ${column}`,
      `SELECT ${column} AS found FROM ${staged(child)} AS child WHERE found IS NOT NULL AND NOT EXISTS
        (SELECT 1 FROM ${staged(parent)} AS parent WHERE parent.id = child.${column} AND ${also})`,
    );
  }
  for (const [table, path] of mediaReferences) {
    await refuseAny(
      'backupMissingMedia',
      table,
      `SELECT ${path} AS found FROM ${staged(table)}
        WHERE found IS NOT NULL AND found NOT IN (SELECT path FROM ${staged('media')})`,
    );
  }
}
