import { MINUTE, toIso, toMs } from '@lerem/core/time/units';
import type { Deps } from '../deps';
import { ApiError } from '../http/api-error';

/** A count that every server shares. */
export interface Limit {
  key: string;
  max: number;
  windowMs: number;
}

/** Uses one of the limit, or refuses the call. */
export async function spend(
  deps: Pick<Deps, 'db' | 'now'>,
  { key, max, windowMs }: Limit,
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
      'rate_limited',
      `Too many tries. Try again in ${Math.ceil(retryAfterMs / MINUTE)} min.`,
      { retryAfterMs },
    );
  }
}

/** Wide, because a whole factory signs in from one IP address. */
export function signInCallsFrom(ip: string, { settings }: Deps): Limit {
  return { key: `ip ${ip}`, max: settings.signInCallsPerIp, windowMs: MINUTE };
}
