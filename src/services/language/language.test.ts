import { getMe } from '@lerem/core/api/me';
import { expect, it } from 'vitest';
import { employeeWithPhone, openPhone } from '../../../test/fakes/test-phone';
import { describeOn } from '../../../test/support/contract';
import { i18n } from '../../i18n/i18n';
import { preferred } from '../../redux/preferences';

const ARABIC = { languageCode: 'ar', countryCode: 'IQ', isRTL: true };

describeOn('memory', 'the language', world => {
  it('is English, on a dark theme, on a phone set to none of the three', async () => {
    const { app, handset } = await openPhone(world, {
      prepare: phone =>
        (phone.locales = [
          { languageCode: 'tr', countryCode: 'TR', isRTL: false },
        ]),
    });
    expect([
      i18n.language,
      app.store.getState().preferences.theme,
      handset.restarts,
    ]).toEqual(['en', 'dark', 0]);
  });

  it.each([
    { languageCode: 'ckb' },
    { languageCode: 'ku', scriptCode: 'Arab' },
  ])(
    'is Sorani, mirrored, on the first launch of a $languageCode phone',
    async locale => {
      const phone = await openPhone(world, {
        prepare: handset => (handset.locales = [{ ...ARABIC, ...locale }]),
      });
      expect(phone.handset.restarts).toBe(1);
      await phone.relaunch();
      expect([
        i18n.language,
        phone.app.device.locale.isRightToLeft(),
        phone.handset.restarts,
      ]).toEqual(['ckb', true, 1]);
    },
  );

  it('turns left to right in one reload when English is chosen on an Arabic phone', async () => {
    const phone = await openPhone(world, {
      prepare: handset =>
        Object.assign(handset, { locales: [ARABIC], rightToLeft: true }),
    });
    phone.app.store.dispatch(preferred({ language: 'en' }));
    await phone.settle();
    await phone.relaunch();
    expect([
      i18n.language,
      phone.handset.rightToLeft,
      phone.handset.restarts,
    ]).toEqual(['en', false, 1]);
  });

  it('never loops on a phone that will not change direction', async () => {
    const phone = await openPhone(world, {
      prepare: handset => (handset.locales = [ARABIC]),
      alter: device => ({
        ...device,
        locale: { ...device.locale, isRightToLeft: () => false },
      }),
    });
    await phone.relaunch();
    await phone.relaunch();
    expect(phone.handset.restarts).toBe(1);
  });

  it('reaches the profile after being chosen offline, and only once', async () => {
    const { person, phone, network } = await employeeWithPhone(world);
    await phone.setConnected(false);
    network.calls.length = 0;
    phone.app.store.dispatch(preferred({ language: 'ckb' }));
    await phone.settle();
    await phone.relaunch();
    await phone.setConnected(true);
    await phone.reopen();
    expect((await person.call(getMe)).language).toBe('ckb');
    expect(network.callsTo('PATCH /me')).toHaveLength(1);
  });
});
