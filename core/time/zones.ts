// The only importer of moment-timezone, which carries its own zone data:
// Hermes cannot be trusted with zones through Intl.
import moment from 'moment-timezone';
import { toMs, type Instant } from './units';

/** YYYY-MM-DD. */
export function dateInZone(instant: Instant, timezone: string): string {
  return wallClock(instant, timezone).slice(0, 10);
}

/** HH:mm. */
export function timeInZone(instant: Instant, timezone: string): string {
  return wallClock(instant, timezone).slice(11, 16);
}

/**
 * Epoch milliseconds of a wall time (HH:mm). A time that a clock change skips
 * moves forward; one that it repeats is the earlier.
 */
export function instantInZone(
  date: string,
  time: string,
  timezone: string,
): number {
  return moment.tz(`${date}T${time}`, zoneNamed(timezone).name).valueOf();
}

export function zoneNames(): string[] {
  return moment.tz.names();
}

function wallClock(instant: Instant, timezone: string): string {
  const ms = toMs(instant);
  return new Date(
    ms - zoneNamed(timezone).utcOffset(ms) * 60_000,
  ).toISOString();
}

function zoneNamed(timezone: string): moment.MomentZone {
  const zone = moment.tz.zone(timezone);
  if (!zone) {
    throw new RangeError(`Unknown time zone: ${timezone}`);
  }
  return zone;
}
