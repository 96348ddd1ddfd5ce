import type { Locator } from 'playwright-core';
import { expect } from 'vitest';
import { LANGUAGES } from '@lerem/core/api/fields';
import { getMe } from '@lerem/core/api/me';
import { SITES } from '../../dev/company/places';
import { i18n } from '../../src/i18n/i18n';
import { punch, scheduleToday } from './punch-steps';
import { journey } from './support/journey';
import type { Phone } from './support/phone';

async function isMirrored({ page }: Phone): Promise<boolean> {
  const tabs = page.getByRole('tab');
  return (
    (await tabs.first().boundingBox()).x > (await tabs.last().boundingBox()).x
  );
}

/** The given parts of a text, in the order that they are drawn from the left. */
function fromTheLeft(text: Locator, parts: string[]) {
  return text.evaluate((element, wanted) => {
    function leftOf(part: string) {
      const range = element.ownerDocument.createRange();
      const at = element.textContent.indexOf(part);
      range.setStart(element.firstChild, at);
      range.setEnd(element.firstChild, at + part.length);
      return range.getBoundingClientRect().left;
    }
    return wanted.sort((a, b) => leftOf(a) - leftOf(b));
  }, parts);
}

journey(
  'switching to Kurdish mirrors the layout and translates every label',
  async ({ company }) => {
    const shilan = await company.hire({ name: 'شیلان عەزیز' });
    const phone = await company.open(shilan);
    expect(await isMirrored(phone)).toBe(false);
    await phone.tap('Settings');
    await phone.tap('Language');
    await phone.expectAccessible();
    await phone.tap('کوردی');

    await phone.see(i18n.t('shiftState.off', { lng: 'ckb' }));
    expect(await isMirrored(phone)).toBe(true);
    expect(await phone.page.locator('#app').innerText()).not.toMatch(
      /[a-z٠-٩۰-۹]/i,
    );
    await expect
      .poll(() => shilan.call(getMe))
      .toMatchObject({ language: 'ckb' });
  },
);

journey(
  'a Sorani phone starts mirrored, and English then takes one reload',
  async ({ company }) => {
    const phone = await company.open(null, { language: 'ckb' });
    const englishIsOnTheLeft = async () =>
      (await phone.control('English').boundingBox()).x <
      (await phone.control('کوردی').boundingBox()).x;
    await phone.see(phone.t('signIn.title'));
    expect(await englishIsOnTheLeft()).toBe(false);

    let loads = 0;
    phone.page.on('load', () => loads++);
    await Promise.all([phone.page.waitForEvent('load'), phone.tap('English')]);
    await phone.see('Welcome');
    expect(await englishIsOnTheLeft()).toBe(true);
    expect(loads).toBe(1);
  },
);

journey(
  'in Arabic a shift starts on the right, and a Latin site name keeps its order',
  async ({ company }) => {
    const gate = await company.hr.addSite({
      ...SITES.office,
      name: 'Gate 4 (B)',
    });
    const omar = await company.hire({ siteIds: [gate] });
    await scheduleToday(company, omar, '22:00', '06:00', gate);
    const phone = await company.open(omar, { language: 'ar' });
    expect(await fromTheLeft(phone.text('22:00'), ['22:00', '06:00'])).toEqual([
      '06:00',
      '22:00',
    ]);
    const name = ['Gate', '4', '(', 'B', ')'];
    expect(await fromTheLeft(phone.text('Gate'), name)).toEqual(name);
  },
);

journey('the light theme lasts across a restart', async ({ company }) => {
  const phone = await company.open(await company.hire());
  await phone.tap('Settings');
  await phone.tap('Dark theme');
  await phone.expectAccessible();
  await phone.restart();
  await phone.tap('Settings');
  expect(await phone.control('Dark theme').isChecked()).toBe(false);
});

journey.for(LANGUAGES)(
  'reminders come before a shift and after it, unless switched off (%s)',
  async (language, { company }) => {
    const shilan = await company.hire();
    await scheduleToday(company, shilan, '09:00', '12:00');
    const phone = await company.open(shilan, { language });
    const { t } = phone;
    const scheduled = async () =>
      JSON.stringify((await phone.system()).scheduled);
    await expect.poll(scheduled).toContain(t('notices.shift_start.title'));

    await phone.tap(t('settings.title'));
    await phone.tap(t('settings.reminders'));
    await expect.poll(scheduled).not.toContain(t('notices.shift_start.title'));
    await phone.tap(t('settings.reminders'));
    await expect.poll(scheduled).toContain(t('notices.shift_start.title'));

    await company.setTime('08:50');
    await phone.tap(t('notices.shift_start.title'));
    await punch(phone, 'in');
    await expect.poll(scheduled).toContain(t('notices.shift_end.title'));
    await company.setTime('12:20');
    await phone.see(t('notices.shift_end.title'));
  },
);
