import type { PunchKind } from '@lerem/core/attendance/model';
import { toIso } from '@lerem/core/time/units';
import { instantInZone } from '@lerem/core/time/zones';
import type { Company } from '../../../test/journeys/support/company';
import { LOGINS } from '../../company/people';
import { TIMEZONE } from '../../company/places';

export const OTHER_FACE = { camera: { portrait: 1 } };

/** Someone on a split shift who has made these punches today. */
export const worker =
  (punches: Record<string, PunchKind> = {}) =>
  async (company: Company) => {
    const nameOf = async ({ email }: { email: string }) =>
      (await company.deps.db.employees.byEmail(email))!.name;
    const manager = await company.hire({
      name: await nameOf(LOGINS.dara),
      isManager: true,
      enrolled: false,
    });
    const employee = await company.hire({
      name: await nameOf(LOGINS.shilan),
      portrait: LOGINS.shilan.portrait,
      managerId: manager.id,
    });
    const date = company.today();
    await company.hr.addShifts(
      LOGINS.shilan.hours.map(([startTime, endTime]) => ({
        employeeId: employee.id,
        siteId: company.site.id,
        date,
        startTime,
        endTime,
      })),
    );
    for (const [time, kind] of Object.entries(punches)) {
      const deviceTime = toIso(instantInZone(date, time, TIMEZONE));
      await company.punch(employee, kind, { deviceTime });
    }
    return employee;
  };
