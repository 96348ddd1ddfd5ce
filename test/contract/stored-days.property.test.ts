import { deriveDays } from '@lerem/core/attendance/days';
import { pairPunches } from '@lerem/core/attendance/pairing';
import {
  holds,
  privateStretches,
  statesOf,
} from '@lerem/core/attendance/timeline';
import { HOUR, toIso, toMs } from '@lerem/core/time/units';
import { reviewPunch } from '@lerem/server/attendance/review';
import { syncPunches } from '@lerem/server/attendance/sync';
import { syncPoints } from '@lerem/server/locations/sync';
import { decideGeneralRequest } from '@lerem/server/requests/decide';
import { submitRequest } from '@lerem/server/requests/submit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { at, forgottenOut, hireWorker, point } from '../support/attendance';
import { describeContract } from '../support/contract';
import { requestForm } from '../support/self-service';

const ALWAYS = {
  from: '2000-01-01T00:00:00.000Z',
  to: '2100-01-01T00:00:00.000Z',
};

// Few enough instants for ties, and far more punches than one read takes in.
const time = fc
  .noBias(fc.nat(120))
  .map(slot => toIso(toMs(at('02-15 00:00')) + slot * 5 * HOUR));
const kind = fc.constantFrom(
  'in',
  'in',
  'out',
  'out',
  'break_start',
  'break_end',
);
const pick = fc.noBias(fc.nat(1000));
const weighted = (weight, fields) => ({ weight, arbitrary: fc.record(fields) });
const step = fc.oneof(
  weighted(12, {
    punches: fc.array(
      fc.record({ kind, deviceTime: time, score: fc.constantFrom(1, 1, 1, 0) }),
      { minLength: 1, maxLength: 2 },
    ),
  }),
  weighted(2, { forgotten: fc.record({ deviceTime: time, proposedAt: time }) }),
  weighted(2, {
    add: fc.array(fc.record({ kind, time }), { maxLength: 2 }),
    setAside: pick,
  }),
  weighted(3, { decide: fc.constantFrom('approved', 'rejected'), pick }),
  weighted(2, { review: fc.constantFrom('accepted', 'set_aside'), pick }),
  weighted(1, { resend: pick }),
  weighted(1, {
    timezone: fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago'),
  }),
  weighted(2, { points: fc.array(time) }),
);

describeContract('stored days', world => {
  async function play(steps) {
    const { db } = world.deps;
    const now = world.clock.now();
    const { me, checked } = await hireWorker(world);
    const sent = [];
    const pending = [];
    const sentOne = index => sent.slice(index % sent.length).slice(0, 1);
    const locked = work =>
      db.forEmployee(me.id, async stores =>
        work(stores, await stores.employees.byId(me.id)),
      );
    const sync = items =>
      locked((stores, employee) => syncPunches(stores, employee, items, now));

    for (const next of steps) {
      if (next.punches) {
        const items = await Promise.all(
          next.punches.map(each => checked(each.kind, '08:00', each)),
        );
        sent.push(...items);
        await sync(items);
      } else if (next.forgotten) {
        const { deviceTime, proposedAt } = next.forgotten;
        const item = {
          ...forgottenOut('08:00', '08:00'),
          deviceTime,
          proposal: { proposedAt, note: '' },
        };
        const results = await sync([item]);
        pending.push(...results.filter(({ status }) => status === 'done'));
      } else if (next.add) {
        const correction = {
          add: next.add.filter(each => toMs(each.time) <= now),
          setAside: sentOne(next.setAside).map(({ id }) => id),
        };
        const { body } = requestForm({
          type: 'attendance_correction',
          details: '',
          correction,
        });
        pending.push(
          await locked((stores, employee) =>
            submitRequest(stores, employee, body, now),
          ),
        );
      } else if (next.decide) {
        const decision = { status: next.decide, comment: 'Seen' };
        for (const { id } of pending.splice(next.pick % pending.length, 1)) {
          await locked(stores =>
            decideGeneralRequest(stores, id, 'hr', decision, now),
          );
        }
      } else if (next.review) {
        for (const { id } of sentOne(next.pick)) {
          await locked(async stores => {
            // A withdrawn punch cannot be accepted.
            const [{ punch }] = await stores.attendance.punches([id]);
            const outcome = punch.withdrawn ? 'set_aside' : next.review;
            await reviewPunch(stores, id, outcome, { by: 'hr' }, now);
          });
        }
      } else if (next.timezone) {
        await world.hr.updateEmployee(me.id, { timezone: next.timezone });
      } else if (next.points) {
        const points = next.points.map(recordedAt => ({
          ...point('08:00'),
          recordedAt,
        }));
        await locked((stores, employee) =>
          syncPoints(stores, employee, points, now),
        );
      } else {
        await sync(sentOne(next.resend));
      }
    }
    return me.id;
  }

  async function expectAsFromScratch(employeeId) {
    const { attendance, locations } = world.deps.db;
    const punches = (await attendance.punchesAround(employeeId, ALWAYS, 1)).map(
      each => each.punch,
    );
    const days = deriveDays(punches);
    const states = statesOf(pairPunches(punches));
    const stored = await attendance.days(employeeId, {
      from: '2000-01-01',
      to: '2100-01-01',
    });
    expect(JSON.parse(stored)).toEqual(days);
    expect((await attendance.timeline(employeeId, ALWAYS)).states).toEqual(
      states,
    );

    const points = await locations.shared(employeeId, ALWAYS);
    const isPrivate = ({ recordedAt }) =>
      privateStretches(states).some(each => holds(each, toMs(recordedAt)));
    expect(points.filter(isPrivate)).toEqual([]);

    if (world.database) {
      const { rows } = await world.database.pool.query(
        `select date, in_punch_id as "inPunchId", out_punch_id as "outPunchId",
           starts_at as start, ends_at as end, status, minutes,
           break_minutes as "breakMinutes", held, overlong
         from segments where employee_id = $1 order by in_punch_id`,
        [employeeId],
      );
      const segments = days
        .flatMap(day => day.segments)
        .sort((a, b) => (a.inPunchId < b.inPunchId ? -1 : 1));
      expect(segments).toMatchObject(rows);
    }
  }

  it('equal those derived from scratch, after any order of punches, corrections and reviews', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 40, maxLength: 120, size: 'max' }),
        async steps => expectAsFromScratch(await play(steps)),
      ),
      { seed: 7, numRuns: world.database ? 4 : 15, endOnFailure: true },
    );
  });
});
