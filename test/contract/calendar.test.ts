import { getCalendar, getSchedule } from '@lerem/core/api/calendar';
import { decideLeave } from '@lerem/core/api/leave';
import { datesIn } from '@lerem/core/time/dates';
import { expect, it } from 'vitest';
import { at, hireWorker } from '../support/attendance';
import { describeContract } from '../support/contract';
import { ANNUAL, deciding, hireTeam } from '../support/self-service';

describeContract('the calendar', world => {
  it('lists split and night shifts in time order, with their instants', async () => {
    const { me, schedule, siteName } = await hireWorker(world);
    await schedule('22:00', '06:00');
    await schedule('08:00', '12:00');
    await (await hireWorker(world)).schedule('09:00', '10:00');
    expect(
      (await me.call(getSchedule, { query: { week: '2027-03-07' } })).shifts,
    ).toMatchObject([
      {
        siteName,
        startTime: '08:00',
        endTime: '12:00',
        startsAt: at('08:00'),
        endsAt: at('12:00'),
      },
      { date: '2027-03-07', startsAt: at('22:00'), endsAt: at('03-08 06:00') },
    ]);
  });

  it('loses no day between weeks at New Year', async () => {
    const shiftDates = datesIn({ from: '2026-12-23', to: '2027-01-12' });
    const { me } = await hireTeam(world, { shiftDates });
    const weeks = await Promise.all(
      ['2026-12-23', '2026-12-30', '2027-01-06'].map(week =>
        me.call(getSchedule, { query: { week } }),
      ),
    );
    expect(weeks.flatMap(week => week.shifts.map(shift => shift.date))).toEqual(
      shiftDates,
    );
  });

  it('shows holidays, and the charged dates of approved leave', async () => {
    const { me, manager, ask } = await hireTeam(world);
    await world.hr.addHoliday('2027-03-21', { en: 'Newroz' });
    await world.hr.addHoliday('2027-05-01', { en: 'Labour Day' });
    const approved = await ask('2027-03-18', '2027-03-22');
    await manager.call(decideLeave, deciding(approved, 'approved'));
    await ask('2027-03-25');

    const { holidays, leave } = await me.call(getCalendar, {
      query: { month: '2027-03' },
    });
    expect(holidays).toEqual([{ date: '2027-03-21', name: { en: 'Newroz' } }]);
    expect(leave).toEqual(
      ['2027-03-18', '2027-03-22'].map(date => ({
        date,
        requestId: approved.id,
        typeName: ANNUAL,
        halfDay: false,
      })),
    );
  });

  it('counts a shift that is later put inside approved leave as leave', async () => {
    const { me, manager, ask, schedule } = await hireTeam(world);
    const thursdayToSunday = await ask('2027-03-11', '2027-03-14');
    await manager.call(decideLeave, deciding(thursdayToSunday, 'approved'));
    await schedule(['2027-03-13']);

    const { leave } = await me.call(getCalendar, {
      query: { month: '2027-03' },
    });
    expect(leave.map(({ date }) => date)).toEqual([
      '2027-03-11',
      '2027-03-13',
      '2027-03-14',
    ]);
  });
});
