import { MINUTE, SECOND, toMs } from '@lerem/core/time/units';
import { expect, it } from 'vitest';
import {
  employeeWithPhone,
  metresNorth,
  openPhone,
} from '../../../test/fakes/test-phone';
import { START } from '../../../test/support/clock';
import { describeOn } from '../../../test/support/contract';

describeOn('memory', 'live location', world => {
  async function onShift() {
    const setting = await employeeWithPhone(world);
    await setting.phone.punch('in');
    await setting.phone.sendFix();
    /** When each point that was sent was taken, in seconds into the shift. */
    const points = () =>
      setting.network
        .callsTo('POST /sync/locations')
        .flatMap(call => JSON.parse(String(call.body)).points)
        .map(point => (toMs(point.recordedAt) - toMs(START)) / SECOND);
    return { ...setting, points };
  }

  it('records ten timed points after the first in 10.5 motionless minutes', async () => {
    const { phone, points } = await onShift();
    let redraws = 0;
    const { syncView, ledger, tracker } = phone.account();
    [syncView, ledger.today, tracker.status].forEach(shown =>
      shown.subscribe(() => redraws++),
    );
    await phone.wait(10.5 * MINUTE);
    expect(points()).toEqual(
      Array.from({ length: 11 }, (_, minute) => minute * 60),
    );
    expect(redraws).toBe(0);
  });

  it('records at 50 m, and counts the next minute from there', async () => {
    const { phone, points } = await onShift();
    for (const metres of [30, 55, 60]) {
      await phone.wait(10 * SECOND);
      await phone.sendFix(metresNorth(metres));
    }
    await phone.wait(MINUTE);
    expect(points()).toEqual([0, 20, 80]);
  });

  it('does not pass an old position off as new once the signal is lost', async () => {
    const { phone, handset, points } = await onShift();
    handset.sendFault('unavailable');
    await phone.settle();
    await phone.wait(5 * MINUTE);
    await phone.sendFix();
    expect(points()).toEqual([0, 300]);
  });

  it.each([
    ['break_start', 'paused'],
    ['out', 'off'],
  ] as const)('stops at %s, and drops a late fix', async (kind, status) => {
    const { phone, handset, points } = await onShift();
    const [watcher] = handset.watchers;
    await phone.punch(kind);
    await phone.wait(MINUTE);
    watcher.onFix({
      ...metresNorth(300),
      accuracyM: 5,
      time: handset.clock.now(),
      mocked: false,
    });
    await phone.wait(5 * MINUTE);
    expect(points()).toEqual([0]);
    expect([phone.sharing(), handset.watchers.size, handset.keptAlive]).toEqual(
      [status, 0, false],
    );
  });

  it('resumes after a break, and after the app was killed offline', async () => {
    const { phone, handset } = await onShift();
    await phone.punch('break_start');
    await phone.punch('break_end');
    await phone.setConnected(false);
    handset.foreground.set(false);
    await phone.relaunch();
    expect([phone.sharing(), handset.watchers.size, handset.keptAlive]).toEqual(
      ['on', 1, false],
    );
    await phone.reopen();
    expect(handset.keptAlive).toBe(true);
  });

  it('only offers to share on a phone that did not start the shift', async () => {
    const { person } = await onShift();
    const spare = await openPhone(world);
    await spare.signIn(person);
    expect([spare.sharing(), spare.handset.watchers.size]).toEqual([
      'offered',
      0,
    ]);
    spare.account().tracker.allow();
    await spare.settle();
    expect([spare.sharing(), spare.handset.watchers.size]).toEqual(['on', 1]);
  });

  it('does not resume because another phone ended the break', async () => {
    const { person, phone } = await onShift();
    await phone.punch('break_start');
    const other = await openPhone(world);
    await other.signIn(person);
    await other.punch('break_end');
    await phone.reopen();
    expect(phone.sharing()).toBe('offered');
  });

  it('still clocks in without background permission, and shares once it is given', async () => {
    const { phone, handset } = await employeeWithPhone(world);
    handset.permissions.backgroundLocation = 'denied';
    await phone.punch('in');
    expect([phone.state(), phone.sharing(), handset.watchers.size]).toEqual([
      'on_shift',
      'needs_permission',
      0,
    ]);
    handset.permissions.backgroundLocation = 'granted';
    await phone.reopen();
    expect(phone.sharing()).toBe('on');
  });

  it('says so when location is revoked or made approximate in mid-shift', async () => {
    const { phone, handset } = await onShift();
    handset.sendFault('denied');
    await phone.settle();
    expect([phone.sharing(), handset.keptAlive]).toEqual([
      'needs_permission',
      false,
    ]);
    handset.permissions.location = 'approximate';
    await phone.reopen();
    expect(phone.sharing()).toBe('needs_precision');
  });

  it('says so while location is switched off, and recovers by itself', async () => {
    const { phone, handset, points } = await onShift();
    handset.sendFault('switched_off');
    await phone.settle();
    await phone.wait(3 * MINUTE);
    expect(phone.sharing()).toBe('location_off');
    await phone.sendFix();
    expect([phone.sharing(), points()]).toEqual(['on', [0, 180]]);
  });

  it('stops in a pocket once the shift was ended on another phone', async () => {
    const { person, phone, handset, points } = await onShift();
    handset.foreground.set(false);
    const other = await openPhone(world);
    await other.signIn(person);
    await other.punch('out');
    await phone.wait(5 * MINUTE);
    expect(points()).toEqual([0, 60]);
    expect([phone.sharing(), handset.watchers.size, handset.keptAlive]).toEqual(
      ['off', 0, false],
    );
  });
});
