import type { Sharing } from '../api/attendance';
import { MINUTE, toMs } from '../time/units';

/** Points come each minute, so a longer silence means that none was shared. */
const LONGEST_SILENCE_MS = 5 * MINUTE;

export interface SharedPoint {
  recordedAt: string;
  managerName: string | null;
}

/**
 * Joins the points of one stretch of work, given in time order, into runs.
 * A silence or a change of manager ends a run.
 */
export function sharedSpans(points: readonly SharedPoint[]): Sharing['spans'] {
  const spans: Sharing['spans'] = [];
  for (const { recordedAt, managerName } of points) {
    const span = spans.at(-1);
    if (
      span?.managerName === managerName &&
      toMs(recordedAt) - toMs(span.end) <= LONGEST_SILENCE_MS
    ) {
      span.end = recordedAt;
      span.points += 1;
    } else {
      spans.push({
        start: recordedAt,
        end: recordedAt,
        points: 1,
        managerName,
      });
    }
  }
  return spans;
}
