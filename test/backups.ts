import { createBackup } from '../src/backup/createBackup';
import { restoreBackup } from '../src/backup/restoreBackup';
import { addPayment } from '../src/storage/payments';
import { setBusinessMark, updateProfile } from '../src/storage/profile';
import {
  addDraft,
  addFinished,
  addVehicle,
  corner,
  duplicate,
  newBook,
  plainJpeg,
  sign,
  typedLine,
} from './builders';

export const unwatched = { signal: { aborted: false }, onProgress: () => undefined };

export const backUp = (book, options) =>
  createBackup(book, { ...unwatched, rulesVersion: '2027.1', adFree: false, ...options });

export const backupText = async (book) =>
  Buffer.from(await book.files.read((await backUp(book)).path)).toString();

export const restoreFile = (book, path, options) =>
  restoreBackup(book, book, path, { ...unwatched, confirm: async () => true, ...options });

export async function restore(book, content, options) {
  await book.files.write('cache/picked', Buffer.from(content));
  return restoreFile(book, 'cache/picked', options);
}

/** A book with one of everything: a sheet under an old logo, its correction, a payment and a draft. */
export async function smallBook(options) {
  const book = await newBook(options);
  const setLogo = async (colour) =>
    setBusinessMark(book, 'logoPath', { bytes: await plainJpeg(colour), extension: 'jpg' });
  const tax = { name: 'VAT', rate: '20', included: false };
  await updateProfile(book.db, {
    paymentsSince: '2020-01-01T00:00:00.000Z',
    tax,
    footer: 'Re-torque after 30 miles.',
  });
  await setLogo('blue');
  const vehicle = await addVehicle(book, { name: 'Zoë 王' });
  const original = await addFinished(book, {
    vehicle,
    price: '1800',
    odometer: '48,200',
    orderReference: 'PO-77',
    signerName: 'Łukasz',
    photos: [await plainJpeg('red')],
    corners: [
      corner({ dotCode: 'DOT 4B9X ABCD 2324', fittedMake: 'Avon ZV7', fittedSize: '205/55 R16' }),
      corner({
        position: 'RL',
        action: 'rotated',
        rotatedFrom: 'FL',
        treadValue: '5',
        treadUnit: '32nds',
        note: 'Kerbed rim',
      }),
    ],
  });
  await addPayment(book.db, {
    id: book.newId(),
    jobId: original,
    amount: 5000,
    paidOn: '2027-01-05',
    method: 'cash',
  });
  await setLogo('green');
  await sign(
    book,
    await duplicate(book, original, 'correction', {
      breakdown: { lines: [typedLine('Tyre', '150')], tax },
    }),
  );
  await addDraft(book, { vehicle, price: '1.2.3' });
  return book;
}
