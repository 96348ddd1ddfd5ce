import { listNotifications } from '@lerem/core/api/notifications';
import { HOUR, SECOND } from '@lerem/core/time/units';
import { expect, it, vi } from 'vitest';
import { WebSocket } from 'ws';
import { employeeWithPhone } from '../../../test/fakes/test-phone';
import { describeOn } from '../../../test/support/contract';
import { notify } from '../../../test/support/notify';
import { tappedNotification } from './push';
import { createSocketPushGateway } from './socket-push-gateway';

vi.stubGlobal('WebSocket', WebSocket);

describeOn('memory', 'push', world => {
  async function listening() {
    const { person, phone, handset } = await employeeWithPhone(world, {
      alter: device => ({
        ...device,
        createPushGateway: link =>
          createSocketPushGateway({ ...link, apiUrl: world.url }),
      }),
    });
    await expect
      .poll(() => [...handset.stored.keys()].join())
      .toContain('heard-until');
    const shown = () =>
      handset.shown.map(({ data }) => tappedNotification(data)?.refId);
    return { phone, shown, send: () => notify(world.deps, person.id) };
  }

  it('raises a notification once, and fetches what it is about', async () => {
    const { person, phone, handset, network } = await employeeWithPhone(world);
    await notify(world.deps, person.id);
    const [news] = (await person.call(listNotifications)).notifications;
    handset.push.emit(news);
    await phone.settle();
    await phone.relaunch();
    handset.push.emit(news);
    expect(handset.shown).toMatchObject([
      { title: 'Your payslip is ready', body: 'February 2027' },
    ]);
    expect(tappedNotification(handset.shown[0].data)).toEqual(news);
    expect(network.callsTo('GET /payslips')).toHaveLength(2);
  });

  it('stores the device token once, and unregisters at sign-out', async () => {
    const { phone, handset, network } = await employeeWithPhone(world);
    await phone.relaunch();
    expect(
      network
        .callsTo('PUT /me/device-token')
        .map(call => JSON.parse(String(call.body))),
    ).toEqual([{ token: handset.push.token, platform: 'android' }]);
    await phone.app.services.session.signOut();
    expect(handset.push.token).toBeNull();
  });

  it('catches up on what came while the app was closed and its token expired', async () => {
    const { phone, shown, send } = await listening();
    const live = await send();
    await expect.poll(shown).toEqual([live]);

    phone.app.kill();
    const missed = await send();
    await phone.relaunch(2 * HOUR);
    await expect
      .poll(() => phone.wait(SECOND).then(shown))
      .toEqual([live, missed]);
  });

  it('connects again after the server dropped it', async () => {
    const { phone, shown, send } = await listening();
    world.app.websocketServer.clients.forEach(socket => socket.terminate());
    const missed = await send();
    await expect.poll(() => phone.wait(SECOND).then(shown)).toEqual([missed]);
  });
});
