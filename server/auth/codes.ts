import { randomInt } from 'node:crypto';
import { CODE_LENGTH, type Tokens } from '@lerem/core/api/auth';
import type { Language } from '@lerem/core/api/fields';
import { DAY, MINUTE, toIso } from '@lerem/core/time/units';
import type { Deps } from '../deps';
import { ApiError } from '../http/api-error';
import { signInCallsFrom, spendOn, type Limit } from '../limits/shared';
import { codeMail } from './code-mail';
import { digest } from './secrets';
import { signIn } from './sessions';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;

/** Each bounds the codes mailed to an address since its last sign-in. */
function mailLimits(email: string): Limit[] {
  return [
    { key: `codes ${email}`, max: 5, windowMs: 15 * MINUTE },
    { key: `daily-codes ${email}`, max: 20, windowMs: DAY },
  ];
}

/** One IP address gets only a share, so that it can lock the owner out only on that network. */
function guessLimits(email: string, ip: string): Limit[] {
  const daily = { windowMs: DAY, code: 'code_locked' } as const;
  return [
    { key: `guesses ${ip} ${email}`, max: 20, ...daily },
    { key: `guesses ${email}`, max: 25, windowMs: 15 * MINUTE },
    { key: `daily-guesses ${email}`, max: 100, ...daily },
  ];
}

const codeHash = (email: string, code: string) => digest(`${email} ${code}`);

function hasLiveCode({ db, now }: Deps, email: string): Promise<boolean> {
  return db.auth.hasCode(email, toIso(now()), MAX_TRIES);
}

function refuseAsExpired(): never {
  throw new ApiError(
    'code_expired',
    'This code has expired. Ask for a new one.',
  );
}

async function issueCode(deps: Deps, email: string, language: Language) {
  const { db, mailer } = deps;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const [employee, isOurDomain] = await Promise.all([
    db.employees.byEmail(email),
    db.employees.hasMailDomain(email.slice(email.indexOf('@') + 1)),
  ]);
  if (isOurDomain) {
    // A profile starts in English, which a new hire may not read.
    const saved = employee?.language ?? 'en';
    const words = codeMail(
      saved === 'en' ? language : saved,
      code,
      CODE_MINUTES,
    );
    await mailer.send({ to: email, ...words });
  } else {
    // Nothing is sent, but an outage must look the same for every address.
    await mailer.check();
  }
  const expiresAt = toIso(deps.now() + CODE_MINUTES * MINUTE);
  await db.auth.saveCode(email, codeHash(email, code), expiresAt);
}

/**
 * Anyone can ask for anyone's code, so the mail limits never leave an address
 * without one: past them, a code is mailed only once the last has stopped working.
 */
export function sendCode(
  deps: Deps,
  { email, language = 'en' }: { email: string; language?: Language },
  ip: string,
): Promise<void> {
  const issue = () => issueCode(deps, email, language);

  async function issueIfNeeded(error: unknown) {
    if (!(error instanceof ApiError && error.code === 'rate_limited')) {
      throw error;
    }
    if (await hasLiveCode(deps, email)) {
      throw new ApiError(
        'code_already_sent',
        'Use the code in the newest mail.',
        { retryAfterMs: CODE_MINUTES * MINUTE },
      );
    }
    const spare = { key: `spare-codes ${email}`, max: 1, windowMs: MINUTE };
    await spendOn(deps, [spare], issue);
  }

  return spendOn(deps, [signInCallsFrom(ip, deps)], () =>
    spendOn(deps, mailLimits(email), issue).catch(issueIfNeeded),
  );
}

export async function signInWithCode(
  deps: Deps,
  { email, code }: { email: string; code: string },
  ip: string,
): Promise<Tokens> {
  const { auth, limits } = deps.db;
  if (!(await hasLiveCode(deps, email))) {
    refuseAsExpired();
  }
  const guesses = guessLimits(email, ip);
  const isRight = await spendOn(deps, guesses, async () => {
    const tries = (await auth.countTry(email, toIso(deps.now()))) ?? Infinity;
    return tries > MAX_TRIES
      ? refuseAsExpired()
      : auth.takeCode(email, codeHash(email, code));
  });
  if (!isRight) {
    throw new ApiError('code_wrong', 'This code is not right.');
  }
  await limits.clear([...mailLimits(email), ...guesses].map(({ key }) => key));
  return signIn(deps, email);
}
