import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import {
  beginAddPasskey,
  beginPasskeySignIn,
  type PasskeyJson,
} from '@lerem/core/api/passkeys';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import type { Client } from './client';

const PRESENT = 0x01;
const VERIFIED = 0x04;
const HAS_KEY = 0x40;

interface Habits {
  origin?: string;
  verifiesUser?: boolean;
  format?: string;
}

const encode = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const sha256 = (data: string | Buffer) => hash('sha256', data, 'buffer');

/** One passkey in software. Its calls give the bodies that finish each ceremony. */
export function createAuthenticator() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
  const coseKey = isoCBOR.encode(
    new Map<number, number | Uint8Array>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
  const id = randomBytes(16);

  function statement(type: string, options: PasskeyJson, habits: Habits) {
    const { origin = 'https://lerem.example', verifiesUser = true } = habits;
    const flags =
      PRESENT +
      (verifiesUser ? VERIFIED : 0) +
      (type === 'create' ? HAS_KEY : 0);
    const { challenge } = options;
    return {
      client: Buffer.from(
        JSON.stringify({ type: `webauthn.${type}`, challenge, origin }),
      ),
      data: Buffer.concat([
        sha256('lerem.example'),
        Buffer.of(flags, 0, 0, 0, 0),
      ]),
    };
  }

  const credential = (response: object) => ({
    id: encode(id),
    rawId: encode(id),
    type: 'public-key',
    response,
  });

  return {
    async create(owner: Client, habits: Habits = {}) {
      const { challengeId, options } = await owner.call(beginAddPasskey);
      const { client, data } = statement('create', options, habits);
      const key = [Buffer.alloc(16), Buffer.of(0, id.length), id, coseKey];
      const attestation = new Map<string, Parameters<typeof isoCBOR.encode>[0]>(
        [
          ['fmt', habits.format ?? 'none'],
          ['attStmt', new Map()],
          ['authData', Buffer.concat([data, ...key])],
        ],
      );
      return {
        challengeId,
        name: 'Pixel 9',
        credential: credential({
          clientDataJSON: encode(client),
          attestationObject: encode(isoCBOR.encode(attestation)),
        }),
      };
    },

    async get(anyone: Client, habits: Habits = {}) {
      const { challengeId, options } = await anyone.call(beginPasskeySignIn);
      const { client, data } = statement('get', options, habits);
      const signed = Buffer.concat([data, sha256(client)]);
      return {
        challengeId,
        credential: credential({
          clientDataJSON: encode(client),
          authenticatorData: encode(data),
          signature: encode(sign('sha256', signed, privateKey)),
        }),
      };
    },
  };
}
