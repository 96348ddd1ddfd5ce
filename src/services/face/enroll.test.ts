import { expect, it } from 'vitest';
import { freshPortrait } from '../../../dev/portraits/portraits';
import { losesReply, only, works } from '../../../test/fakes/network';
import { hireOnSite, openPhone } from '../../../test/fakes/test-phone';
import { describeOn } from '../../../test/support/contract';
import { enroll } from './enroll';

describeOn('memory', 'enrollment', world => {
  async function newHire() {
    const phone = await openPhone(world);
    await phone.signIn(await hireOnSite(world, { enrolled: false }));
    return {
      phone,
      takePhoto: () =>
        phone.app.services.attempt(async () =>
          enroll(phone.account(), phone.app.camera(await freshPortrait(1))),
        ),
    };
  }

  it('allows clocking from then on, offline too, and keeps no photo', async () => {
    const { phone, takePhoto } = await newHire();
    expect(await takePhoto()).toBeNull();
    expect(phone.handset.photos.size).toBe(0);
    await phone.setConnected(false);
    await phone.relaunch();
    expect((await phone.punch('in')).step).toBe('done');
  });

  it('lets a second try through when only the first reply was lost', async () => {
    const { phone, takePhoto } = await newHire();
    phone.network.route = losesReply;
    expect(await takePhoto()).toEqual({ code: 'offline' });
    phone.network.route = works;
    expect(await takePhoto()).toBeNull();
    expect(phone.account().profile.get().faceEnrolled).toBe(true);
  });

  it('is not undone by a slow answer about the profile from before it', async () => {
    const { phone, takePhoto } = await newHire();
    phone.network.route = only('GET /me', async call => {
      const stale = await call.deliver();
      await takePhoto();
      return stale;
    });
    await phone.account().refreshProfile();
    expect(phone.account().profile.get().faceEnrolled).toBe(true);
  });

  it('refuses a new reference that nobody approved', async () => {
    const { takePhoto } = await newHire();
    await takePhoto();
    expect(await takePhoto()).toEqual({ code: 'already_enrolled' });
  });
});
