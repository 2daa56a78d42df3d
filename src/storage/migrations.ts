import { sql } from 'kysely';
import { Refusal } from '../domain/refusal';
import type { Db } from './schema';

const refuse = `BEGIN SELECT RAISE(ABORT, 'a finished job cannot be changed'); END`;

const finishedParent = (row: string): string =>
  `(SELECT status FROM job WHERE id = ${row}.jobId) = 'finished'`;

const frozenWithJob = (table: string): string[] => [
  `CREATE TRIGGER ${table}Insert BEFORE INSERT ON ${table} WHEN ${finishedParent('new')} ${refuse}`,
  `CREATE TRIGGER ${table}Delete BEFORE DELETE ON ${table} WHEN ${finishedParent('old')} ${refuse}`,
  `CREATE TRIGGER ${table}Update BEFORE UPDATE ON ${table}
    WHEN ${finishedParent('old')} OR ${finishedParent('new')} ${refuse}`,
];

const loosen = (...paths: string[]): string =>
  `BEGIN INSERT INTO looseMedia SELECT value FROM json_each(json_array(${paths.join(', ')}))
    WHERE value IS NOT NULL ON CONFLICT DO NOTHING; END`;

const first = [
  `CREATE TABLE book (lastSheetNumber INTEGER NOT NULL, mediaFolder TEXT NOT NULL) STRICT`,
  `INSERT INTO book VALUES (0, lower(hex(randomblob(8))))`,

  `CREATE TABLE profile (
    only INTEGER PRIMARY KEY CHECK (only = 1),
    name TEXT NOT NULL, address TEXT, phone TEXT, email TEXT, taxNumber TEXT, footer TEXT,
    logoPath TEXT, signaturePath TEXT,
    region TEXT NOT NULL, usState TEXT, units TEXT NOT NULL, tax TEXT, paymentsSince TEXT
  ) STRICT`,

  `CREATE TABLE customer (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, phone TEXT, email TEXT, createdAt TEXT NOT NULL,
    searchName TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX customerByName ON customer (searchName, id)`,

  `CREATE TABLE vehicle (
    id TEXT PRIMARY KEY,
    customerId TEXT NOT NULL REFERENCES customer ON DELETE CASCADE,
    registration TEXT NOT NULL, plate TEXT NOT NULL, make TEXT, model TEXT,
    vehicleClass TEXT NOT NULL,
    searchPlate TEXT AS (replace(replace(registration, 'O', '0'), 'I', '1')) STORED
  ) STRICT`,
  `CREATE INDEX vehicleByCustomer ON vehicle (customerId, searchPlate)`,

  `CREATE TABLE job (
    id TEXT PRIMARY KEY,
    customerId TEXT NOT NULL REFERENCES customer ON DELETE CASCADE,
    vehicleId TEXT NOT NULL REFERENCES vehicle,
    correctsJobId TEXT UNIQUE REFERENCES job,
    status TEXT NOT NULL CHECK (status IN ('draft', 'finished')),
    sheetNumber INTEGER UNIQUE,
    createdAt TEXT NOT NULL, finishedAt TEXT, takingsAt TEXT,
    listedAt TEXT AS (coalesce(finishedAt, createdAt)) STORED,
    price INTEGER NOT NULL, currency TEXT NOT NULL,
    region TEXT NOT NULL, usState TEXT,
    customerSignaturePath TEXT, signerName TEXT, odometer TEXT, orderReference TEXT,
    breakdown TEXT, notes TEXT NOT NULL, thresholdSnapshot TEXT, frozen TEXT, form TEXT
  ) STRICT`,
  `CREATE INDEX jobByDate ON job (listedAt, id)`,
  `CREATE INDEX jobByStatus ON job (status, listedAt, id)`,
  `CREATE INDEX jobByCustomer ON job (customerId, listedAt, id)`,
  `CREATE INDEX jobByVehicle ON job (vehicleId, listedAt, id)`,
  `CREATE INDEX jobByTakings ON job (takingsAt, id)`,
  `CREATE INDEX jobBySignature ON job (customerSignaturePath)`,
  `CREATE INDEX jobByLogo ON job (frozen ->> '$.business.logoPath')`,
  `CREATE INDEX jobByBusinessSignature ON job (frozen ->> '$.business.signaturePath')`,

  `CREATE TABLE corner (
    jobId TEXT NOT NULL REFERENCES job ON DELETE CASCADE,
    position TEXT NOT NULL CHECK (position IN ('FL', 'FR', 'RL', 'RR')),
    action TEXT NOT NULL,
    treadValue TEXT, treadUnit TEXT NOT NULL,
    pressureValue TEXT, pressureUnit TEXT NOT NULL,
    torqueValue TEXT, torqueUnit TEXT NOT NULL,
    dotCode TEXT, fittedMake TEXT, fittedSize TEXT, rotatedFrom TEXT, note TEXT,
    PRIMARY KEY (jobId, position)
  ) STRICT`,

  `CREATE TABLE photo (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES job ON DELETE CASCADE,
    stage TEXT NOT NULL, path TEXT NOT NULL, takenAt TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX photoByJob ON photo (jobId)`,
  `CREATE INDEX photoByPath ON photo (path)`,

  `CREATE TABLE payment (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES job ON DELETE CASCADE,
    amount INTEGER NOT NULL, paidOn TEXT NOT NULL, method TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX paymentByJob ON payment (jobId)`,

  `CREATE TABLE owing (
    jobId TEXT PRIMARY KEY REFERENCES job ON DELETE CASCADE,
    amount INTEGER NOT NULL, currency TEXT NOT NULL, listedAt TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX owingByDate ON owing (listedAt, jobId)`,

  // A finished job goes only with its customer, whose row is gone by the time the cascade gets here.
  `CREATE TRIGGER jobUpdate BEFORE UPDATE ON job WHEN old.status = 'finished' ${refuse}`,
  `CREATE TRIGGER jobDelete BEFORE DELETE ON job
    WHEN old.status = 'finished' AND old.customerId IN (SELECT id FROM customer) ${refuse}`,
  ...frozenWithJob('corner'),
  ...frozenWithJob('photo'),

  `CREATE TABLE looseMedia (path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER photoGone AFTER DELETE ON photo ${loosen('old.path')}`,
  `CREATE TRIGGER profileChanged AFTER UPDATE OF logoPath, signaturePath ON profile
    ${loosen('old.logoPath', 'old.signaturePath')}`,
  `CREATE TRIGGER jobGone AFTER DELETE ON job ${loosen(
    'old.customerSignaturePath',
    `old.frozen ->> '$.business.logoPath'`,
    `old.frozen ->> '$.business.signaturePath'`,
  )}`,
];

/** SQLite's `user_version` counts how many of these have run. A released one is never edited. */
const migrations: string[][] = [first];

export async function versionOf(db: Db): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(db);
  return rows[0]?.user_version ?? 0;
}

export async function migrate(db: Db, from: number): Promise<void> {
  if (from > migrations.length) throw new Refusal('newerDatabase');
  if (from === migrations.length) return;
  await db.transaction().execute(async (tx) => {
    for (const statement of migrations.slice(from).flat()) await sql.raw(statement).execute(tx);
    await sql`PRAGMA user_version = ${sql.lit(migrations.length)}`.execute(tx);
  });
}
