import type { ErrorCode } from '@lerem/core/api/errors';
import { MINUTE, toIso, toMs } from '@lerem/core/time/units';
import type { Deps } from '../deps';
import { ApiError } from '../http/api-error';

/** A count that every server shares. */
export interface Limit {
  key: string;
  max: number;
  windowMs: number;
  /** What the refusal is called, if not `rate_limited`. */
  code?: ErrorCode;
}

type LimitDeps = Pick<Deps, 'db' | 'now'>;

/** Uses one of the limit, or refuses the call. */
export async function spend(
  deps: LimitDeps,
  { key, max, windowMs, code = 'rate_limited' }: Limit,
): Promise<void> {
  const now = deps.now();
  const usage = await deps.db.limits.use(
    key,
    toIso(now),
    toIso(now + windowMs),
  );
  if (usage.used > max) {
    const retryAfterMs = toMs(usage.resetsAt) - now;
    throw new ApiError(
      code,
      `Too many tries. Try again in ${Math.ceil(retryAfterMs / MINUTE)} min.`,
      { retryAfterMs },
    );
  }
}

/** Uses one of each limit, in order, and gives them back if anything fails. */
export async function spendOn<T>(
  deps: LimitDeps,
  limits: Limit[],
  work: () => Promise<T>,
): Promise<T> {
  const spent: string[] = [];
  try {
    for (const limit of limits) {
      spent.push(limit.key);
      await spend(deps, limit);
    }
    return await work();
  } catch (error) {
    await deps.db.limits.giveBack(spent);
    throw error;
  }
}

/** Wide, because a whole factory signs in from one IP address. */
export function signInCallsFrom(ip: string, { settings }: Deps): Limit {
  return { key: `ip ${ip}`, max: settings.signInCallsPerIp, windowMs: MINUTE };
}
