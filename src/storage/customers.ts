import type { Contact, Customer } from '../domain/records/customer';
import { foldForSearch } from '../domain/search';
import { recordGone } from './book';
import type { Total } from './owing';
import { isCounted } from './replaced';
import { fieldsOf, type Db } from './schema';

export const withSearchName = <C extends Contact>(contact: C): C & { searchName: string } => ({
  ...contact,
  searchName: foldForSearch(contact.name),
});

export const getCustomer = (db: Db, id: string): Promise<Customer> =>
  db
    .selectFrom('customer')
    .select(fieldsOf('customer'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(recordGone);

/** Adds the customer, or changes the contact details of the one with this id. */
export async function saveCustomer(db: Db, { id, createdAt, ...contact }: Customer): Promise<void> {
  const details = withSearchName(contact);
  await db
    .insertInto('customer')
    .values({ id, createdAt, ...details })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(details))
    .execute();
}

/** What deleting a customer takes with it. */
export interface CustomerStake {
  signedJobs: number;
  drafts: number;
  takings: Total[];
}

export async function customerStake(db: Db, id: string): Promise<CustomerStake> {
  const jobs = db.selectFrom('job').where('customerId', '=', id);
  const { all, signedJobs } = await jobs
    .select(({ fn }) => [
      fn.countAll<number>().as('all'),
      fn.count<number>('finishedAt').as('signedJobs'),
    ])
    .executeTakeFirstOrThrow();
  const takings = await jobs
    .where(isCounted)
    .select(({ fn }) => ['currency', fn.sum<number>('price').as('amount')])
    .groupBy('currency')
    .execute();
  return { signedJobs, drafts: all - signedJobs, takings };
}

/** Cascades to vehicles, jobs and all that they hold. Their files are left to the collector. */
export async function deleteCustomer(db: Db, id: string): Promise<void> {
  await db.deleteFrom('customer').where('id', '=', id).execute();
}
