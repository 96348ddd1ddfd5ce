import { disk } from '../../test/phone/fakes/files';
import { keychain } from '../../test/phone/fakes/keychain';
import { mmkv } from '../../test/phone/fakes/mmkv';
import { sessionSecret } from './keychain';
import { createStorageOpener } from './storage';

const launch = () => createStorageOpener()();

test('keeps values across launches, under a full-length key and out of backups', async () => {
  const first = await launch();
  first.set('outbox/1', 'in');
  first.set('outbox/2', 'out');
  first.remove('outbox/1');

  const second = await launch();
  expect(second.keys()).toEqual(['outbox/2']);
  expect(second.get('outbox/2')).toBe('out');
  expect(mmkv.stores.get('lerem').key).toMatch(/^[!-~]{32}$/);
  expect(disk.folders.get('/documents/mmkv')).toEqual({ backedUp: false });
});

test('an unreadable keychain loses nothing, and a later try opens the store', async () => {
  (await launch()).set('outbox/1', 'in');
  const open = createStorageOpener();

  keychain.unreadable = true;
  await expect(open()).rejects.toThrow('not allowed');
  keychain.unreadable = false;

  expect((await open()).get('outbox/1')).toBe('in');
});

test('never replaces a key that the keychain fails to find', async () => {
  (await launch()).set('outbox/1', 'in');
  const { entries } = keychain;

  keychain.entries = new Map();
  await expect(launch()).rejects.toThrow('not in the keychain');
  keychain.entries = entries;

  expect((await launch()).get('outbox/1')).toBe('in');
});

test('two first openings at once share one key', async () => {
  const open = createStorageOpener();
  const [store] = await Promise.all([open(), open()]);
  store.set('outbox/1', 'in');
  expect((await launch()).get('outbox/1')).toBe('in');
});

test('a session survives a relaunch but not a reinstall', async () => {
  await launch();
  await sessionSecret.write('tokens');
  await launch();
  expect(await sessionSecret.read()).toBe('tokens');

  mmkv.stores.clear();
  await launch();
  expect(await sessionSecret.read()).toBeNull();
});

test('secrets can be read on a locked phone and stay on it', async () => {
  await sessionSecret.write('tokens');
  expect(keychain.entries.get('lerem.session').options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a full disk makes a write throw', async () => {
  const store = await launch();
  disk.full = true;
  expect(() => store.set('outbox/1', 'in')).toThrow('Failed to set');
});
