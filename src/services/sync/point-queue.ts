import type { LocationPoint } from '@lerem/core/api/attendance';
import { toMs } from '@lerem/core/time/units';
import type { KeyValueStore } from '../../types/device';
import { readAll, slot } from '../storage/slot';
import { watched } from '../watched';
import { outboxPrefix } from './outbox-keys';

export const MAX_UNSENT_POINTS = 5000;

interface Entry {
  serial: number;
  point: LocationPoint;
}

export type PointQueue = ReturnType<typeof openPointQueue>;

/**
 * One employee's unsent points, each under its own key. The keys form a ring,
 * so in a full queue one write both adds a point and drops the oldest.
 */
export function openPointQueue(storage: KeyValueStore, employeeId: string) {
  const prefix = outboxPrefix(employeeId, 'point');
  const slotOf = ({ serial }: Entry) =>
    slot<Entry>(storage, prefix + (serial % MAX_UNSENT_POINTS));
  let entries = Array.from(readAll<Entry>(storage, prefix).values()).sort(
    (a, b) => a.serial - b.serial,
  );
  const count = watched(entries.length);

  return {
    count,
    /** How many the server has not kept, which its punches put off shift. */
    discarded: watched(0),
    oldest: (limit: number) =>
      entries.slice(0, limit).map(({ point }) => point),

    since: (time: string) =>
      entries
        .map(({ point }) => point)
        .filter(point => toMs(point.recordedAt) >= toMs(time)),

    /** On a full disk the point is still sent, unless the app is closed first. */
    add(point: LocationPoint): void {
      const entry = { serial: (entries.at(-1)?.serial ?? 0) + 1, point };
      if (entries[0]?.serial === entry.serial - MAX_UNSENT_POINTS) {
        entries.shift();
      }
      slotOf(entry).write(entry);
      entries.push(entry);
      count.set(entries.length);
    },

    remove(points: readonly LocationPoint[]): void {
      const sent = new Set(points);
      entries
        .filter(({ point }) => sent.has(point))
        .forEach(entry => slotOf(entry).clear());
      entries = entries.filter(({ point }) => !sent.has(point));
      count.set(entries.length);
    },
  };
}
