import { randomUUID } from 'node:crypto';
import { toIso } from '@lerem/core/time/units';
import type { Deps } from '@lerem/server/deps';

/** Stores a notification, and gives its `refId`. */
export async function notify(
  { db, now }: Pick<Deps, 'db' | 'now'>,
  employeeId: string,
): Promise<string> {
  const refId = randomUUID();
  await db.notifications.add({
    employeeId,
    refId,
    news: {
      kind: 'payslip_published',
      periodMonth: '2027-02',
      replaced: false,
    },
    createdAt: toIso(now()),
  });
  return refId;
}

export const refIds = (rows: { refId: string }[]) => rows.map(row => row.refId);
