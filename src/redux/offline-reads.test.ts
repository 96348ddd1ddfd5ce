import { setImmediate } from 'node:timers/promises';
import { getTeamBoard } from '@lerem/core/api/team';
import { addMonths } from '@lerem/core/time/dates';
import { DAY, HOUR, MINUTE, toMs } from '@lerem/core/time/units';
import { expect, it, onTestFinished, vi } from 'vitest';
import type { App } from '../../test/fakes/app';
import { createFakeDevice } from '../../test/fakes/device';
import { createLife } from '../../test/fakes/life';
import { isDead, works } from '../../test/fakes/network';
import { employeeWithPhone, openPhone } from '../../test/fakes/test-phone';
import { START } from '../../test/support/clock';
import { describeOn } from '../../test/support/contract';
import { notify } from '../../test/support/notify';
import { api, calls } from './api';
import { attendanceApi } from './endpoints/attendance';
import { notificationsApi } from './endpoints/notifications';
import { MAX_KEPT_ANSWERS } from './kept-answers';
import { selectMonthDays } from './month-days';
import { startRuntime } from './runtime';

const { history, today } = attendanceApi.endpoints;

const FETCHED_AHEAD = [
  'balances',
  ...['01', '02', '03', '04'].map(month => `calendar 2027-${month}`),
  ...['01', '02', '03', '04'].map(month => `history 2027-${month}`),
  'leaveList',
  'payslips',
  'requestList',
  'today',
];

function readable({ store }: App): string[] {
  return Object.values(store.getState().api.queries)
    .filter(query => query.data)
    .map(query => `${query.endpointName} ${query.originalArgs ?? ''}`.trim())
    .sort();
}

