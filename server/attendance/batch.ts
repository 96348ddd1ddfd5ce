import {
  checkedPunch,
  proposedPunch,
  type PunchResult,
} from '@lerem/core/api/attendance';
import type { Punch } from '@lerem/core/attendance/model';
import { isProposed, type SentPunch } from '@lerem/core/attendance/sent';
import { isInFuture } from '@lerem/core/attendance/status';
import { z } from 'zod';
import { requestOfAnyKind } from '../approvals/authority';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { neighboursOf, periodOf, punchesOf } from './revise';
import {
  FIRST_MARGIN,
  type Context,
  type LatestContext,
  type NewPunch,
  type Period,
} from './store';
import { judgePunches, refusal, resultOf } from './verdicts';

/** A call's items with their verdicts, of which nothing is stored yet. */
interface Batch {
  results: PunchResult[];
  /** The punches that are new, as they were sent and as they are judged. */
  fresh: SentPunch[];
  added: NewPunch[];
  /** Their stored neighbours, and the version that those were read at. */
  before: Punch[];
  version?: number;
}

/** As much as can be told of any item, however malformed. */
const outline = z
  .object({
    id: z.string().max(100).catch(''),
    proposal: z.unknown().optional(),
  })
  .catch({ id: '' });

const compiledPunch = z.compile(checkedPunch);

/** Gives each item its verdict, and the same one whenever it is sent again. */
export async function judgeBatch(
  stores: Stores,
  employee: Employee,
  items: readonly unknown[],
  now: number,
  latest?: LatestContext,
): Promise<Batch> {
  const read = items.map(readItem);
  const valid = read.flatMap(({ sent }) => sent ?? []);
  if (valid.length === 0) {
    const results = read.map(({ id }) => refusal(id, 'invalid_input'));
    return { results, fresh: [], added: [], before: [] };
  }
  const period = periodOf(valid.map(({ deviceTime }) => deviceTime));
  const ids = valid.map(({ id }) => id);
  const { known, around, sites, faces, version } =
    (latest && asNext(latest, period, ids)) ??
    (await stores.attendance.contextOf(employee.id, period, FIRST_MARGIN, ids));

  const results = new Map<string, PunchResult>();
  for (const punch of known) {
    const own = punch.employeeId === employee.id;
    results.set(
      punch.id,
      own ? resultOf(punch) : refusal(punch.id, 'id_taken'),
    );
  }

  const unseen = new Map<string, SentPunch>();
  for (const sent of valid) {
    if (results.has(sent.id) || unseen.has(sent.id)) {
      continue;
    }
    const code = await proposalFault(stores, sent, now);
    if (code) {
      results.set(sent.id, refusal(sent.id, code));
    } else {
      unseen.set(sent.id, sent);
    }
  }

  const fresh = [...unseen.values()];
  const added = judgePunches(fresh, { employee, around, sites, faces, now });
  for (const { punch } of added) {
    results.set(punch.id, resultOf(punch));
  }
  return {
    results: read.map(({ id, sent }) => ({
      ...((sent && results.get(sent.id)) ?? refusal(id, 'invalid_input')),
      id,
    })),
    fresh,
    added,
    before: await neighboursOf(stores, employee.id, punchesOf(added), {
      period,
      around,
    }),
    version,
  };
}

/**
 * Punches that follow all the stored ones need no read of their own. They are
 * taken to be new, since saving fails if an id is not.
 */
function asNext(
  latest: LatestContext,
  { from }: Period,
  ids: string[],
): Context | null {
  const suffices =
    latest.around.every(({ punch }) => punch.deviceTime < from) &&
    ids.every(id => latest.faces.some(({ punchId }) => punchId === id));
  return suffices ? { ...latest, known: [] } : null;
}

/** `id` is as it was spelled, so that the sender knows the answer for its own. */
function readItem(item: unknown): { id: string; sent?: SentPunch } {
  const { id, proposal } = outline.parse(item);
  const schema = proposal ? proposedPunch : compiledPunch;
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
  return (await requestOfAnyKind(stores, sent.id)) ? 'id_taken' : undefined;
}
