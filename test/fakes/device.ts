import type {
  CameraHandle,
  Device,
  KeyValueStore,
} from '../../src/types/device';
import type { Handset } from './handset';
import { createLife, type Life } from './life';

const Nothing = () => null;

/** The device services that one launch of the app gets on a fake phone. */
export function createFakeDevice(
  handset: Handset,
  life: Life = createLife(),
): Device {
  const { clock, photos, documents, scheduled, rightToLeft } = handset;
  const { call, hold } = life;

  return {
    info: {
      apiUrl: handset.apiUrl,
      platform: 'android',
      model: 'Test phone',
      appVersion: '1.0',
    },
    clock: {
      ...clock,
      after: (ms, callback) => hold(clock.after(ms, callback)),
    },
    lifecycle: {
      isForeground: handset.foreground.get,
      onChange: listener =>
        hold(
          handset.foreground.subscribe(() =>
            listener(handset.foreground.get()),
          ),
        ),
      hideSplash: async () => {},
      restart: () => (handset.restarts += 1),
    },
    locale: {
      preferred: () => handset.locales,
      isRightToLeft: () => rightToLeft,
      setRightToLeft: call(next => {
        handset.rightToLeft = next;
      }),
    },
    network: {
      isConnected: () => life.step() && handset.connected.get(),
      onChange: listener =>
        hold(
          handset.connected.subscribe(() => listener(handset.connected.get())),
        ),
    },
    openStorage: call(() => fakeStorage(handset, life)),
    keychain: {
      read: call(() => handset.secret),
      write: call(secret => {
        handset.secret = secret;
      }),
      clear: call(() => {
        handset.secret = null;
      }),
    },
    permissions: {
      check: call(name => handset.permissions[name]),
      request: call(name => handset.permissions[name]),
      openSettings: async () => {},
    },
    position: {
      watch(onFix, onFault) {
        if (life.isAlive() && handset.watchers.size > 0) {
          throw new Error('Only one watch may run at a time');
        }
        const watcher = { onFix, onFault };
        handset.watchers.add(watcher);
        return hold(() => handset.watchers.delete(watcher));
      },
    },
    keepAlive: {
      start: call(() => {
        if (!handset.foreground.get()) {
          throw new Error('The service can start only in the foreground');
        }
        handset.keptAlive = true;
        hold(() => (handset.keptAlive = false));
      }),
      stop: call(() => {
        handset.keptAlive = false;
      }),
    },
    photos: {
      appendTo: call((form, field, name) => {
        const bytes = photos.get(name);
        if (bytes) {
          form.append(
            field,
            new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }),
            name,
          );
        }
        return bytes !== undefined;
      }),
      uri: call(name => `file:///photos/${name}`),
      list: call(() => Array.from(photos.keys())),
      remove: call(name => {
        photos.delete(name);
      }),
    },
    documents: {
      downloadPdf: call(async ({ url, headers }, name) => {
        const response = await fetch(url, { headers });
        await response.arrayBuffer();
        if (response.ok) {
          documents.add(name);
        }
        return response.status;
      }),
      list: call(() => Array.from(documents)),
      remove: call(name => {
        documents.delete(name);
      }),
      open: async () => 'opened',
      share: async () => {},
    },
    notifier: {
      show: call(notice => {
        handset.shown.push(notice);
      }),
      schedule: call((notice, at) => {
        if (at <= clock.now()) {
          throw new Error(
            'A notification can be scheduled only for the future',
          );
        }
        scheduled.set(notice.id, { ...notice, at });
      }),
      scheduledIds: call(() => Array.from(scheduled.keys())),
      cancel: call(id => {
        scheduled.delete(id);
      }),
      cancelAll: call(() => {
        scheduled.clear();
        handset.shown.length = 0;
      }),
      onTap: () => () => {},
    },
    createPushGateway: () => ({
      ...handset.push,
      onMessage: callback => hold(handset.push.onMessage(callback)),
    }),
    passkeys: {
      isSupported: () => false,
      create: async () => null,
      get: async () => null,
    },
    crashReports: {
      setEmployeeId: id => (handset.crashEmployeeId = id),
      record: error => life.isAlive() && handset.crashes.push(error),
    },
    Camera: Nothing,
    DatePicker: Nothing,
    TeamMap: null,
  };
}

/** A camera that sees this picture. */
export function fakeCamera(
  handset: Handset,
  life: Life,
  picture: Uint8Array,
): CameraHandle {
  return {
    capture: life.call(name => {
      assertRoom(handset);
      handset.photos.set(name, picture);
    }),
  };
}

export function fakeStorage(handset: Handset, life: Life): KeyValueStore {
  const { stored } = handset;
  return {
    get: key => stored.get(key),
    keys: () => Array.from(stored.keys()),
    remove: key => life.step() && stored.delete(key),
    set(key, value) {
      if (life.step()) {
        assertRoom(handset);
        stored.set(key, value);
      }
    },
  };
}

function assertRoom({ diskFull }: Handset) {
  if (diskFull) {
    throw new Error('ENOSPC (No space left on device)');
  }
}
