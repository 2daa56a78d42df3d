import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../ports';
import { jsonColumns, type Db } from './schema';

const toSql = (value: unknown): SqlValue =>
  typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SqlValue);

function fromSql(row: Record<string, unknown>): unknown {
  for (const column of jsonColumns) {
    const value = row[column];
    if (typeof value === 'string') row[column] = JSON.parse(value);
  }
  return row;
}

function driverFor(port: SqlConnection): Driver {
  const run = async (statement: string): Promise<void> => void (await port.execute(statement, []));
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      const rows = await port.execute(sql, parameters.map(toSql));
      return { rows: rows.map(fromSql) as Row[] };
    },
    streamQuery() {
      throw new Error('Queries are paged, not streamed');
    },
  };
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => run('BEGIN IMMEDIATE'),
    commitTransaction: () => run('COMMIT'),
    // On a full disk SQLite has rolled back already, and its complaint would hide the real error.
    rollbackTransaction: () => run('ROLLBACK').catch(() => undefined),
    destroy: () => port.close(),
  };
}

/** Kysely over the port. It lends the one connection to one query or transaction at a time. */
export const connect = (port: SqlConnection): Db =>
  new Kysely({
    dialect: {
      createDriver: () => driverFor(port),
      createAdapter: () => new SqliteAdapter(),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
