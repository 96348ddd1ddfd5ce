import type { Sharing } from '../api/attendance';
import type { Segment } from '../attendance/model';
import { MINUTE, toMs, type Instant } from '../time/units';

/** A shorter gap is only the wait for the next point. */
const NOTICEABLE_GAP_MS = 5 * MINUTE;

export interface Stretch {
  /** `silent` is working time of which the server holds no point. */
  kind: 'shared' | 'break' | 'off' | 'silent';
  start: number;
  end: number;
  managerName: string | null;
}

/** A day from its first clock-in to its last clock-out, by what was shared. */
export function sharingTimeline(
  spans: Sharing['spans'],
  segments: readonly Segment[],
  now: number,
): Stretch[] {
  const endOf = ({ end, status }: Segment) =>
    end ?? (status === 'open' ? now : null);
  const known = [
    ...spans.map(({ start, end, managerName }) =>
      stretch('shared', start, end, managerName),
    ),
    ...segments
      .flatMap((segment, index) => {
        const next = segments[index + 1];
        const breaks = segment.breaks.map(({ start, end }) =>
          stretch('break', start, end ?? endOf(segment) ?? start),
        );
        return segment.end && next
          ? [...breaks, stretch('off', segment.end, next.start)]
          : breaks;
      })
      .filter(({ start, end }) => start < end),
  ].sort((a, b) => a.start - b.start);

  const timeline: Stretch[] = [];
  let reached = toMs(segments[0]?.start ?? known[0]?.start ?? now);
  function fillUntil(time: number) {
    if (time - reached > NOTICEABLE_GAP_MS) {
      timeline.push(stretch('silent', reached, time));
    }
  }
  for (const each of known) {
    fillUntil(each.start);
    timeline.push(each);
    reached = Math.max(reached, each.end);
  }
  const last = segments.at(-1);
  fillUntil(toMs((last && endOf(last)) ?? reached));
  return timeline;
}

function stretch(
  kind: Stretch['kind'],
  start: Instant,
  end: Instant,
  managerName: string | null = null,
): Stretch {
  return { kind, start: toMs(start), end: toMs(end), managerName };
}
