import type { Book } from '../storage/book';
import { bookOf, useSession } from './context';
import { liveKey } from './reads';
import { tidyMedia, type Session } from './session';

export type Write = <T>(work: (book: Book) => Promise<T>) => Promise<T>;

export interface Writes {
  /** Changes the book, then has what is on screen read again. */
  write: Write;
  /** The same, for a change that may leave media files unused. */
  writeAndTidy: Write;
}

export function writesOf(session: Session): Writes {
  const write: Write = (work) =>
    work(bookOf(session)).finally(
      () => void session.queries.invalidateQueries({ queryKey: [liveKey] }),
    );
  return {
    write,
    writeAndTidy: (work) => write(work).finally(() => tidyMedia(session, bookOf(session))),
  };
}

export const useWrites = (): Writes => writesOf(useSession());
