import { expect } from 'vitest';
import { LANGUAGES } from '@lerem/core/api/fields';
import { decideRequest, listRequests } from '@lerem/core/api/requests';
import { HOUR } from '@lerem/core/time/units';
import { near } from '../../dev/company/places';
import { deciding } from '../support/self-service';
import { punch, scheduleToday, takePunchPhoto } from './punch-steps';
import { journey } from './support/journey';

journey.for(LANGUAGES)(
  'a clock-out forgotten at home and offline stops tracking, and earns once approved (%s)',
  async (language, { company }) => {
    const dara = await company.hire({ isManager: true, enrolled: false });
    const shilan = await company.hire({ managerId: dara.id });
    const phone = await company.open(shilan, { language });
    const { t, format } = phone;
    await punch(phone, 'in');
    await phone.set({
      position: near(company.site, 5000),
      network: 'airplane',
    });
    await company.setTime('20:00');
    await phone.tap(t('punchKind.out'));
    await phone.see(t('refusal.outside_site.title'));
    await phone.tap(t('forgotten.open'));

    await phone.tap(`${t('forgotten.time')}:`);
    await phone.pick('21:00');
    await phone.see(t('forgotten.faults.in_future'));
    await phone.tap(`${t('forgotten.time')}:`);
    await phone.pick('16:30');
    await phone.expectAccessible();
    await phone.tap(t('forgotten.send'));
    await phone.see(t('shiftState.off'), t('today.segment.awaiting_approval'));
    await phone.seeNo(format.duration(510));
    await expect.poll(phone.system).toMatchObject({ watchingPosition: false });

    await phone.set({ network: 'online' });
    await phone.see(t('sync.badge', { number: '0' }));
    const { requests } = await shilan.call(listRequests);
    await dara.call(decideRequest, deciding(requests[0], 'approved'));
    await phone.see(format.duration(510));
  },
);

journey(
  'someone who pocketed the confirmation and returns for a second shift is asked when they left the first',
  async ({ company }) => {
    const shilan = await company.hire();
    await scheduleToday(company, shilan, '08:00', '12:00');
    await scheduleToday(company, shilan, '16:00', '20:00');
    const phone = await company.open(shilan);
    await takePunchPhoto(phone, 'in');
    await phone.see('Clocked in');
    await phone.set({ foreground: false });
    await company.setTime('15:58');
    await phone.set({ foreground: true });

    await phone.see('Your shift ended at 12:00.');
    await phone.tap('Out');
    await phone.tap('Send for approval');
    await phone.see('Out at 12:00', 'Awaiting approval');
  },
);

journey(
  'past 16 hours the punch button first asks when, and suggests the shift’s end',
  async ({ company }) => {
    const shilan = await company.hire();
    await scheduleToday(company, shilan, '08:00', '16:00');
    const phone = await company.open(shilan);
    await punch(phone, 'in');
    await phone.see('I forgot to clock out');
    await company.advance(24 * HOUR);
    await phone.tap('You clocked in at 08:00, more than 16 hours ago.');

    await phone.see('In at 08:00 yesterday', phone.t('forgotten.noticeBody'));
    await phone.tap('Out');
    await phone.see('When did you leave?', 'I’m only leaving now');
    await phone.type('Note', 'My battery died');
    await phone.tap('Send for approval');
    await phone.see('Off shift', '0 to sync');
    expect((await shilan.call(listRequests)).requests).toMatchObject([
      {
        type: 'attendance_correction',
        details: 'My battery died',
        correction: {
          add: [{ kind: 'out', time: '2027-03-07T13:00:00.000Z' }],
        },
      },
    ]);
  },
);

journey('a typed note is not lost to a stray tap', async ({ company }) => {
  const phone = await company.open(await company.hire());
  await punch(phone, 'in');
  await phone.tap('I forgot to clock out');
  await phone.tap('Close');
  await phone.seeNo('When did you leave?');

  await phone.tap('I forgot to clock out');
  await phone.type('Note', 'My battery died');
  await phone.tap('Close');
  await phone.tap('Keep editing');
  expect(await phone.field('Note').inputValue()).toBe('My battery died');
  await phone.tap('Close');
  await phone.tap('Discard');
  await phone.seeNo('When did you leave?');
  await phone.see('On shift');
});
