import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';
import type { Databases } from '../src/ports';

/** The databases port on real SQLite files, under `data/` as on a phone. */
export function nodeDatabases(root: string): Databases {
  return {
    async open(fileName) {
      mkdirSync(join(root, 'data'), { recursive: true });
      const database = new sqlite.Database(join(root, 'data', fileName));
      return {
        execute: async (sql, parameters) => database.all(sql, parameters),
        close: async () => database.close(),
      };
    },
  };
}
