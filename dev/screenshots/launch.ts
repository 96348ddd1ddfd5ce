import type { Company } from '../../test/journeys/support/company';
import type { PhoneOptions } from '../../test/journeys/support/open-phone';
import { settler } from './settle';
import type { Shot } from './shots';
import { holderOf } from './views/view';

/** Launches a phone for a shot. `walk` then takes it there, resting after each step. */
export async function launchFor(
  company: Company,
  shot: Shot,
  options: PhoneOptions,
) {
  const { calls, answer } = shot;
  let settle = async () => {};
  const phone = await company.open(await holderOf(shot, company), {
    // However long the run takes, every picture shows the same minute.
    clock: { time: company.clock.now(), setAt: Date.now(), rate: 0.01 },
    ...options,
    ...shot.phone,
    async beforeLaunch(page) {
      settle = settler(page, answer && calls);
      if (calls && answer) {
        await page.route(calls, route => answer(route, company.clock.now()));
      }
      await options.beforeLaunch?.(page);
    },
  });

  async function walk() {
    await settle();
    for (const step of shot.steps) {
      await step(phone, company);
      await settle();
    }
  }
  return { phone, walk, settle };
}
