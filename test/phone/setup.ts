// Each fake stands in for a library's native half, so the library's own
// JavaScript runs in the tests. Those with no such seam are replaced whole.
import './fakes/files';
import './fakes/firebase';
import './fakes/keychain';
import './fakes/location';
import './fakes/notifications';
import './fakes/permissions';
import './fakes/system';

jest.mock('react-native-maps', () => require('./fakes/maps'));
jest.mock('react-native-mmkv', () => require('./fakes/mmkv'));
jest.mock('react-native-vision-camera', () => require('./fakes/camera'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Loaded now, since a fake registers its reset as it loads.
require('./fakes/camera');
require('./fakes/mmkv');
