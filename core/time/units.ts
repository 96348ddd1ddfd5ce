export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** An ISO 8601 instant, or epoch milliseconds. */
export type Instant = string | number;

export function toMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

export function toIso(instant: Instant): string {
  return new Date(instant).toISOString();
}

/**
 * Elapsed minutes, with both ends cut to their whole minute first, so that
 * the times shown add up to the total shown.
 */
export function minutesBetween(start: Instant, end: Instant): number {
  return Math.floor(toMs(end) / MINUTE) - Math.floor(toMs(start) / MINUTE);
}
