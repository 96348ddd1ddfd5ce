import type { ParseKeys } from 'i18next';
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

export const goOffline: Step = phone => phone.set({ network: 'airplane' });
