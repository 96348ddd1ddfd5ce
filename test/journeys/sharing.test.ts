import { LANGUAGES } from '@lerem/core/api/fields';
import { dayCard, hirePair, sendPoints, work } from './record-steps';
import { journey } from './support/journey';

journey.for(LANGUAGES)(
  'shows when location was shared and with whom, with the break empty, in %s',
  async (language, { company }) => {
    const { shilan } = await hirePair(company);
    await work(company, shilan, {
      '08:00': 'in',
      '09:00': 'break_start',
      '09:15': 'break_end',
      '11:00': 'out',
    });
    await sendPoints(company, shilan, '08:00', '10:00');
    const phone = await company.open(shilan, { language });
    const { t, format } = phone;

    await phone.tap(t('tabs.History'));
    await dayCard(phone, company.today()).click();
    await phone.tap(t('settings.managerSaw'));
    const withDara = t('sharing.with', { name: 'Dara Karim' });
    await phone.see(
      format.range('08:00', '08:59') + withDara,
      format.range('09:00', '09:15') + t('sharing.stretch.break'),
      format.range('09:15', '10:00') + withDara,
      format.range('10:00', '11:00') + t('sharing.stretch.silent'),
    );
    await phone.expectAccessible();
    await phone.tap(t('sharing.previous'));
    await phone.see(t('sharing.empty'));
  },
);
