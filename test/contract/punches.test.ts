import { randomUUID } from 'node:crypto';
import { days as daysAnswer, getToday } from '@lerem/core/api/attendance';
import { expect, it } from 'vitest';
import { at, hireWorker, north, ON_SITE } from '../support/attendance';
import { describeContract, describeOn } from '../support/contract';
import { newsFor } from '../support/self-service';

describeContract('punches', world => {
  it('sums a split shift less its break', async () => {
    const { punch, days, siteId } = await hireWorker(world);
    expect(await punch('in', '08:00')).toMatchObject({
      status: 'done',
      faceStatus: 'matched',
    });
    await punch('out', '12:00');
    await punch('in', '13:00');
    await punch('break_start', '15:00', north(900));
    await punch('break_end', '15:15');
    await punch('out', '17:00');

    const history = await days();
    expect(history).toMatchObject([
      {
        date: '2027-03-07',
        totalMinutes: 465,
        segments: [{ minutes: 240 }, { minutes: 225, breakMinutes: 15 }],
      },
    ]);
    expect(history[0].punches.map(each => each.siteId)).toEqual([
      siteId,
      siteId,
      siteId,
      null,
      siteId,
      siteId,
    ]);
    expect(daysAnswer.parse({ days: history }).days).toEqual(history);
  });

  it('counts a night shift in the month of its clock-in', async () => {
    const { punch, days } = await hireWorker(world);
    await punch('in', '03-31 22:00');
    await punch('out', '04-01 06:10');
    await punch('in', '04-01 14:00');
    await punch('out', '04-01 20:00');
    expect(await days('2027-03')).toMatchObject([
      { date: '2027-03-31', totalMinutes: 490 },
    ]);
    expect(await days('2027-04')).toMatchObject([
      { date: '2027-04-01', totalMinutes: 360 },
    ]);
  });

  it('sums a shift whose punches race one another, each sent twice', async () => {
    const { checked, send, days } = await hireWorker(world);
    world.clock.set(at('16:00'));
    const shift = [
      await checked('in', '08:00'),
      await checked('break_start', '12:00'),
      await checked('break_end', '12:30'),
      await checked('out', '16:00'),
    ];
    const answers = await Promise.all(
      [...shift, ...shift].map(item => send(item)),
    );
    expect(answers.flat()).toMatchObject(
      Array(8).fill({ status: 'done', faceStatus: 'matched' }),
    );
    expect(await days()).toMatchObject([
      { totalMinutes: 450, punches: shift.map(({ id }) => ({ id })) },
    ]);
  });

  it('stores once, and tells once of, a punch that is resent many times at once', async () => {
    const { me, checked, send, days } = await hireWorker(world);
    const item = await checked('in', '08:00', { score: 0.3 });
    const answers = await Promise.all([
      send(item),
      send(item, item),
      send(item),
      send(item),
    ]);
    expect(answers.flat()).toEqual(
      Array(5).fill({ id: item.id, status: 'done', faceStatus: 'rejected' }),
    );
    expect((await days())[0].punches).toHaveLength(1);
    expect(await newsFor(me)).toHaveLength(1);
  });

  it('keeps the first version of a punch, however its id is spelled', async () => {
    const { checked, send, days } = await hireWorker(world);
    const item = await checked('in', '08:00');
    await send(item);
    const id = item.id.toUpperCase();
    expect(await send({ ...item, id, deviceTime: at('06:00') })).toMatchObject([
      { id, status: 'done' },
    ]);
    expect((await days())[0].punches).toMatchObject([
      { deviceTime: at('08:00') },
    ]);
  });

  it('fails only the bad items of a batch', async () => {
    const { checked, send, days } = await hireWorker(world);
    world.clock.set(at('13:00'));
    const results = await send(
      await checked('in', '08:00'),
      null,
      { id: 7, proposal: 'x' },
      await checked('out', '12:00'),
      await checked('in', '13:00', { lat: 999 }),
    );
    expect(results.map(({ status, code }) => code ?? status)).toEqual([
      'done',
      'invalid_input',
      'invalid_input',
      'done',
      'invalid_input',
    ]);
    expect(await days()).toMatchObject([{ totalMinutes: 240, segments: [{}] }]);
    expect(await send()).toEqual([]);
  });

  it('keeps a punch whose evidence is partly unreadable, and heeds the rest', async () => {
    const { punch, days } = await hireWorker(world);
    const evidence = {
      mocked: true,
      fixTime: '1970-01-01T00:00:00Z',
      elapsedMs: -1,
    };
    expect(await punch('in', '08:00', { evidence })).toMatchObject({
      status: 'done',
    });
    expect(await days()).toMatchObject([
      { punches: [{ flags: ['mocked_position'] }] },
    ]);
  });

  it('stores no second punch under a used id, though it comes last and has a face check', async () => {
    const [owner, other] = [await hireWorker(world), await hireWorker(world)];
    const { id } = await owner.punch('in', '08:00');
    world.clock.set(at('09:00'));
    const later = await other.checked('out', '09:00', { id });

    expect(await other.send(later)).toMatchObject([{ code: 'id_taken' }]);
    expect(await owner.send(later)).toMatchObject([{ status: 'done' }]);
    expect(await other.days()).toEqual([]);
    expect(await owner.days()).toMatchObject([
      { punches: [{ kind: 'in' }], segments: [{ status: 'open' }] },
    ]);
  });

  it('tells nothing of a colleague’s punch, and lends none of their face checks', async () => {
    const [owner, other] = [await hireWorker(world), await hireWorker(world)];
    const item = await owner.checked('in', '08:00', north(500));
    await owner.send(item);
    expect(await other.send({ ...item, ...ON_SITE })).toEqual([
      {
        id: item.id,
        status: 'failed',
        faceStatus: 'pending',
        code: 'id_taken',
      },
    ]);
    expect(await other.days()).toEqual([]);
    expect(await other.send(await owner.checked('in', '08:00'))).toMatchObject([
      { faceStatus: 'rejected' },
    ]);
  });

  it.each([
    ['a mismatched photo', 0.79],
    ['no photo', null],
  ])(
    'keeps a clock-out with %s on record, earning nothing',
    async (_, score) => {
      const { me, punch, days } = await hireWorker(world);
      await punch('in', '22:00', { score: 0.8 });
      const out = await punch('out', '03-08 06:00', {
        score,
        createdOffline: true,
      });
      expect(out).toMatchObject({ status: 'done', faceStatus: 'rejected' });
      expect(await days()).toMatchObject([
        {
          totalMinutes: 0,
          punches: [
            { faceStatus: 'matched' },
            { createdOffline: true, receivedAt: at('03-08 06:00') },
          ],
        },
      ]);
      expect(await newsFor(me)).toMatchObject([
        {
          kind: 'punch_rejected',
          refId: out.id,
          date: '2027-03-07',
          reason: 'face_mismatch',
        },
      ]);
    },
  );

  it.each([
    ['outside_site', north(500)],
    ['location_imprecise', { accuracyM: 101 }],
  ])(
    'fails a punch with %s, keeps it visible and answers a resend alike',
    async (code, place) => {
      const { me, punch, checked, send, days } = await hireWorker(world);
      const item = await checked('in', '08:00', place);
      const verdict = [
        { id: item.id, status: 'failed', faceStatus: 'matched', code },
      ];
      expect(await send(item)).toEqual(verdict);
      expect(await send(item)).toEqual(verdict);
      await punch('out', '12:00');
      expect(await days()).toMatchObject([
        { totalMinutes: 0, punches: [{ syncStatus: 'failed' }, {}] },
      ]);
      expect(await newsFor(me)).toMatchObject([{ reason: code }]);
    },
  );

  it('tests only the employee’s own sites', async () => {
    const { punch } = await hireWorker(world);
    const { lat, lng } = north(3000);
    await world.hr.addSite({ name: randomUUID(), lat, lng, radiusM: 100 });
    expect(await punch('in', '08:00', { lat, lng })).toMatchObject({
      code: 'outside_site',
    });
  });

  it('pairs a stray clock-out with a clock-in that arrives later', async () => {
    const { punch, checked, send, days } = await hireWorker(world);
    const out = await punch('out', '03-08 06:00');
    expect(await days()).toMatchObject([
      { date: '2027-03-08', strayPunchIds: [out.id] },
    ]);
    await send(await checked('in', '22:00'));
    expect(await days()).toMatchObject([
      { date: '2027-03-07', totalMinutes: 480, strayPunchIds: [] },
    ]);
  });

  it.each([
    ['72 h late', '03-04 08:00', []],
    ['72 h 1 min late', '03-04 07:59', ['late_upload']],
    ['2 h early', '10:00', ['future_time']],
  ])('keeps the time of a punch uploaded %s', async (_, time, flags) => {
    const { checked, send, days } = await hireWorker(world);
    await send(await checked('in', time));
    expect((await days())[0].punches).toMatchObject([
      { deviceTime: at(time), flags },
    ]);
  });

  it.each([
    ['mocked_position', { evidence: { mocked: true } }],
    ['clock_changed', { evidence: { fixTime: at('07:00') } }],
    ['photo_reused', { reused: true }],
    ['impossible_travel', north(300_000)],
  ])('counts and holds a segment flagged %s', async (flag, options) => {
    const { punch, days } = await hireWorker(world);
    await punch('in', '08:00');
    expect(await punch('break_start', '08:10', options)).toMatchObject({
      status: 'done',
    });
    await punch('out', '08:20');
    expect(await days()).toMatchObject([
      {
        segments: [{ minutes: 10, held: true }],
        punches: [{ flags: [] }, { flags: [flag] }, { flags: [] }],
      },
    ]);
  });

  it('moves no past day when the employee’s zone changes', async () => {
    const { me, punch, days } = await hireWorker(world);
    await punch('in', '03-08 01:00');
    await world.hr.updateEmployee(me.id, { timezone: 'America/New_York' });
    await punch('out', '03-08 02:00');
    expect(await days()).toMatchObject([
      { date: '2027-03-08', timezone: 'Asia/Baghdad', totalMinutes: 60 },
    ]);
  });

  it('gives Today the days from yesterday on, and an open segment however old', async () => {
    const { me, punch, checked, send } = await hireWorker(world);
    const dates = async () =>
      (await me.call(getToday)).days.map(day => day.date);
    expect(await dates()).toEqual([]);
    await punch('in', '08:00');
    await punch('in', '03-08 08:00');
    await punch('in', '03-09 08:00');
    expect(await dates()).toEqual(['2027-03-08', '2027-03-09']);
    world.clock.set(at('05-01 08:00'));
    await send(await checked('in', '12-01 08:00'));
    expect(await dates()).toEqual(['2027-03-09', '2027-12-01']);
  });
});

