import {
  checkedPunch,
  proposedPunch,
  type PunchResult,
} from '@lerem/core/api/attendance';
import type { Day } from '@lerem/core/attendance/model';
import { pairPunches } from '@lerem/core/attendance/pairing';
import { isProposed, type SentPunch } from '@lerem/core/attendance/sent';
import { isInFuture } from '@lerem/core/attendance/trust';
import { toIso } from '@lerem/core/time/units';
import { z } from 'zod';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { openRequest } from '../requests/open';
import { proposalForm } from './proposal-form';
import {
  applyChange,
  FIRST_MARGIN,
  neighboursOf,
  periodOf,
  punchesOf,
} from './revise';
import type { NewPunch, Period } from './store';
import { judgePunches, refusal, resultOf, type Facts } from './verdicts';

/** As much as can be told of any item, however malformed. */
const outline = z
  .object({
    id: z.string().max(100).catch(''),
    proposal: z.unknown().optional(),
  })
  .catch({ id: '' });

/**
 * Gives each item its verdict, and the same one whenever it is sent again.
 * Runs in a transaction that holds the employee's lock.
 */
export async function syncPunches(
  stores: Stores,
  employee: Employee,
  items: readonly unknown[],
  now: number,
): Promise<PunchResult[]> {
  const read = items.map(readItem);
  const valid = read.flatMap(({ sent }) => sent ?? []);
  if (valid.length === 0) {
    return read.map(({ id }) => refusal(id, 'invalid_input'));
  }
  const period = periodOf(valid.map(({ deviceTime }) => deviceTime));
  const context = await stores.attendance.contextOf(
    employee.id,
    period,
    FIRST_MARGIN,
    valid.map(({ id }) => id),
  );

  const results = new Map<string, PunchResult>();
  for (const { employeeId, punch } of context.known) {
    const own = employeeId === employee.id;
    results.set(
      punch.id,
      own ? resultOf(punch) : refusal(punch.id, 'id_taken'),
    );
  }

  const fresh = new Map<string, SentPunch>();
  for (const sent of valid) {
    if (results.has(sent.id) || fresh.has(sent.id)) {
      continue;
    }
    const code = await proposalFault(stores, sent, now);
    if (code) {
      results.set(sent.id, refusal(sent.id, code));
    } else {
      fresh.set(sent.id, sent);
    }
  }

  const facts = { ...context, employee, period, now };
  const added = await addPunches(stores, [...fresh.values()], facts);
  for (const { punch } of added) {
    results.set(punch.id, resultOf(punch));
  }
  return read.map(({ id, sent }) => ({
    ...((sent && results.get(sent.id)) ?? refusal(id, 'invalid_input')),
    id,
  }));
}

/** `id` is as it was spelled, so that the sender knows the answer for its own. */
function readItem(item: unknown): { id: string; sent?: SentPunch } {
  const { id, proposal } = outline.parse(item);
  const schema = proposal ? proposedPunch : checkedPunch;
  return { id, sent: schema.safeParse(item).data };
}

async function proposalFault(
  stores: Stores,
  sent: SentPunch,
  now: number,
): Promise<PunchResult['code']> {
  if (!isProposed(sent)) {
    return undefined;
  }
  if (isInFuture(sent.deviceTime, now)) {
    return 'correction_in_future';
  }
  return (await stores.requests.byId(sent.id)) ? 'id_taken' : undefined;
}

async function addPunches(
  stores: Stores,
  sent: SentPunch[],
  facts: Facts & { period: Period },
): Promise<NewPunch[]> {
  if (sent.length === 0) {
    return [];
  }
  const { employee, now } = facts;
  const ids = sent.map(({ id }) => id);
  const added = judgePunches(sent, facts);
  const neighbours = await neighboursOf(
    stores,
    employee.id,
    punchesOf(added),
    facts,
  );

  const proposals = sent.filter(isProposed);
  if (proposals.length > 0) {
    const { placed } = pairPunches(punchesOf([...neighbours, ...added]));
    for (const proposal of proposals) {
      const date = placed.find(({ punch }) => punch.id === proposal.id)?.date;
      const form = proposalForm(proposal, employee.language, date);
      await openRequest(stores, employee, form, now);
    }
  }

  const before = punchesOf(neighbours);
  const { days } = await applyChange(stores, employee.id, { before, added });
  await tellOfRejections(stores, employee, { days, ids }, now);
  return added;
}

async function tellOfRejections(
  stores: Stores,
  employee: Employee,
  { days, ids }: { days: Day[]; ids: string[] },
  now: number,
): Promise<void> {
  for (const { date, punches } of days) {
    for (const { id, kind, deviceTime, placeFault, faceStatus } of punches) {
      if (ids.includes(id) && (placeFault || faceStatus === 'rejected')) {
        await stores.notifications.add({
          employeeId: employee.id,
          refId: id,
          news: {
            kind: 'punch_rejected',
            punchKind: kind,
            deviceTime,
            date,
            reason: placeFault ?? 'face_mismatch',
          },
          createdAt: toIso(now),
        });
      }
    }
  }
}
