import type { ParseKeys } from 'i18next';
import type { Route } from 'playwright-core';
import { SERVER_TIME_HEADER } from '@lerem/core/api/endpoint';
import type { Company, Employee } from '../../../test/journeys/support/company';
import type { PhoneOptions } from '../../../test/journeys/support/open-phone';
import type { Phone } from '../../../test/journeys/support/phone';
import { LOGINS } from '../../company/people';

type Holder = Pick<Employee, 'email' | 'portrait'>;

export type Step = (phone: Phone, company: Company) => Promise<unknown>;

/** A screen or sheet, and how to get to it from launch. */
export interface View {
  name: string;
  /** Shilan by default. A view that changes anything hires someone of its own. */
  holder?: Holder | ((company: Company) => Promise<Holder>);
  phone?: PhoneOptions;
  steps: Step[];
  /** The calls that fill it. With these it is also shown loading, failed and offline. */
  calls?: RegExp;
  /** It is also shown to someone who has no data. */
  canBeEmpty?: boolean;
  /** What its staged fault prints in the console. */
  logs?: RegExp;
}

export function holderOf({ holder = LOGINS.shilan }: View, company: Company) {
  return typeof holder === 'function' ? holder(company) : holder;
}

/** Taps the control that a string names, up to the string's first blank to fill in. */
export const tap =
  (key: ParseKeys): Step =>
  phone =>
    phone.tap(String(phone.t(key)).split('{{')[0]!.trim());

/** Taps the control that holds words of the company's own. */
export const tapWords =
  (words: string): Step =>
  phone =>
    phone.tap(words);

export const see =
  (key: ParseKeys): Step =>
  phone =>
    phone.see(String(phone.t(key)));

/** Runs a script in the page, to stage what no setting can. */
export const run =
  (script: string): Step =>
  ({ page }) =>
    page.evaluate(`(() => { ${script} })()`);

/** From now on, answers these calls in the server's place. */
export const refuse =
  (calls: RegExp, status: number, code: string): Step =>
  ({ page }, { clock }) =>
    page.route(calls, route => failWith(status, code)(route, clock.now()));

export const failWith =
  (status: number, code: string) => (route: Route, now: number) =>
    route.fulfill({
      status,
      headers: { [SERVER_TIME_HEADER]: String(now) },
      json: { code, message: 'A staged fault.' },
    });

/** Timers of seconds no longer fire, so the next toast stays for its pictures. */
export const holdToasts = run(`
  const start = setTimeout;
  window.setTimeout = (task, ms) => (ms >= 2000 ? 0 : start(task, ms));
`);

export const CLOCK_IN = [tap('punchKind.in'), tap('camera.takePhoto')];

export const goOffline: Step = phone => phone.set({ network: 'airplane' });
