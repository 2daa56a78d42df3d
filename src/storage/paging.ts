/** The sort key and id of a page's last row. */
export type Cursor = [key: string, id: string];

export interface Page<Row> {
  rows: Row[];
  next: Cursor | null;
}

export const pageSize = 25;

export function pageOf<Row extends { id: string; sortKey: string }>(rows: Row[]): Page<Row> {
  const last = rows[pageSize - 1];
  return { rows, next: last ? [last.sortKey, last.id] : null };
}
