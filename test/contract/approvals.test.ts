import { listApprovals } from '@lerem/core/api/approvals';
import { PAGE_SIZE } from '@lerem/core/api/fields';
import { cancelLeave, decideLeave } from '@lerem/core/api/leave';
import { listNotifications } from '@lerem/core/api/notifications';
import { cancelRequest, decideRequest } from '@lerem/core/api/requests';
import { DAY, MINUTE } from '@lerem/core/time/units';
import { expect, it } from 'vitest';
import { describeContract } from '../support/contract';
import {
  about,
  deciding,
  hireTeam,
  sendRequest,
} from '../support/self-service';

describeContract('approvals', world => {
  it('lists both kinds from direct reports, the longest wait first', async () => {
    const { me, manager, ask } = await hireTeam(world);
    const letter = await sendRequest(me);
    world.clock.advance(MINUTE);
    const leave = await ask('2027-03-14');
    await me.call(cancelRequest, about(await sendRequest(me)));
    await sendRequest(manager);
    await sendRequest(await world.hire({ managerId: me.id }));

    expect(await manager.call(listApprovals)).toMatchObject({
      pending: [
        { kind: 'request', id: letter.id, employeeName: me.name },
        { kind: 'leave', id: leave.id, days: 1 },
      ],
      pendingCount: 2,
      nextCursor: null,
      decided: [],
    });
    expect(await me.refusal(listApprovals)).toBe('forbidden');
  });

  it('leaves unread only the news of requests that still wait', async () => {
    const { me, manager, ask } = await hireTeam(world);
    const waiting = await sendRequest(me);
    await manager.call(
      decideLeave,
      deciding(await ask('2027-03-14'), 'approved'),
    );
    await manager.call(
      decideRequest,
      deciding(await sendRequest(me), 'rejected', 'No'),
    );
    await me.call(cancelLeave, about(await ask('2027-03-15')));
    await me.call(cancelRequest, about(await sendRequest(me)));

    const { notifications } = await manager.call(listNotifications);
    expect(notifications).toHaveLength(5);
    expect(notifications.filter(({ readAt }) => !readAt)).toMatchObject([
      { refId: waiting.id },
    ]);
  });

  it('keeps decisions in view for a month, the latest first', async () => {
    const { me, manager, ask } = await hireTeam(world);
    const [leave, letter] = [await ask('2027-03-14'), await sendRequest(me)];
    await manager.call(decideLeave, deciding(leave, 'approved'));
    world.clock.advance(2 * DAY);
    await manager.call(decideRequest, deciding(letter, 'rejected', 'No'));

    expect((await manager.call(listApprovals)).decided).toMatchObject([
      { id: letter.id },
      { id: leave.id },
    ]);
    world.clock.advance(29 * DAY);
    expect((await manager.call(listApprovals)).decided).toMatchObject([
      { id: letter.id },
    ]);
  });

  it('follows an employee to their new manager', async () => {
    const { me, manager, ask } = await hireTeam(world);
    await manager.call(
      decideLeave,
      deciding(await ask('2027-03-14'), 'approved'),
    );
    await sendRequest(me);
    const successor = await world.hire({ isManager: true });
    await world.hr.updateEmployee(me.id, { managerId: successor.id });

    expect(await manager.call(listApprovals)).toMatchObject({
      pending: [],
      decided: [],
    });
    expect((await successor.call(listApprovals)).pendingCount).toBe(1);
  });

  it('pages without a gap when the last request of a page was decided meanwhile', async () => {
    const { me, manager, ask } = await hireTeam(world);
    const sent = await Promise.all([
      ...['2027-03-14', '2027-03-15', '2027-03-16'].map(date => ask(date)),
      ...Array.from({ length: PAGE_SIZE }, () => sendRequest(me)),
    ]);
    const first = await manager.call(listApprovals);
    const last = first.pending.at(-1);
    await manager.call(
      last.kind === 'leave' ? decideLeave : decideRequest,
      deciding(last, 'approved'),
    );
    const second = await manager.call(listApprovals, {
      query: { cursor: first.nextCursor },
    });

    const ids = requests => requests.map(({ id }) => id).sort();
    expect(ids([...first.pending, ...second.pending])).toEqual(ids(sent));
    expect([first.pendingCount, second.pendingCount]).toEqual([
      PAGE_SIZE + 3,
      PAGE_SIZE + 2,
    ]);
  });
});
