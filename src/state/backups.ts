import { createBackup, type Backup } from '../backup/createBackup';
import { Cancelled, type Watcher } from '../backup/progress';
import { restoreBackup, type RestoreOptions, type RestorePreview } from '../backup/restoreBackup';
import type { FilePath } from '../ports';
import type { Book } from '../storage/book';
import { findProfile } from '../storage/profile';
import { deleteAllData } from '../storage/replaceBook';
import { bookOf, useDevice, useSession } from './context';
import { useFirstFinishedAfter } from './jobs';
import { emptyCache, reportTo, type Session } from './session';

export type { RestorePreview, Watcher };

const weekMs = 7 * 24 * 60 * 60 * 1000;

/** Whether some finished work has gone over a week without a backup. */
export function useBackupIsDue(): boolean {
  const lastBackupAt = useDevice((device) => device.lastBackupAt);
  const { now } = useSession().ports;
  const oldest = useFirstFinishedAfter(lastBackupAt);
  return !!oldest && now().getTime() - Date.parse(oldest) > weekMs;
}

function nullIfCancelled(error: unknown): null {
  if (error instanceof Cancelled) return null;
  throw error;
}

/** Shows a book whose whole content has changed. `lastBackupAt` is when that content was backed up. */
async function startAfresh(
  session: Session,
  book: Book,
  lastBackupAt: string | null,
): Promise<void> {
  await session.device
    .getState()
    .change({ lastBackupAt, openDraft: null })
    .catch(reportTo(session));
  session.bookState.setState({
    status: 'open',
    book,
    profile: await findProfile(book.db),
  });
  void session.queries.resetQueries();
  await emptyCache(book.files).catch(reportTo(session));
}

interface BackupActions {
  /** Null if cancelled. */
  create(watcher: Watcher): Promise<Backup | null>;
  /** False if the share sheet was cancelled, and then it does not count as a backup. */
  share(backup: Backup): Promise<boolean>;
  /** False if cancelled or not confirmed. */
  restore(path: FilePath, options: RestoreOptions): Promise<boolean>;
  deleteAll(): Promise<void>;
}

export function useBackupActions(): BackupActions {
  const session = useSession();
  const { ports, rules, bookState, device, entitlement } = session;
  return {
    async create(watcher) {
      const options = {
        ...watcher,
        rulesVersion: rules[0]?.version ?? '',
        adFree: !!entitlement.getState().adFree,
      };
      const backup = await createBackup(bookOf(session), options).catch(nullIfCancelled);
      if (backup) ports.analytics.capture('backup_created');
      return backup;
    },
    async share({ path }) {
      const shared = (await ports.sharing.share(path, 'application/json')) === 'shared';
      if (shared) await device.getState().change({ lastBackupAt: ports.now().toISOString() });
      return shared;
    },
    async restore(path, options) {
      let madeAt: string | null = null;
      const confirm = (preview: RestorePreview): Promise<boolean> => {
        madeAt = preview.createdAt;
        return options.confirm(preview);
      };
      try {
        const book = await restoreBackup(ports, bookState.getState().book, path, {
          ...options,
          confirm,
        }).catch(nullIfCancelled);
        if (book) await startAfresh(session, book, madeAt);
        return book !== null;
      } catch (error) {
        ports.analytics.capture('restore_failed');
        throw error;
      } finally {
        await ports.files.remove(path).catch(reportTo(session));
      }
    },
    async deleteAll() {
      await deleteAllData(bookOf(session));
      await startAfresh(session, bookOf(session), null);
    },
  };
}
