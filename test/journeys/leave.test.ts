import { LANGUAGES } from '@lerem/core/api/fields';
import { listLeave } from '@lerem/core/api/leave';
import { MINUTE } from '@lerem/core/time/units';
import { expect } from 'vitest';
import { hireTeam } from '../support/self-service';
import { journey } from './support/journey';
import type { Phone } from './support/phone';

async function pickDates(phone: Phone, start: string, end?: string) {
  await phone.tap(phone.t('leave.startDate'));
  await phone.pick(start);
  if (end) {
    await phone.tap(phone.t('leave.endDate'));
    await phone.pick(end);
  }
}

async function openForm(phone: Phone) {
  await phone.tap(phone.t('tabs.Leave'));
  await phone.tap(phone.t('leave.new'));
}

journey(
  'blocks four working days on a balance of three',
  async ({ company }) => {
    const { me } = await hireTeam(company, { entitledDays: 3 });
    const phone = await company.open(me);
    await openForm(phone);
    await pickDates(phone, '2027-03-14', '2027-03-17');

    await phone.see(
      'Insufficient balance',
      '4 days',
      'Over your 2027 balance by',
    );
    await phone.tap('Send request');
    await expect.poll(() => phone.text('Insufficient balance').count()).toBe(2);
    expect((await me.call(listLeave)).requests).toEqual([]);
    await phone.expectAccessible();

    await pickDates(phone, '2027-03-15');
    await phone.see('Would remain in 2027', '0 days');
    await phone.tap('Send request');
    await phone.see('Annual, 3 days', '15–17 Mar', '3 of them pending');
  },
);

journey.for(LANGUAGES)(
  'counts working days, sends leave and cancels it in %s',
  async (language, { company }) => {
    const shiftDates = ['2027-03-18', '2027-03-22', '2027-03-23'];
    const { me, schedule } = await hireTeam(company, {
      shiftDates,
      entitledDays: 7.5,
    });
    await schedule(['2027-03-22'], '13:00', '17:00');
    const phone = await company.open(me, { language });
    const { t, format } = phone;
    await openForm(phone);
    await pickDates(phone, '2027-03-18', '2027-03-23');
    await phone.see(format.days(3), '4.5');
    await phone.type(t('leave.reasonOptional'), 'نەورۆز');
    await phone.tap(t('requestForm.send'));

    await phone.see(t('leave.mine'), /^\W?7\.5\W?$/);
    await phone.expectAccessible();
    expect((await me.call(listLeave)).requests).toMatchObject([
      {
        startDate: '2027-03-18',
        endDate: '2027-03-23',
        days: 3,
        reason: 'نەورۆز',
      },
    ]);

    await phone.tap(t('requestStatus.pending'));
    await phone.see(t('timeline.pending', { name: 'Dara Karim' }));
    await phone.tap(t('cancelRequest.action'));
    await phone.tap(t('cancelRequest.confirm'));
    await phone.seeNo(t('timeline.pending', { name: 'Dara Karim' }));
    await phone.tap(t('common.back'));
    await phone.see(t('requestStatus.cancelled'), t('leave.nonePending'));
  },
);

journey(
  'says what is wrong with the dates as they are picked',
  async ({ company }) => {
    const { me, ask } = await hireTeam(company);
    await ask('2027-03-16');
    const phone = await company.open(me);
    await openForm(phone);
    await phone.tap('Send request');
    await phone.see('Fill this in');

    await pickDates(phone, '2027-03-12');
    await phone.tap('Half day');
    await phone.see(phone.t('errors.no_working_day'));
    await pickDates(phone, '2027-03-15', '2027-03-14');
    await phone.see('The end date is before');
    await pickDates(phone, '2027-03-15', '2027-03-16');
    await phone.see('A half day must start and end');
    await phone.tap('Half day');
    await phone.see('These dates overlap');
    await pickDates(phone, '2027-06-01');
    await phone.see('Your schedule doesn’t reach that far', '19 days');
  },
);

journey(
  'shows balances and requests offline, and keeps a form until it can be sent',
  async ({ company }) => {
    const { me, ask } = await hireTeam(company);
    await ask('2027-03-16', '2027-03-16', { reason: 'Dentist' });
    const phone = await company.open(me);
    await phone.tap('Leave');
    await phone.see('Annual, 1 day');
    await phone.set({ network: 'airplane' });
    await company.setTime('09:30');
    await phone.restart();

    await phone.tap('Leave');
    await phone.see('left of 20', 'Last updated at 08:00');
    await phone.tap('Annual, 1 day');
    await phone.see('Dentist');
    await phone.tap('Back');

    await phone.tap('New leave');
    await phone.see('Sending it needs a connection');
    await pickDates(phone, '2027-03-17', '2027-03-18');
    await phone.tap('Send request');
    await phone.see('Try again when you’re online');
    await phone.set({ network: 'online' });
    await phone.see('17 days');
    await phone.tap('Send request');
    await phone.see('Annual, 2 days');
  },
);

journey(
  'makes one request when leave is sent again after a time-out',
  async ({ company }) => {
    const { me } = await hireTeam(company, { entitledDays: 1 });
    const stored = async () => (await me.call(listLeave)).requests;
    const phone = await company.open(me);
    await openForm(phone);
    await pickDates(phone, '2027-03-14');
    await phone.see('Would remain');
    await phone.set({ network: 'replies_lost' });
    await phone.tap('Send request');
    await expect.poll(stored).toHaveLength(1);
    await phone.set({ network: 'online' });
    await company.advance(MINUTE);

    await phone.see('The server took too long');
    await phone.tap('Send request');
    await phone.see('Annual, 1 day');
    expect(await stored()).toHaveLength(1);
  },
);
