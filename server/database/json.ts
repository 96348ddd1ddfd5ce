import { sql as raw } from 'kysely';

/** An instant spelled as the API does, for JSON that PostgreSQL builds. */
export function isoText(column: string) {
  return raw<string>`to_char(${raw.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** SQL for a query's rows as a JSON array. It starts up quicker than `json_agg`. */
export function jsonRows(query: string): string {
  return `array_to_json(array(select item from (${query}) item))`;
}
