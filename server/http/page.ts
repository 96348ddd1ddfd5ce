import { PAGE_SIZE } from '@lerem/core/api/fields';

/** One row more than a page, which shows whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

export function pageOf<Row extends { id: string }>(
  found: Row[],
): { rows: Row[]; nextCursor: string | null } {
  const rows = found.slice(0, PAGE_SIZE);
  const last = found.length > PAGE_SIZE ? rows.at(-1) : undefined;
  return { rows, nextCursor: last?.id ?? null };
}
