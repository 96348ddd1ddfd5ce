import { expect } from 'vitest';
import { listRequests } from '@lerem/core/api/requests';
import { MINUTE, SECOND } from '@lerem/core/time/units';
import { ALLOWED } from '../../dev/browser/surroundings';
import { near, SITES } from '../../dev/company/places';
import { storedPunches, takePunchPhoto } from './punch-steps';
import { journey } from './support/journey';

const ON_SITE = near(SITES.office);
const ALL_WELL = {
  position: ON_SITE,
  camera: { portrait: 1 },
  permissions: ALLOWED,
};

const BEFORE_THE_PHOTO = [
  ['Location too imprecise', { position: { ...ON_SITE, accuracyM: 150 } }],
  ['Location not found', { position: 'no_fix' }],
  ['Location is switched off', { position: 'switched_off' }],
  [
    'Location permission needed',
    { permissions: { ...ALLOWED, location: 'blocked' } },
  ],
  [
    'Precise location needed',
    { permissions: { ...ALLOWED, location: 'approximate' } },
  ],
  [
    'Camera permission needed',
    { permissions: { ...ALLOWED, camera: 'blocked' } },
  ],
  ['The camera didn’t work', { camera: 'broken' }],
];

journey(
  '500 m from the site nothing is stored, and the manager can be asked with no connection',
  async ({ company }) => {
    const phone = await company.open(await company.hire(), {
      position: near(company.site, 500),
    });
    await phone.tap('Clock in');
    await phone.see('Outside site', 'You are 400 m outside Head office.');
    await phone.expectAccessible();
    await phone.restart();
    await phone.see('Off shift', '0 to sync');
    expect(await storedPunches(company)).toEqual([]);

    await phone.set({ network: 'airplane' });
    await phone.tap('Clock in');
    await phone.tap('Ask my manager to add this punch');
    await phone.tap('Send for approval');
    await phone.see('In at 08:00', /On shift0.h.00.mAwaiting approval/);
    await phone.set({ network: 'online' });
    await expect
      .poll(() => storedPunches(company))
      .toMatchObject([{ kind: 'in', created_offline: true }]);
  },
);

journey(
  'each fault of place, permission or camera is named, and Retry works once it is gone',
  async ({ company }) => {
    const phone = await company.open(await company.hire({ portrait: 1 }), {
      position: near(company.site, 500),
    });
    await phone.tap('Clock in');
    await phone.see('Outside site');
    for (const [title, fault] of BEFORE_THE_PHOTO) {
      await phone.set({ ...ALL_WELL, ...fault });
      await phone.tap('Retry');
      if (fault.position && fault.position !== 'switched_off') {
        await phone.see('Finding your location');
        await expect
          .poll(phone.system)
          .toMatchObject({ watchingPosition: true });
        await company.advance(21 * SECOND);
      }
      await phone.see(title, 'Ask my manager to add this punch');
    }
    expect(await storedPunches(company)).toEqual([]);

    await phone.set(ALL_WELL);
    await phone.tap('Retry');
    await phone.tap('Take photo');
    await phone.see('Clocked in');
  },
);

journey(
  'another person’s face and an empty room are refused',
  async ({ company }) => {
    const phone = await company.open(await company.hire({ portrait: 1 }), {
      camera: { portrait: 2 },
    });
    await takePunchPhoto(phone, 'in');
    await phone.see('Face not matched');
    for (const [camera, result] of [
      ['no_face', 'No clear face'],
      [{ portrait: 1 }, 'Clocked in'],
    ]) {
      expect(await storedPunches(company)).toEqual([]);
      await phone.set({ camera });
      await phone.tap('Retry');
      await phone.tap('Take photo');
      await phone.see(result);
    }
  },
);

journey(
  'a phone whose clock is 10 minutes off is told to fix it',
  async ({ company }) => {
    const phone = await company.open(await company.hire(), {
      clockErrorMs: -10 * MINUTE,
    });
    await phone.tap('Clock in');
    await phone.see('Your phone’s clock is wrong', 'It is off by 10 min.');
    expect(await storedPunches(company)).toEqual([]);
  },
);

journey.for([-10, 10, 24 * 60])(
  'a clock that is off by %i minutes does not date the punch that is asked for',
  async (minutes, { company }) => {
    const shilan = await company.hire();
    const phone = await company.open(shilan, {
      clockErrorMs: minutes * MINUTE,
    });
    await phone.tap('Clock in');
    await phone.see('Your phone’s clock is wrong');
    await company.advance(6 * MINUTE);
    await phone.tap('Ask my manager to add this punch');
    await phone.tap('Send for approval');
    await phone.see('Request sent');
    expect((await shilan.call(listRequests)).requests).toMatchObject([
      {
        forDate: '2027-03-07',
        correction: {
          add: [{ time: expect.stringMatching(/^2027-03-07T05:00/) }],
        },
      },
    ]);
  },
);

journey('someone with no site is sent to HR', async ({ company }) => {
  const phone = await company.open(await company.hire({ siteIds: [] }));
  await phone.tap('Clock in');
  await phone.see('No site assigned');
});
