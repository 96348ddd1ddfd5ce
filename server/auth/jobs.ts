import { toIso } from '@lerem/core/time/units';
import type { Deps } from '../deps';
import type { Job } from '../jobs/job';
import { IDLE_SESSION_MS } from './sessions';

export async function deleteExpiredSignIns(deps: Deps): Promise<void> {
  const { auth, limits, passkeys, employees } = deps.db;
  const now = toIso(deps.now());
  const idleSince = toIso(deps.now() - IDLE_SESSION_MS);
  await auth.deleteExpired(now, idleSince);
  await limits.deleteExpired(now);
  await passkeys.deleteExpiredChallenges(now);
  await employees.deleteDeviceTokensBefore(idleSince);
}

export const authJobs: Job[] = [
  {
    name: 'delete-expired-sign-ins',
    cron: '20 * * * *',
    run: deleteExpiredSignIns,
  },
];
