import { MINUTE, toIso } from '@lerem/core/time/units';
import { expect, it } from 'vitest';
import { freshPortrait } from '../../../dev/portraits/portraits';
import { hangs, only, works } from '../../../test/fakes/network';
import {
  employeeWithPhone,
  ON_SITE,
  storedPunches,
} from '../../../test/fakes/test-phone';
import { describeOn } from '../../../test/support/contract';

const PHOTO = 'POST /face/verify';

describeOn('memory', 'a phone put away during a punch', world => {
  async function waitingForVerdict() {
    const setting = await employeeWithPhone(world);
    const { phone, network } = setting;
    network.route = only(PHOTO, hangs);
    const flow = await phone.app.openPunch('in', ON_SITE);
    await phone.settle();
    const captured = flow.capture(phone.app.camera(await freshPortrait(1)));
    await expect.poll(() => network.callsTo(PHOTO)).toHaveLength(1);
    return { ...setting, flow, captured };
  }

  it('stops looking for its position, and looks again on return', async () => {
    const { phone, handset } = await employeeWithPhone(world);
    const flow = await phone.app.openPunch('in', ON_SITE);
    await phone.settle();
    handset.foreground.set(false);
    expect(handset.watchers.size).toBe(0);
    await phone.wait(MINUTE);
    handset.foreground.set(true);
    expect(flow.state.get().step).toBe('locating');
    await phone.sendFix();
    expect(flow.state.get().step).toBe('ready');
  });

  it('keeps the punch, though the system ends the app before the verdict', async () => {
    const { person, phone, handset, network, captured } =
      await waitingForVerdict();
    const deviceTime = toIso(handset.clock.now());
    handset.foreground.set(false);
    await captured;
    phone.app.kill();
    network.route = works;
    await phone.relaunch(30 * MINUTE);
    expect(await storedPunches(person)).toMatchObject([
      { deviceTime, faceStatus: 'matched', flags: [] },
    ]);
  });

  it('has started the service that sharing needs while it still could', async () => {
    const { phone, handset, network, captured } = await waitingForVerdict();
    expect(handset.watchers.size).toBe(0);
    network.route = works;
    handset.foreground.set(false);
    await captured;
    await expect.poll(() => phone.sync().pendingCount).toBe(0);
    expect([phone.sharing(), handset.keptAlive]).toEqual(['on', true]);
  });

  it('stops that service again when the punch is refused', async () => {
    const { phone, handset } = await employeeWithPhone(world);
    await phone.punch('in', { face: 2 });
    expect([phone.state(), handset.keptAlive]).toEqual(['off', false]);
  });

  it('tells of a mismatch that comes after the screen was closed', async () => {
    const { phone } = await employeeWithPhone(world);
    const flow = await phone.app.openPunch('in', ON_SITE);
    const captured = flow.capture(phone.app.camera(await freshPortrait(2)));
    flow.stop();
    await captured;
    await phone.settle();
    expect(phone.state()).toBe('off');
    expect(phone.sync().failed).toMatchObject([{ reason: 'face_mismatch' }]);
  });
});
