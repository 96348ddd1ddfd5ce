import { punch } from './punch-steps';
import { hirePair } from './record-steps';
import { journey } from './support/journey';

journey(
  'goes on with the shift after asking to correct a clock-in that was rejected offline',
  async ({ company }) => {
    const { dara, shilan } = await hirePair(company);
    const phone = await company.open(shilan);
    const { t } = phone;
    await phone.see(t('shiftState.off'));

    await phone.set({
      network: 'airplane',
      camera: { portrait: dara.portrait },
    });
    await punch(phone, 'in');
    await phone.set({ camera: { portrait: shilan.portrait } });
    await company.setTime('10:00');
    await punch(phone, 'break_start');
    await company.setTime('10:15');
    await punch(phone, 'break_end');
    await phone.permit({ notifications: 'blocked' });
    await phone.set({ network: 'online' });

    await phone.control(t('sync.badgeFailed', { number: '1' })).waitFor();
    await phone.tap(t('today.correct'));
    await phone.tap(t('forgotten.send'));

    await phone.control(t('sync.badge', { number: '0' })).waitFor();
    await phone.control(t('punchKind.out')).waitFor();
    await phone.see(t('today.segment.awaiting_approval'));
    await phone.seeNo(t('today.correct'));
  },
);
