// The only importer of moment-timezone, which carries its own zone data:
// Hermes cannot be trusted with zones through Intl.
import moment from 'moment-timezone/moment-timezone.js';
import { DAY, MINUTE, toMs, type Instant } from './units';
import zoneData from './zone-data.json';

// This century alone: the other years would be a tenth of the phone's bundle.
moment.tz.load(zoneData);

/** YYYY-MM-DD. */
export function dateInZone(instant: Instant, timezone: string): string {
  return wallClock(instant, timezone).slice(0, 10);
}

/** HH:mm. */
export function timeInZone(instant: Instant, timezone: string): string {
  return wallClock(instant, timezone).slice(11, 16);
}

/**
 * Epoch milliseconds of a wall time (HH:mm). As in PostgreSQL, a time that a
 * clock change skips moves forward, and one that it repeats is the later.
 */
export function instantInZone(
  date: string,
  time: string,
  timezone: string,
): number {
  const wall = Date.parse(`${date}T${time}Z`);
  const after = behindUtc(wall + DAY, timezone);
  const hasChanged = behindUtc(wall + after, timezone) === after;
  return wall + (hasChanged ? after : behindUtc(wall - DAY, timezone));
}

export function zoneNames(): string[] {
  return moment.tz.names();
}

function wallClock(instant: Instant, timezone: string): string {
  const ms = toMs(instant);
  return new Date(ms - behindUtc(ms, timezone)).toISOString();
}

function behindUtc(ms: number, timezone: string): number {
  const zone = moment.tz.zone(timezone);
  if (!zone) {
    throw new RangeError(`Unknown time zone: ${timezone}`);
  }
  return zone.utcOffset(ms) * MINUTE;
}
