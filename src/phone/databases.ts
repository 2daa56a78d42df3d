import { open } from '@op-engineering/op-sqlite';
import type { Databases } from '../ports';
import { absolutePath } from './paths';

export const databases: Databases = {
  async open(fileName) {
    const database = open({ name: fileName, location: absolutePath('data/') });
    return {
      execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
      close: () => database.closeAsync(),
    };
  },
};
