import type { Route } from 'playwright-core';
import { expect } from 'vitest';
import { LANGUAGES } from '@lerem/core/api/fields';
import { getMe } from '@lerem/core/api/me';
import { decideRequest } from '@lerem/core/api/requests';
import { ALLOWED, NEW_PHONE } from '../../dev/browser/surroundings';
import { deciding, sendRequest } from '../support/self-service';
import { punch, storedPunches } from './punch-steps';
import { journey } from './support/journey';
import type { Phone } from './support/phone';

const permissionsOf = ({ page }: Phone) =>
  page.evaluate('phone.surroundings.get().permissions');

journey.for(LANGUAGES)(
  'a new hire reads what is kept, allows, enrolls and clocks in (%s)',
  async (language, { company }) => {
    const hire = await company.hire({ enrolled: false });
    const phone = await company.open(hire, {
      language,
      permissions: NEW_PHONE.permissions,
    });
    const { t, format } = phone;
    await phone.see(
      t('privacy.photos.body', { photoDays: format.days(90) }),
      t('privacy.location.body', { pointDays: format.days(30) }),
    );
    await phone.expectAccessible();
    await phone.tap(t('common.continue'));

    await phone.see(t('permissions.backgroundLocation.body'));
    expect(await permissionsOf(phone)).toEqual(NEW_PHONE.permissions);
    await phone.tap(t('common.continue'));
    await phone.see(t('camera.fitFace'));
    expect(await permissionsOf(phone)).toEqual(ALLOWED);
    await phone.expectAccessible();

    await phone.tap(t('camera.takePhoto'));
    await phone.see(t('shiftState.off'));
    await punch(phone, 'in');
    await phone.see(t('shiftState.on_shift'));
  },
);

journey(
  'with the camera blocked, clocking waits while leave and payslips open, and the first pages show once',
  async ({ company }) => {
    const hire = await company.hire({ enrolled: false });
    const phone = await company.open(hire, {
      permissions: { camera: 'blocked' },
      camera: 'no_face',
    });
    await phone.tap('Continue');
    await phone.see('Permissions');
    await phone.tap('Continue');
    await phone.see('Camera permission needed');
    await phone.tap('Not now');
    await phone.see('Enroll your face to clock in');

    await phone.restart();
    await phone.see('Enroll your face to clock in');
    await phone.tap('Payslips');
    await phone.tap('Back');
    await phone.tap('Leave');
    await phone.tap('In');

    await phone.see('Camera permission needed');
    await phone.tap('Open settings');
    await phone.permit({ camera: 'granted' });
    await phone.closeCover();
    await phone.tap('Take photo');
    await phone.see(phone.t('errors.no_clear_face'));
    await phone.set({ camera: { portrait: hire.portrait } });
    await phone.tap('Take photo');
    await phone.see('Off shift');
    expect(await hire.call(getMe)).toMatchObject({ faceEnrolled: true });
    expect(await storedPunches(company)).toEqual([]);
  },
);

journey(
  'a new phone explains its permissions before the first punch',
  async ({ company }) => {
    const phone = await company.open(await company.hire(), {
      permissions: NEW_PHONE.permissions,
    });
    await phone.tap('Clock in');
    await phone.see('Permissions');
    expect(await permissionsOf(phone)).toEqual(NEW_PHONE.permissions);
    await phone.tap('Continue');
    await phone.tap('Take photo');
    await phone.see('Clocked in');
  },
);

journey('an approved request allows one re-enrollment', async ({ company }) => {
  const dara = await company.hire({ isManager: true, enrolled: false });
  const shilan = await company.hire({ managerId: dara.id });
  const phone = await company.open(shilan);
  await phone.tap('Settings');
  await phone.tap('Re-enroll face');
  await phone.see('New request');

  const request = await sendRequest(shilan, { type: 'face_reenroll' });
  await dara.call(decideRequest, deciding(request, 'approved'));
  await phone.restart();
  await phone.tap('Settings');
  await phone.tap('Approved. Take your new photo');
  await phone.tap('Take photo');
  await phone.tap('Settings');
  await phone.see('Needs your manager’s approval');
  expect(await shilan.call(getMe)).toMatchObject({ canReenroll: false });
});

journey(
  'an enrollment that ends after its screen was left stays out of the way',
  async ({ company }) => {
    const phone = await company.open(await company.hire({ enrolled: false }));
    const uploads: Route[] = [];
    await phone.page.route(/face\/enroll/, route => uploads.push(route));
    await phone.tap('Continue');
    await phone.see(phone.t('permissions.intro'));
    await phone.tap('Continue');
    await phone.tap('Take photo');
    await expect.poll(() => uploads.length).toBe(1);
    await phone.tap('Not now');
    await phone.tap('Payslips');

    await uploads[0].continue();
    await phone.see('Your face is enrolled.', 'No payslips yet');
  },
);
