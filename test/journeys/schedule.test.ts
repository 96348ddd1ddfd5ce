import { schedule, seeOnDay } from './record-steps';
import { journey } from './support/journey';

journey(
  'pages weeks both ways across New Year, with split and night shifts',
  async ({ company }) => {
    await company.setTime('09:00', '2027-12-22');
    const shilan = await company.hire();
    await schedule(
      company,
      shilan,
      ['2027-12-22', '08:00', '12:00'],
      ['2027-12-22', '13:00', '17:00'],
      ['2027-12-31', '22:00', '06:00'],
    );
    const phone = await company.open(shilan, { locale: 'en-GB' });

    await phone.tap('Schedule');
    await phone.see('20–26 Dec');
    await seeOnDay(
      phone,
      '2027-12-22',
      'Today',
      '08:00–12:00, 13:00–17:00',
      'Head office',
      '8 h',
    );
    await seeOnDay(phone, '2027-12-23', 'Day off');
    await phone.tap('Next week');
    await phone.see('27 Dec 2027 – 2 Jan 2028');
    await seeOnDay(
      phone,
      '2027-12-31',
      '22:00–06:00',
      'Ends the next day',
      '8 h',
    );
    await phone.tap('Next week');
    await phone.see('3–9 Jan 2028', 'No shifts in this week');
    await phone.tap('This week');
    await phone.tap('Previous week');
    await phone.see('13–19 Dec');
  },
);

journey(
  'starts the week on the day that the phone’s region does',
  async ({ company }) => {
    const shilan = await company.hire();
    for (const [locale, week] of [
      ['en-IQ', '6–12 Mar'],
      ['en-US', '7–13 Mar'],
    ]) {
      const phone = await company.open(shilan, { locale });
      await phone.tap('Schedule');
      await phone.see(week);
    }
  },
);
