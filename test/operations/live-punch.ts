import { randomUUID } from 'node:crypto';
import { verifyFace } from '@lerem/core/api/face';
import { MINUTE, toIso } from '@lerem/core/time/units';
import { expect } from 'vitest';
import { freshPortrait } from '../../dev/portraits/portraits';
import type { Client } from '../support/client';
import type { World } from '../support/world';

export const SPOT = { lat: 36.190123, lng: 44.010123, accuracyM: 10 };
const startedAt = Date.now();

/** Has the first portrait's face checked, and gives the input that syncs the punch. */
export async function checkedPunch(
  who: Client,
  kind: string,
  minutesAgo: number,
) {
  const id = randomUUID();
  const photo = await freshPortrait(1);
  await who.call(verifyFace, { photoForm: { punchId: id }, photo });
  const deviceTime = toIso(startedAt - minutesAgo * MINUTE);
  return {
    body: {
      punches: [{ id, kind, deviceTime, createdOffline: true, ...SPOT }],
    },
  };
}

/** Does `meanwhile` while `call` is in the middle of the employee's transaction. */
export async function interrupt<T>(
  world: World,
  employeeId: string,
  call: () => Promise<T>,
  meanwhile: () => unknown,
): Promise<T> {
  const waiting = async () =>
    (
      await world.database?.pool.query(
        `select from pg_stat_activity
         where datname = current_database() and wait_event = 'advisory'
           and query ~ 'lock_employee|save_punches'`,
      )
    )?.rowCount;

  const { reply } = await world.deps.db.forEmployee(employeeId, async () => {
    const held = { reply: call() };
    await expect.poll(waiting).toBe(1);
    await meanwhile();
    return held;
  });
  return reply;
}
