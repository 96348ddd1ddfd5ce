/** Deletes the rows that match, and gives their keys. */
export function deleteWhere<Row>(
  rows: Map<string, Row>,
  matches: (row: Row, key: string) => boolean,
): string[] {
  const keys = [...rows].flatMap(([key, row]) =>
    matches(row, key) ? key : [],
  );
  keys.forEach(key => rows.delete(key));
  return keys;
}
