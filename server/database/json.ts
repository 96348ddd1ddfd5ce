/** An instant spelled as the API does, for JSON that PostgreSQL builds. */
export function isoText(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** SQL for a query's rows as a JSON array. It starts up quicker than `json_agg`. */
export function jsonRows(query: string): string {
  return `array_to_json(array(select item from (${query}) item))`;
}
