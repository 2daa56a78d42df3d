import type { Profile } from '../domain/records/profile';
import { encodeStrokes, type Stroke } from '../domain/signature';
import type { FilePath } from '../ports';
import type { Book } from '../storage/book';
import {
  createProfile,
  getProfile,
  setBusinessMark,
  updateProfile,
  type BusinessMark,
  type FirstRun,
} from '../storage/profile';
import { useSession } from './context';
import { readPickedImage } from './pickedImage';
import { useWrites } from './writes';

export type { BusinessMark };

interface ProfileActions {
  create(answers: FirstRun): Promise<void>;
  update(changes: Partial<Profile>): Promise<void>;
  setPicture(mark: BusinessMark, picked: FilePath): Promise<void>;
  drawSignature(strokes: Stroke[]): Promise<void>;
  removeMark(mark: BusinessMark): Promise<void>;
}

export function useProfileActions(): ProfileActions {
  const { bookState, ports } = useSession();
  const { writeAndTidy } = useWrites();
  const change = (work: (book: Book) => Promise<void>): Promise<void> =>
    writeAndTidy(async (book) => {
      await work(book);
      bookState.setState({ profile: await getProfile(book.db) });
    });
  return {
    create: (answers) => change(({ db }) => createProfile(db, answers)),
    update: (changes) => change(({ db }) => updateProfile(db, changes)),
    async setPicture(mark, picked) {
      const bytes = await readPickedImage(ports.files, picked, 'artwork');
      await change((book) => setBusinessMark(book, mark, { bytes, extension: 'jpg' }));
    },
    drawSignature: (strokes) =>
      change((book) =>
        setBusinessMark(book, 'signaturePath', {
          bytes: encodeStrokes(strokes),
          extension: 'json',
        }),
      ),
    removeMark: (mark) => change((book) => setBusinessMark(book, mark, null)),
  };
}
