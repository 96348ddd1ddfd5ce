import { HOUR, MINUTE, SECOND, toIso } from '@lerem/core/time/units';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { freshPortrait } from '../../../dev/portraits/portraits';
import { hangs, only } from '../../../test/fakes/network';
import {
  employeeWithPhone,
  hireOnSite,
  metresNorth,
  ON_SITE,
  openPhone,
  refusesWith,
  storedPunches,
} from '../../../test/fakes/test-phone';
import { describeOn } from '../../../test/support/contract';

const refused = (reason: string, details = {}) => ({
  step: 'refused',
  refusal: { reason, ...details },
});

describeOn('memory', 'the punch flow', world => {
  it('saves a matched punch online, and leaves nothing waiting', async () => {
    const { person, phone, handset } = await employeeWithPhone(world);
    expect(await phone.punch('in')).toMatchObject({
      step: 'done',
      place: { site: { name: person.siteName, metresFromCentre: 0 } },
      punch: { faceStatus: 'matched' },
    });
    expect(phone.state()).toBe('on_shift');
    expect(phone.sync().pendingCount).toBe(0);
    expect(handset.photos.size).toBe(0);
    expect(await storedPunches(person)).toMatchObject([
      { kind: 'in', faceStatus: 'matched', createdOffline: false, flags: [] },
    ]);
  });

  it('makes one punch of three taps, and clocks out afterwards', async () => {
    const { person, phone } = await employeeWithPhone(world);
    const flow = await phone.app.openPunch('in', ON_SITE);
    const camera = phone.app.camera(await freshPortrait(1));
    await Promise.all([1, 2, 3].map(() => flow.capture(camera)));
    await phone.punch('out');
    expect(await storedPunches(person)).toMatchObject([
      { kind: 'in' },
      { kind: 'out' },
    ]);
  });

  it('makes one punch when the screen was opened twice', async () => {
    const { person, phone, handset } = await employeeWithPhone(world);
    const flows = [
      await phone.app.openPunch('in', ON_SITE),
      await phone.app.openPunch('in', ON_SITE),
    ];
    const camera = phone.app.camera(await freshPortrait(1));
    await Promise.all(flows.map(flow => flow.capture(camera)));
    await phone.settle();
    expect(await storedPunches(person)).toHaveLength(1);
    expect(handset.photos.size).toBe(0);
  });

  it('refuses a clock-in 500 m away, but not a break', async () => {
    const { person, phone } = await employeeWithPhone(world);
    const place = metresNorth(500);
    expect(await phone.punch('in', { place })).toMatchObject(
      refused('outside_site', {
        siteName: person.siteName,
        metresOutside: expect.closeTo(400, 0),
      }),
    );
    expect(await storedPunches(person)).toEqual([]);
    await phone.punch('in');
    expect(await phone.punch('break_start', { place })).toMatchObject({
      step: 'done',
      place: { site: null },
    });
  });

  it('goes by the fence as HR has just moved it', async () => {
    const { person, phone } = await employeeWithPhone(world);
    const place = metresNorth(2000);
    await world.hr.updateSite(person.siteId, place);
    expect(await phone.punch('in', { place })).toMatchObject({ step: 'done' });
  });

  it('stores nothing when the face does not match online', async () => {
    const { person, phone, handset } = await employeeWithPhone(world);
    expect(await phone.punch('in', { face: 2 })).toEqual(
      refused('face_mismatch', { punchId: expect.any(String) }),
    );
    expect(phone.state()).toBe('off');
    expect(handset.photos.size).toBe(0);
    expect(
      [...handset.stored.keys()].filter(key => key.startsWith('outbox')),
    ).toEqual([]);
    expect(await storedPunches(person)).toEqual([]);
  });

  it('says when no face is in the photo, and takes a retry', async () => {
    const { phone } = await employeeWithPhone(world);
    const wall = await sharp({
      create: { width: 480, height: 640, channels: 3, background: 'grey' },
    })
      .jpeg()
      .toBuffer();
    const flow = await phone.app.openPunch('in', ON_SITE);
    await flow.capture(phone.app.camera(wall));
    expect(flow.state.get()).toEqual(
      refused('no_clear_face', { punchId: expect.any(String) }),
    );

    await flow.start();
    await phone.sendFix();
    await flow.capture(phone.app.camera(await freshPortrait(1)));
    expect(flow.state.get().step).toBe('done');
  });

  it('ignores yesterday’s fix, and gives up at 20 s', async () => {
    const { phone, handset } = await employeeWithPhone(world);
    const flow = await phone.app.openPunch('in');
    expect(flow.cameraAllowed.get()).toBe(true);
    await phone.sendFix({ ...ON_SITE, time: handset.clock.now() - 24 * HOUR });
    await phone.wait(19 * SECOND);
    expect(flow.state.get().step).toBe('locating');
    await phone.wait(SECOND);
    expect(flow.state.get()).toEqual(refused('no_fix'));
    expect(handset.watchers.size).toBe(0);
  });

  it.each([
    ['imprecise', { ...ON_SITE, accuracyM: 400 }],
    ['doubtfully outside', { ...metresNorth(190), accuracyM: 80 }],
  ])('waits for a better fix than one that is %s', async (_, first) => {
    const { phone } = await employeeWithPhone(world);
    const flow = await phone.app.openPunch('in', first);
    await phone.settle();
    await phone.wait(10 * SECOND);
    expect(flow.state.get()).toEqual({
      step: 'locating',
      accuracyM: first.accuracyM,
    });
    await phone.sendFix();
    expect(flow.state.get().step).toBe('ready');
  });

  it('says "too imprecise" when no better fix comes', async () => {
    const { phone } = await employeeWithPhone(world);
    const flow = await phone.app.openPunch('in');
    await phone.sendFix({ ...ON_SITE, accuracyM: 101 });
    await phone.wait(20 * SECOND);
    expect(flow.state.get()).toEqual(
      refused('location_imprecise', { accuracyM: 101 }),
    );
  });

  it('does not punch with the fix of someone who has since gone home', async () => {
    const { person, phone } = await employeeWithPhone(world);
    const flow = await phone.app.openPunch('in', ON_SITE);
    await phone.settle();
    await phone.sleep(HOUR);
    await flow.capture(phone.app.camera(await freshPortrait(1)));
    await phone.sendFix(metresNorth(5000));
    expect(flow.state.get()).toMatchObject(refused('outside_site'));
    expect(await storedPunches(person)).toEqual([]);
  });

  it.each([
    ['camera', 'blocked', 'camera_permission'],
    ['location', 'denied', 'location_permission'],
    ['location', 'approximate', 'location_approximate'],
  ] as const)(
    'explains that the %s permission is %s',
    async (name, status, reason) => {
      const { phone, handset } = await employeeWithPhone(world);
      handset.permissions[name] = status;
      expect(await phone.punch('in')).toEqual(refused(reason));
    },
  );

  it('says at once that location is switched off, but waits out a lost signal', async () => {
    const { phone, handset } = await employeeWithPhone(world);
    const flow = await phone.app.openPunch('in');
    handset.sendFault('unavailable');
    await phone.settle();
    expect(flow.state.get().step).toBe('locating');
    handset.sendFault('switched_off');
    await phone.settle();
    expect(flow.state.get()).toEqual(refused('location_off'));
  });

  it('refuses a kind of punch that the state does not allow', async () => {
    const { phone } = await employeeWithPhone(world);
    expect(await phone.punch('out')).toEqual(refused('wrong_state'));
  });

  it('does not punch on a fresh install before it has learned the state', async () => {
    const phone = await openPhone(world);
    phone.network.route = only('GET /today', () => null);
    await phone.signIn(await hireOnSite(world));
    expect(phone.account().ledger.today.get()).toBeNull();
    expect(await phone.punch('in')).toEqual(refused('state_unknown'));
  });

  it('does not punch before enrollment', async () => {
    const phone = await openPhone(world);
    await phone.signIn(await hireOnSite(world, { enrolled: false }));
    expect(await phone.punch('in')).toEqual(refused('not_enrolled'));
  });

  it.each([6, -6])(
    'asks for a clock that is %i minutes off to be fixed',
    async minutes => {
      const { phone, handset } = await employeeWithPhone(world);
      handset.clock.setError(minutes * MINUTE);
      expect(await phone.punch('in')).toEqual(
        refused('clock_wrong', { minutesOff: 6 }),
      );

      handset.clock.setError(0);
      await phone.setConnected(false);
      expect(await phone.punch('in')).toMatchObject({ step: 'done' });
    },
  );

  it('takes a satellite-timed fix on a phone that is 4 minutes fast', async () => {
    const { phone, handset } = await employeeWithPhone(world);
    handset.clock.setError(4 * MINUTE);
    const flow = await phone.app.openPunch('in');
    await phone.settle();
    await phone.sendFix({ ...ON_SITE, time: handset.clock.trueTime() });
    expect(flow.state.get().step).toBe('ready');
  });

  it('sends the evidence of a clock changed offline, and of a mocked position', async () => {
    const { person, phone, handset } = await employeeWithPhone(world);
    await phone.setConnected(false);
    await phone.sleep(2 * HOUR);
    handset.clock.setError(-HOUR);
    await phone.punch('in', { place: { ...ON_SITE, mocked: true } });
    handset.clock.setError(0);
    await phone.setConnected(true);
    const [punch] = await storedPunches(person);
    expect(punch?.flags.sort()).toEqual(['clock_changed', 'mocked_position']);
  });

  it('stays on shift when the clock is put back a day, and asks for it to be fixed', async () => {
    const { phone, handset } = await employeeWithPhone(world);
    await phone.punch('in');
    await phone.setConnected(false);
    handset.clock.setError(-24 * HOUR);
    await phone.relaunch();
    expect([phone.state(), phone.sharing()]).toEqual(['on_shift', 'on']);
    expect(await phone.punch('out')).toEqual(
      refused('clock_wrong', { minutesOff: 1440 }),
    );
  });

  it('never dates a punch before the one that it follows', async () => {
    const { phone, handset } = await employeeWithPhone(world);
    await phone.punch('in');
    handset.clock.setError(-2 * MINUTE);
    await phone.punch('out');
    expect(phone.state()).toBe('off');
  });

  it('confirms within 15 s on a hanging connection, with the time of the tap', async () => {
    const { phone, handset, network } = await employeeWithPhone(world);
    network.route = hangs;
    const flow = await phone.app.openPunch('in', ON_SITE);
    const deviceTime = toIso(handset.clock.now());
    const captured = flow.capture(phone.app.camera(await freshPortrait(1)));
    await expect
      .poll(() => network.callsTo('POST /face/verify'))
      .toHaveLength(1);
    handset.clock.jump(15 * SECOND);
    await captured;
    expect(flow.state.get()).toMatchObject({
      step: 'done',
      punch: { deviceTime, faceStatus: 'pending' },
    });
  });

  it('turns an overloaded server’s 503 into a pending punch, and lets it rest', async () => {
    const { phone, network } = await employeeWithPhone(world);
    network.route = refusesWith(world, 'unavailable');
    expect(await phone.punch('in')).toMatchObject({
      punch: { faceStatus: 'pending' },
    });
    await phone.wait(29 * SECOND);
    expect(network.callsTo('POST /face/verify')).toHaveLength(1);
    await phone.wait(21 * SECOND);
    expect(network.callsTo('POST /face/verify')).toHaveLength(2);
  });

  it('refuses when there is no room for the photo', async () => {
    const { phone, handset } = await employeeWithPhone(world);
    handset.diskFull = true;
    expect(await phone.punch('in')).toEqual(refused('storage_full'));
  });

  it('refuses when the photo took the last of the room', async () => {
    const { person, phone, handset, network } = await employeeWithPhone(world);
    network.route = only('POST /face/verify', call => {
      handset.diskFull = true;
      return call.deliver();
    });
    expect(await phone.punch('in')).toEqual(refused('storage_full'));
    expect(phone.state()).toBe('off');
    expect(await storedPunches(person)).toEqual([]);
  });

  it('loses nothing confirmed, and doubles nothing, if the app is killed at any step', async () => {
    const { person, phone, handset } = await employeeWithPhone(world);
    let expected = 0;
    for (let steps = 0, survived = false; !survived; steps++) {
      const before = phone.state();
      const { life } = phone.app;
      const flow = await phone.app.openPunch(
        before === 'off' ? 'in' : 'out',
        ON_SITE,
      );
      const camera = phone.app.camera(await freshPortrait(1));
      await phone.settle();
      let confirmed = false;
      flow.state.subscribe(
        () => (confirmed = flow.state.get().step === 'done' && life.isAlive()),
      );
      life.killAfter(steps);
      await Promise.race([flow.capture(camera), life.death]);
      await phone.settle();
      survived = life.isAlive();

      await phone.relaunch(MINUTE);
      const moved = phone.state() !== before;
      expected += Number(moved);
      expect(moved || !confirmed).toBe(true);
      expect(
        (await storedPunches(person)).map(punch => punch.faceStatus),
      ).toEqual(Array(expected).fill('matched'));
      expect(handset.photos.size).toBe(0);
    }
    expect(expected).toBeGreaterThan(5);
  });
});
