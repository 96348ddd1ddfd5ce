import { randomUUID } from 'node:crypto';
import { getToday, syncPunches } from '@lerem/core/api/attendance';
import { decideRequest, listRequests } from '@lerem/core/api/requests';
import { HOUR, MINUTE, toMs } from '@lerem/core/time/units';
import { expect, it } from 'vitest';
import { employeeWithPhone, ON_SITE } from '../../../test/fakes/test-phone';
import { START } from '../../../test/support/clock';
import { describeOn } from '../../../test/support/contract';
import { deciding } from '../../../test/support/self-service';
import { proposePunch } from './proposal';

const LEFT_AT = toMs(START) + 8 * HOUR;

describeOn('memory', 'a forgotten clock-out', world => {
  it('ends the shift at once offline, and goes for approval once', async () => {
    const { person, phone, handset } = await employeeWithPhone(world);
    await phone.punch('in');
    await phone.setConnected(false);
    await phone.sleep(17 * HOUR);
    expect(phone.account().ledger.status.get()).toMatchObject({
      forgotten: true,
    });

    const send = () =>
      proposePunch(phone.account(), {
        kind: 'out',
        at: LEFT_AT,
        note: ' Flat battery ',
      });
    send();
    expect(send).toThrow('wrong_state');
    expect([phone.state(), handset.watchers.size]).toEqual(['off', 0]);

    await phone.setConnected(true);
    expect((await person.call(listRequests)).requests).toMatchObject([
      {
        type: 'attendance_correction',
        status: 'pending',
        details: 'Flat battery',
      },
    ]);
    expect(phone.account().ledger.serverDays.get()).toMatchObject([
      { totalMinutes: 0, segments: [{ status: 'awaiting_approval' }] },
    ]);
  });

  it('sends none of the waiting points from after the time of leaving', async () => {
    const { phone, network } = await employeeWithPhone(world);
    await phone.punch('in');
    await phone.setConnected(false);
    await phone.sendFix();
    await phone.sleep(12 * HOUR);
    await phone.sendFix();
    proposePunch(phone.account(), { kind: 'out', at: LEFT_AT, note: '' });
    await phone.setConnected(true);
    expect(
      network
        .callsTo('POST /sync/locations')
        .flatMap(call => JSON.parse(String(call.body)).points)
        .map(point => toMs(point.recordedAt) < LEFT_AT),
    ).toEqual([true]);
  });

  it('refuses a time before the last punch or after now', async () => {
    const { phone } = await employeeWithPhone(world);
    await phone.punch('in');
    expect(() =>
      proposePunch(phone.account(), {
        kind: 'out',
        at: toMs(START) - MINUTE,
        note: '',
      }),
    ).toThrow('invalid_input');
    expect(() =>
      proposePunch(phone.account(), { kind: 'out', at: LEFT_AT, note: '' }),
    ).toThrow('correction_in_future');
    expect(phone.state()).toBe('on_shift');
  });
});

describeOn('memory', 'a punch that the manager is asked to add', world => {
  it('begins the shift and its sharing offline, and earns its minutes once approved', async () => {
    const { person, phone } = await employeeWithPhone(world);
    const manager = await world.hire({ isManager: true });
    await world.hr.updateEmployee(person.id, { managerId: manager.id });
    await phone.setConnected(false);
    proposePunch(phone.account(), { kind: 'in', at: toMs(START), note: '' });
    await phone.relaunch(4 * HOUR);
    expect([phone.state(), phone.sharing()]).toEqual(['on_shift', 'on']);
    await phone.punch('out');

    await phone.setConnected(true);
    const minutes = async () =>
      (await person.call(getToday)).days[0].totalMinutes;
    expect(await minutes()).toBe(0);
    const { requests } = await person.call(listRequests);
    await manager.call(decideRequest, deciding(requests[0], 'approved'));
    expect(await minutes()).toBe(240);
  });

  it('cannot be dated before a clock-out that has no clock-in', async () => {
    const { person, phone } = await employeeWithPhone(world);
    const out = {
      id: randomUUID(),
      kind: 'out',
      deviceTime: START,
      ...ON_SITE,
      accuracyM: 10,
    };
    await person.call(syncPunches, { body: { punches: [out] } });
    await phone.reopen();
    expect(() =>
      proposePunch(phone.account(), {
        kind: 'in',
        at: toMs(START) - HOUR,
        note: '',
      }),
    ).toThrow('invalid_input');
  });

  it('is refused while the clock is known to be wrong, whatever else was', async () => {
    const { phone, handset } = await employeeWithPhone(world, {
      alter: device => ({
        ...device,
        clock: { ...device.clock, now: () => device.clock.now() + 10 * MINUTE },
      }),
    });
    handset.permissions.camera = 'blocked';
    const flow = await phone.app.openPunch('in');
    await phone.settle();
    expect(flow.state.get()).toMatchObject({
      refusal: { reason: 'clock_wrong' },
    });
    expect(() =>
      proposePunch(phone.account(), { kind: 'in', at: toMs(START), note: '' }),
    ).toThrow('clock_wrong');
  });

  it('is taken once the clock is put right, with no new answer from the server', async () => {
    const { phone, handset } = await employeeWithPhone(world);
    handset.clock.setError(10 * MINUTE);
    expect(await phone.punch('in')).toMatchObject({
      refusal: { reason: 'clock_wrong' },
    });
    handset.clock.setError(0);
    const at = handset.clock.now();
    proposePunch(phone.account(), { kind: 'in', at, note: '' });
    expect(phone.state()).toBe('on_shift');
  });

  it('cannot be dated before a rejected clock-in, which would end it', async () => {
    const { phone } = await employeeWithPhone(world);
    await phone.setConnected(false);
    await phone.punch('in', { face: 2 });
    await phone.setConnected(true);
    const propose = (at: number) =>
      proposePunch(phone.account(), { kind: 'in', at, note: '' });
    expect(() => propose(toMs(START) - MINUTE)).toThrow('invalid_input');
    propose(toMs(START));
    await phone.settle();
    expect(phone.state()).toBe('on_shift');
  });
});
