import { sql } from 'kysely';
import type { Vehicle } from '../domain/records/customer';
import { foldForSearch, foldRegistration } from '../domain/search';
import { pageOf, pageSize, type Cursor, type Page } from './paging';
import type { Db } from './schema';

export interface CustomerMatch {
  id: string;
  name: string;
  sortKey: string;
  vehicleCount: number;
  /** The first few of those whose plate matches, or of all if the name does. */
  vehicles: Pick<Vehicle, 'id' | 'plate' | 'make' | 'model' | 'vehicleClass'>[];
}

/** Customers whose name or registration holds the text, by name. Blank text finds everyone. */
export async function searchCustomers(
  db: Db,
  text: string,
  after: Cursor | null,
): Promise<Page<CustomerMatch>> {
  const typed = text.trim();
  const folded = foldForSearch(typed);
  const plateMatches = sql`instr(searchPlate, ${foldRegistration(typed)})`;
  const nameMatches = sql`instr(searchName, ${folded})`;
  // Text that is all punctuation folds to nothing, which every name holds, so it is sought as typed.
  const matches = folded
    ? sql`(${nameMatches} OR id IN (SELECT customerId FROM vehicle WHERE ${plateMatches}))`
    : sql`instr(name, ${typed})`;

  const { rows } = await sql<CustomerMatch>`
    SELECT id, name, searchName AS sortKey,
      (SELECT count(*) FROM vehicle WHERE customerId = customer.id) AS vehicleCount,
      (SELECT json_group_array(json_object(
          'id', id, 'plate', plate, 'make', make, 'model', model, 'vehicleClass', vehicleClass))
        FROM (SELECT * FROM vehicle WHERE customerId = customer.id AND (${plateMatches} OR ${nameMatches})
          ORDER BY NOT ${plateMatches}, length(searchPlate), searchPlate LIMIT 3)) AS vehicles
    FROM customer
    WHERE ${matches} AND (searchName, id) > (${sql.join(after ?? ['', ''])})
    ORDER BY searchName, id LIMIT ${pageSize}
  `.execute(db);
  return pageOf(rows);
}
