import { openAsync } from '@op-engineering/op-sqlite';
import type { Databases } from '../../src/ports';
import { beforeWrite } from '../standIns/storage';

/** op-sqlite's own web build: SQLite in a worker, on the browser's private file system. */
export const databases: Databases = {
  async open(name) {
    const database = await openAsync({ name });
    return {
      async execute(sql, parameters) {
        if (/^\s*(insert|update|delete)/i.test(sql)) await beforeWrite();
        return (await database.execute(sql, parameters)).rows;
      },
      close: () => database.closeAsync(),
    };
  },
};
