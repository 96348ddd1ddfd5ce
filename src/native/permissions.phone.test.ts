import { Linking, NativeModules } from 'react-native';
import { android } from '../../test/phone/fakes/fake';
import { owner } from '../../test/phone/fakes/permissions';
import { createPermissions } from './permissions';

const NAMES = ['camera', 'location', 'backgroundLocation', 'notifications'];

test.each(NAMES)('%s is granted by a request, never by a check', async name => {
  const permissions = createPermissions();
  expect(await permissions.check(name)).toBe('denied');
  expect(owner.granted.size).toBe(0);
  expect(await permissions.request(name)).toBe('granted');
  expect(await permissions.check(name)).toBe('granted');

  owner.granted.clear();
  expect(await permissions.check(name)).toBe('denied');
});

test.each(NAMES)(
  '%s stays blocked until it is allowed in settings',
  async name => {
    const permissions = createPermissions();
    const everything = owner.allows;
    owner.allows = [];
    expect(await permissions.request(name)).toBe('blocked');
    expect(await permissions.check(name)).toBe('blocked');

    Object.assign(owner, { allows: everything, granted: new Set(everything) });
    expect(await permissions.check(name)).toBe('granted');
  },
);

test('tells approximate location from precise', async () => {
  const permissions = createPermissions();
  owner.allows = ['location', 'always'];
  expect(await permissions.request('location')).toBe('approximate');
  expect(await permissions.check('backgroundLocation')).toBe('approximate');
  expect(
    NativeModules.RNPermissions.requestLocationAccuracy.mock.calls,
  ).toEqual(android ? [] : [['Punch']]);
});

test('location in use is not location in the background', async () => {
  const permissions = createPermissions();
  owner.allows = ['location', 'precise'];
  expect(await permissions.request('backgroundLocation')).toBe('blocked');
  expect(await permissions.check('location')).toBe('granted');
});

test('where the background needs no permission of its own, location is enough', async () => {
  const permissions = createPermissions();
  owner.unavailable.add('always');
  await permissions.request('location');
  expect(await permissions.check('backgroundLocation')).toBe('granted');
});

test("opens Android's location page, or the only page that iOS allows", async () => {
  await createPermissions().openSettings('location');
  expect(
    android ? Linking.sendIntent : NativeModules.RNPermissions.openSettings,
  ).toHaveBeenCalledWith(
    android ? 'android.settings.LOCATION_SOURCE_SETTINGS' : 'application',
  );
});