describeOn('memory', 'offline reads', world => {
  it('are all there on a cold start in airplane mode, though never opened', async () => {
    const { phone } = await employeeWithPhone(world);
    await phone.punch('in');
    await phone.setConnected(false);
    await phone.sleep(4 * HOUR);
    await phone.punch('out');
    await phone.relaunch(HOUR);
    expect(readable(phone.app)).toEqual(FETCHED_AHEAD);
    expect(today.select()(phone.app.store.getState()).fulfilledTimeStamp).toBe(
      toMs(START),
    );
    expect(phone.account().ledger.today.get()?.days).toMatchObject([
      { totalMinutes: 240 },
    ]);
  });

  it('are refreshed on a return to the app, each by its age', async () => {
    const { phone, network } = await employeeWithPhone(world);
    async function callsAfter(ms: number) {
      await phone.sleep(ms);
      network.calls.length = 0;
      await phone.reopen();
      return network.calls.map(call => call.name.slice(5)).sort();
    }
    expect(await callsAfter(MINUTE)).toEqual(['me', 'today']);
    expect(await callsAfter(20 * MINUTE)).toEqual(['calendar', 'me', 'today']);
  });

  it('leave a month alone for a week, once it is long over', async () => {
    const { phone, handset } = await employeeWithPhone(world);
    async function monthsFetchedAfter(ms: number) {
      await phone.relaunch(ms);
      const state = phone.app.store.getState();
      return ['2027-01', '2027-02'].filter(
        month =>
          history.select(month)(state).fulfilledTimeStamp ===
          handset.clock.now(),
      );
    }
    expect(await monthsFetchedAfter(DAY)).toEqual(['2027-02']);
    expect(await monthsFetchedAfter(6 * DAY)).toEqual(['2027-01']);
  });

  it('give Today its state with no call before the first screen is drawn', async () => {
    const { phone, handset } = await employeeWithPhone(world);
    phone.app.kill();
    const device = createFakeDevice(handset, createLife());
    // Every call begins by asking this.
    const isConnected = vi.spyOn(device.network, 'isConnected');
    const { services, stop } = await startRuntime(device);
    onTestFinished(stop);
    isConnected.mockClear();
    await setImmediate();
    expect(services.signedIn().ledger.status.get()?.state).toBe('off');
    expect(isConnected).not.toHaveBeenCalled();

    phone.network.calls.length = 0;
    services.drawn.set(true);
    await phone.settle();
    expect(phone.network.callsTo('GET /today')).toHaveLength(1);
  });

  it('move on at the employee’s midnight, into a new month', async () => {
    const { phone } = await employeeWithPhone(world);
    await phone.sleep(24 * DAY + 14 * HOUR);
    await phone.punch('in');
    await phone.wait(2 * HOUR);
    expect(phone.account().ledger.today.get()).toMatchObject({
      date: '2027-04-01',
      days: [
        { date: '2027-03-31', segments: [{ status: 'open' }] },
        { date: '2027-04-01' },
      ],
    });
    expect(readable(phone.app)).toContain('history 2027-04');
  });

  it('show the punches of a month that began with no signal', async () => {
    const { phone } = await employeeWithPhone(world);
    await phone.setConnected(false);
    await phone.sleep(25 * DAY);
    await phone.punch('in');
    await phone.sleep(2 * HOUR);
    await phone.punch('out');
    const local = phone.account().ledger.localPunches.get();
    expect(
      selectMonthDays(phone.app.store.getState(), '2027-04', local),
    ).toMatchObject([{ date: '2027-04-01', totalMinutes: 120 }]);
  });

  it('recover by themselves when the server is back', async () => {
    const { phone, network } = await employeeWithPhone(world);
    const status = () => today.select()(phone.app.store.getState()).status;
    network.route = isDead;
    await phone.reopen();
    expect(status()).toBe('rejected');
    network.route = works;
    await phone.wait(MINUTE);
    expect(status()).toBe('fulfilled');
  });

  it('outlast being outdated while the server cannot be reached', async () => {
    const { phone, network } = await employeeWithPhone(world);
    await phone.app.store.dispatch(
      history.initiate('2026-06', { subscribe: false }),
    );
    network.route = isDead;
    phone.app.store.dispatch(api.util.invalidateTags(['History']));
    await phone.settle();
    expect(readable(phone.app)).toEqual(
      [...FETCHED_AHEAD, 'history 2026-06'].sort(),
    );
  });

  it('are bounded, and never at the cost of the last 60 days', async () => {
    const { phone } = await employeeWithPhone(world);
    for (let back = 0; back < MAX_KEPT_ANSWERS + 5; back++) {
      await phone.sleep(1);
      await phone.app.store.dispatch(
        history.initiate(addMonths('2026-12', -back), { subscribe: false }),
      );
    }
    await phone.setConnected(false);
    await phone.relaunch();
    expect(readable(phone.app)).toHaveLength(
      FETCHED_AHEAD.length + MAX_KEPT_ANSWERS,
    );
    expect(readable(phone.app)).toEqual(expect.arrayContaining(FETCHED_AHEAD));
    expect(readable(phone.app)).not.toContain('history 2026-12');
  });

  it('hold nothing about other people', async () => {
    const manager = await world.hire({ isManager: true });
    await world.hire({ name: 'Shilan Aziz', managerId: manager.id });
    const phone = await openPhone(world);
    await phone.signIn(manager);
    const { board } = api.injectEndpoints({
      endpoints: build => ({
        board: build.query({ queryFn: calls(getTeamBoard, () => ({})) }),
      }),
    }).endpoints;
    const { data } = await phone.app.store.dispatch(board.initiate());
    expect(JSON.stringify(data)).toContain('Shilan');
    expect([...phone.handset.stored.values()].join()).not.toContain('Shilan');
  });

  it('take back a read mark that did not reach the server', async () => {
    const { person, phone, network } = await employeeWithPhone(world);
    const { notifications, markAllRead } = notificationsApi.endpoints;
    const unread = () =>
      notifications.select()(phone.app.store.getState()).data?.pages[0]
        .unreadCount;
    await notify(world.deps, person.id);
    await phone.app.store.dispatch(notifications.initiate());
    let meanwhile;
    network.route = () => {
      meanwhile ??= unread();
      return null;
    };
    await phone.app.store.dispatch(markAllRead.initiate());
    await phone.settle();
    await phone.relaunch();
    expect([meanwhile, unread()]).toEqual([0, 1]);
  });
});
