import { readFileSync } from 'node:fs';
import {
  addFinished,
  addVehicle,
  duplicate,
  newBook,
  plainJpeg,
  refusal,
  sheetOf,
  sign,
  addDraft,
} from '../../test/builders';
import { contentOf, filesOf } from '../../test/contentOf';
import { collectMedia } from './collectMedia';
import { customerStake, deleteCustomer } from './customers';
import { deleteDraft } from './drafts';
import { addPhoto } from './photos';
import { setBusinessMark } from './profile';

const setLogo = async (book, colour) =>
  setBusinessMark(book, 'logoPath', { bytes: await plainJpeg(colour), extension: 'jpg' });

test('shared files: the original keeps its photos and logo when its correction and the logo go', async () => {
  const book = await newBook();
  await setLogo(book, 'blue');
  const id = await addFinished(book, { photos: [await plainJpeg('red')] });
  const sheet = await sheetOf(book, id);

  await deleteDraft(
    book.db,
    await duplicate(book, id, 'correction', { photos: [await plainJpeg('pink')] }),
  );
  await setLogo(book, 'green');
  await setLogo(book, 'black');
  await collectMedia(book);

  expect(await sheetOf(book, id)).toEqual(sheet);
  expect(await filesOf(book)).toEqual(Object.keys((await contentOf(book)).media));
  expect(await filesOf(book)).toHaveLength(4);
});

test('deleting a customer takes their vehicles, jobs and files, and leaves no trace in the database file', async () => {
  const book = await newBook();
  await addFinished(book, { photos: [await plainJpeg('red')] });
  const others = await contentOf(book);
  const vehicle = await addVehicle(book, { name: 'Forgettable' });
  const id = await addFinished(book, { vehicle, price: '1800', photos: [await plainJpeg('blue')] });
  await sign(book, await duplicate(book, id, 'correction', { price: '180' }));
  await addDraft(book, { vehicle });
  expect(await customerStake(book.db, vehicle.customerId)).toMatchObject({
    signedJobs: 2,
    drafts: 1,
    takings: [{ amount: 18000 }],
  });

  await deleteCustomer(book.db, vehicle.customerId);
  await collectMedia(book);

  expect(await contentOf(book)).toEqual(others);
  expect(await filesOf(book)).toEqual(Object.keys(others.media));
  expect(readFileSync(`${book.root}/data/book-1.sqlite`).includes('Forgettable')).toBe(false);
});

test('the collector leaves a photo that is being added, and takes the one over the limit', async () => {
  const book = await newBook();
  const [id, photo] = [await addDraft(book), await plainJpeg('red')];
  await Promise.all(
    Array.from({ length: 24 }).flatMap(() => [
      addPhoto(book, id, 'arrival', photo),
      collectMedia(book),
    ]),
  );
  await expect(addPhoto(book, id, 'completion', photo)).rejects.toMatchObject(
    refusal('tooManyPhotos', { max: 24 }),
  );
  await collectMedia(book);
  expect(await filesOf(book)).toHaveLength(24);
});
