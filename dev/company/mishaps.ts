import { randomUUID } from 'node:crypto';
import { LONG_SEGMENT_MS } from '@lerem/core/attendance/days';
import type { PunchKind } from '@lerem/core/attendance/model';
import { DAY, HOUR, MINUTE, toIso, toMs } from '@lerem/core/time/units';
import sharp from 'sharp';
import { portrait } from '../portraits/portraits';
import { dueShifts, work } from './attendance';
import type { Demo, Member } from './demo';
import type { Happening } from './happenings';
import { paperwork } from './paperwork';
import { LOGINS } from './people';
import { near } from './places';
import type { PlannedPunch, PlannedShift } from './plan';

const OFFLINE = { createdOffline: true };

/** Works a member's first two months, mishaps included, and gives what is left to follow. */
export async function workFirstMonths(
  demo: Demo,
  member: Member,
): Promise<Happening[]> {
  const shifts = await dueShifts(demo, member);
  if (member.person === LOGINS.shilan) {
    return workAndCorrect(demo, member, shifts);
  }
  if (member.person === LOGINS.karwan) {
    raiseEachFlag(member, shifts);
  }
  await work(
    demo,
    member,
    member.person === LOGINS.omar ? leftOnShift(demo, shifts) : shifts,
  );
  return [];
}

function punchOf({ punches }: PlannedShift, kind: PunchKind): PlannedPunch {
  return punches.find(punch => punch.kind === kind)!;
}

function leftOnShift(demo: Demo, shifts: PlannedShift[]): PlannedShift[] {
  const longAgo = shifts.filter(
    each => demo.now() - punchOf(each, 'in').time > LONG_SEGMENT_MS,
  );
  longAgo.at(-1)!.punches.pop();
  return longAgo;
}

function raiseEachFlag({ site }: Member, shifts: PlannedShift[]) {
  const alter = (
    shiftsAgo: number,
    kind: PunchKind,
    change: (time: number) => Partial<PlannedPunch>,
  ) => {
    const punch = punchOf(shifts.at(-shiftsAgo)!, kind);
    Object.assign(punch, change(punch.time));
  };
  alter(1, 'in', () => ({ sent: { evidence: { mocked: true } } }));
  alter(2, 'in', time => ({
    sent: { ...OFFLINE, evidence: { fixTime: toIso(time + 40 * MINUTE) } },
  }));
  alter(3, 'out', () => ({ face: { reused: true } }));
  alter(4, 'break_end', () => ({ sent: near(site, 320_000, 175) }));
  alter(5, 'out', time => ({ sent: OFFLINE, receivedAt: time - HOUR }));
  alter(7, 'out', time => ({ sent: OFFLINE, receivedAt: time + 4 * DAY }));
}

/** A dim photo that was rejected, and two missed clock-outs, one of them put right. */
async function workAndCorrect(
  demo: Demo,
  member: Member,
  shifts: PlannedShift[],
) {
  const afternoons = shifts.filter(({ shift }) => shift.startTime > '12:00');
  const [rejected, uncorrected, corrected] = [2, 4, 6].map(daysAgo =>
    afternoons.at(-daysAgo)!,
  ) as [PlannedShift, PlannedShift, PlannedShift];

  const dim = punchOf(rejected, 'in');
  const dimId = randomUUID();
  dim.sent = { ...OFFLINE, id: dimId };
  dim.face = { score: 0.61, photo: await dimPhoto(demo) };
  uncorrected.punches.pop();
  corrected.punches.pop();
  const rest = shifts.splice(shifts.indexOf(rejected));
  await work(demo, member, shifts);

  const { ask } = paperwork(demo, member);
  const rejectedAt = toMs(rejected.shift.endsAt);
  return [
    ask(
      {
        type: 'attendance_correction',
        title: 'Missed clock-out',
        details: 'My battery died. I left at 17:00 as usual.',
        forDate: corrected.shift.date,
        correction: { add: [{ kind: 'out', time: corrected.shift.endsAt }] },
      },
      { at: toMs(corrected.shift.endsAt) + 16 * HOUR, status: 'approved' },
    ),
    { at: rejectedAt, happen: () => work(demo, member, rest) },
    ask(
      {
        type: 'attendance_correction',
        title: 'Face check failed after lunch',
        details:
          'The power was out and the hall was dark. It is me in the photo.',
        forDate: rejected.shift.date,
        correction: {
          add: [{ kind: 'in', time: toIso(dim.time) }],
          setAside: [dimId],
        },
      },
      { at: rejectedAt + HOUR },
    ),
  ];
}

async function dimPhoto({ faceMatcher }: Demo) {
  const jpeg = await sharp(await portrait(LOGINS.shilan.portrait))
    .linear(0.35)
    .blur(4)
    .toBuffer();
  const { photo } = await faceMatcher.readPunch(jpeg);
  return { ...photo, brightness: 0 };
}
