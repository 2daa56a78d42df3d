import { addDraft, addFinished, duplicate, newBook, setClock, sign } from '../../test/builders';
import { periodOf } from '../domain/takings';
import { listJobs } from './jobLists';
import { updateProfile } from './profile';
import { takingsIn } from './takings';

const takings = (book, kind, monthsBack) =>
  takingsIn(book.db, periodOf(kind, book.now(), monthsBack));

async function finishAt(book, instant, price) {
  setClock(book, instant);
  return addFinished(book, { price });
}

test('lost penny: 79.99, 64.35 and 19.99 make 164.33, and a draft adds nothing', async () => {
  const book = await newBook();
  for (const price of ['79.99', '64.35', '19.99']) await addFinished(book, { price });
  await addDraft(book, { price: '500' });
  expect(await takings(book, 'last7')).toMatchObject([{ currency: 'GBP', total: 16433, jobs: 3 }]);
});

test('clock change: a job at 23:30 UTC on 30 June counts in July in London', async () => {
  const book = await newBook();
  await finishAt(book, '2026-06-30T23:30Z', '80');
  setClock(book, '2026-07-01T09:00Z');
  expect(await takings(book, 'month')).toMatchObject([
    { total: 8000, days: [8000, ...Array(30).fill(0)] },
  ]);
  expect(await takings(book, 'month', 1)).toEqual([]);
});

test('the last 7 days are today and six calendar days, also when one of them has 25 hours', async () => {
  const book = await newBook();
  await finishAt(book, '2026-10-20T22:59:59Z', '1');
  await finishAt(book, '2026-10-20T23:00:00Z', '2');
  await finishAt(book, '2026-10-25T23:30:00Z', '4');
  await finishAt(book, '2026-10-27T08:00:00Z', '8');
  expect(await takings(book, 'last7')).toMatchObject([
    { total: 1400, days: [200, 0, 0, 0, 400, 0, 800] },
  ]);
  expect((await takings(book, 'last30'))[0].days).toHaveLength(30);
});

test('pounds and dollars are never added', async () => {
  const book = await newBook();
  await addFinished(book, { price: '80' });
  await updateProfile(book.db, { region: 'US', usState: 'OH' });
  await addFinished(book, { price: '95' });
  expect(await takings(book, 'last7')).toMatchObject([
    { currency: 'GBP', total: 8000 },
    { currency: 'USD', total: 9500 },
  ]);
});

test('£1,800 corrected to £180 shows takings of £180, on the original’s date', async () => {
  const book = await newBook();
  const original = await finishAt(book, '2026-05-30T10:00Z', '1,800');
  setClock(book, '2026-06-02T10:00Z');
  const correction = await duplicate(book, original, 'correction', { price: '180' });
  expect(await takings(book, 'month', 1)).toMatchObject([{ total: 180000 }]);

  await sign(book, correction);
  expect(await takings(book, 'month', 1)).toMatchObject([{ total: 18000, jobs: 1 }]);
  expect(await takings(book, 'month')).toEqual([]);
  expect((await listJobs(book.db, { kind: 'all' }, null)).rows).toMatchObject([
    { id: correction, replaced: 0 },
    { id: original, replaced: 1 },
  ]);
});
