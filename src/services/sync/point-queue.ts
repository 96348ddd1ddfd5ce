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
  const slotOf = (serial: number) =>
    slot<Entry>(storage, prefix + (serial % MAX_UNSENT_POINTS));
  const stored = Array.from(readAll<Entry>(storage, prefix).values()).sort(
    (a, b) => a.serial - b.serial,
  );
  const bySerial = new Map(stored.map(entry => [entry.serial, entry.point]));
  let latest = stored.at(-1)?.serial ?? 0;
  const all = () => Array.from(bySerial.values());
  const count = watched(bySerial.size);

  return {
    count,
    /** How many the server has not kept, which its punches put off shift. */
    discarded: watched(0),
    oldest: (limit: number) => all().slice(0, limit),

    since: (time: string) =>
      all().filter(point => toMs(point.recordedAt) >= toMs(time)),

    /** On a full disk the point is still sent, unless the app is closed first. */
    add(point: LocationPoint): void {
      const serial = ++latest;
      bySerial.delete(serial - MAX_UNSENT_POINTS);
      slotOf(serial).write({ serial, point });
      bySerial.set(serial, point);
      count.set(bySerial.size);
    },

    remove(points: readonly LocationPoint[]): void {
      const sent = new Set(points);
      bySerial.forEach((point, serial) => {
        if (sent.has(point)) {
          slotOf(serial).clear();
          bySerial.delete(serial);
        }
      });
      count.set(bySerial.size);
    },
  };
}
