import type { LocationPoint } from '@lerem/core/api/attendance';
import { holds, type Stretch } from '@lerem/core/attendance/timeline';
import { toMs } from '@lerem/core/time/units';
import type { LocationStore } from '@lerem/server/locations/store';
import type { Memory } from './memory';
import { rowsByEmployee } from './rows-by-employee';

export interface MemoryLocationStore extends LocationStore {
  /** For the team store's join. */
  latest(employeeId: string): LocationPoint | undefined;
  /** For the attendance store's save. */
  deleteWithin(employeeId: string, stretch: Stretch): void;
}

export function memoryLocationStore(memory: Memory): MemoryLocationStore {
  const points = rowsByEmployee<LocationPoint & { sharedWith?: string }>(
    point => point.recordedAt + point.id,
  );

  return {
    latest: employeeId => points.of(employeeId).at(-1),

    async add(employeeId, added, version) {
      const manager = await memory.stores.employees.deciderOf(employeeId);
      if (version !== (memory.punchVersions.get(employeeId) ?? 0)) {
        return false;
      }
      points.put(employeeId, [
        ...added.map(point => ({ ...point, sharedWith: manager?.id })),
        // Last, so that a resend changes nothing.
        ...points.of(employeeId),
      ]);
      return true;
    },

    shared: async (employeeId, { from, to }) =>
      points
        .of(employeeId)
        .filter(({ recordedAt }) => from <= recordedAt && recordedAt <= to)
        .map(({ recordedAt, sharedWith }) => ({
          recordedAt,
          managerName:
            memory.company.employees.find(({ id }) => id === sharedWith)
              ?.name ?? null,
        })),

    deleteWithin(employeeId, stretch) {
      points.remove(employeeId, point =>
        holds(stretch, toMs(point.recordedAt)),
      );
    },

    async deleteBefore(instant) {
      for (const { id } of memory.company.employees) {
        points.remove(id, ({ recordedAt }) => recordedAt < instant);
      }
      return null;
    },
  };
}
