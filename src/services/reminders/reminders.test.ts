import { HOUR } from '@lerem/core/time/units';
import { timeInZone } from '@lerem/core/time/zones';
import { expect, it } from 'vitest';
import { hireOnSite, openPhone } from '../../../test/fakes/test-phone';
import { describeOn } from '../../../test/support/contract';
import { preferred } from '../../redux/preferences';

describeOn('memory', 'reminders', world => {
  async function dueAtNine() {
    const person = await hireOnSite(world);
    await world.hr.addShifts([
      {
        employeeId: person.id,
        siteId: person.siteId,
        date: '2027-03-07',
        startTime: '09:00',
        endTime: '17:00',
      },
    ]);
    const phone = await openPhone(world);
    await phone.signIn(person);
    const scheduled = () =>
      Array.from(phone.handset.scheduled.values())
        .filter(({ data }) => data.reminder)
        .map(({ at, title }) => `${timeInZone(at, person.timezone)} ${title}`);
    return { phone, scheduled };
  }

  it('follow the punches', async () => {
    const { phone, scheduled } = await dueAtNine();
    expect(scheduled()).toEqual(['08:45 Your shift starts soon']);
    await phone.setConnected(false);
    await phone.punch('in');
    expect(scheduled()).toEqual([
      '17:15 Your shift has ended',
      '00:00 Did you forget to clock out?',
    ]);
    await phone.punch('out');
    expect(scheduled()).toEqual(['08:45 Your shift starts soon']);
  });

  it('do not come again when the app is opened a day into an open segment', async () => {
    const { phone, scheduled } = await dueAtNine();
    await phone.punch('in');
    await phone.relaunch(24 * HOUR);
    expect([scheduled(), phone.handset.shown]).toEqual([[], []]);
    expect(phone.account().ledger.today.get()?.days).toMatchObject([
      { date: '2027-03-07', segments: [{ status: 'open' }] },
      { date: '2027-03-08', segments: [] },
    ]);
  });

  it('can be switched off, but for the 16-hour one, which follows the language', async () => {
    const { phone, scheduled } = await dueAtNine();
    await phone.punch('in');
    phone.app.store.dispatch(preferred({ reminders: false, language: 'ar' }));
    await phone.settle();
    expect(scheduled()).toEqual(['00:00 هل نسيت بصمة الخروج؟']);
  });
});
