import { z } from 'zod';
import { day, faceStatus, punchKind } from '../attendance/model';
import { correction } from './corrections';
import { endpoint } from './endpoint';
import { byMonth, date, id, instant, place, text } from './fields';
import { MAX_DETAILS } from './requests';

export const MAX_PUNCHES_PER_CALL = 200;
export const MAX_POINTS_PER_CALL = 1000;

/** A piece that cannot be read is left out, since it must never cost the punch. */
const ifReadable = <T>(piece: z.ZodType<T>) =>
  piece.optional().catch(undefined);

/** What the phone knew about its own position and clock at the punch. */
const evidence = z.object({
  mocked: ifReadable(z.boolean()),
  fixTime: ifReadable(instant),
  /** The last server time seen, and the monotonic time since, if known. */
  serverTime: ifReadable(instant),
  elapsedMs: ifReadable(z.number().min(0).max(1e12)),
  /** If not true, `elapsedMs` left out sleep and is only a lower bound. */
  elapsedCountsSleep: ifReadable(z.boolean()),
});
export type Evidence = z.infer<typeof evidence>;

export const checkedPunch = z.object({
  id,
  kind: punchKind,
  deviceTime: instant,
  ...place,
  createdOffline: z.boolean().default(false),
  evidence: evidence.optional(),
});
export type CheckedPunch = z.infer<typeof checkedPunch>;

/**
 * A punch with no photo or fence, such as a forgotten clock-out. The server
 * opens an `attendance_correction` request with the same id.
 */
export const proposedPunch = z.object({
  id,
  kind: punchKind,
  deviceTime: instant,
  createdOffline: z.boolean().default(false),
  proposal: z.object({
    proposedAt: instant,
    note: text(MAX_DETAILS),
    refusedPunchId: correction.shape.refusedPunchId,
  }),
});
export type ProposedPunch = z.infer<typeof proposedPunch>;

export const locationPoint = z.object({ id, recordedAt: instant, ...place });
export type LocationPoint = z.infer<typeof locationPoint>;

const punchResult = z.object({
  id: z.string(),
  status: z.enum(['done', 'failed']),
  faceStatus,
  /** Only the first two are stored; the others never became a punch. */
  code: z
    .enum([
      'outside_site',
      'location_imprecise',
      'invalid_input',
      'id_taken',
      'correction_in_future',
    ])
    .optional(),
});
export type PunchResult = z.infer<typeof punchResult>;

// Items are checked one by one, so that a bad one never fails its batch.

export const syncPunches = endpoint({
  method: 'POST',
  path: '/sync/punches',
  access: 'employee',
  body: z.object({ punches: z.array(z.unknown()).max(MAX_PUNCHES_PER_CALL) }),
  /** One result for each item, in the order sent. */
  response: z.object({ results: z.array(punchResult) }),
});

export const syncLocations = endpoint({
  method: 'POST',
  path: '/sync/locations',
  access: 'employee',
  body: z.object({ points: z.array(z.unknown()).max(MAX_POINTS_PER_CALL) }),
  response: z.object({ stored: z.number(), discarded: z.number() }),
});

/** Oldest first; only days that have a punch. */
export const days = z.object({ days: z.array(day) });

/** The days from yesterday on, and the day of the latest `in` however old. */
export const getToday = endpoint({
  method: 'GET',
  path: '/today',
  access: 'employee',
  response: days,
});

export const getHistory = endpoint({
  method: 'GET',
  path: '/history',
  access: 'employee',
  query: byMonth,
  response: days,
});

const sharing = z.object({
  /** Runs of points that the server holds for that day's segments. */
  spans: z.array(
    z.object({
      start: instant,
      end: instant,
      points: z.number(),
      managerName: z.string().nullable(),
    }),
  ),
  /** The day is old enough for its points to have been deleted. */
  expired: z.boolean(),
});
export type Sharing = z.infer<typeof sharing>;

export const getSharing = endpoint({
  method: 'GET',
  path: '/sharing',
  access: 'employee',
  query: z.object({ date }),
  response: sharing,
});
