import { open } from '@op-engineering/op-sqlite';
import type { Databases } from '../ports';
import { absolutePath } from './paths';

export const databases: Databases = {
  async open(fileName) {
    const database = open({ name: fileName, location: absolutePath('data/') });
    // SQLite may find no temporary folder on Android, which fails a large sort or cascade.
    await database.execute('PRAGMA temp_store = MEMORY');
    return {
      execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
      close: () => database.closeAsync(),
    };
  },
};
