import { loadSample } from '../../dev/sample/loadSample';
import { addFinished, plainJpeg } from '../../test/builders';
import { nodePorts } from '../../test/nodePorts';
import { tempFolder } from '../../test/tempFolder';
import { periodOf } from '../domain/takings';
import { collectMedia } from './collectMedia';
import { customerStake } from './customers';
import { searchCustomers } from './customerSearch';
import { firstFinishedAfter, listJobs } from './jobLists';
import { getJob } from './jobs';
import { openBook } from './openBook';
import { totalOwed } from './owing';
import { ledgerOf, takingsIn } from './takings';
import { cornerHistory } from './tireHistory';

let book;
let onStatement = null;

beforeAll(async () => {
  const ports = nodePorts(tempFolder());
  const real = await ports.databases.open('book-1.sqlite');
  const execute = async (statement, parameters) => {
    await onStatement?.(
      statement,
      await real.execute(`EXPLAIN QUERY PLAN ${statement}`, parameters),
    );
    return real.execute(statement, parameters);
  };
  book = await openBook({ ...ports, databases: { open: async () => ({ ...real, execute }) } });
  const picture = await plainJpeg('red');
  await loadSample(book, { region: 'UK', seed: 5, jobs: 90, photos: [picture], logo: picture });
});

async function allPages(read) {
  const rows = [];
  for (let page = await read(null); ; page = await read(page.next)) {
    expect(page.rows.length).toBeLessThanOrEqual(25);
    rows.push(...page.rows);
    if (!page.next) return rows;
  }
}

test.each([
  ['all', 90],
  ['finished', 89],
  ['draft', 1],
  ['owed', 3],
])('the list of %s jobs pages through each of %i once, newest first', async (kind, count) => {
  const rows = await allPages((after) => listJobs(book.db, { kind }, after));
  const dates = rows.map(({ sortKey }) => sortKey);
  expect([rows.length, new Set(rows.map(({ id }) => id)).size]).toEqual([count, count]);
  expect(dates).toEqual(dates.toSorted().reverse());
});

test('the customers page through each once', async () => {
  const rows = await allPages((after) => searchCustomers(book.db, '', after));
  expect([rows.length, new Set(rows.map(({ id }) => id)).size]).toEqual([60, 60]);
});

test('nothing in a day’s work scans a table that grows with the years', async () => {
  const plans = [];
  onStatement = (statement, plan) =>
    plans.push(...plan.map(({ detail }) => `${detail} in ${statement}`));
  const { db } = book;
  const period = periodOf('last7', book.now());
  const { customerId, vehicleId } = await getJob(
    db,
    await addFinished(book, { price: '5', photos: [await plainJpeg('red')] }),
  );
  for (const kind of ['all', 'draft', 'finished', 'owed', 'takings'])
    await listJobs(db, { kind, period }, null);
  await listJobs(db, { kind: 'customer', id: customerId }, null);
  await listJobs(db, { kind: 'vehicle', id: vehicleId }, null);
  for (const read of [takingsIn, ledgerOf, totalOwed]) await read(db, period);
  await Promise.all([
    cornerHistory(db, vehicleId),
    customerStake(db, customerId),
    firstFinishedAfter(db, null),
    collectMedia(book),
  ]);

  expect(plans.length).toBeGreaterThan(50);
  expect(
    plans.filter((plan) =>
      /^SCAN (job|correction|corner|photo|payment|customer|vehicle)\b/.test(plan),
    ),
  ).toEqual([]);
});
