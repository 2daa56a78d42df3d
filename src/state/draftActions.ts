import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Position } from '../domain/corners';
import { finishBlocker, type Blocker } from '../domain/finishRules';
import type { Vehicle } from '../domain/records/customer';
import type { Stage } from '../domain/records/photo';
import type { Stroke } from '../domain/signature';
import type { FilePath } from '../ports';
import { deleteDraft, setDraftState, setDraftVehicle } from '../storage/drafts';
import { finishJob } from '../storage/finishJob';
import { addPhoto, deletePhoto, roomForPhotos } from '../storage/photos';
import { useBook, useSession } from './context';
import { useOpenJob } from './openJob';
import { readPickedImage } from './pickedImage';
import { markPlace } from './session';
import { useWrites } from './writes';

/** While this screen of the draft is in front, a launch after an abrupt end returns to it. */
export function useReturnHere(position?: Position): void {
  const session = useSession();
  const jobId = useOpenJob(({ detail }) => detail.job.id);
  useFocusEffect(
    useCallback(() => void markPlace(session, { jobId, position }), [session, jobId, position]),
  );
}

/** Is told how many more photos the job can take. */
type PickPhotos = (room: number) => Promise<FilePath[]>;

interface DraftActions {
  addPhotos(stage: Stage, pick: PickPhotos): Promise<void>;
  removePhoto(id: string): Promise<void>;
  setState(usState: string): Promise<void>;
  setVehicle(vehicle: Vehicle): Promise<void>;
  findBlocker(): Promise<Blocker | null>;
  finish(signature: Stroke[]): Promise<void>;
  remove(): Promise<void>;
}

export function useDraftActions(): DraftActions {
  const session = useSession();
  const { db, files } = useBook();
  const { write, writeAndTidy } = useWrites();
  const jobId = useOpenJob(({ detail }) => detail.job.id);
  const flush = useOpenJob((job) => job.flush);
  const reload = useOpenJob((job) => job.reload);
  const withPhotos = useOpenJob((job) => job.withPhotos);

  async function addPhotos(stage: Stage, pick: PickPhotos): Promise<void> {
    const room = await roomForPhotos(db, jobId);
    // Android may end the app while the camera is in front.
    await flush();
    await markPlace(session, { jobId, takingPhoto: true });
    const failures: unknown[] = [];
    try {
      for (const path of await pick(room)) {
        await readPickedImage(files, path, 'photo')
          .then((jpeg) => write((book) => addPhoto(book, jobId, stage, jpeg)))
          .catch((error: unknown) => failures.push(error));
      }
    } finally {
      const stillHere = session.device.getState().openDraft?.takingPhoto;
      if (stillHere) await markPlace(session, { jobId });
    }
    await reload();
    if (failures.length > 0) throw failures[0];
  }

  return {
    addPhotos: (stage, pick) => withPhotos(() => addPhotos(stage, pick)),
    async removePhoto(id) {
      await writeAndTidy(() => deletePhoto(db, id));
      await reload();
    },
    async setState(usState) {
      await write(() => setDraftState(db, jobId, usState));
      await reload();
    },
    async setVehicle(vehicle) {
      await write(() => setDraftVehicle(db, jobId, vehicle));
      await reload();
    },
    async findBlocker() {
      await flush();
      return finishBlocker(await withPhotos(reload));
    },
    async finish(signature) {
      await flush();
      const finishedNow = await write((book) => finishJob(book, jobId, signature, session.rules));
      if (finishedNow) session.ports.analytics.capture('job_finished');
      void markPlace(session, null);
      await reload();
    },
    remove: () => writeAndTidy(() => deleteDraft(db, jobId)),
  };
}
