import { expect } from 'vitest';
import { MINUTE } from '@lerem/core/time/units';
import { near } from '../../dev/company/places';
import {
  punch,
  scheduleToday,
  storedPunches,
  takePunchPhoto,
} from './punch-steps';
import { journey } from './support/journey';

journey(
  'clocking in on site takes two taps and is saved as matched',
  async ({ company }) => {
    const dara = await company.hire({
      name: 'Dara Karim',
      isManager: true,
      enrolled: false,
    });
    const phone = await company.open(
      await company.hire({ managerId: dara.id }),
    );
    await phone.see('Off shift', 'Your location is not shared');
    await phone.tap('Clock in');
    await phone.see('Location found', 'Inside Head office');
    await phone.expectAccessible();
    await phone.tap('Take photo');

    await phone.see('Clocked in', '08:00', 'Head office', 'Face matched');
    await phone.tap('Done');
    await phone.see('On shift', '0 to sync', 'Sharing your location with Dara');
    await phone.expectAccessible();
    expect(await storedPunches(company)).toEqual([
      { kind: 'in', face_status: 'matched', created_offline: false },
    ]);
  },
);

journey(
  'a split shift adds up, less a break taken away from the site',
  async ({ company }) => {
    const shilan = await company.hire();
    await scheduleToday(company, shilan, '08:00', '12:00');
    await scheduleToday(company, shilan, '13:00', '17:00');
    await company.punch(shilan, 'in');
    await company.setTime('12:00');
    await company.punch(shilan, 'out');
    await company.setTime('13:00');
    const phone = await company.open(shilan);
    await punch(phone, 'in');

    await company.setTime('14:30');
    await phone.see('5 h 30 m', 'of 8 h', '13:00–now');
    await phone.set({ position: near(company.site, 500) });
    await punch(phone, 'break_start');
    await company.setTime('14:45');
    await phone.see('On break', '5 h 30 m', 'Live sharing paused');
    await phone.set({ position: near(company.site) });
    await punch(phone, 'break_end');

    await company.setTime('17:00');
    await punch(phone, 'out');
    await phone.see(
      'Off shift',
      '7 h 45 m',
      '4 h 00 m',
      '3 h 45 m',
      'Break 14:30–14:45',
    );
  },
);

journey('three quick taps make one punch', async ({ company }) => {
  const phone = await company.open(await company.hire());
  await phone.control('Clock in').click({ clickCount: 3 });
  await phone.control('Take photo').click({ clickCount: 3 });
  await phone.tap('Done');
  await company.advance(MINUTE);
  await punch(phone, 'out');
  await phone.see('0 to sync');
  expect(await storedPunches(company)).toMatchObject([
    { kind: 'in' },
    { kind: 'out' },
  ]);
});

journey(
  'a punch in airplane mode survives a cold start and syncs on reconnecting',
  async ({ company }) => {
    const shilan = await company.hire();
    await scheduleToday(company, shilan, '08:00', '16:00');
    const phone = await company.open(shilan);
    await phone.see('08:00–16:00');
    await phone.set({ network: 'airplane' });
    await takePunchPhoto(phone, 'in');
    await phone.see('Clocked in', 'Pending verification');

    await company.setTime('09:30');
    await phone.restart();
    await phone.see(
      'On shift',
      '1 h 30 m',
      'Pending verification',
      '08:00–16:00',
      'Last updated at 08:00',
    );
    await phone.tap(/[1-9] to sync/);
    await phone.see('Waiting to sync', '7 Mar, 08:00', phone.t('sync.offline'));
    await phone.expectAccessible();
    expect(await storedPunches(company)).toEqual([]);

    await phone.set({ network: 'online' });
    await phone.see('Everything is synced');
    await phone.seeNo('Pending verification');
    expect(await storedPunches(company)).toEqual([
      { kind: 'in', face_status: 'matched', created_offline: true },
    ]);
  },
);

journey(
  'a punch resent twice after time-outs is stored once',
  async ({ company }) => {
    const phone = await company.open(await company.hire());
    const arrivals = [];
    await phone.page.route('**/sync/punches', async route => {
      // The first two calls reach the server, and their replies are lost.
      const response = route.fetch();
      if (arrivals.push(response) > 2) {
        await route.fulfill({ response: await response });
      }
    });
    await punch(phone, 'in');
    await expect
      .poll(async () => {
        await company.advance(MINUTE / 3);
        return arrivals.length;
      })
      .toBeGreaterThan(2);
    await phone.tap('to sync');
    await phone.see('Everything is synced');
    await Promise.all(arrivals);
    expect(await storedPunches(company)).toHaveLength(1);
  },
);

journey(
  'an offline clock-in with another face ends the shift, and says why',
  async ({ company }) => {
    const phone = await company.open(await company.hire({ portrait: 1 }), {
      camera: { portrait: 2 },
    });
    await phone.see('Off shift');
    await phone.set({ network: 'airplane' });
    await punch(phone, 'in');
    await company.setTime('09:00');
    await phone.see('On shift', '1 h 00 m');

    await phone.set({ network: 'online' });
    await phone.see(
      'Off shift',
      'Your clock-in at 08:00 doesn’t count',
      'The photo didn’t match your face.',
      'Not counted',
    );
    await phone.seeNo('1 h 00 m');
    await phone.control('Notifications, 1 unread').waitFor();
  },
);

journey(
  'clocking works without background location, and Today offers to put it right',
  async ({ company }) => {
    const phone = await company.open(await company.hire(), {
      permissions: { backgroundLocation: 'blocked' },
    });
    await punch(phone, 'in');
    await phone.see(
      'On shift',
      'Live sharing off – location permission needed',
    );
    await phone.tap('Allow location');
    await phone.page.locator('#system dialog').waitFor();
    await phone.permit({ backgroundLocation: 'granted' });
    await phone.closeCover();
    await phone.see('Sharing your location');
  },
);

journey(
  'a second phone shares location only when told to',
  async ({ company }) => {
    const shilan = await company.hire();
    await company.punch(shilan, 'in');
    const phone = await company.open(shilan);
    await phone.see('not started on this phone');
    expect(await phone.system()).toMatchObject({ watchingPosition: false });
    await phone.tap('Share from this phone');
    await phone.see('Sharing your location');
    await expect.poll(phone.system).toMatchObject({ watchingPosition: true });
  },
);
