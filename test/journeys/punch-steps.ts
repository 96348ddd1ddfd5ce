import type { PunchKind } from '@lerem/core/attendance/model';
import type { Company, Employee } from './support/company';
import type { Phone } from './support/phone';

/** The two taps of a punch, from Today. */
export async function takePunchPhoto(phone: Phone, kind: PunchKind) {
  await phone.tap(phone.t(`punchKind.${kind}`));
  await phone.tap(phone.t('camera.takePhoto'));
}

/** A whole punch, from Today and back to it. */
export async function punch(phone: Phone, kind: PunchKind) {
  await takePunchPhoto(phone, kind);
  await phone.see(phone.t(`punch.done.${kind}`));
  await phone.tap(phone.t('common.done'));
}

export async function storedPunches(company: Company) {
  const { rows } = await company.database!.pool.query<{
    kind: PunchKind;
    face_status: string;
    created_offline: boolean;
  }>(
    'select kind, face_status, created_offline from punches order by device_time',
  );
  return rows;
}

export function scheduleToday(
  company: Company,
  employee: Employee,
  startTime: string,
  endTime: string,
  siteId = company.site.id,
) {
  return company.hr.addShifts([
    {
      employeeId: employee.id,
      siteId,
      date: company.today(),
      startTime,
      endTime,
    },
  ]);
}
