import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@lerem/core/api/fields';
import {
  cancelLeave,
  createLeave,
  getLeaveQuote,
  listLeave,
} from '@lerem/core/api/leave';
import { MINUTE } from '@lerem/core/time/units';
import { expect, it } from 'vitest';
import { describeContract } from '../support/contract';
import { about, ANNUAL, hireTeam, newsFor } from '../support/self-service';

describeContract('asking for leave', world => {
  it('holds the days and tells the manager', async () => {
    const { me, manager, ask, balances } = await hireTeam(world);
    const request = await ask('2027-03-11', '2027-03-14', {
      reason: ' Wedding ',
    });

    expect(request).toMatchObject({
      status: 'pending',
      days: 2,
      reason: 'Wedding',
      typeName: ANNUAL,
      deciderName: manager.name,
    });
    expect((await me.call(listLeave)).requests).toEqual([request]);
    expect(await balances()).toMatchObject([
      { entitledDays: 20, usedDays: 0, pendingDays: 2, remainingDays: 20 },
    ]);
    expect(await newsFor(manager)).toMatchObject([
      {
        kind: 'new_request_to_approve',
        refId: request.id,
        employeeName: me.name,
      },
    ]);
  });

  it('charges a split shift once and a date with no shift not at all', async () => {
    const shiftDates = ['2027-03-18', '2027-03-22', '2027-03-23'];
    const { ask, schedule } = await hireTeam(world, { shiftDates });
    await schedule(['2027-03-22'], '22:00', '06:00');
    expect((await ask('2027-03-18', '2027-03-23')).days).toBe(3);
  });

  it('repeats the usual weekdays past the schedule, less holidays, and says so', async () => {
    const { me, form } = await hireTeam(world);
    await world.hr.addHoliday('2027-07-14', { en: 'Republic Day' });
    expect(
      await me.call(getLeaveQuote, form('2027-07-13', '2027-07-18')),
    ).toEqual({
      days: 3,
      dates: ['2027-07-13', '2027-07-15', '2027-07-18'],
      projected: true,
      years: [{ year: 2027, days: 3, availableDays: 20, daysAfter: 17 }],
      problem: null,
    });
  });

  it.each([
    ['insufficient_balance', '2027-03-14', '2027-03-17', false, true],
    ['no_working_day', '2027-03-12', '2027-03-12', true, true],
    ['date_order', '2027-03-15', '2027-03-14', false, true],
    ['range_too_long', '1970-01-01', '2199-12-31', false, true],
    ['half_day_range', '2027-03-14', '2027-03-15', true, true],
    ['half_day_not_allowed', '2027-03-14', '2027-03-14', true, false],
  ])(
    'quotes and refuses %s alike, and stores nothing',
    async (problem, start, end, halfDay, allowHalfDay) => {
      const { me, form } = await hireTeam(world, {
        entitledDays: 3,
        allowHalfDay,
      });
      const sent = form(start, end, { halfDay });
      expect((await me.call(getLeaveQuote, sent)).problem).toBe(problem);
      expect(await me.refusal(createLeave, sent)).toBe(problem);
      expect((await me.call(listLeave)).requests).toEqual([]);
    },
  );

  it('refuses a leave type that does not exist', async () => {
    const { me, form } = await hireTeam(world);
    const sent = form('2027-03-14', '2027-03-14', {
      leaveTypeId: randomUUID(),
    });
    expect(await me.refusal(createLeave, sent)).toBe('not_found');
  });

  it('keeps pending days and dates from other requests until it is cancelled', async () => {
    const { me, ask, form } = await hireTeam(world, { entitledDays: 3 });
    const first = await ask('2027-03-14', '2027-03-15');
    expect(await me.refusal(createLeave, form('2027-03-15'))).toBe(
      'leave_overlap',
    );
    expect(
      await me.refusal(createLeave, form('2027-03-16', '2027-03-17')),
    ).toBe('insufficient_balance');

    await me.call(cancelLeave, about(first));
    expect((await ask('2027-03-15', '2027-03-17')).days).toBe(3);
  });

  it('makes one request of a form that is sent twice', async () => {
    const { me, manager, form } = await hireTeam(world, { entitledDays: 1 });
    const sent = form('2027-03-14');
    const request = await me.call(createLeave, sent);

    expect((await me.call(getLeaveQuote, sent)).problem).toBeNull();
    expect(await me.call(createLeave, sent)).toEqual(request);
    expect(await newsFor(manager)).toHaveLength(1);
  });

  it('refuses an id that comes again with changes, or from someone else', async () => {
    const { me, manager, form } = await hireTeam(world);
    const { body } = form('2027-03-14');
    await me.call(createLeave, { body });
    expect(
      await me.refusal(createLeave, { body: { ...body, reason: 'Dentist' } }),
    ).toBe('id_taken');
    expect(await manager.refusal(createLeave, { body })).toBe('id_taken');
  });

  it("lists balances from the present year in the employee's zone", async () => {
    const { entitle, balances } = await hireTeam(world);
    await entitle(2026, 5);
    await entitle(2028, 7.5);
    world.clock.set('2026-12-31T21:30:00Z');
    expect(await balances()).toMatchObject([
      { year: 2027 },
      { year: 2028, remainingDays: 7.5 },
    ]);
  });

  it('pages the list, newest first', async () => {
    const { me, ask } = await hireTeam(world);
    const ids = [];
    while (ids.length <= PAGE_SIZE) {
      world.clock.advance(MINUTE);
      ids.unshift(
        (await me.call(cancelLeave, about(await ask('2027-03-14')))).id,
      );
    }
    const first = await me.call(listLeave);
    const second = await me.call(listLeave, {
      query: { cursor: first.nextCursor },
    });
    expect([...first.requests, ...second.requests].map(({ id }) => id)).toEqual(
      ids,
    );
    expect(second).toMatchObject({ requests: [{}], nextCursor: null });
  });
});
