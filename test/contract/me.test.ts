import { getMe, putDeviceToken, setLanguage } from '@lerem/core/api/me';
import { expect, it } from 'vitest';
import { describeContract } from '../support/contract';

describeContract('the profile', world => {
  it('holds what HR set up, and nothing of the sign-in', async () => {
    const gate = { name: 'Gate 4 (B)', lat: 36.19, lng: 44.01, radiusM: 100 };
    const siteId = await world.hr.addSite(gate);
    await world.hr.addSite({ ...gate, name: 'Another site' });
    const manager = await world.hire({ isManager: true });
    const me = await world.hire({ managerId: manager.id, siteIds: [siteId] });

    expect(await me.call(getMe)).toEqual({
      id: me.id,
      name: me.name,
      email: me.email,
      managerId: manager.id,
      managerName: manager.name,
      isManager: false,
      siteIds: [siteId],
      sites: [{ id: siteId, ...gate }],
      language: 'en',
      timezone: 'Asia/Baghdad',
      faceEnrolled: false,
      canReenroll: false,
    });
  });

  it.each([{ active: false }, { isManager: false }])(
    'names no manager once theirs has %o',
    async change => {
      const manager = await world.hire({ isManager: true });
      const me = await world.hire({ managerId: manager.id });
      await world.hr.updateEmployee(manager.id, change);

      expect(await me.call(getMe)).toMatchObject({ managerName: null });
    },
  );

  it('keeps the chosen language, and takes no other field', async () => {
    const me = await world.hire();
    const body = { language: 'ckb', isManager: true };

    const answer = await me.call(setLanguage, { body });

    expect(answer).toMatchObject({ language: 'ckb', isManager: false });
    expect(await me.call(getMe)).toEqual(answer);
  });

  it('takes a device token from each person who uses the phone', async () => {
    const body = { token: 'one-phone', platform: 'android' };

    for (const person of [await world.hire(), await world.hire()]) {
      expect(await person.call(putDeviceToken, { body })).toEqual({});
    }
  });
});
