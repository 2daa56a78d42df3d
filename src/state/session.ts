import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Profile } from '../domain/records/profile';
import type { ThresholdRule } from '../domain/records/thresholdRule';
import { Refusal } from '../domain/refusal';
import type { Files, Ports } from '../ports';
import { createEntitlement, type Entitlement } from '../services/entitlement';
import type { Book } from '../storage/book';
import { collectMedia } from '../storage/collectMedia';
import { findJob } from '../storage/jobs';
import { closeBook, openBook } from '../storage/openBook';
import { findProfile } from '../storage/profile';
import { createDeviceStore, type DeviceStore, type OpenDraft } from './deviceSettings';

export interface BookState {
  status: 'opening' | 'open' | 'failed';
  book: Book | null;
  /** Null until first run is complete. */
  profile: Profile | null;
  /** Why the book would not open. */
  error?: unknown;
}

/** Everything that lives as long as the app does. */
export interface Session {
  ports: Ports;
  rules: ThresholdRule[];
  queries: QueryClient;
  bookState: StoreApi<BookState>;
  device: StoreApi<DeviceStore>;
  entitlement: StoreApi<Entitlement>;
}

const createSession = (ports: Ports, rules: ThresholdRule[]): Session => ({
  ports,
  rules,
  // Reads are local and only our own writes outdate them. Nothing outlives its screen, so no
  // screen ever opens on old data.
  queries: new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  }),
  bookState: createStore<BookState>(() => ({ status: 'opening', book: null, profile: null })),
  device: createDeviceStore(ports.keyValue),
  entitlement: createEntitlement(ports),
});

/** A refusal is the app working as it should. Anything else is worth a crash report. */
export const reportTo =
  ({ ports }: Session) =>
  (error: unknown): void => {
    if (!(error instanceof Refusal)) void ports.analytics.captureException(error);
  };

/** Forgets the open draft too, so that a screen that cannot be drawn is not returned to for ever. */
export function noteCrash(session: Session, error: unknown): void {
  reportTo(session)(error);
  session.device.setState({ openDraft: null });
  void markPlace(session, null);
}

/** Only a convenience for the next launch, so a failure must not stop the work. */
export const markPlace = (session: Session, openDraft: OpenDraft | null): Promise<void> =>
  session.device.getState().change({ openDraft }).catch(reportTo(session));

export async function emptyCache(files: Files): Promise<void> {
  for (const name of await files.list('cache/')) await files.remove(`cache/${name}`);
}

/** In the background. A file that cannot be deleted now stays noted, and goes next time. */
export function tidyMedia(session: Session, book: Book): void {
  collectMedia(book).catch(reportTo(session));
}

export async function openSessionBook(session: Session): Promise<void> {
  let book: Book | undefined;
  try {
    book = await openBook(session.ports);
    const profile = await findProfile(book.db);
    const { openDraft } = session.device.getState();
    const job = openDraft && (await findJob(book.db, openDraft.jobId));
    if (job?.status !== 'draft') session.device.setState({ openDraft: null });
    session.bookState.setState({ status: 'open', book, profile });
    tidyMedia(session, book);
  } catch (error) {
    reportTo(session)(error);
    session.bookState.setState({ status: 'failed', error });
    if (book) await closeBook(book);
  }
}

async function startSession(session: Session): Promise<void> {
  const carryOn = reportTo(session);
  void session.entitlement.getState().start();
  await Promise.all([
    session.device.getState().load().catch(carryOn),
    emptyCache(session.ports.files).catch(carryOn),
  ]);
  await openSessionBook(session);
}

const sessions = new WeakMap<Ports, Session>();

/**
 * One session for as long as the ports live. Android can mount the app again in the same
 * JavaScript runtime, and a second session on the same book would not share its media lock.
 */
export function sessionFor(ports: Ports, rules: ThresholdRule[]): Session {
  let session = sessions.get(ports);
  if (!session) {
    sessions.set(ports, (session = createSession(ports, rules)));
    void startSession(session);
  }
  return session;
}
