import { randomInt } from 'node:crypto';
import { CODE_LENGTH, type Tokens } from '@lerem/core/api/auth';
import type { Language } from '@lerem/core/api/fields';
import { DAY, MINUTE, toIso } from '@lerem/core/time/units';
import type { Deps } from '../deps';
import { ApiError } from '../http/api-error';
import { codeMail } from './code-mail';
import { signInCallsFrom, spend, type Limit } from './limits';
import { digest } from './secrets';
import { signIn } from './sessions';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;

/** These count codes that nobody used, and so bound guesses at 100 a day. */
function codeLimits(email: string): Limit[] {
  return [
    { key: `codes ${email}`, max: 5, windowMs: 15 * MINUTE },
    { key: `daily-codes ${email}`, max: 20, windowMs: DAY },
  ];
}

const codeHash = (email: string, code: string) => digest(`${email} ${code}`);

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

export async function sendCode(
  deps: Deps,
  { email, language = 'en' }: { email: string; language?: Language },
  ip: string,
): Promise<void> {
  const spent: string[] = [];
  try {
    for (const limit of [...codeLimits(email), signInCallsFrom(ip, deps)]) {
      await spend(deps, limit);
      spent.push(limit.key);
    }
    await issueCode(deps, email, language);
  } catch (error) {
    // Trying through an outage must not lock anyone out afterwards.
    await deps.db.limits.giveBack(spent);
    throw error;
  }
}

export async function signInWithCode(
  deps: Deps,
  { email, code }: { email: string; code: string },
): Promise<Tokens> {
  const { auth, limits } = deps.db;
  const tries = (await auth.countTry(email, toIso(deps.now()))) ?? Infinity;
  if (tries > MAX_TRIES) {
    throw new ApiError(
      'code_expired',
      'This code has expired. Ask for a new one.',
    );
  }
  if (!(await auth.takeCode(email, codeHash(email, code)))) {
    throw new ApiError('code_wrong', 'This code is not right.');
  }
  await limits.clear(codeLimits(email).map(limit => limit.key));
  return signIn(deps, email);
}
