import type { Tokens } from '@lerem/core/api/auth';
import { DAY, HOUR, MINUTE, toIso, toMs } from '@lerem/core/time/units';
import type { Deps } from '../deps';
import type { Employee } from '../employees/store';
import { ApiError } from '../http/api-error';
import { spend } from '../limits/shared';
import { digest, newSecret } from './secrets';
import type { BearerReader, TokenPair } from './store';

export const ACCESS_TOKEN_MS = HOUR;
export const IDLE_SESSION_MS = 90 * DAY;
const PROFILE_WAIT_MS = DAY;
/** A retired token that arrives this soon is a delayed call, not a copy. */
const STRAGGLER_MS = 10 * MINUTE;
const REFRESHES_PER_MINUTE = 60;

type SessionDeps = Pick<Deps, 'db' | 'now'>;

export interface Caller {
  employee: Employee;
  sessionId: string;
  expiresAt: number;
  atHand?: unknown;
}

const signInAgain = () => new ApiError('unauthorized', 'Sign in again.');

// A refresh token is `<session key>.<secret>`, so that a retired one still
// names its session although nothing of it is stored.
const sessionKeyOf = (refreshToken: string) => refreshToken.split('.')[0] ?? '';

function issue(sessionKey: string, now: number): [Tokens, TokenPair] {
  const accessToken = newSecret();
  const refreshToken = `${sessionKey}.${newSecret()}`;
  return [
    { accessToken, refreshToken },
    {
      sessionId: digest(sessionKey),
      accessHash: digest(accessToken),
      refreshHash: digest(refreshToken),
      issuedAt: toIso(now),
    },
  ];
}

export async function startSession(
  { db, now }: SessionDeps,
  subject: string,
): Promise<Tokens> {
  const [tokens, pair] = issue(newSecret(), now());
  if (!(await db.auth.startSession(subject, pair))) {
    throw signInAgain();
  }
  return tokens;
}

/** A session from long before may be that of the address's earlier holder. */
function linkEmployee({ db, now }: SessionDeps, subject: string) {
  return db.auth.linkEmployee(subject, toIso(now() - PROFILE_WAIT_MS));
}

/** For someone who has shown that the address is theirs. */
export async function signIn(
  deps: SessionDeps,
  email: string,
): Promise<Tokens> {
  const subject = await deps.db.auth.subjectFor(email);
  await linkEmployee(deps, subject);
  return startSession(deps, subject);
}

async function findBearer(read: BearerReader, token: string, now: number) {
  const bearer = await read(digest(token));
  const expiresAt = bearer ? toMs(bearer.issuedAt) + ACCESS_TOKEN_MS : 0;
  if (!bearer || expiresAt <= now) {
    throw signInAgain();
  }
  return { ...bearer, expiresAt };
}

export async function authenticate(
  deps: SessionDeps,
  accessToken: string,
  read: BearerReader = deps.db.auth.bearer,
): Promise<Caller> {
  let bearer = await findBearer(read, accessToken, deps.now());
  if (!bearer.employee) {
    // HR may have set the profile up since the sign-in.
    await linkEmployee(deps, bearer.subject);
    bearer = await findBearer(read, accessToken, deps.now());
  }
  const { employee, sessionId, expiresAt, atHand } = bearer;
  if (!employee) {
    throw new ApiError('no_profile', 'Your account is not set up by HR yet.');
  }
  return { employee, sessionId, expiresAt, atHand };
}

/**
 * A refresh token works until one of its successors has been used, so a lost
 * reply signs nobody out. Using it after that shows that two parties hold the
 * session, and ends it for both.
 */
export async function refreshSession(
  deps: SessionDeps,
  refreshToken: string,
): Promise<Tokens> {
  const { auth } = deps.db;
  const now = deps.now();
  const [tokens, pair] = issue(sessionKeyOf(refreshToken), now);
  const refreshedAt = await auth.refreshedAt(pair.sessionId);
  const idleMs = refreshedAt ? now - toMs(refreshedAt) : Infinity;
  if (idleMs > IDLE_SESSION_MS) {
    throw signInAgain();
  }
  await spend(deps, {
    key: `refresh ${pair.sessionId}`,
    max: REFRESHES_PER_MINUTE,
    windowMs: MINUTE,
  });
  if (await auth.rotate(digest(refreshToken), pair)) {
    return tokens;
  }
  if (idleMs > STRAGGLER_MS) {
    await auth.endSession(pair.sessionId);
  }
  throw signInAgain();
}

export function endSession(
  { db }: SessionDeps,
  refreshToken: string,
): Promise<void> {
  return db.auth.endSession(digest(sessionKeyOf(refreshToken)));
}
