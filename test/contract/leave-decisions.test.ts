import {
  cancelLeave,
  createLeave,
  decideLeave,
  getLeave,
} from '@lerem/core/api/leave';
import {
  decideLeaveRequest,
  undoApprovedLeave,
} from '@lerem/server/leave/decide';
import { expect, it } from 'vitest';
import { describeContract } from '../support/contract';
import {
  about,
  deciding,
  hireTeam,
  newsFor,
  sundayToThursday,
} from '../support/self-service';

describeContract('deciding leave', world => {
  it('takes approved days off the balance and tells the employee', async () => {
    const { me, manager, ask, balances } = await hireTeam(world);
    const request = await ask('2027-03-14', '2027-03-15');
    const decided = await manager.call(
      decideLeave,
      deciding(request, 'approved'),
    );

    expect(decided).toMatchObject({
      status: 'approved',
      deciderName: manager.name,
      comment: null,
    });
    expect(await me.call(getLeave, about(request))).toMatchObject(decided);
    expect(await balances()).toMatchObject([
      { usedDays: 2, pendingDays: 0, remainingDays: 18 },
    ]);
    expect(await newsFor(me)).toMatchObject([
      { kind: 'leave_decided', status: 'approved', refId: request.id },
    ]);
    expect(await me.refusal(cancelLeave, about(request))).toBe('not_pending');
  });

  it('rejects only with a comment, which is counted in characters', async () => {
    const { me, manager, ask, balances } = await hireTeam(world);
    const request = await ask('2027-03-14');
    const rejecting = (comment?: string) =>
      deciding(request, 'rejected', comment);

    expect(await manager.refusal(decideLeave, rejecting())).toBe(
      'comment_required',
    );
    expect(await manager.refusal(decideLeave, rejecting(' \u200f\n'))).toBe(
      'comment_required',
    );
    expect(await manager.refusal(decideLeave, rejecting('ڕ'.repeat(501)))).toBe(
      'invalid_input',
    );
    await manager.call(decideLeave, rejecting('🙏'.repeat(500)));
    expect(await balances()).toMatchObject([{ usedDays: 0, pendingDays: 0 }]);
    expect(await newsFor(me)).toMatchObject([{ status: 'rejected' }]);
  });

  it('draws on each year for its own days across New Year', async () => {
    const { manager, ask, entitle, balances } = await hireTeam(world);
    await entitle(2028, 20);
    const request = await ask('2027-12-29', '2028-01-04');
    await manager.call(decideLeave, deciding(request, 'approved'));
    expect(await balances()).toMatchObject([{ usedDays: 2 }, { usedDays: 3 }]);
  });

  it('charges the dates that were asked for, though the schedule changed', async () => {
    const { manager, ask, schedule, balances } = await hireTeam(world);
    const request = await ask('2027-03-11', '2027-03-14');
    await schedule(['2027-03-12', '2027-03-13']);
    await manager.call(decideLeave, deciding(request, 'approved'));
    expect(await balances()).toMatchObject([{ usedDays: 2 }]);
  });

  it('checks the balance again, in case HR lowered it', async () => {
    const { manager, ask, entitle, balances } = await hireTeam(world);
    const request = await ask('2027-03-14', '2027-03-15');
    await entitle(2027, 1.5);
    expect(
      await manager.refusal(decideLeave, deciding(request, 'approved')),
    ).toBe('insufficient_balance');
    expect(await balances()).toMatchObject([{ usedDays: 0, pendingDays: 2 }]);
  });

  it('leaves a request pending when a manager decides their own', async () => {
    const { me, ask } = await hireTeam(world);
    await world.hr.updateEmployee(me.id, { isManager: true });
    const request = await ask('2027-03-14');
    expect(await me.refusal(decideLeave, deciding(request, 'approved'))).toBe(
      'own_request',
    );
    expect((await me.call(getLeave, about(request))).status).toBe('pending');
  });

  it('is for whoever is the manager at that moment, who cannot cancel it', async () => {
    const { me, manager, ask } = await hireTeam(world);
    const request = await ask('2027-03-14');
    const successor = await world.hire({ isManager: true });
    await world.hr.updateEmployee(me.id, { managerId: successor.id });

    expect(await manager.refusal(getLeave, about(request))).toBe('not_found');
    expect(
      await manager.refusal(decideLeave, deciding(request, 'approved')),
    ).toBe('not_found');
    expect(await successor.refusal(cancelLeave, about(request))).toBe(
      'not_found',
    );
    expect(
      (await successor.call(decideLeave, deciding(request, 'approved')))
        .deciderId,
    ).toBe(successor.id);
  });

  it.each([{ active: false }, { isManager: false }])(
    'is with HR once the manager has %o',
    async change => {
      const { me, manager, ask } = await hireTeam(world);
      const request = await ask('2027-03-14');
      await world.hr.updateEmployee(manager.id, change);
      expect(await me.call(getLeave, about(request))).toMatchObject({
        status: 'pending',
        deciderName: null,
      });
    },
  );

  it('lets HR approve, and later undo it once to give the days back', async () => {
    const { me, ask, balances } = await hireTeam(world);
    const { id } = await ask('2027-03-14', '2027-03-14', { halfDay: true });
    const { db, now } = world.deps;
    const undo = () =>
      db.forEmployee(me.id, stores =>
        undoApprovedLeave(stores, id, 'Worked', now()),
      );

    await db.forEmployee(me.id, stores =>
      decideLeaveRequest(stores, id, 'hr', { status: 'approved' }, now()),
    );
    expect(await balances()).toMatchObject([{ remainingDays: 19.5 }]);
    await undo();
    await expect(undo()).rejects.toThrow('Only approved leave');
    expect(await balances()).toMatchObject([{ remainingDays: 20 }]);
    expect(await newsFor(me)).toMatchObject([
      { status: 'cancelled' },
      { status: 'approved' },
    ]);
  });

  it('shows the balance, and to the manager alone who else in the team is off', async () => {
    const { me, manager, ask } = await hireTeam(world);
    const colleague = await hireTeam(world, { name: 'Omar Salih', manager });
    const stranger = await hireTeam(world);
    const request = await ask('2027-03-14', '2027-03-16');
    const { id } = await colleague.ask('2027-03-16', '2027-03-17', {
      reason: 'Private',
    });
    await colleague.ask('2027-03-18');
    await stranger.ask('2027-03-15');

    const detail = await manager.call(getLeave, about(request));
    expect(detail.balances).toMatchObject([
      { remainingDays: 20, pendingDays: 3 },
    ]);
    expect(detail.othersOff).toEqual([
      {
        id,
        employeeName: colleague.me.name,
        startDate: '2027-03-16',
        endDate: '2027-03-17',
        status: 'pending',
      },
    ]);
    expect((await me.call(getLeave, about(request))).othersOff).toEqual([]);
  });

  it('never overdraws a balance with requests sent at the same moment', async () => {
    const { me, form, balances } = await hireTeam(world, { entitledDays: 3 });
    const dates = sundayToThursday({ from: '2027-03-14', to: '2027-03-31' });
    const replies = await Promise.all(
      dates.map(date => me.send(createLeave, form(date))),
    );
    expect(replies.flatMap(({ code }) => code ?? [])).toEqual(
      Array(dates.length - 3).fill('insufficient_balance'),
    );
    expect(await balances()).toMatchObject([{ pendingDays: 3 }]);
  });

  it('never overdraws a lowered balance with approvals at the same moment', async () => {
    const { manager, ask, entitle, balances } = await hireTeam(world);
    const dates = sundayToThursday({ from: '2027-03-14', to: '2027-03-25' });
    const requests = await Promise.all(dates.map(date => ask(date)));
    await entitle(2027, 4);
    await Promise.all(
      requests.map(request =>
        manager.send(decideLeave, deciding(request, 'approved')),
      ),
    );
    expect(await balances()).toMatchObject([{ usedDays: 4, pendingDays: 6 }]);
  });

  it('lets one of several decisions and a cancellation win, and tells the rest', async () => {
    const { me, manager, ask, balances } = await hireTeam(world);
    const outcomes = [];
    for (const date of sundayToThursday({
      from: '2027-03-14',
      to: '2027-03-25',
    })) {
      const request = await ask(date);
      const replies = await Promise.all([
        manager.send(decideLeave, deciding(request, 'approved')),
        manager.send(decideLeave, deciding(request, 'approved')),
        manager.send(decideLeave, deciding(request, 'rejected', 'No')),
        // A cancellation has fewer steps, so it would otherwise always win.
        ...(outcomes.length % 2 ? [me.send(cancelLeave, about(request))] : []),
      ]);
      const { status } = await me.call(getLeave, about(request));
      expect(
        replies.filter(({ code }) => code !== 'not_pending'),
      ).toMatchObject([{ body: { status } }]);
      outcomes.push(status);
    }
    const usedDays = outcomes.filter(status => status === 'approved').length;
    expect(await balances()).toMatchObject([{ usedDays, pendingDays: 0 }]);
    expect(await newsFor(me)).toHaveLength(
      outcomes.filter(status => status !== 'cancelled').length,
    );
  });
});
