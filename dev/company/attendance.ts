import {
  nextState,
  type ShiftState,
} from '@lerem/core/attendance/state-machine';
import { shiftStatus } from '@lerem/core/attendance/status';
import { MINUTE, toIso, toMs } from '@lerem/core/time/units';
import { oldestKept } from '@lerem/server/locations/retention';
import { calendarOf, membersOf, type Demo, type Member } from './demo';
import { planShifts, type PlannedPunch, type PlannedShift } from './plan';
import { extendRota } from './rota';
import { sendPoints, sendPunches } from './send';

/** The longest gap between points that still reads as unbroken sharing. */
const POINT_EVERY_MS = 5 * MINUTE;
const SILENT_FOR_MS = 18 * MINUTE;
const RECENT_PUNCHES = 20;

/** Brings people's rota, punches and points from where they stopped up to now. */
export async function catchUp(demo: Demo, people: Member['person'][]) {
  const members = await membersOf(demo, people);
  await Promise.all(
    members.map(async member => {
      await extendRota(demo, member);
      await work(demo, member, await dueShifts(demo, member));
    }),
  );
}

/** A colleague's punches up to now; of a login's, only the shifts that are over. */
export async function dueShifts(demo: Demo, member: Member) {
  const isDue = ({ time }: PlannedPunch) => time <= demo.now();
  return planShifts(demo, member, await calendarOf(demo, member))
    .filter(({ punches }) => 'plays' in member.person || punches.every(isDue))
    .map(({ shift, punches }) => ({ shift, punches: punches.filter(isDue) }));
}

/** Makes those of the punches that can follow what the member has done already. */
export async function work(demo: Demo, member: Member, shifts: PlannedShift[]) {
  const { faceEnrolled } = await demo.db.faces.enrollment(member.employee.id);
  const standing = await standingOf(demo, member);
  if ('plays' in member.person) {
    await workAsCrew(demo, member, shifts, standing);
    const unseen = member.person.plays === 'not_seen';
    const seenAt = unseen ? demo.openedAt - SILENT_FOR_MS : demo.now();
    await sendPoints(demo, member, [seenAt]);
  } else if (faceEnrolled && standing.state === 'off') {
    await workAsLogin(demo, member, shifts, standing);
  }
}

interface Standing {
  state: ShiftState;
  lastPunchAt: number;
}

async function standingOf(
  { db, now }: Demo,
  { employee }: Member,
): Promise<Standing> {
  const present = { from: toIso(now()), to: toIso(now()) };
  const stored = await db.attendance.punchesAround(
    employee.id,
    present,
    RECENT_PUNCHES,
  );
  const punches = stored.map(({ punch }) => punch);
  return {
    state: shiftStatus(punches, now()).state,
    lastPunchAt: toMs(punches.at(-1)?.deviceTime ?? 0),
  };
}

async function workAsCrew(
  demo: Demo,
  member: Member,
  shifts: PlannedShift[],
  { state, lastPunchAt }: Standing,
) {
  for (const { punches } of shifts) {
    const possible = [];
    for (const punch of punches.filter(({ time }) => time > lastPunchAt)) {
      const next = nextState(state, punch.kind);
      if (next) {
        possible.push(punch);
        state = next;
      }
    }
    await sendPunches(demo, member, possible);
    const last = possible.at(-1);
    if (last?.kind === 'break_start') {
      await sendPoints(demo, member, [last.time - MINUTE]);
    }
  }
}

async function workAsLogin(
  demo: Demo,
  member: Member,
  shifts: PlannedShift[],
  { lastPunchAt }: Standing,
) {
  const fresh = shifts.filter(({ punches }) => punches[0]!.time > lastPunchAt);
  for (const { punches } of fresh) {
    await sendPunches(demo, member, punches);
  }
  const oldest = oldestKept(demo.now());
  const times = fresh.flatMap(pointTimes).filter(time => time > oldest);
  await sendPoints(demo, member, times);
}

function pointTimes({ shift, punches }: PlannedShift): number[] {
  const start = punches[0]!.time;
  const length = (toMs(shift.endsAt) - start) / POINT_EVERY_MS + 2;
  return Array.from({ length }, (_, step) => start + step * POINT_EVERY_MS);
}
