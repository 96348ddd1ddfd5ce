import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import type { CDPSession, Page } from 'playwright-core';
import type { Language } from '@lerem/core/api/fields';
import type { Surroundings } from '../../../dev/browser/surroundings';
import type { SystemState } from '../../../dev/browser/this-phone';
import { TIMEZONE } from '../../../dev/company/places';
import { createFormat } from '../../../src/i18n/format';
import { i18n } from '../../../src/i18n/i18n';
import { collectComplaints } from './complaints';
import { locators, type Words } from './locators';

export const SCREENSHOTS = fileURLToPath(
  new URL('../../../screenshots', import.meta.url),
);

/** Handed in, since screenshots and benchmarks drive phones with no test runner. */
export type AssertEqual = (actual: unknown, expected: unknown) => void;

export function drivePhone(
  page: Page,
  devTools: CDPSession,
  language: Language,
  assertEqual: AssertEqual,
) {
  const { control, text, field } = locators(page);
  const system = (): Promise<SystemState> =>
    page.evaluate(() => phone.system.get());
  const set = (change: Partial<Surroundings>) =>
    page.evaluate(fields => phone.surroundings.update(fields), change);

  /** Prefers a control in the top sheet, and then one with exactly that name. */
  async function tap(name: Words): Promise<void> {
    await control(name).first().waitFor();
    const inSheet = page.locator('[aria-modal=true] *');
    const choices = [control(name, true), control(name)];
    for (const choice of [...choices.map(c => c.and(inSheet)), ...choices]) {
      // The element itself, since its name may change as a count loads.
      const [element] = await choice.first().elementHandles();
      if (element) {
        return element
          .click()
          .catch((error: Error) =>
            error.message.includes('not attached')
              ? tap(name)
              : Promise.reject(error),
          );
      }
    }
    return tap(name);
  }

  async function closeCover() {
    await page.locator('#system dialog').waitFor();
    const { cover } = await system();
    await page.locator('#system dialog button').click();
    return cover!;
  }

  return {
    page,
    complaints: collectComplaints(page),
    t: i18n.getFixedT(language),
    format: createFormat(language, TIMEZONE),
    control,
    text,
    field,
    system,
    set,
    /** Closes the system's viewer, share sheet or settings, and gives what it held. */
    closeCover,

    async permit(change: Partial<Surroundings['permissions']>) {
      const { permissions } = await page.evaluate(() =>
        phone.surroundings.get(),
      );
      await set({ permissions: { ...permissions, ...change } });
    },

    tap,

    type: (label: Words, value: string) => field(label).fill(value),

    /** Answers the open date or time picker. */
    async pick(value: string) {
      const picker = page.getByTestId('system-picker');
      await picker.locator('input').fill(value);
      await picker.locator('[type=submit]').click();
    },

    async see(...all: Words[]) {
      for (const words of all) {
        assertEqual(
          await text(words).first().waitFor().catch(String),
          undefined,
        );
      }
    },

    async seeNo(words: Words) {
      const gone = text(words).first().waitFor({ state: 'hidden' });
      assertEqual(await gone.catch(String), undefined);
    },

    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
        );
      assertEqual(serious, []);
    },

    /** Closes the PDF viewer, and gives the file that it showed. */
    async readOpenedPdf(): Promise<Buffer> {
      const cover = await closeCover();
      if (cover.kind !== 'pdf') {
        throw new Error(`The phone shows ${cover.kind}, not a PDF`);
      }
      const bytes = await page.evaluate(
        async url => [
          ...new Uint8Array(await (await fetch(url)).arrayBuffer()),
        ],
        cover.url,
      );
      return Buffer.from(bytes);
    },

    /** Gives the phone a passkey store that approves every prompt. */
    async addAuthenticator() {
      await devTools.send('WebAuthn.enable');
      await devTools.send('WebAuthn.addVirtualAuthenticator', {
        options: {
          protocol: 'ctap2',
          transport: 'internal',
          hasResidentKey: true,
          hasUserVerification: true,
          isUserVerified: true,
        },
      });
    },

    /** Saves a picture under screenshots/, and gives its path. */
    async screenshot(name: string): Promise<string> {
      const path = `${SCREENSHOTS}/${name}.png`;
      await page.screenshot({ path, animations: 'disabled' });
      return path;
    },

    /** Kills the app and opens it again. */
    async restart() {
      await page.goto('/phone.html');
      await page.locator('#splash').waitFor({ state: 'detached' });
    },

    close: () => page.context().close(),
  };
}

export type Phone = ReturnType<typeof drivePhone>;
