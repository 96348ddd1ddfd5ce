import type { Calendar } from '@lerem/core/api/calendar';
import type { Answer } from '@lerem/core/api/endpoint';
import type { getTeamBoard } from '@lerem/core/api/team';
import type { Day } from '@lerem/core/attendance/model';
import { teamBoard } from '@lerem/core/team/board';
import { addDays } from '@lerem/core/time/dates';
import { dateInZone } from '@lerem/core/time/zones';
import { present, recentDays } from '../attendance/today';
import type { Stores } from '../database/database';

/** Four reads, whatever the size of the team. */
export async function boardOf(
  stores: Stores,
  managerId: string,
  now: number,
): Promise<Answer<typeof getTeamBoard>> {
  const team = await stores.team.members(managerId, present(now));
  const zones = new Set(team.map(({ timezone }) => timezone));
  const todays = Array.from(zones, zone => dateInZone(now, zone)).sort();
  const [earliest, latest] = [todays[0], todays.at(-1)];
  if (!earliest || !latest) {
    return { members: [], sites: [] };
  }

  const range = { from: addDays(earliest, -1), to: latest };
  const calendars = await stores.calendar.ofEach(team, range);
  const days = await recentDays(stores, team, now);
  const sharing = await stores.faces.withSharedFace(team.map(({ id }) => id));
  const reports = team.map(({ id, ...member }, index) => ({
    ...member,
    employeeId: id,
    days: JSON.parse(days[index] as string) as Day[],
    calendar: calendars[index] as Calendar,
    sharedFace: sharing.includes(id),
  }));
  const sites = new Map(
    team.flatMap(member => member.sites).map(site => [site.id, site]),
  );
  return {
    members: teamBoard(reports, now),
    sites: [...sites.values()].sort((a, b) => a.name.localeCompare(b.name)),
  };
}
