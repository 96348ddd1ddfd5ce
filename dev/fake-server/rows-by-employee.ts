/** A table whose primary key is an employee and one more key. */
export function rowsByEmployee<Row>(keyOf: (row: Row) => string) {
  const tables = new Map<string, Row[]>();
  const of = (employeeId: string): Row[] => tables.get(employeeId) ?? [];

  return {
    /** In the order of their keys. */
    of,

    /** A row takes the place of one with the same key. */
    put(employeeId: string, rows: readonly Row[]): void {
      const byKey = new Map(
        [...of(employeeId), ...rows].map(row => [keyOf(row), row]),
      );
      const ordered = [...byKey].sort(([a], [b]) => (a < b ? -1 : 1));
      tables.set(
        employeeId,
        ordered.map(([, row]) => row),
      );
    },

    remove(employeeId: string, goes: (row: Row) => boolean): void {
      tables.set(
        employeeId,
        of(employeeId).filter(row => !goes(row)),
      );
    },
  };
}
