import { LANGUAGES } from '@lerem/core/api/fields';
import { decideLeave } from '@lerem/core/api/leave';
import Papa from 'papaparse';
import { expect } from 'vitest';
import { ANNUAL, deciding, hireTeam } from '../support/self-service';
import { punch } from './punch-steps';
import { dayCard, schedule, seeOnDay, work } from './record-steps';
import { journey } from './support/journey';

const SUNDAY = '2027-03-07';
const EID = { en: 'Eid al-Fitr', ar: 'عيد الفطر', ckb: 'جەژنی ڕەمەزان' };

journey(
  'lists a split day’s two segments and a total of 7 h 45 m, offline too',
  async ({ company }) => {
    const shilan = await company.hire();
    await schedule(
      company,
      shilan,
      [SUNDAY, '08:00', '12:00'],
      [SUNDAY, '13:00', '17:00'],
    );
    await work(company, shilan, {
      '08:00': 'in',
      '12:00': 'out',
      '13:00': 'in',
      '14:30': 'break_start',
      '14:45': 'break_end',
      '17:00': 'out',
    });
    const phone = await company.open(shilan);

    await phone.tap('History');
    await seeOnDay(
      phone,
      SUNDAY,
      '08:00–12:00, 13:00–17:00',
      '15 m break',
      '7 h 45 m',
    );
    await phone.see('of 8 h scheduled so far');
    await phone.expectAccessible();
    await dayCard(phone, SUNDAY).click();
    await phone.see('4 h 00 m', '3 h 45 m', 'Break 14:30–14:45');
    expect([
      await phone.text('Face matched').count(),
      await phone.text('Synced').count(),
    ]).toEqual([6, 6]);
    await phone.expectAccessible();

    await phone.tap('Back');
    await phone.tap('Previous month');
    await phone.see('February 2027', 'No punches in this month');
    await phone.tap('February 2027');
    await phone.tap('March 2027');
    await seeOnDay(phone, SUNDAY, '7 h 45 m');

    await phone.set({ network: 'airplane' });
    await company.setTime('19:00');
    await phone.restart();
    await phone.tap('History');
    await seeOnDay(phone, SUNDAY, '7 h 45 m');
    await phone.see('You’re offline', 'Last updated at 17:00');
  },
);

journey(
  'keeps a photo rejected after an offline sync on record, and out of the total',
  async ({ company }) => {
    const phone = await company.open(await company.hire({ portrait: 1 }));
    await phone.tap('History');
    await phone.see('No punches in this month');
    await phone.tap('Today');
    await phone.see('Off shift');
    await phone.set({ network: 'airplane', camera: { portrait: 2 } });
    await punch(phone, 'in');
    await company.setTime('10:00');
    await phone.set({ camera: { portrait: 1 } });
    await punch(phone, 'out');
    await phone.tap('History');
    await seeOnDay(phone, SUNDAY, '08:00–10:00', 'Waiting to sync', '2 h 00 m');
    await dayCard(phone, SUNDAY).click();
    await phone.see(
      'Pending verification',
      'Queued on this phone',
      'Made offline',
    );
    await phone.tap('Back');

    await company.setTime('11:30');
    await phone.set({ network: 'online' });
    await seeOnDay(phone, SUNDAY, 'Face not matched at 08:00', '0 h 00 m');
    await phone.tap('Your clock-in was rejected');
    await phone.see(
      'Not counted',
      'Made offline, synced 7 Mar, 11:30',
      'Correct this punch',
    );
  },
);

journey.for(LANGUAGES)(
  'shows holidays, leave and a missed shift in History and Schedule, in %s',
  async (language, { company }) => {
    const { me, manager, ask } = await hireTeam(company, {
      shiftDates: ['08', '09', '10'].map(day => `2027-03-${day}`),
    });
    await company.hr.addHoliday('2027-03-10', EID);
    await manager.call(
      decideLeave,
      deciding(await ask('2027-03-09'), 'approved'),
    );
    await company.setTime('09:00', '2027-03-11');
    const phone = await company.open(me, { language });
    const { t, format } = phone;

    await phone.tap(t('tabs.History'));
    await seeOnDay(
      phone,
      '2027-03-08',
      t('history.note.missed', { time: '08:00' }),
    );
    await phone.see(
      t('history.ofScheduled', { duration: format.shortDuration(240) }),
    );
    await seeOnDay(phone, '2027-03-09', ANNUAL[language], t('today.onLeave'));
    await seeOnDay(phone, '2027-03-10', EID[language], t('today.holiday'));

    await phone.tap(t('tabs.Schedule'));
    await phone.see(
      t('schedule.total'),
      ANNUAL[language],
      EID[language],
      format.range('08:00', '12:00'),
    );
    await phone.expectAccessible();
  },
);

journey.for(LANGUAGES)(
  'shares the month as a CSV file, in %s',
  async (language, { company }) => {
    const shilan = await company.hire({ name: '=شیلان عەزیز' });
    await work(company, shilan, { '08:00': 'in', '12:30': 'out' });
    const phone = await company.open(shilan, { language });
    await phone.tap(phone.t('tabs.History'));
    await phone.tap(phone.t('history.share'));

    const file = await phone.closeCover();
    expect(file).toMatchObject({
      kind: 'share',
      name: 'lerem-2027-03.csv',
      mimeType: 'text/csv',
    });
    expect(Papa.parse(file.text, { header: true }).data).toMatchObject([
      {
        [phone.t('history.columns.employee')]: "'=شیلان عەزیز",
        [phone.t('history.columns.date')]: SUNDAY,
        [phone.t('history.columns.minutes')]: '270',
      },
    ]);
  },
);
