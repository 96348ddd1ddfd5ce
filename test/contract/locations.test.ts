import { getSharing } from '@lerem/core/api/attendance';
import { locationJobs } from '@lerem/server/locations/jobs';
import { expect, it } from 'vitest';
import { at, forgottenOut, hireWorker, point } from '../support/attendance';
import { describeContract } from '../support/contract';
import type { Person } from '../support/world';

const sharing = (person: Person, date = '2027-03-07') =>
  person.call(getSharing, { query: { date } });

describeContract('location points', world => {
  async function held({ id }: Person) {
    const always = {
      from: '2000-01-01T00:00:00.000Z',
      to: '2100-01-01T00:00:00.000Z',
    };
    return (await world.deps.db.locations.shared(id, always)).map(
      each => each.recordedAt,
    );
  }

  it('keeps only points in working time, each once', async () => {
    const { me, punch, share } = await hireWorker(world);
    await punch('in', '08:00');
    await punch('break_start', '10:00');
    await punch('break_end', '10:15');
    await punch('out', '12:00');
    const points = [
      '07:59',
      '08:00',
      '09:59',
      '10:00',
      '10:01',
      '10:15',
      '12:01',
    ].map(time => point(time));
    expect(await share(...points)).toEqual({ stored: 3, discarded: 4 });
    await share(...points, ...points);
    expect(await held(me)).toEqual(['08:00', '09:59', '10:15'].map(at));
  });

  it('discards malformed and future points, and keeps the rest', async () => {
    const { me, punch, share } = await hireWorker(world);
    await punch('in', '08:00');
    const farOffset = {
      ...point('08:01'),
      recordedAt: '2027-03-08T04:01:00+23:00',
    };
    expect(
      await share(
        null,
        point('08:00', { lat: 999 }),
        point('09:00'),
        farOffset,
      ),
    ).toEqual({ stored: 1, discarded: 3 });
    expect(await share(point('07:00'))).toEqual({ stored: 0, discarded: 1 });
    expect(await held(me)).toEqual([at('08:01')]);
  });

  it('keeps nothing after a rejected clock-in', async () => {
    const { me, punch, share } = await hireWorker(world);
    await punch('in', '08:00', { score: 0.1 });
    await share(point('08:01'));
    expect(await held(me)).toEqual([]);
  });

  it('deletes the points that later punches put in a break or off shift', async () => {
    const { me, punch, checked, send, share } = await hireWorker(world);
    await punch('in', '08:00');
    world.clock.set(at('20:00'));
    await share(
      ...['09:00', '10:05', '11:00', '17:00', '19:00'].map(time => point(time)),
    );
    await send(
      await checked('break_start', '10:00'),
      await checked('break_end', '10:15'),
    );
    expect(await held(me)).toEqual(
      ['09:00', '11:00', '17:00', '19:00'].map(at),
    );
    await send(forgottenOut('17:00', '20:00'));
    expect(await held(me)).toEqual(['09:00', '11:00'].map(at));
  });

  it('keeps no point that races the clock-out before it', async () => {
    const { me, punch, checked, send, share } = await hireWorker(world);
    await punch('in', '08:00');
    world.clock.set(at('17:00'));
    const out = await checked('out', '16:00');
    await Promise.all([
      ...['16:01', '16:02', '16:03', '16:04'].map(time => share(point(time))),
      send(out),
    ]);
    expect(await held(me)).toEqual([]);
  });

  it('deletes everyone’s points after 30 days, and takes none that old', async () => {
    const workers = await Promise.all(
      Array.from({ length: 15 }, () => hireWorker(world)),
    );
    for (const { punch, share } of workers) {
      await punch('in', '08:00');
      await share(point('08:00'), point('08:02'));
    }
    const [{ me, share }] = workers;
    world.clock.set(at('04-06 08:01'));
    await locationJobs[0].run(world.deps);
    await share(point('08:00'));
    for (const worker of workers) {
      expect(await held(worker.me)).toEqual([at('08:02')]);
    }
    world.clock.set(at('04-06 09:00'));
    expect(await sharing(me)).toEqual({ spans: [], expired: true });
  });

  it('shows what was shared, with breaks and silences left empty', async () => {
    const { me, manager, punch, share } = await hireWorker(world);
    await punch('in', '23:58');
    await punch('break_start', '03-08 00:01');
    await punch('break_end', '03-08 00:02');
    await punch('out', '03-08 01:00');
    await share(
      ...['23:58', '23:59', '03-08 00:00', '03-08 00:02', '03-08 00:30'].map(
        time => point(time),
      ),
    );
    const span = (start: string, end: string, points: number) => ({
      start: at(start),
      end: at(end),
      points,
      managerName: manager.name,
    });
    expect(await sharing(me)).toEqual({
      spans: [
        span('23:58', '03-08 00:00', 3),
        span('03-08 00:02', '03-08 00:02', 1),
        span('03-08 00:30', '03-08 00:30', 1),
      ],
      expired: false,
    });
    expect(await sharing(me, '2027-03-08')).toEqual({
      spans: [],
      expired: false,
    });
  });

  it('names whoever was the manager at the time', async () => {
    const { me, manager, punch, share } = await hireWorker(world);
    const next = await world.hire({ isManager: true });
    await punch('in', '08:00');
    await share(point('08:00'));
    await world.hr.updateEmployee(me.id, { managerId: next.id });
    await share(point('08:01'));
    await world.hr.updateEmployee(next.id, { active: false });
    await share(point('08:02'));
    expect((await sharing(me)).spans.map(span => span.managerName)).toEqual([
      manager.name,
      next.name,
      null,
    ]);
  });
});
