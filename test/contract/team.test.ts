import {
  getMemberMonth,
  getMemberToday,
  getTeamBoard,
  getTeamLocations,
} from '@lerem/core/api/team';
import { expect, it } from 'vitest';
import { at, hireWorker, north, ON_SITE, point } from '../support/attendance';
import { describeContract } from '../support/contract';
import { about } from '../support/self-service';

describeContract('a manager’s team', world => {
  async function hireReports(...names: string[]) {
    const manager = await world.hire({ isManager: true });
    const reports = await Promise.all(
      names.map(name => hireWorker(world, { manager, name })),
    );
    return { manager, reports };
  }

  it('places each report at work at the latest point of their running segment', async () => {
    const { manager, reports } = await hireReports(
      'Aram',
      'Bana',
      'Chnar',
      'Dara',
    );
    const [working, resting, unseen, gone] = reports;
    for (const { punch, share } of [...reports, await hireWorker(world)]) {
      await punch('in', '08:00');
      await share(point('08:02'), point('08:01', north(30)));
    }
    await resting.punch('break_start', '08:10');
    await resting.share(point('08:11', north(900)));
    await gone.punch('out', '08:20');
    await unseen.punch('out', '08:20');
    await unseen.punch('in', '08:30');

    const last = {
      lat: ON_SITE.lat,
      lng: ON_SITE.lng,
      recordedAt: at('08:02'),
    };
    expect((await manager.call(getTeamLocations)).members).toEqual([
      {
        employeeId: working.me.id,
        name: 'Aram',
        state: 'on_shift',
        point: last,
      },
      {
        employeeId: resting.me.id,
        name: 'Bana',
        state: 'on_break',
        point: last,
      },
      {
        employeeId: unseen.me.id,
        name: 'Chnar',
        state: 'on_shift',
        point: null,
      },
    ]);
  });

  it('gives a name as it was typed, and a point that is hours old', async () => {
    const name = 'Aram "Ari" \\ ئارام';
    const { manager, punch, share } = await hireWorker(world, { name });
    await punch('in', '08:00');
    await share(point('08:01'));
    world.clock.set(at('12:00'));
    expect((await manager.call(getTeamLocations)).members).toMatchObject([
      { name, point: { recordedAt: at('08:01') } },
    ]);
  });

  it('is not misled by a punch dated in the future', async () => {
    const { manager, checked, send } = await hireWorker(world);
    await send(await checked('in', '03-09 08:00'));
    expect(await manager.call(getTeamLocations)).toEqual({ members: [] });
  });

  it('puts those who need attention first on the board', async () => {
    const { manager, reports } = await hireReports(
      'Aram',
      'Bana',
      'Chnar',
      'Dara',
      'Evin',
    );
    const [, punctual, late, away, missing] = reports;
    for (const { schedule } of [punctual, late, away, missing]) {
      await schedule('08:00', '16:00');
    }
    await punctual.punch('in', '08:00');
    await away.punch('in', '08:00', { evidence: { mocked: true } });
    await late.punch('in', '08:20');
    await punctual.share(point('08:19'));
    await away.share(point('08:19', north(600)));

    const board = await manager.call(getTeamBoard);
    expect(board.members).toMatchObject([
      { name: 'Evin', situation: 'no_punch', dueAt: at('08:00') },
      {
        name: 'Dara',
        situation: 'away',
        metresAway: 500,
        flags: ['mocked_position'],
      },
      {
        name: 'Chnar',
        situation: 'late',
        lateMinutes: 20,
        siteName: late.siteName,
      },
      {
        name: 'Bana',
        situation: 'on_site',
        totalMinutes: 20,
        point: { recordedAt: at('08:19') },
      },
      { name: 'Aram', situation: 'off', state: 'off' },
    ]);
    expect(board.sites).toHaveLength(5);
  });

  it('opens a report’s day and month', async () => {
    const { me, manager, punch, schedule, days } = await hireWorker(world);
    await schedule('08:00', '16:00');
    await punch('in', '08:00');
    expect(await manager.call(getMemberToday, about(me))).toEqual({
      days: await days(),
    });
    expect(
      await manager.call(getMemberMonth, {
        ...about(me),
        query: { month: '2027-03' },
      }),
    ).toMatchObject({
      days: await days(),
      calendar: { shifts: [{ startTime: '08:00' }], holidays: [], leave: [] },
    });
  });

  it.each([
    ['moved to another team', { managerId: null }],
    ['deactivated', { active: false }],
  ])('shows nothing of someone who was %s', async (_, change) => {
    const { me, manager, punch } = await hireWorker(world);
    await punch('in', '08:00');
    await world.hr.updateEmployee(me.id, change);
    expect(await manager.call(getTeamLocations)).toEqual({ members: [] });
    expect(await manager.call(getTeamBoard)).toEqual({
      members: [],
      sites: [],
    });
    expect(await manager.refusal(getMemberToday, about(me))).toBe('not_found');
    expect(
      await manager.refusal(getMemberMonth, {
        ...about(me),
        query: { month: '2027-03' },
      }),
    ).toBe('not_found');
  });

  it('shows nothing of a report’s own reports', async () => {
    const top = await world.hire({ isManager: true });
    const manager = await world.hire({ isManager: true, managerId: top.id });
    const { me, punch } = await hireWorker(world, { manager });
    await punch('in', '08:00');
    expect(await top.call(getTeamLocations)).toEqual({ members: [] });
    expect(await top.refusal(getMemberToday, about(me))).toBe('not_found');
  });
});
