import type { Browser } from 'playwright-core';
import { expect, inject, test } from 'vitest';
import { launchBrowser } from './browser';
import { startCompany, type Company } from './company';
import type { Phone } from './phone';

/** A test with a company of its own. Any complaint in a phone's console fails it. */
export const journey = test.extend<{ browser: Browser; company: Company }>({
  browser: [
    async ({}, provide) => {
      const browser = await launchBrowser();
      await provide(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],

  company: async ({ browser, task }, provide) => {
    const company = await startCompany({
      browser,
      appFolder: inject('appFolder'),
      assertEqual: (actual, expected) => expect(actual).toEqual(expected),
    });
    await provide(company);
    if (task.result?.state === 'fail') {
      await Promise.allSettled(
        company.phones.map((phone, index) =>
          describeScreen(phone, `${task.name} ${index + 1}`),
        ),
      );
    }
    const complaints = company.phones.flatMap(phone => phone.complaints);
    await company.close();
    expect(complaints).toEqual([]);
  },
});

async function describeScreen(phone: Phone, name: string) {
  const picture = await phone.screenshot(`failed/${name.replace(/\W+/g, '-')}`);
  console.info(picture, '\n', await phone.page.locator('body').ariaSnapshot());
}
