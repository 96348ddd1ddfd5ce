import { yearOf } from '@lerem/core/time/dates';
import { toIso } from '@lerem/core/time/units';
import { findSharedFaces } from '@lerem/server/face/shared-faces';
import { membersOf, periodOf, type Demo, type Member } from './demo';
import { enrollAll } from './faces';
import { addHolidays } from './holidays';
import { workFirstMonths } from './mishaps';
import { publishPayslips } from './payslips';
import { LOGINS, PEOPLE } from './people';
import { SITES, TIMEZONE } from './places';
import {
  fileOldRequests,
  fileRecentRequests,
  type LeaveTypeIds,
} from './requests';
import { extendRota } from './rota';

/** Fills an empty server with the demo company and its last two months. */
export async function seedCompany(demo: Demo): Promise<void> {
  const members = await hireEveryone(demo);
  const forEach = (task: (member: Member) => unknown) =>
    Promise.all(members.map(task));

  const leaveTypes = await addLeaveTypes(demo, members);
  await addHolidays(demo);
  await forEach(member => extendRota(demo, member));
  await enrollAll(
    demo,
    members.filter(({ person }) => person !== LOGINS.roza),
  );

  await fileOldRequests(demo, leaveTypes);
  await publishPayslips(demo, 3);
  await publishPayslips(demo, 2);
  await forEach(({ employee }) =>
    demo.db.notifications.markAllRead(employee.id, toIso(demo.now())),
  );

  await forEach(member => workFirstMonths(demo, member));
  await fileRecentRequests(demo, leaveTypes);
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
