import { yearOf } from '@lerem/core/time/dates';
import { toIso } from '@lerem/core/time/units';
import { findSharedFaces } from '@lerem/server/face/shared-faces';
import { membersOf, periodOf, type Demo, type Member } from './demo';
import { enrollAll } from './faces';
import { play } from './happenings';
import { addHolidays } from './holidays';
import { workFirstMonths } from './mishaps';
import { publishPayslips } from './payslips';
import { LOGINS, PEOPLE } from './people';
import { SITES, TIMEZONE } from './places';
import { oldRequests, recentRequests, type LeaveTypeIds } from './requests';
import { extendRota } from './rota';

/** Fills an empty server with the demo company and its last two months. */
export async function seedCompany(demo: Demo): Promise<void> {
  const members = await hireEveryone(demo);
  const forEach = <T>(task: (member: Member) => Promise<T>) =>
    Promise.all(members.map(task));
  const { notifications } = demo.db;
  const readAt = toIso(demo.now());

  const leaveTypes = await addLeaveTypes(demo, members);
  await addHolidays(demo);
  await forEach(member => extendRota(demo, member));
  await enrollAll(
    demo,
    members.filter(({ person }) => person !== LOGINS.roza),
  );

  await play(await oldRequests(demo, leaveTypes));
  await forEach(({ employee }) =>
    notifications.markAllRead(employee.id, readAt),
  );

  const mishaps = await forEach(member => workFirstMonths(demo, member));
  await play([...mishaps.flat(), ...(await recentRequests(demo, leaveTypes))]);

  // A payslip cannot be backdated, so all come last, and only the latest is left unread.
  for (const monthsAgo of [3, 2]) {
    await publishPayslips(demo, monthsAgo);
    await forEach(async ({ employee }) => {
      const [latest] = await notifications.page(employee.id, { limit: 1 });
      if (latest?.news.kind === 'payslip_published') {
        await notifications.markRead(employee.id, latest.id, readAt);
      }
    });
  }
  await publishPayslips(demo, 1);
  await findSharedFaces(demo);
}

async function hireEveryone(demo: Demo): Promise<Member[]> {
  const { hr } = demo;
  const siteIds = {
    office: await hr.addSite(SITES.office),
    warehouse: await hr.addSite(SITES.warehouse),
  };
  const hire = ({ name, email, sites }: Member['person'], managerId?: string) =>
    hr.addEmployee({
      name,
      email,
      timezone: TIMEZONE,
      siteIds: sites.map(site => siteIds[site]),
      managerId,
      isManager: !managerId,
    });

  const managerId = await hire(LOGINS.dara);
  for (const person of PEOPLE.filter(each => each !== LOGINS.dara)) {
    await hire(person, managerId);
  }
  return membersOf(demo, PEOPLE);
}

async function addLeaveTypes(
  demo: Demo,
  members: Member[],
): Promise<LeaveTypeIds> {
  const { from, to } = periodOf(demo);
  const years = new Set([yearOf(from), yearOf(to)]);

  async function add(name: Record<string, string>, entitledDays: number) {
    const leaveTypeId = await demo.hr.addLeaveType({
      name,
      allowHalfDay: true,
    });
    for (const { employee } of members) {
      for (const year of years) {
        await demo.hr.setBalance({
          employeeId: employee.id,
          leaveTypeId,
          year,
          entitledDays,
        });
      }
    }
    return leaveTypeId;
  }

  return {
    annual: await add({ en: 'Annual', ar: 'سنوية', ckb: 'ساڵانە' }, 20),
    sick: await add({ en: 'Sick', ar: 'مرضية', ckb: 'نەخۆشی' }, 10),
  };
}
