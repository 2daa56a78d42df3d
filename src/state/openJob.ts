import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Position } from '../domain/corners';
import { jobFormOf } from '../domain/forms/jobForm';
import type { Corner } from '../domain/records/corner';
import type { CornerForm, JobForm, JobText } from '../domain/records/draftForm';
import type { JobDetail } from '../domain/records/job';
import { takeTurns, type InTurn } from '../domain/turns';
import { saveCorners, saveDraftForm } from '../storage/drafts';
import { getJobDetail } from '../storage/jobs';
import { bookOf, present } from './context';
import type { Session } from './session';
import { writesOf } from './writes';

export interface OpenJob {
  /** As last read from the database. */
  detail: JobDetail;
  /** As typed, which is ahead of `detail.job`. */
  form: JobForm;
  /** Set while what is typed could not be stored. */
  saveError: unknown;
  edit(changes: Partial<JobForm>): void;
  /** Keeps a corner sheet's raw text, or drops it if null. */
  editCorner(position: Position, form: CornerForm | null): void;
  /** Resolves once all that was typed is stored. */
  flush(): Promise<void>;
  /** Ends a corner sheet by storing these corners. With none, its corner is cleared. */
  saveCorners(position: Position, corners: Corner[]): Promise<void>;
  reload(): Promise<JobDetail>;
  /** Adding photos and Finish take turns here, so that no photo arrives after the signature. */
  withPhotos: InTurn;
}

function withCorner(form: JobForm, position: Position, corner: CornerForm | null): JobForm {
  const { [position]: previous, ...others } = form.corners;
  return { ...form, corners: corner ? { ...others, [position]: corner } : others };
}

export function createOpenJob(session: Session, detail: JobDetail): StoreApi<OpenJob> {
  const { job } = detail;
  const { db } = bookOf(session);
  const { write } = writesOf(session);
  const inTurn = takeTurns();
  let stored = jobFormOf(job);

  return createStore<OpenJob>((set, get) => ({
    detail,
    form: stored,
    saveError: null,
    withPhotos: takeTurns(),

    edit(changes) {
      set({ form: { ...get().form, ...changes } });
      // The failure is in `saveError`, which every screen of the draft shows.
      get()
        .flush()
        .catch(() => undefined);
    },

    editCorner: (position, corner) => get().edit(withCorner(get().form, position, corner)),

    // Each keystroke starts a write at once. Those typed during it go together in the next.
    flush: () =>
      inTurn(async () => {
        const { form } = get();
        if (form === stored) return;
        try {
          await write(() => saveDraftForm(db, job, form));
          stored = form;
          set({ saveError: null });
        } catch (saveError) {
          set({ saveError });
          throw saveError;
        }
      }),

    saveCorners: (position, corners) =>
      inTurn(async () => {
        const ended = [position, ...corners.map((corner) => corner.position)];
        const withoutThem = (): JobForm =>
          ended.reduce((form, at) => withCorner(form, at, null), get().form);
        await write(() => saveCorners(db, job, { position, corners, form: withoutThem() }));
        set({ form: withoutThem(), saveError: null });
        await get().reload();
      }),

    async reload() {
      set({ detail: await getJobDetail(db, job.id) });
      return get().detail;
    },
  }));
}

export const OpenJobContext = createContext<StoreApi<OpenJob> | null>(null);

export const useOpenJob = <T>(select: (job: OpenJob) => T): T =>
  useStore(present(use(OpenJobContext), 'open job'), select);

/** The form without its corner sheets, so that typing in one does not redraw the editor under it. */
export const useJobText = (): JobText =>
  useOpenJob(useShallow(({ form: { corners, ...text } }) => text));
