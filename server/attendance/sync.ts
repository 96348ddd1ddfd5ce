import type { PunchResult } from '@lerem/core/api/attendance';
import type { Day } from '@lerem/core/attendance/model';
import { pairPunches } from '@lerem/core/attendance/pairing';
import { isProposed } from '@lerem/core/attendance/sent';
import { refusalOf } from '@lerem/core/history/findings';
import { toIso } from '@lerem/core/time/units';
import type { Database, Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { openRequest } from '../requests/open';
import { judgeBatch } from './batch';
import { proposalForm } from './proposal-form';
import { applyChange, punchesOf, revisionOf } from './revise';
import type { LatestContext } from './store';

/** Such a punch opens no request and notifies nobody. */
const isPlain = ({ status, faceStatus }: PunchResult) =>
  status === 'done' && faceStatus === 'matched';

/**
 * Plain punches take one write. Any others, and those that another
 * change overtook, are judged again in a transaction.
 */
export async function receivePunches(
  db: Database,
  employee: Employee,
  items: readonly unknown[],
  now: number,
  latest?: LatestContext,
): Promise<PunchResult[]> {
  const batch = await judgeBatch(db, employee, items, now, latest);
  const { results, added, version } = batch;
  const stored =
    results.every(isPlain) &&
    (added.length === 0 ||
      (await db.attendance.save(
        employee.id,
        added,
        revisionOf(batch),
        version,
      )));
  return stored
    ? results
    : db.forEmployee(employee.id, stores =>
        syncPunches(stores, employee, items, now),
      );
}

/** Runs in a transaction that holds the employee's lock. */
export async function syncPunches(
  stores: Stores,
  employee: Employee,
  items: readonly unknown[],
  now: number,
): Promise<PunchResult[]> {
  const batch = await judgeBatch(stores, employee, items, now);
  const { results, fresh, added, before } = batch;
  if (added.length === 0) {
    return results;
  }

  const proposals = fresh.filter(isProposed);
  if (proposals.length > 0) {
    const { placed } = pairPunches([...before, ...punchesOf(added)]);
    for (const proposal of proposals) {
      const date = placed.find(({ punch }) => punch.id === proposal.id)?.date;
      const form = proposalForm(proposal, employee, date);
      await openRequest(stores, employee, form, now);
    }
  }

  const { days } = await applyChange(stores, employee.id, batch);
  const ids = fresh.map(({ id }) => id);
  await tellOfRejections(stores, employee, { days, ids }, now);
  return results;
}

async function tellOfRejections(
  stores: Stores,
  employee: Employee,
  { days, ids }: { days: Day[]; ids: string[] },
  now: number,
): Promise<void> {
  for (const { date, punches } of days) {
    for (const punch of punches) {
      const { id, kind, deviceTime } = punch;
      const reason = refusalOf(punch);
      if (reason && ids.includes(id)) {
        await stores.notifications.add({
          employeeId: employee.id,
          refId: id,
          news: {
            kind: 'punch_rejected',
            punchKind: kind,
            deviceTime,
            date,
            reason,
          },
          createdAt: toIso(now),
        });
      }
    }
  }
}
