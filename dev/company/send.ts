import { randomUUID } from 'node:crypto';
import { MINUTE, toIso } from '@lerem/core/time/units';
import { syncPunches } from '@lerem/server/attendance/sync';
import { syncPoints } from '@lerem/server/locations/sync';
import type { Demo, Member } from './demo';
import { near } from './places';
import type { PlannedPunch } from './plan';

/** Thousands of real face checks would take minutes, so the verdicts are given. */
const MATCHED = { score: 0.97, clearFace: true, reused: false };

/** Sends punches together, as the member's phone would. */
export async function sendPunches(
  { db }: Demo,
  { employee, site }: Member,
  planned: PlannedPunch[],
): Promise<void> {
  const last = planned.at(-1);
  if (!last) {
    return;
  }
  const receivedAt = last.receivedAt ?? last.time;
  await db.forEmployee(employee.id, async stores => {
    const punches = [];
    for (const { kind, time, sent, face } of planned) {
      const id = sent?.id ?? randomUUID();
      const deviceTime = toIso(time);
      await stores.faces.addCheck(employee.id, {
        ...MATCHED,
        punchId: id,
        checkedAt: deviceTime,
        ...face,
      });
      punches.push({ id, kind, deviceTime, ...near(site), ...sent });
    }
    await syncPunches(stores, employee, punches, receivedAt);
  });
}

/** Sends where the member was at those times. The server drops any outside working time. */
export async function sendPoints(
  { db, now }: Demo,
  member: Member,
  times: number[],
): Promise<void> {
  const points = times.map(time => ({
    id: randomUUID(),
    recordedAt: toIso(time),
    ...whereabouts(member, time),
  }));
  await db.forEmployee(member.employee.id, stores =>
    syncPoints(stores, member.employee, points, now()),
  );
}

/** Each strolls around their site on a path of their own. */
function whereabouts({ person, site }: Member, time: number) {
  const turn = time / (4 * MINUTE) + person.email.charCodeAt(0);
  return 'plays' in person && person.plays === 'away'
    ? near(site, 290 + 20 * Math.sin(3 * turn), -40 + 10 * Math.sin(turn))
    : near(site, 55 + 25 * Math.sin(3 * turn), (turn * 180) / Math.PI);
}
