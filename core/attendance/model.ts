import { z } from 'zod';
import { date, id, instant } from '../api/fields';

export const punchKind = z.enum(['in', 'out', 'break_start', 'break_end']);
export type PunchKind = z.infer<typeof punchKind>;

export const faceStatus = z.enum(['pending', 'matched', 'rejected']);
export type FaceStatus = z.infer<typeof faceStatus>;

const placeFault = z.enum(['outside_site', 'location_imprecise']);
export type PlaceFault = z.infer<typeof placeFault>;

/** A reason for a person to look at a punch. It never refuses one. */
export const trustFlag = z.enum([
  'mocked_position',
  'clock_changed',
  'future_time',
  'late_upload',
  'photo_reused',
  'impossible_travel',
]);
export type TrustFlag = z.infer<typeof trustFlag>;

const punch = z.object({
  id,
  kind: punchKind,
  deviceTime: instant,
  /** The employee's zone when the punch was stored, and its date there. */
  timezone: z.string(),
  date,
  siteId: id.nullable(),
  /** Stays `pending` on a proposed punch, which has no photo. */
  faceStatus,
  syncStatus: z.enum(['queued', 'synced', 'failed']),
  placeFault: placeFault.nullable(),
  createdOffline: z.boolean(),
  receivedAt: instant.nullable(),
  flags: z.array(trustFlag),
  /** Set on a punch that a correction adds. A cancelled one is `declined`. */
  proposal: z
    .object({
      requestId: id,
      proposedAt: instant,
      status: z.enum(['pending', 'approved', 'declined']),
    })
    .nullable(),
  /** HR's word: an accepted punch earns time, one set aside earns none. */
  review: z.enum(['accepted', 'set_aside']).nullable(),
  /** An approved correction took this punch out of the pairing. */
  withdrawn: z.boolean(),
});
export type Punch = z.infer<typeof punch>;

const segment = z.object({
  date,
  inPunchId: id,
  outPunchId: id.nullable(),
  start: instant,
  end: instant.nullable(),
  /**
   * - `counted`: closed, and earns `minutes`.
   * - `open`: still running.
   * - `unfinished`: a later `in` came before any `out`.
   * - `awaiting_approval`: closed, but an end is a pending proposal.
   * - `excluded`: an end was rejected, failed, declined or set aside.
   */
  status: z.enum([
    'counted',
    'open',
    'unfinished',
    'awaiting_approval',
    'excluded',
  ]),
  /** 0 unless counted. */
  minutes: z.number(),
  /** 0 unless counted. */
  breakMinutes: z.number(),
  /** The unpaid spans. */
  breaks: z.array(z.object({ start: instant, end: instant.nullable() })),
  /** Closed after more than 16 hours. */
  overlong: z.boolean(),
  /** Counted, with a flag that HR has yet to review. */
  held: z.boolean(),
});
export type Segment = z.infer<typeof segment>;

export const day = z.object({
  date,
  /** The zone to show this day's times in. */
  timezone: z.string(),
  /** Closed segments only, held minutes included. */
  totalMinutes: z.number(),
  corrected: z.boolean(),
  segments: z.array(segment),
  /** In time order. A punch belongs to the day of its segment's `in`. */
  punches: z.array(punch),
  /** Punches with nothing to pair with, such as an `out` with no `in`. */
  strayPunchIds: z.array(id),
});
export type Day = z.infer<typeof day>;
