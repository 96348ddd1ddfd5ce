import { version } from '../../../package.json';
import { createSocketPushGateway } from '../../../src/services/push/socket-push-gateway';
import type { Device } from '../../../src/types/device';
import { surroundings } from '../this-phone';
import { Camera } from './Camera';
import { clock } from './clock';
import { DatePicker } from './DatePicker';
import { documents, photos } from './files';
import { API_URL, network } from './network';
import { notifier } from './notifier';
import { passkeys } from './passkeys';
import { position } from './position';
import { keychain, storage } from './storage';
import { keepAlive, lifecycle, locale, permissions } from './system-services';
import { TeamMap } from './TeamMap';

export const browserDevice: Device = {
  info: {
    apiUrl: API_URL,
    platform: 'web',
    model: 'Browser',
    appVersion: version,
  },
  clock,
  lifecycle,
  locale,
  network,
  openStorage: async () => storage,
  keychain,
  permissions,
  position,
  keepAlive,
  Camera,
  photos,
  documents,
  notifier,
  createPushGateway: createSocketPushGateway,
  TeamMap: surroundings.get().map ? TeamMap : null,
  passkeys,
  DatePicker,
  crashReports: {
    setEmployeeId() {},
    record: error => console.error('Crash report:', error),
  },
};
