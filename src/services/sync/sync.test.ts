import { randomUUID } from 'node:crypto';
import { listNotifications } from '@lerem/core/api/notifications';
import { queuedPunch } from '@lerem/core/attendance/sent';
import { HOUR, MINUTE, SECOND, toIso } from '@lerem/core/time/units';
import { expect, it } from 'vitest';
import {
  asksToSignInToWifi,
  hangs,
  isDead,
  losesReply,
  only,
  works,
} from '../../../test/fakes/network';
import {
  employeeWithPhone,
  metresNorth,
  ON_SITE,
  refusesWith,
  storedPunches,
} from '../../../test/fakes/test-phone';
import { describeOn } from '../../../test/support/contract';
import type { Account } from '../account';

const PUNCHES = 'POST /sync/punches';
const POINTS = 'POST /sync/locations';
const PHOTO = 'POST /face/verify';

function addPoints({ outbox, device }: Account, count: number) {
  for (let index = 0; index < count; index++) {
    outbox.points.add({
      id: randomUUID(),
      recordedAt: toIso(device.clock.now() + index),
      ...ON_SITE,
      accuracyM: 10,
    });
  }
}

describeOn('memory', 'the outbox', world => {
  /** Half an hour's work, recorded with no signal. */
  async function workedOffline() {
    const setting = await employeeWithPhone(world);
    setting.handset.permissions.backgroundLocation = 'denied';
    await setting.phone.setConnected(false);
    await setting.phone.punch('in');
    await setting.phone.sleep(30 * MINUTE);
    await setting.phone.punch('out');
    return setting;
  }

  it('keeps offline punches across a restart, and sends them on reconnecting', async () => {
    const { person, phone, handset } = await workedOffline();
    await phone.relaunch();
    expect(phone.sync().waitingPunches).toMatchObject([
      { kind: 'in', faceStatus: 'pending', syncStatus: 'queued' },
      { kind: 'out' },
    ]);
    await phone.setConnected(true);
    expect(phone.sync().pendingCount).toBe(0);
    expect(await storedPunches(person)).toMatchObject(
      Array(2).fill({ faceStatus: 'matched', createdOffline: true }),
    );
    expect(handset.photos.size).toBe(0);
    expect(
      [...handset.stored.keys()].filter(key => key.startsWith('outbox')),
    ).toEqual([]);
  });

  it('sends within 20 s of reconnecting in a pocket', async () => {
    const { phone, handset } = await workedOffline();
    handset.foreground.set(false);
    await phone.setConnected(true);
    await phone.wait(20 * SECOND);
    expect(phone.sync().pendingCount).toBe(0);
  });

  it('waits 30 s, then 2, 10, 30 and 30 min when nothing can be reached', async () => {
    const { phone, handset, network } = await employeeWithPhone(world);
    const tries: number[] = [];
    network.route = call => {
      if (call.name === PHOTO) {
        tries.push(handset.clock.now());
      }
      return null;
    };
    await phone.punch('in');
    await phone.sendFix();
    await phone.wait(73 * MINUTE);
    expect(
      tries.slice(1).map((at, index) => (at - tries[index]) / MINUTE),
    ).toEqual([0.5, 2, 10, 30, 30]);
  });

  it.each(['reconnecting', 'opening the app', 'a tap on the badge'])(
    'lets %s override the backoff',
    async way => {
      const { phone, network } = await workedOffline();
      network.route = isDead;
      await phone.setConnected(true);
      await phone.wait(15 * MINUTE);
      network.route = works;
      if (way === 'reconnecting') {
        await phone.setConnected(false);
        await phone.setConnected(true);
      } else {
        await (way === 'opening the app'
          ? phone.reopen()
          : phone.account().sync.flushNow());
      }
      expect(phone.sync()).toMatchObject({ pendingCount: 0, failure: null });
    },
  );

  it('lets a change from a dead Wi-Fi to mobile data override the backoff', async () => {
    let onChange: (connected: boolean) => void;
    const { phone, network } = await employeeWithPhone(world, {
      alter: device => ({
        ...device,
        network: {
          ...device.network,
          onChange: listener => device.network.onChange((onChange = listener)),
        },
      }),
    });
    network.route = isDead;
    await phone.punch('in');
    network.route = works;
    onChange(true);
    await phone.settle();
    expect(phone.sync().pendingCount).toBe(0);
  });

  it('is not blocked by a reason that only a newer server knows', async () => {
    const { phone, network } = await workedOffline();
    network.route = only(PUNCHES, async call => {
      const reply = await call.deliver();
      const { results } = await reply.json();
      Object.assign(results[0], { status: 'failed', code: 'site_closed' });
      return Response.json({ results }, reply);
    });
    await phone.setConnected(true);
    expect(phone.sync()).toMatchObject({
      pendingCount: 0,
      failed: [{ punch: { kind: 'in' } }],
    });
  });

  it('ends the backoff when a new punch shows that the server is back', async () => {
    const { person, phone, network } = await workedOffline();
    network.route = isDead;
    await phone.setConnected(true);
    await phone.wait(15 * MINUTE);
    network.route = works;
    await phone.punch('in');
    expect(await storedPunches(person)).toHaveLength(3);
  });

  it('ends the backoff when any other call gets through', async () => {
    const { phone, network } = await workedOffline();
    network.route = isDead;
    await phone.setConnected(true);
    await phone.wait(15 * MINUTE);
    network.route = works;
    await phone.wait(MINUTE);
    expect(phone.sync().pendingCount).toBe(0);
  });

  it('tries a new connection as soon as a call on the old one gives up', async () => {
    const { phone, handset, network } = await workedOffline();
    network.route = only(PHOTO, hangs);
    handset.connected.set(true);
    await expect.poll(() => network.callsTo(PHOTO)).toHaveLength(1);
    network.route = works;
    handset.connected.set(false);
    handset.connected.set(true);
    await phone.sleep(15 * SECOND);
    expect(phone.sync().pendingCount).toBe(0);
  });

  it('takes nothing but the API’s own refusal as final', async () => {
    const { person, phone, network } = await workedOffline();
    network.route = isDead;
    await phone.setConnected(true);
    for (const route of [
      asksToSignInToWifi,
      () => new Response('Blocked by your firewall', { status: 403 }),
      () =>
        Response.json(
          { code: 'unauthorized', message: 'From a proxy' },
          { status: 401 },
        ),
      refusesWith(world, 'invalid_input', 408),
      refusesWith(world, 'rate_limited'),
      refusesWith(world, 'internal'),
      refusesWith(world, 'not_found'),
      losesReply,
      losesReply,
    ]) {
      network.route = only(PUNCHES, route);
      await phone.account().sync.flushNow();
      expect(phone.sync()).toMatchObject({ pendingCount: 2, failed: [] });
    }
    network.route = works;
    await phone.account().sync.flushNow();
    expect(await storedPunches(person)).toHaveLength(2);
    expect(network.callsTo(PHOTO)).toHaveLength(3);
  });

  it.each(['item by item', 'as a whole'])(
    'fails only the punch at latitude 999 when a batch is judged %s',
    async how => {
      const { person, phone, handset, network } = await workedOffline();
      const sent = {
        id: randomUUID(),
        kind: 'in' as const,
        deviceTime: toIso(handset.clock.now() + 1),
        lat: 999,
        lng: 44,
        accuracyM: 5,
        createdOffline: true,
      };
      phone.account().outbox.punches.add({
        sent,
        punch: queuedPunch(sent, person.timezone),
      });
      addPoints(phone.account(), 10);
      network.route = call =>
        how === 'as a whole' && call.body.includes('"lat":999')
          ? refusesWith(world, 'invalid_input')(call)
          : works(call);
      await phone.setConnected(true);
      await phone.relaunch();

      expect(phone.sync()).toMatchObject({
        pendingCount: 0,
        failed: [{ punch: { id: sent.id }, reason: 'invalid_input' }],
      });
      expect(await storedPunches(person)).toHaveLength(2);
      phone.account().outbox.punches.dismiss(sent.id);
      await phone.relaunch();
      expect(phone.sync().failed).toEqual([]);
    },
  );

  it('shows why punches failed when HR moved the fence meanwhile', async () => {
    const { person, phone } = await workedOffline();
    await world.hr.updateSite(person.siteId, metresNorth(3000));
    await phone.setConnected(true);
    expect(phone.sync().failed).toMatchObject(
      Array(2).fill({ reason: 'outside_site' }),
    );
    expect(phone.account().ledger.today.get()?.days).toMatchObject([
      { totalMinutes: 0 },
    ]);
  });

  it('ends the shift, and says why, when its photo is rejected after sync', async () => {
    const { person, phone, handset } = await employeeWithPhone(world);
    await phone.setConnected(false);
    await phone.punch('in', { face: 2 });
    expect(phone.sharing()).toBe('on');
    await phone.setConnected(true);
    expect(phone.account().ledger.status.get()).toMatchObject({
      state: 'off',
      voidedIn: { faceStatus: 'rejected' },
    });
    expect(handset.watchers.size).toBe(0);
    expect(phone.sync().failed).toMatchObject([{ reason: 'face_mismatch' }]);
    expect((await person.call(listNotifications)).notifications).toMatchObject([
      { kind: 'punch_rejected' },
    ]);
  });

  it('is not blocked by a photo that is gone or corrupt', async () => {
    const { person, phone, handset } = await workedOffline();
    const [first, second] = handset.photos.keys();
    handset.photos.delete(first);
    handset.photos.set(second, Buffer.from('not a picture'));
    await phone.setConnected(true);
    expect(await storedPunches(person)).toMatchObject(
      Array(2).fill({ faceStatus: 'rejected' }),
    );
  });

  it('holds points until every punch has its verdict', async () => {
    const { person, phone, network } = await workedOffline();
    addPoints(phone.account(), 3);
    network.route = only(PHOTO, call =>
      (network.callsTo(PHOTO).length === 2
        ? refusesWith(world, 'unavailable')
        : works)(call),
    );
    await phone.setConnected(true);
    expect(await storedPunches(person)).toMatchObject([{ kind: 'in' }]);
    await phone.wait(MINUTE);
    expect(
      network.calls
        .map(call => call.name)
        .filter(name => name.startsWith('POST')),
    ).toEqual([PHOTO, PHOTO, PUNCHES, PHOTO, PUNCHES, POINTS]);
  });

  it('drops the oldest points past 5,000, never a punch, and drains in few calls', async () => {
    const { phone, handset, network } = await workedOffline();
    addPoints(phone.account(), 5003);
    await phone.relaunch();
    expect(phone.sync()).toMatchObject({
      waitingPoints: 5000,
      pendingCount: 5002,
    });
    expect(phone.account().outbox.points.oldest(1)).toMatchObject([
      { recordedAt: toIso(handset.clock.now() + 3) },
    ]);
    await phone.setConnected(true);
    expect(phone.sync().pendingCount).toBe(0);
    expect(
      [PHOTO, PUNCHES, POINTS].map(name => network.callsTo(name).length),
    ).toEqual([2, 1, 5]);
  });

  it('keeps a synced punch on Today until the cache has it, even across a restart', async () => {
    const { phone, network } = await employeeWithPhone(world);
    const states: unknown[] = [];
    phone.account().ledger.status.subscribe(() => states.push(phone.state()));
    network.route = only('GET /today', isDead);
    await phone.punch('in');
    expect(new Set(states)).toEqual(new Set(['on_shift']));
    await phone.relaunch(HOUR);
    expect(phone.account().ledger.today.get()?.days[0].punches).toMatchObject([
      { kind: 'in', syncStatus: 'synced' },
    ]);
  });

  it('still drains on a full disk, and forgets nothing by it', async () => {
    const { person, phone, handset } = await workedOffline();
    handset.diskFull = true;
    await phone.setConnected(true);
    await phone.setConnected(false);
    handset.diskFull = false;
    await phone.relaunch();
    expect(phone.account().ledger.today.get()?.days).toMatchObject([
      { totalMinutes: 30 },
    ]);
    await phone.setConnected(true);
    expect(await storedPunches(person)).toMatchObject(
      Array(2).fill({ faceStatus: 'matched' }),
    );
    expect(phone.sync()).toMatchObject({ pendingCount: 0, failed: [] });
  });

  it('leaves alone, photo and all, an item that it cannot read', async () => {
    const { person, phone, handset } = await workedOffline();
    const key = `outbox/${person.id}/punch/later`;
    handset.stored.set(key, '{"version":2,"value":{}}');
    handset.stored.set(`outbox/${person.id}/point/torn`, '{"vers');
    handset.photos
      .set('punch-later.jpg', Buffer.of(1))
      .set('orphan.jpg', Buffer.of(1));
    await phone.relaunch();
    await phone.setConnected(true);
    expect(await storedPunches(person)).toHaveLength(2);
    expect(handset.stored.has(key)).toBe(true);
    expect([...handset.photos.keys()]).toEqual(['punch-later.jpg']);
  });
});
