import type { LocatedMember } from '@lerem/core/api/team';
import type { TeamStore } from '@lerem/server/team/store';
import type { MemoryLocationStore } from './location-store';
import type { EmployeeRow, Memory } from './memory';

export function memoryTeamStore(memory: Memory): TeamStore {
  async function member({ id, name, timezone }: EmployeeRow, at: string) {
    const { attendance, employees, locations } = memory.stores;
    const { states } = await attendance.timeline(id, { from: at, to: at });
    const [present] = states;
    const latest = (locations as MemoryLocationStore).latest(id);
    const running = present?.state === 'off' ? undefined : present;
    return {
      id,
      name,
      timezone,
      sites: await employees.sitesOf(id),
      state: present?.state ?? 'off',
      point:
        running && latest && latest.recordedAt >= running.inAt ? latest : null,
    };
  }

  const members = (managerId: string, at: string) =>
    Promise.all(
      memory.company.employees
        .filter(each => each.managerId === managerId && each.id !== managerId)
        .filter(each => each.active)
        .sort((a, b) => a.name.localeCompare(b.name))
        .map(each => member(each, at)),
    );

  return {
    members,

    async located(managerId, at) {
      const located = (await members(managerId, at)).flatMap(
        ({ id, name, state, point }): LocatedMember | [] =>
          state === 'off'
            ? []
            : {
                employeeId: id,
                name,
                state,
                point: point && {
                  lat: point.lat,
                  lng: point.lng,
                  recordedAt: point.recordedAt,
                },
              },
      );
      return JSON.stringify(located);
    },
  };
}
