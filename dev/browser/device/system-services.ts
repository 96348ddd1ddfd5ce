import type {
  KeepAlive,
  Lifecycle,
  Locale,
  Permissions,
  PhoneLocale,
} from '../../../src/types/device';
import { surroundings, system } from '../this-phone';

const RIGHT_TO_LEFT_SCRIPTS = ['Arab', 'Hebr'];
const launchedRightToLeft = system.get().rightToLeft;

export const lifecycle: Lifecycle = {
  isForeground: () => surroundings.get().foreground,
  onChange(listener) {
    const stops = [
      surroundings.watch('foreground', listener),
      // A permission changes in a prompt or in the phone's settings, and the
      // app comes back to the foreground from either.
      surroundings.watch('permissions', () => {
        if (lifecycle.isForeground()) {
          listener(false);
          listener(true);
        }
      }),
    ];
    return () => stops.forEach(stop => stop());
  },
  hideSplash: async () => document.getElementById('splash')?.remove(),
  restart: () => location.reload(),
};

export const locale: Locale = {
  preferred: () => navigator.languages.map(toPhoneLocale),
  isRightToLeft: () => launchedRightToLeft,
  setRightToLeft: async rightToLeft => system.update({ rightToLeft }),
};

function toPhoneLocale(tag: string): PhoneLocale {
  // A system with no locale gives a tag such as `en-US@posix`.
  const { language, script, region } = new Intl.Locale(
    tag.replace(/@.*/, ''),
  ).maximize();
  return {
    languageCode: language,
    scriptCode: script,
    countryCode: region ?? '',
    isRTL: RIGHT_TO_LEFT_SCRIPTS.includes(script ?? ''),
  };
}

export const permissions: Permissions = {
  check: async name => surroundings.get().permissions[name],
  request(name) {
    const statuses = surroundings.get().permissions;
    if (statuses[name] === 'denied') {
      surroundings.update({ permissions: { ...statuses, [name]: 'granted' } });
    }
    return permissions.check(name);
  },
  openSettings: async page =>
    system.update({ cover: { kind: 'settings', page } }),
};

export const keepAlive: KeepAlive = {
  start: async notice => system.update({ keepAlive: notice }),
  stop: async () => system.update({ keepAlive: null }),
};
