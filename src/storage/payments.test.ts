import {
  addDraft,
  addFinished,
  duplicate,
  newBook,
  refusal,
  setClock,
  sign,
} from '../../test/builders';
import { getJob } from './jobs';
import { totalOwed } from './owing';
import { addPayment, deletePayment, paymentsOf } from './payments';
import { updateProfile } from './profile';

const payment = (book, jobId, amount) => ({
  id: book.newId(),
  jobId,
  amount,
  paidOn: '2026-06-02',
  method: 'cash',
});
const owed = async (book) => (await totalOwed(book.db))[0]?.amount ?? 0;

async function trackingBook() {
  const book = await newBook();
  setClock(book, '2026-05-01T10:00Z');
  await addFinished(book, { price: '999' });
  await updateProfile(book.db, { paymentsSince: '2026-06-01T00:00:00.000Z' });
  setClock(book, '2026-06-02T10:00Z');
  return book;
}

test('a job is owed until paid, and a payment leaves the job as it was', async () => {
  const book = await trackingBook();
  const id = await addFinished(book, { price: '100' });
  const signed = await getJob(book.db, id);
  const [part, rest] = [payment(book, id, 3000), payment(book, id, 7000)];
  expect(await owed(book)).toBe(10000);
  await addPayment(book.db, part);
  await addPayment(book.db, part);
  expect(await owed(book)).toBe(7000);
  await addPayment(book.db, rest);
  expect(await owed(book)).toBe(0);
  await deletePayment(book.db, part);
  expect(await owed(book)).toBe(3000);
  expect(await getJob(book.db, id)).toEqual(signed);
});

test('earlier jobs are owed only if the fitter tracks from then, and nothing is while it is off', async () => {
  const book = await trackingBook();
  expect(await owed(book)).toBe(0);
  await updateProfile(book.db, { paymentsSince: '2026-01-01T00:00:00.000Z' });
  expect(await owed(book)).toBe(99900);
  await updateProfile(book.db, { paymentsSince: null });
  expect(await owed(book)).toBe(0);
});

test('a correction inherits the amount paid, and only it takes payments from then on', async () => {
  const book = await trackingBook();
  const original = await addFinished(book, { price: '1800' });
  await addPayment(book.db, payment(book, original, 10000));
  const correction = await sign(
    book,
    await duplicate(book, original, 'correction', { price: '180' }),
  );
  expect(await paymentsOf(book.db, correction)).toMatchObject([{ amount: 10000 }]);
  expect(await owed(book)).toBe(8000);
  for (const id of [original, await addDraft(book)]) {
    await expect(addPayment(book.db, payment(book, id, 1))).rejects.toMatchObject(
      refusal('recordGone'),
    );
  }
});
