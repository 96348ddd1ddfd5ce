import { sql as raw } from 'kysely';

/** An instant spelled as the API does, for JSON that PostgreSQL builds. */
export function isoText(column: string) {
  return raw<string>`to_char(${raw.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
