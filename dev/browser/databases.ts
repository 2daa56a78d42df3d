import { openAsync } from '@op-engineering/op-sqlite';
import type { Databases } from '../../src/ports';
import { beforeWrite } from '../standIns/storage';

/** Every error comes behind advice on HTTP headers that has nothing to do with it. */
function withoutAdvice({ message }: Error): never {
  throw new Error(message.replace(/^.*Original error: /, ''));
}

/** op-sqlite's own web build: SQLite in a worker, on the browser's private file system. */
export const databases: Databases = {
  async open(name) {
    const database = await openAsync({ name }).catch(withoutAdvice);
    return {
      async execute(sql, parameters) {
        if (/^\s*(insert|update|delete)/i.test(sql)) await beforeWrite();
        return (await database.execute(sql, parameters).catch(withoutAdvice)).rows;
      },
      close: () => database.closeAsync(),
    };
  },
};
