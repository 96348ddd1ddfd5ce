import type { Calendar } from '../api/calendar';
import { SITUATIONS, type BoardMember } from '../api/team';
import { liveMinutes } from '../attendance/days';
import { trustFlag, type Day, type Segment } from '../attendance/model';
import { hasOpenFlag } from '../attendance/standing';
import { shiftStatus, type ShiftStatus } from '../attendance/status';
import { locate, metresOutside, type Place, type Site } from '../geo/geofence';
import { turnoutOf, type Turnout } from '../schedule/turnout';
import { MINUTE, toMs } from '../time/units';
import { dateInZone } from '../time/zones';

const NOT_SEEN_AFTER_MS = 15 * MINUTE;

export interface SeenPoint extends Place {
  recordedAt: string;
}

/** What is known of one report. */
interface Report {
  employeeId: string;
  name: string;
  timezone: string;
  sites: readonly Site[];
  /** From yesterday on, and the day of the running segment. */
  days: readonly Day[];
  /** Of yesterday and today at least. */
  calendar: Calendar;
  /** The latest of the running segment. */
  point: SeenPoint | null;
  sharedFace: boolean;
}

type Finding = Pick<BoardMember, 'situation'> &
  Partial<Pick<BoardMember, 'dueAt' | 'siteName' | 'metresAway'>>;

/** Those who need attention first; otherwise in the order given. */
export function teamBoard(
  reports: readonly Report[],
  now: number,
): BoardMember[] {
  const rank = (member: BoardMember) => SITUATIONS.indexOf(member.situation);
  return reports
    .map(report => boardMember(report, now))
    .sort((a, b) => rank(a) - rank(b));
}

function boardMember(report: Report, now: number): BoardMember {
  const { days, point } = report;
  const today = dateInZone(now, report.timezone);
  const status = shiftStatus(
    days.flatMap(day => day.punches),
    now,
  );
  const running = status.state === 'off' ? null : status.in;
  const turnout = presentTurnout(report, today, now);
  const lateMinutes =
    turnout.filter(each => each.outcome === 'attended').at(-1)?.lateMinutes ??
    0;
  const flags = days
    .filter(day => day.date >= today || day.date === running?.date)
    .flatMap(day => day.punches.filter(hasOpenFlag))
    .flatMap(punch => punch.flags);
  const minutes = days.flatMap(day =>
    day.segments
      .filter(each => day.date === today || each.inPunchId === running?.id)
      .map(each => liveMinutes(each, day, now)),
  );
  return {
    employeeId: report.employeeId,
    name: report.name,
    timezone: report.timezone,
    state: status.state,
    since: status.since,
    forgotten: status.state !== 'off' && status.forgotten,
    point:
      running && point
        ? { lat: point.lat, lng: point.lng, recordedAt: point.recordedAt }
        : null,
    dueAt: null,
    siteName: null,
    metresAway: null,
    ...(status.state === 'off'
      ? whileOff(report, turnout, today)
      : whileAtWork(report, status, lateMinutes > 0, now)),
    lateMinutes,
    totalMinutes: minutes.reduce((total, each) => total + each, 0),
    flags: trustFlag.options.filter(flag => flags.includes(flag)),
    sharedFace: report.sharedFace,
  };
}

/** Today's shifts, and a night shift that is still under way. */
function presentTurnout(report: Report, today: string, now: number): Turnout[] {
  const shifts = report.calendar.shifts.filter(
    ({ date, endsAt }) =>
      date === today || (date < today && now < toMs(endsAt)),
  );
  // Someone whose clock-out awaits approval did punch, and needs no chasing.
  const segments = report.days
    .flatMap(day => day.segments)
    .map((segment): Segment =>
      segment.status === 'awaiting_approval'
        ? { ...segment, status: 'counted' }
        : segment,
    );
  return turnoutOf({ ...report.calendar, shifts }, segments, now);
}

function whileOff(report: Report, turnout: Turnout[], today: string): Finding {
  const latest = turnout.filter(each => each.outcome !== 'upcoming').at(-1);
  if (latest?.outcome === 'overdue' || latest?.outcome === 'absent') {
    return { situation: 'no_punch', dueAt: latest.shift.startsAt };
  }
  const next = turnout.find(each => each.outcome === 'upcoming');
  if (next) {
    return { situation: 'due_later', dueAt: next.shift.startsAt };
  }
  const clockedOut = report.days
    .flatMap(day => day.segments)
    .some(({ end }) => end && dateInZone(end, report.timezone) === today);
  if (clockedOut) {
    return { situation: 'finished' };
  }
  const onLeave = report.calendar.leave.some(leave => leave.date === today);
  return { situation: onLeave ? 'on_leave' : 'off' };
}

function whileAtWork(
  { point, sites }: Report,
  status: Exclude<ShiftStatus, { state: 'off' }>,
  late: boolean,
  now: number,
): Finding {
  const since = toMs(status.since);
  const seenAt = point ? toMs(point.recordedAt) : -Infinity;
  const fence = point && locate(point, sites);
  const site = fence?.site ?? sites.find(({ id }) => id === status.in.siteId);
  const siteName = site?.name ?? null;

  if (status.state === 'on_break') {
    return { situation: 'on_break', siteName };
  }
  if (now - Math.max(since, seenAt) > NOT_SEEN_AFTER_MS) {
    return { situation: 'not_seen', siteName };
  }
  // A rough fix, or one from before the last break, shows nobody to be away.
  if (fence && seenAt >= since && metresOutside(fence) > point.accuracyM) {
    const metresAway = Math.round(metresOutside(fence));
    return { situation: 'away', siteName, metresAway };
  }
  return { situation: late ? 'late' : 'on_site', siteName };
}
