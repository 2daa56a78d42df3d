import {
  addFinished,
  addVehicle,
  corner,
  duplicate,
  newBook,
  plainJpeg,
  refusal,
  sign,
} from '../../test/builders';
import { createJob } from './createJob';
import { getJob, getJobDetail } from './jobs';
import { updateProfile } from './profile';

async function signedInUkThenMoved() {
  const book = await newBook();
  const corners = [corner({ dotCode: 'DOT 1', note: 'Kerbed' })];
  const id = await addFinished(book, {
    corners,
    price: '80',
    notes: 'Gate code 12',
    odometer: '9',
    signerName: 'Pat',
    photos: [await plainJpeg('red')],
  });
  await updateProfile(book.db, { region: 'US', usState: 'OH' });
  return { book, id, original: await getJobDetail(book.db, id) };
}

test('double tap: the same request twice makes one job', async () => {
  const book = await newBook();
  const [id, origin] = [book.newId(), { vehicleId: (await addVehicle(book)).id }];
  expect(await Promise.all([createJob(book, id, origin), createJob(book, id, origin)])).toEqual([
    true,
    false,
  ]);
});

test('an excluded vehicle cannot start a job', async () => {
  const book = await newBook();
  const { id: vehicleId } = await addVehicle(book, { vehicleClass: 'excluded' });
  await expect(createJob(book, book.newId(), { vehicleId })).rejects.toMatchObject(
    refusal('excludedVehicle'),
  );
});

test('a correction copies all but the signature, and keeps the region, currency and rule', async () => {
  const { book, id, original } = await signedInUkThenMoved();
  const { job, corners, photos } = await getJobDetail(
    book.db,
    await duplicate(book, id, 'correction'),
  );
  expect(job).toMatchObject({
    status: 'draft',
    customerSignaturePath: null,
    signerName: null,
    region: 'UK',
    currency: 'GBP',
    price: 8000,
    odometer: { value: 9 },
  });
  expect(job.thresholdSnapshot).toEqual(original.job.thresholdSnapshot);
  expect(corners).toEqual([{ ...original.corners[0], jobId: job.id }]);
  expect(photos.map(({ path }) => path)).toEqual([original.photos[0].path]);
});

test('a sheet has one correction, which can itself be corrected', async () => {
  const { book, id } = await signedInUkThenMoved();
  const correction = await duplicate(book, id, 'correction');
  await expect(duplicate(book, id, 'correction')).rejects.toMatchObject(
    refusal('alreadyCorrected'),
  );
  await sign(book, correction);
  const second = await sign(book, await duplicate(book, correction, 'correction'));
  expect(await getJob(book.db, second)).toMatchObject({
    sheetNumber: 3,
    frozen: { replacesSheet: 2 },
  });
});

test('another visit copies actions and notes, no readings or photos, and the price only in its own currency', async () => {
  const { book, id } = await signedInUkThenMoved();
  const { job, corners, photos } = await getJobDetail(book.db, await duplicate(book, id, 'visit'));
  expect(job).toMatchObject({
    region: 'US',
    currency: 'USD',
    price: 0,
    notes: 'Gate code 12',
    odometer: null,
    correctsJobId: null,
  });
  expect(corners).toMatchObject([
    {
      action: 'replaced',
      note: 'Kerbed',
      treadValue: null,
      pressureValue: null,
      torqueValue: null,
      dotCode: null,
    },
  ]);
  expect(photos).toEqual([]);

  await updateProfile(book.db, { region: 'UK', usState: null });
  expect((await getJob(book.db, await duplicate(book, id, 'visit'))).price).toBe(8000);
});
