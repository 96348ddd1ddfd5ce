import { randomUUID } from 'node:crypto';
import { syncPunches } from '@lerem/core/api/attendance';
import { verifyFace } from '@lerem/core/api/face';
import { createLeave } from '@lerem/core/api/leave';
import { DAY } from '@lerem/core/time/units';
import { expect, it } from 'vitest';
import { at, hireWorker, point } from '../support/attendance';
import { describeOn } from '../support/contract';

describeOn(
  'memory',
  'what one employee may send in a day',
  world => {
    it('puts off their further punches, loses none, and troubles no colleague', async () => {
      const [busy, other] = [await hireWorker(world), await hireWorker(world)];
      await busy.punch('in', '08:00');
      await busy.punch('break_start', '12:00');
      const out = await busy.checked('out', '12:01');

      const refused = await busy.me.send(syncPunches, {
        body: { punches: [out] },
      });
      expect(refused).toMatchObject({ status: 429, code: 'rate_limited' });
      expect(await other.punch('in', '12:00')).toMatchObject({
        status: 'done',
      });

      world.clock.advance(DAY);
      await busy.send(out);
      expect(await busy.days()).toMatchObject([{ totalMinutes: 240 }]);
    });

    it('lets a flood of points or corrections hold up no punch', async () => {
      const { share, correct, punch } = await hireWorker(world);
      const add = [{ kind: 'in', time: at('07:00') }];
      await share(...Array.from({ length: 200 }, () => point('07:30')));
      await correct({ add });

      await expect(share(point('07:31'))).rejects.toThrow('rate_limited');
      await expect(correct({ add })).rejects.toThrow('rate_limited');
      expect(await punch('in', '08:00')).toMatchObject({ status: 'done' });
    });

    const id = randomUUID();
    const dates = { startDate: '2027-03-08', endDate: '2027-03-08' };
    it.each([
      [
        'photos',
        verifyFace,
        { photoForm: { punchId: id }, photo: Buffer.from('x') },
      ],
      ['leave', createLeave, { body: { id, leaveTypeId: id, ...dates } }],
    ])('bounds %s', async (_, endpoint, call) => {
      const me = await world.hire();
      await me.send(endpoint, call);
      expect(await me.refusal(endpoint, call)).not.toBe('rate_limited');
      expect(await me.refusal(endpoint, call)).toBe('rate_limited');
    });
  },
  { RECORDS_PER_EMPLOYEE: '2' },
);
