import { near } from '../../company/places';
import { storedValue, type StoredValue } from '../stored-value';
import { NEW_PHONE, phoneKey, type Surroundings } from '../surroundings';
import type { DemoLogin } from './demo-state';

export interface DemoPhone {
  owner: DemoLogin;
  user: StoredValue<{ id: string }>;
  surroundings: StoredValue<Surroundings>;
}

/** Each person has a phone of their own, so that all can stay signed in. */
export function phoneOf(owner: DemoLogin): DemoPhone {
  const surroundings = storedValue(phoneKey(owner.id, 'surroundings'), {
    ...NEW_PHONE,
    ...atWork(owner),
  });
  // The page in the frame knows only what has been saved.
  surroundings.update({});
  return {
    owner,
    user: storedValue(phoneKey(owner.id, 'user'), { id: owner.id }),
    surroundings,
  };
}

export function atWork({
  portrait,
  sites: [site],
}: DemoLogin): Pick<Surroundings, 'position' | 'camera'> {
  return { position: site ? near(site) : 'no_fix', camera: { portrait } };
}

/** Each start of the fake server brings new people; their old phones would fill the browser's storage. */
export function discardPhonesOfOthers(people: DemoLogin[]) {
  Object.keys(localStorage)
    .filter(key => key.startsWith('phone/'))
    .filter(key => !people.some(({ id }) => key.startsWith(phoneKey(id, ''))))
    .forEach(key => localStorage.removeItem(key));
}

const FIELDS = {
  email: 'input[autocomplete=email]',
  code: 'input[autocomplete=one-time-code]',
};

/** Types into the phone's sign-in form, as a phone's autofill would. */
export function autofill(field: keyof typeof FIELDS, text: string) {
  const screen = document.querySelector('iframe')?.contentDocument;
  const input = screen?.querySelector<HTMLInputElement>(FIELDS[field]);
  if (screen && input) {
    input.focus();
    input.select();
    screen.execCommand('insertText', false, text);
  }
}
