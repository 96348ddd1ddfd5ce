import { NativeModules } from 'react-native';
import { passkeys } from './passkeys';

const { create, get } = NativeModules.Passkey;
const SIGN_IN = { challenge: 'Y2hhbGxlbmdl', rpId: 'lerem.example' };

test("passes the server's options to the system, and its credential back", async () => {
  const options = {
    challenge: 'Y2hhbGxlbmdl',
    rp: { id: 'lerem.example', name: 'Lerem' },
    user: { id: 'c2hpbGFu', name: 'shilan@example.com', displayName: 'Shilan' },
    pubKeyCredParams: [{ type: 'public-key', alg: -7 }],
    excludeCredentials: [{ type: 'public-key', id: 'b2xk' }],
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  };
  create.mockResolvedValue('{"id":"bmV3"}');

  expect(passkeys.isSupported()).toBe(true);
  expect(await passkeys.create({ ...options, hints: [] })).toEqual({
    id: 'bmV3',
  });
  expect(JSON.parse(create.mock.lastCall[0])).toEqual(options);
});

test('a dismissed prompt is not a failure', async () => {
  get.mockRejectedValue({ code: 'UserCancelled' });
  expect(await passkeys.get(SIGN_IN)).toBeNull();
});

test('any other failure becomes an error that names it', async () => {
  get.mockRejectedValue({ code: 'NoCredentials' });
  await expect(passkeys.get(SIGN_IN)).rejects.toThrow('NoCredentials');
});
