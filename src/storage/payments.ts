import { sql } from 'kysely';
import type { Payment } from '../domain/records/payment';
import { recordGone } from './book';
import { refreshOwing } from './owing';
import { isCounted } from './replaced';
import type { Db } from './schema';

export const paymentsOf = (db: Db, jobId: string): Promise<Payment[]> =>
  db
    .selectFrom('payment')
    .selectAll()
    .where('jobId', '=', jobId)
    .orderBy('paidOn')
    .orderBy(sql`rowid`)
    .execute();

/** Recording the same payment twice records it once. */
export const addPayment = (db: Db, payment: Payment): Promise<void> =>
  db.transaction().execute(async (tx) => {
    await tx
      .selectFrom('job')
      .select('id')
      .where('id', '=', payment.jobId)
      .where(isCounted)
      .executeTakeFirstOrThrow(recordGone);
    await tx.insertInto('payment').orIgnore().values(payment).execute();
    await refreshOwing(tx, [payment.jobId]);
  });

export const deletePayment = (db: Db, { id, jobId }: Payment): Promise<void> =>
  db.transaction().execute(async (tx) => {
    await tx.deleteFrom('payment').where('id', '=', id).execute();
    await refreshOwing(tx, [jobId]);
  });
