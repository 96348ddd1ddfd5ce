import { randomUUID } from 'node:crypto';
import type { Passkey } from '@lerem/core/api/passkeys';
import { toIso } from '@lerem/core/time/units';
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type RegistrationResponseJSON,
  type VerifyRegistrationResponseOpts,
} from '@simplewebauthn/server';
import {
  COSEALG,
  decodeAttestationObject,
  isoBase64URL,
} from '@simplewebauthn/server/helpers';
import type { Deps } from '../deps';
import type { Employee } from '../employees/store';
import {
  CHALLENGE_MS,
  issueChallenge,
  refusePasskey,
  takeChallenge,
  type SignedChallenge,
} from './challenges';
import { relyingParty } from './relying-party';

const MAX_PASSKEYS = 20;
const MAX_CREDENTIAL_ID_BYTES = 1023;
const ALGORITHMS = [COSEALG.ES256, COSEALG.RS256];

async function passkeysWithRoom({ db }: Deps, employee: Employee) {
  const subject = await db.auth.subjectFor(employee.email);
  const passkeys = await db.passkeys.of(subject);
  if (passkeys.length >= MAX_PASSKEYS) {
    refusePasskey(`an account holds at most ${MAX_PASSKEYS}.`);
  }
  return { subject, passkeys };
}

export async function beginAdding(deps: Deps, employee: Employee) {
  const { passkeys } = await passkeysWithRoom(deps, employee);
  const options = await generateRegistrationOptions({
    rpName: 'Lerem',
    rpID: relyingParty(deps.settings).id,
    userID: new TextEncoder().encode(employee.id),
    userName: employee.email,
    userDisplayName: employee.name,
    timeout: CHALLENGE_MS,
    attestationType: 'none',
    supportedAlgorithmIDs: ALGORITHMS,
    excludeCredentials: passkeys.map(passkey => ({ id: passkey.credentialId })),
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  return issueChallenge(deps, options, employee.id);
}

async function verify(options: VerifyRegistrationResponseOpts) {
  const attestation = decodeAttestationObject(
    isoBase64URL.toBuffer(options.response.response.attestationObject),
  );
  // Checking a certificate would have the server fetch addresses named in it.
  if (
    !['none', 'packed'].includes(attestation.get('fmt')) ||
    attestation.get('attStmt').get('x5c')
  ) {
    throw new Error('it carries an attestation that was not asked for.');
  }
  const { registrationInfo } = await verifyRegistrationResponse(options);
  const credential = registrationInfo?.credential;
  if (
    !credential ||
    Buffer.byteLength(credential.id, 'base64url') > MAX_CREDENTIAL_ID_BYTES
  ) {
    throw new Error('it is not valid.');
  }
  return credential;
}

export async function finishAdding(
  deps: Deps,
  employee: Employee,
  { challengeId, credential, name }: SignedChallenge & { name: string },
): Promise<Passkey> {
  const { id, publicKey, counter } = await verify({
    ...(await takeChallenge(deps, challengeId, employee.id)),
    response: credential as unknown as RegistrationResponseJSON,
    supportedAlgorithmIDs: ALGORITHMS,
  }).catch(refusePasskey);
  const { subject } = await passkeysWithRoom(deps, employee);
  const passkey = {
    id: randomUUID(),
    subject,
    credentialId: id,
    publicKey: Buffer.from(publicKey),
    counter,
    name,
    createdAt: toIso(deps.now()),
    lastUsedAt: null,
  };
  return (await deps.db.passkeys.add(passkey))
    ? passkey
    : refusePasskey('it has been added already.');
}
