import type { LocalNotice } from '../../src/types/device';
import { storedValue } from './stored-value';
import { NEW_PHONE, phoneKey } from './surroundings';

/** What the phone's operating system holds for the app, across restarts. */
export interface SystemState {
  rightToLeft: boolean;
  keychain: string | null;
  scheduled: { notice: LocalNotice; at: number }[];
  /** Oldest first. */
  shown: LocalNotice[];
  /** The notice of the service that keeps the app alive, while it runs. */
  keepAlive: { title: string; body: string } | null;
  watchingPosition: boolean;
  /** What the system shows over the app. */
  cover: Cover | null;
}

export type Cover =
  | { kind: 'pdf'; title: string; url: string }
  | { kind: 'share'; name: string; mimeType: string; text: string }
  | { kind: 'settings'; page: string };

const name = new URLSearchParams(location.search).get('name') ?? 'phone';

export const keyOf = (key: string) => phoneKey(name, key);

export const surroundings = storedValue(keyOf('surroundings'), NEW_PHONE);

const ENDS_WITH_THE_APP = {
  keepAlive: null,
  watchingPosition: false,
  cover: null,
};

export const system = storedValue<SystemState>(keyOf('system'), {
  rightToLeft: false,
  keychain: null,
  scheduled: [],
  shown: [],
  ...ENDS_WITH_THE_APP,
});
system.update(ENDS_WITH_THE_APP);

declare global {
  /** How a journey reaches the phone. */
  var phone: { surroundings: typeof surroundings; system: typeof system };
}
globalThis.phone = { surroundings, system };
