import { sql } from 'kysely';
import {
  addDraft,
  addFinished,
  addVehicle,
  corner,
  newBook,
  plainJpeg,
  refusal,
  sign,
  signature,
} from '../../test/builders';
import { thresholdRules } from '../i18n/thresholdRules';
import { deleteCustomer } from './customers';
import { finishJob } from './finishJob';
import { getJob } from './jobs';
import { saveCustomerAndVehicle } from './vehicles';

test.each([
  ['no corner', { corners: [] }, 'noCorners'],
  [
    'a replaced corner without torque',
    { corners: [corner({ torqueValue: null })] },
    'torqueNeeded',
  ],
  [
    'a repaired corner without torque',
    { corners: [corner({ action: 'repaired', torqueValue: null })] },
    'torqueNeeded',
  ],
  [
    'a rotated corner without torque',
    { corners: [corner({ action: 'rotated', torqueValue: null })] },
    'torqueNeeded',
  ],
  ['an invalid price', { price: '1.2.3' }, 'twoDecimalMarks'],
])('a job with %s cannot be finished', async (_, content, code) => {
  const book = await newBook();
  const id = await addDraft(book, content);
  await expect(sign(book, id)).rejects.toMatchObject(refusal(code));
  expect((await getJob(book.db, id)).status).toBe('draft');
});

test('a wheel that stayed on needs no torque, but the job needs a signature', async () => {
  const book = await newBook();
  const id = await addDraft(book, {
    corners: [corner({ action: 'pressure_only', torqueValue: null })],
  });
  await expect(finishJob(book, id, [[[5, 5]]], thresholdRules)).rejects.toMatchObject(
    refusal('noSignature'),
  );
  await sign(book, id);
  expect(await getJob(book.db, id)).toMatchObject({
    status: 'finished',
    sheetNumber: 1,
    thresholdSnapshot: thresholdRules[0],
  });
});

test('a vehicle that became excluded after the job began is refused at Finish', async () => {
  const book = await newBook();
  const vehicle = await addVehicle(book);
  const id = await addDraft(book, { vehicle });
  await saveCustomerAndVehicle(book.db, null, { ...vehicle, vehicleClass: 'excluded' });
  await expect(sign(book, id)).rejects.toMatchObject(refusal('excludedVehicle'));
});

test('double tap: finishing twice takes one number, and a deletion frees none', async () => {
  const book = await newBook();
  const id = await addDraft(book);
  const finish = () => finishJob(book, id, signature, thresholdRules);
  expect(await Promise.all([finish(), finish()])).toEqual([true, false]);
  await deleteCustomer(book.db, (await getJob(book.db, id)).customerId);
  expect((await getJob(book.db, await addFinished(book))).sheetNumber).toBe(2);
});

test.each([
  `UPDATE job SET price = 1`,
  `UPDATE job SET status = 'draft'`,
  `DELETE FROM job`,
  `INSERT OR REPLACE INTO job (id, customerId, vehicleId, status, createdAt, price, currency, region, notes)
    SELECT id, customerId, vehicleId, 'draft', createdAt, 1, currency, region, notes FROM job`,
  `UPDATE corner SET torqueValue = '1'`,
  `DELETE FROM corner`,
  `INSERT INTO corner (jobId, position, action, treadUnit, pressureUnit, torqueUnit)
    SELECT id, 'RR', 'inspected', 'mm', 'psi', 'Nm' FROM job`,
  `DELETE FROM photo`,
])('the database itself refuses change %# to a finished job', async (statement) => {
  const book = await newBook();
  await addFinished(book, { photos: [await plainJpeg('red')] });
  await expect(sql.raw(statement).execute(book.db)).rejects.toThrow(
    'a finished job cannot be changed',
  );
});
