import { Refusal } from '../domain/refusal';
import type { InTurn } from '../domain/turns';
import type { Ports } from '../ports';
import type { Db } from './schema';

export type BookPorts = Pick<Ports, 'databases' | 'files' | 'now' | 'newId'>;

/** A fitter's records: one database, and the folder of media files that it refers to. */
export interface Book extends BookPorts {
  db: Db;
  /** 1, unless an earlier book could not be opened and was set aside. */
  number: number;
  /** A copy of the database's own `book.mediaFolder`, which a restore changes. */
  mediaFolder: string;
  /** Whatever writes, deletes or relies on all of the media files waits its turn here. */
  withMedia: InTurn;
}

export const recordGone = (): Refusal => new Refusal('recordGone');
