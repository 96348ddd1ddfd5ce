import type { LocationPoint } from '@lerem/core/api/attendance';
import type { KeyValueStore } from '../../types/device';
import { readAll, slot } from '../storage/slot';
import { watched } from '../watched';
import { outboxPrefix } from './outbox-keys';

export const MAX_UNSENT_POINTS = 5000;

export type PointQueue = ReturnType<typeof openPointQueue>;

/** One employee's unsent points, each under its own key. The oldest make way. */
export function openPointQueue(storage: KeyValueStore, employeeId: string) {
  const prefix = outboxPrefix(employeeId, 'point');
  const slotOf = ({ id }: LocationPoint) =>
    slot<LocationPoint>(storage, prefix + id);
  let points = Array.from(
    readAll<LocationPoint>(storage, prefix).values(),
  ).sort((a, b) => (a.recordedAt < b.recordedAt ? -1 : 1));
  const count = watched(points.length);

  return {
    count,
    oldest: (limit: number) => points.slice(0, limit),

    /** On a full disk the point is still sent, unless the app is closed first. */
    add(point: LocationPoint): void {
      const dropped = points.length >= MAX_UNSENT_POINTS && points.shift();
      if (dropped) {
        slotOf(dropped).clear();
      }
      slotOf(point).write(point);
      points.push(point);
      count.set(points.length);
    },

    remove(sent: readonly LocationPoint[]): void {
      const gone = new Set(sent);
      sent.forEach(point => slotOf(point).clear());
      points = points.filter(point => !gone.has(point));
      count.set(points.length);
    },
  };
}