describeOn('postgres', 'the table of punches', world => {
  it.each([
    "update punches set device_time = device_time - interval '1 hour'",
    'update punches set lat = 1',
    'delete from punches',
    'truncate punches cascade',
  ])('refuses: %s', async statement => {
    await (await hireWorker(world)).punch('in', '08:00');
    await expect(world.database.pool.query(statement)).rejects.toThrow(
      'never changed',
    );
  });

  it('serves others while one employee’s many punches wait for their lock', async () => {
    const [busy, other] = [await hireWorker(world), await hireWorker(world)];
    const item = await busy.checked('in', '08:00');
    const { waiting } = await world.deps.db.forEmployee(
      busy.me.id,
      async () => {
        const sent = Array.from({ length: 20 }, () => busy.send(item));
        await other.punch('in', '08:00');
        await other.punch('out', '09:00');
        expect(await other.days()).toMatchObject([{ totalMinutes: 60 }]);
        return { waiting: Promise.all(sent) };
      },
    );
    expect((await waiting).flat()).toMatchObject(
      Array(20).fill({ status: 'done' }),
    );
  });

  it('lets the places be erased, and work go on', async () => {
    const { punch, days } = await hireWorker(world);
    await punch('in', '08:00');
    await world.database.pool.query(
      'update punches set lat = null, lng = null, accuracy_m = null',
    );
    await punch('out', '09:00');
    expect(await days()).toMatchObject([{ totalMinutes: 60 }]);
  });
});
