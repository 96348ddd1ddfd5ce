/** A page of sorted rows. As on PostgreSQL, an unknown cursor gives none. */
export function rowsAfter<Row extends { id: string }>(
  rows: Row[],
  cursor: string | undefined,
  limit: number,
): Row[] {
  const start = rows.findIndex(({ id }) => id === cursor) + 1;
  return cursor && start === 0 ? [] : rows.slice(start, start + limit);
}
