import { getModel, getSystemName, getVersion } from 'react-native-device-info';
import { createSocketPushGateway } from '../services/push/socket-push-gateway';
import type { Device } from '../types/device';
import { Camera } from './Camera';
import { clock } from './clock';
import { createCrashReports } from './crash-reports';
import { DatePicker } from './DatePicker';
import { documents } from './documents';
import { createKeepAlive } from './keep-alive';
import { sessionSecret } from './keychain';
import { lifecycle } from './lifecycle';
import { locale } from './locale';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { passkeys } from './passkeys';
import { createPermissions } from './permissions';
import { photos } from './photos';
import { createPosition } from './position';
import { readSettings } from './settings';
import { createStorageOpener } from './storage';
import { TeamMap } from './TeamMap';

/** Call it once, at load: some listeners must exist before any screen does. */
export function createDevice(): Device {
  const { apiUrl, hasMapsKey } = readSettings();
  return {
    crashReports: createCrashReports(),
    info: {
      apiUrl,
      platform: getSystemName().toLowerCase(),
      model: getModel(),
      appVersion: getVersion(),
    },
    clock,
    lifecycle,
    locale,
    network: createNetwork(),
    openStorage: createStorageOpener(),
    keychain: sessionSecret,
    permissions: createPermissions(),
    position: createPosition(),
    keepAlive: createKeepAlive(),
    Camera,
    photos,
    documents,
    notifier: createNotifier(),
    createPushGateway: createSocketPushGateway,
    // A Google map with no key crashes as it mounts.
    TeamMap: hasMapsKey ? TeamMap : null,
    passkeys,
    DatePicker,
  };
}
