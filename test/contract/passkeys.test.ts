import { getMe } from '@lerem/core/api/me';
import {
  beginAddPasskey,
  finishAddPasskey,
  finishPasskeySignIn,
  listPasskeys,
  removePasskey,
} from '@lerem/core/api/passkeys';
import { MINUTE } from '@lerem/core/time/units';
import { expect, it } from 'vitest';
import { createAuthenticator } from '../support/authenticator';
import { createClient } from '../support/client';
import { START } from '../support/clock';
import { describeContract } from '../support/contract';

const FINGERPRINT = Array(32).fill('FA').join(':');
const ANDROID =
  'android:apk-key-hash:-vr6-vr6-vr6-vr6-vr6-vr6-vr6-vr6-vr6-vr6-vo';
const SETTINGS = {
  ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  APPLE_APP_IDS: 'ABCDE12345.app.lerem',
  PASSKEY_ORIGINS: 'https://lerem.example:8443/',
};

describeContract(
  'a passkey',
  world => {
    const refusalOf = (body: object) =>
      world.nobody.refusal(finishPasskeySignIn, { body });

    async function added() {
      const owner = await world.hire();
      const key = createAuthenticator();
      const body = await key.create(owner);
      const { id } = await owner.call(finishAddPasskey, { body });
      return { owner, key, id, credentialId: body.credential.id };
    }

    it.each(['https://lerem.example', ANDROID, 'https://lerem.example:8443'])(
      'signs its owner in from %s',
      async origin => {
        const { owner, key, id } = await added();

        const { accessToken } = await world.nobody.call(finishPasskeySignIn, {
          body: await key.get(world.nobody, { origin }),
        });

        const me = createClient(world.url, accessToken);
        expect(await me.call(getMe)).toMatchObject({ id: owner.id });
        expect(await me.call(listPasskeys)).toEqual({
          passkeys: [
            { id, name: 'Pixel 9', createdAt: START, lastUsedAt: START },
          ],
        });
      },
    );

    it.each([{ origin: 'https://lookalike.example' }, { verifiesUser: false }])(
      'is neither used nor added with %o',
      async habits => {
        const { owner, key } = await added();
        const body = await createAuthenticator().create(owner, habits);

        expect(await refusalOf(await key.get(world.nobody, habits))).toBe(
          'passkey_refused',
        );
        expect(await owner.refusal(finishAddPasskey, { body })).toBe(
          'passkey_refused',
        );
      },
    );

    it('answers a challenge once, within five minutes', async () => {
      const { key } = await added();
      const [used, slow] = [
        await key.get(world.nobody),
        await key.get(world.nobody),
      ];
      await world.nobody.call(finishPasskeySignIn, { body: used });

      expect(await refusalOf(used)).toBe('passkey_refused');
      world.clock.advance(5 * MINUTE);
      expect(await refusalOf(slow)).toBe('passkey_refused');
    });

    it('cannot be imitated by another key', async () => {
      const { credentialId } = await added();
      const body = await createAuthenticator().get(world.nobody);
      Object.assign(body.credential, { id: credentialId, rawId: credentialId });

      expect(await refusalOf(body)).toBe('passkey_refused');
    });

    it('is added once, by the person who began adding it', async () => {
      const { owner, key, credentialId } = await added();
      const other = await world.hire();

      const { options } = await owner.call(beginAddPasskey);
      expect(options.excludeCredentials).toMatchObject([{ id: credentialId }]);
      for (const body of [
        await key.create(other),
        await createAuthenticator().create(owner),
      ]) {
        expect(await other.refusal(finishAddPasskey, { body })).toBe(
          'passkey_refused',
        );
      }
    });

    it('is refused before any certificate of its maker is read', async () => {
      const owner = await world.hire();
      const body = await createAuthenticator().create(owner, {
        format: 'android-key',
      });

      const reply = await owner.send(finishAddPasskey, { body });

      expect(reply.body.message).toContain(
        'attestation that was not asked for',
      );
    });

    it('stops working when its owner removes it', async () => {
      const { owner, key, id } = await added();

      await owner.call(removePasskey, { params: { id } });

      expect(await owner.call(listPasskeys)).toEqual({ passkeys: [] });
      expect(await refusalOf(await key.get(world.nobody))).toBe(
        'passkey_refused',
      );
    });

    it.each([{ active: false }, { email: 'renamed@acme.example' }])(
      'stops working for good when HR sets %o',
      async change => {
        const { owner, key } = await added();

        await world.hr.updateEmployee(owner.id, change);
        await world.hr.updateEmployee(owner.id, {
          active: true,
          email: owner.email,
        });

        expect(await refusalOf(await key.get(world.nobody))).toBe(
          'passkey_refused',
        );
      },
    );

    it('is vouched for to Android and Apple from the settings', async () => {
      const read = async (file: string) =>
        (await fetch(`${world.url}/.well-known/${file}`)).json();

      expect(await read('apple-app-site-association')).toEqual({
        webcredentials: { apps: ['ABCDE12345.app.lerem'] },
      });
      expect(await read('assetlinks.json')).toEqual([
        {
          relation: expect.arrayContaining([
            'delegate_permission/common.get_login_creds',
          ]),
          target: {
            namespace: 'android_app',
            package_name: 'app.lerem',
            sha256_cert_fingerprints: [FINGERPRINT],
          },
        },
      ]);
    });
  },
  SETTINGS,
);
