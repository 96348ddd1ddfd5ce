import type { Evidence } from '@lerem/core/api/attendance';
import type { Punch } from '@lerem/core/attendance/model';
import type { Revision } from '@lerem/core/attendance/revision';
import type { StateChange } from '@lerem/core/attendance/timeline';
import type { Place, Site } from '@lerem/core/geo/geofence';
import type { DateRange } from '@lerem/core/time/dates';
import type { BearerReader } from '../auth/store';
import type { Verdict } from '../face/store';

/** Two days of punches and a little more, which is nearly always enough. */
export const FIRST_MARGIN = 10;
/** A shift's photos, which a phone that was offline sends before its punches. */
export const LATEST_FACES = 4;

/** Instants, with both ends included. */
export interface Period {
  from: string;
  to: string;
}

export interface StoredPunch {
  employeeId: string;
  punch: Punch;
  /** Null for a proposed punch, and once erased. */
  place: Place | null;
}

export interface NewPunch extends StoredPunch {
  evidence?: Evidence;
}

/** All that it takes to judge punches as they arrive. */
export interface Context {
  /** The stored punches with their ids, whoever they belong to. */
  known: (Pick<Punch, 'id' | 'faceStatus' | 'placeFault'> & {
    employeeId: string;
  })[];
  around: StoredPunch[];
  sites: Site[];
  faces: Pick<Verdict, 'punchId' | 'score' | 'reused'>[];
  /** Goes up with each `save` for the employee. */
  version: number;
}

/** The last `FIRST_MARGIN` punches and the last `LATEST_FACES` verdicts. */
export type LatestContext = Omit<Context, 'known'>;

export interface Timeline extends Pick<Context, 'version'> {
  states: StateChange[];
}

export interface Review {
  outcome: NonNullable<Punch['review']>;
  by: string;
  note: string | null;
  at: string;
}

/** Days are answered as the text of a JSON array, oldest first. */
export interface AttendanceStore {
  /** Whoever they belong to. */
  punches(ids: string[]): Promise<StoredPunch[]>;
  proposedBy(requestId: string): Promise<StoredPunch[]>;
  /** Those in the period and up to `margin` on each side of it, oldest first. */
  punchesAround(
    employeeId: string,
    period: Period,
    margin: number,
  ): Promise<StoredPunch[]>;
  bearerWithContext: BearerReader<LatestContext>;
  contextOf(
    employeeId: string,
    period: Period,
    margin: number,
    punchIds: string[],
  ): Promise<Context>;
  /**
   * Writes all or nothing under the employee's lock, and deletes the points
   * made private. False if `version` is out of date or a punch's id is taken,
   * and a transaction that this is part of must not commit.
   */
  save(
    employeeId: string,
    punches: NewPunch[],
    revision: Revision,
    version?: number,
  ): Promise<boolean>;

  setReview(punchId: string, review: Review): Promise<void>;
  /** A punch that is already withdrawn stays with its first request. */
  withdraw(punchIds: string[], requestId: string): Promise<void>;
  withdrawnBy(requestId: string): Promise<string[]>;

  days(employeeId: string, range: DateRange): Promise<string>;
  /**
   * For each employee in turn, the days from their `from` on, and the day of
   * the state that they are in at `at`.
   */
  recentDays(
    employees: { id: string; from: string }[],
    at: string,
  ): Promise<string[]>;
  /** The state in force when the period begins, and the changes within it. */
  timeline(employeeId: string, period: Period): Promise<Timeline>;
  /** The timeline holds the last state alone. */
  bearerWithTimeline: BearerReader<Timeline>;
}
