import type { Calendar } from '@lerem/core/api/calendar';
import type { Site } from '@lerem/core/geo/geofence';
import { addDays, type DateRange } from '@lerem/core/time/dates';
import { dateInZone } from '@lerem/core/time/zones';
import type { Deps } from '@lerem/server/deps';
import type { Employee } from '@lerem/server/employees/store';
import type { HrConsole } from './hr-console';
import type { Colleague, Login } from './people';
import { SITES, TIMEZONE } from './places';

const HISTORY_DAYS = 62;
const ROTA_DAYS = 42;

/** The server that the demo company lives in. */
export interface Demo extends Pick<Deps, 'db' | 'faceMatcher' | 'now'> {
  hr: HrConsole;
  /** When this run of the demo began. */
  openedAt: number;
}

export interface Member<Person = Login | Colleague> {
  person: Person;
  employee: Employee;
  site: Site;
}

/** Leaves out anyone whom HR has since removed, renamed or moved. */
export async function membersOf<Person extends Login | Colleague>(
  { db }: Demo,
  people: Person[],
): Promise<Member<Person>[]> {
  const members = await Promise.all(
    people.map(async person => {
      const employee = await db.employees.byEmail(person.email);
      const sites = employee ? await db.employees.sitesOf(employee.id) : [];
      const site = sites.find(
        ({ name }) => name === SITES[person.sites[0]].name,
      );
      return employee?.active && site ? [{ person, employee, site }] : [];
    }),
  );
  return members.flat();
}

export const todayOf = (demo: Demo) => dateInZone(demo.now(), TIMEZONE);

/** From the start of the history to the end of the rota. */
export function periodOf(demo: Demo): DateRange {
  const today = todayOf(demo);
  return { from: addDays(today, -HISTORY_DAYS), to: addDays(today, ROTA_DAYS) };
}

export function calendarOf(
  demo: Demo,
  { employee }: Member,
): Promise<Calendar> {
  return demo.db.calendar.between(employee, periodOf(demo));
}
