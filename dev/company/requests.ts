import { isExcused } from '@lerem/core/schedule/turnout';
import { addDays } from '@lerem/core/time/dates';
import { instantInZone } from '@lerem/core/time/zones';
import { calendarOf, membersOf, todayOf, type Demo, type Member } from './demo';
import { paperPhoto } from './documents';
import type { Happening } from './happenings';
import { paperwork } from './paperwork';
import { LOGINS, ON_LEAVE } from './people';
import { TIMEZONE } from './places';

export interface LeaveTypeIds {
  annual: string;
  sick: string;
}

/** Days are counted in the person's own working days: -1 is the last, 1 the next. */
async function deskOf(demo: Demo, person: Member['person']) {
  const member = (await membersOf(demo, [person]))[0]!;
  const calendar = await calendarOf(demo, member);
  const today = todayOf(demo);
  const dates = [...new Set(calendar.shifts.map(({ date }) => date))].filter(
    date => !isExcused(calendar, date),
  );
  const day = (offset: number) =>
    offset < 0
      ? dates.filter(date => date < today).at(offset)!
      : dates.filter(date => date > today).at(offset - 1)!;
  return {
    ...paperwork(demo, member),
    day,
    days: (first: number, last = first) => ({
      startDate: day(first),
      endDate: day(last),
    }),
    morningOf: (offset: number) =>
      instantInZone(day(offset), '09:40', TIMEZONE),
  };
}

/** Requests that were settled some time ago. The history then leaves their leave free. */
export async function oldRequests(
  demo: Demo,
  { annual, sick }: LeaveTypeIds,
): Promise<Happening[]> {
  const shilan = await deskOf(demo, LOGINS.shilan);
  const karwan = await deskOf(demo, LOGINS.karwan);
  const nazdar = await deskOf(demo, ON_LEAVE);
  const today = todayOf(demo);

  return [
    shilan.askLeave(
      {
        leaveTypeId: annual,
        ...shilan.days(-22, -21),
        reason: 'A trip to Rawanduz',
      },
      {
        at: shilan.morningOf(-30),
        status: 'rejected',
        comment: 'That is stocktaking week. Could you take the week after?',
      },
    ),
    shilan.askLeave(
      {
        leaveTypeId: annual,
        ...shilan.days(-16, -15),
        reason: 'A trip to Rawanduz',
      },
      { at: shilan.morningOf(-28), status: 'approved', comment: 'Enjoy it.' },
    ),
    shilan.askLeave(
      { leaveTypeId: annual, ...shilan.days(3) },
      { at: shilan.morningOf(-12), status: 'cancelled' },
    ),
    shilan.askLeave(
      {
        leaveTypeId: sick,
        ...shilan.days(-9),
        halfDay: true,
        reason: 'Dentist',
      },
      {
        at: shilan.morningOf(-10),
        status: 'approved',
        photo: await paperPhoto('Citadel Dental Clinic', [
          'Appointment card',
          LOGINS.shilan.name,
          `${shilan.day(-9)} at 14:00`,
        ]),
      },
    ),
    shilan.ask(
      {
        type: 'equipment',
        title: 'A second monitor',
        details: 'For comparing stock sheets.',
      },
      {
        at: shilan.morningOf(-25),
        status: 'rejected',
        comment: 'The budget is spent. Ask me again next quarter.',
      },
    ),
    shilan.ask(
      { type: 'other', title: 'A parking space' },
      { at: shilan.morningOf(-18), status: 'cancelled' },
    ),
    karwan.askLeave(
      { leaveTypeId: annual, ...karwan.days(8, 9) },
      { at: karwan.morningOf(-8), status: 'approved' },
    ),
    nazdar.askLeave(
      {
        leaveTypeId: annual,
        startDate: addDays(today, -1),
        endDate: addDays(today, 2),
      },
      { at: nazdar.morningOf(-10), status: 'approved' },
    ),
  ];
}

/** Requests that are still news to someone. */
export async function recentRequests(
  demo: Demo,
  { annual, sick }: LeaveTypeIds,
): Promise<Happening[]> {
  const shilan = await deskOf(demo, LOGINS.shilan);
  const lana = await deskOf(demo, LOGINS.lana);
  const omar = await deskOf(demo, LOGINS.omar);

  return [
    shilan.ask(
      {
        type: 'document',
        title: 'Employment letter',
        details: 'In English, for a visa application.',
      },
      {
        at: shilan.morningOf(-3),
        status: 'approved',
        comment: 'It is ready at the front desk.',
      },
    ),
    shilan.askLeave(
      {
        leaveTypeId: annual,
        ...shilan.days(7, 9),
        reason: 'My sister’s wedding',
      },
      { at: shilan.morningOf(-2) },
    ),
    shilan.ask(
      {
        type: 'expense',
        title: 'Taxi to the customs office',
        details: '12,000 IQD, there and back.',
        forDate: shilan.day(-2),
      },
      {
        at: shilan.morningOf(-1),
        photo: await paperPhoto('Citadel Taxi', [
          shilan.day(-2),
          'Two journeys',
          'Total 12,000 IQD',
          'Paid in cash',
        ]),
      },
    ),
    lana.askLeave(
      { leaveTypeId: sick, ...lana.days(4, 5), reason: 'A small operation' },
      {
        at: lana.morningOf(-1),
        photo: await paperPhoto('Park Street Clinic', [
          LOGINS.lana.name,
          'needs two days of rest',
          `from ${lana.day(4)}.`,
        ]),
      },
    ),
    omar.ask(
      {
        type: 'face_reenroll',
        title: 'إعادة تسجيل الوجه',
        details: 'سأبدأ بارتداء نظارة طبية.',
      },
      { at: omar.morningOf(-3) },
    ),
  ];
}
