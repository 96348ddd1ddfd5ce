import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { baghdad, punchAt } from '../../test/support/punch-builder';
import { MINUTE, minutesBetween, toIso } from '../time/units';
import { deriveDays } from './days';

const START = Date.parse(baghdad('00:00'));
const RUN = { seed: 20270110, numRuns: 400 };
const kinds = fc.constantFrom('in', 'out', 'break_start', 'break_end');
const total = punches =>
  deriveDays(punches).reduce((sum, day) => sum + day.totalMinutes, 0);

/** Coarse times, so that ties are common. */
const anyPunch = fc
  .record({
    id: fc.uuid(),
    kind: kinds,
    step: fc.nat(60),
    fault: fc.constantFrom(
      {},
      {},
      {},
      { faceStatus: 'rejected' },
      { withdrawn: true },
      { review: 'set_aside' },
    ),
    status: fc.constantFrom(
      null,
      null,
      null,
      'pending',
      'approved',
      'declined',
    ),
    delay: fc.nat(900),
  })
  .map(({ id, kind, step, fault, status, delay }) => {
    const time = START + step * 47.5 * MINUTE;
    const proposal = status && {
      requestId: id,
      proposedAt: toIso(time + delay * MINUTE),
      status,
    };
    return punchAt(kind, toIso(time), { id, proposal, ...fault });
  });
const anyPunches = fc.uniqueArray(anyPunch, {
  maxLength: 24,
  size: 'max',
  selector: punch => punch.id,
});

const plainPunches = fc
  .uniqueArray(fc.tuple(fc.nat(2000), kinds, fc.nat(4)), {
    maxLength: 20,
    size: 'max',
    selector: ([minute]) => minute,
  })
  .map(rows =>
    rows.map(([minute, kind, luck]) =>
      punchAt(kind, toIso(START + minute * MINUTE + luck * 11_000), {
        faceStatus: luck ? 'matched' : 'rejected',
      }),
    ),
  );

/** Walks the clock a minute at a time, sharing no code with the rules. */
function countMinuteByMinute(punches) {
  const byMinute = new Map(
    punches.map(punch => [minutesBetween(START, punch.deviceTime), punch]),
  );
  let paid = 0;
  let run = null;
  for (let minute = 0; minute <= 2000; minute++) {
    const punch = byMinute.get(minute);
    const matched = punch?.faceStatus === 'matched';
    if (punch?.kind === 'in') {
      run = { matched, working: true, minutes: 0 };
    } else if (run && punch?.kind === 'out') {
      paid += run.matched && matched ? run.minutes : 0;
      run = null;
    } else if (run && punch) {
      run.working = punch.kind === 'break_end' && (matched || run.working);
    }
    if (run?.working) {
      run.minutes++;
    }
  }
  return paid;
}

describe('for any punches', () => {
  it('order of arrival and resends change nothing', () => {
    fc.assert(
      fc.property(anyPunches, punches => {
        expect(
          deriveDays([...punches].reverse().concat(punches.slice(3))),
        ).toEqual(deriveDays(punches));
      }),
      RUN,
    );
  });

  it('minutes are never negative, overlapping or doubled, and every punch shows once', () => {
    fc.assert(
      fc.property(anyPunches, punches => {
        const days = deriveDays(punches);
        expect(
          days.flatMap(day => day.punches.map(punch => punch.id)).sort(),
        ).toEqual(punches.map(punch => punch.id).sort());
        let lastEnd = '';
        for (const segment of days
          .flatMap(day => day.segments)
          .filter(({ status }) => status === 'counted')) {
          expect(
            Math.min(segment.minutes, segment.breakMinutes),
          ).toBeGreaterThanOrEqual(0);
          expect(segment.minutes + segment.breakMinutes).toBe(
            minutesBetween(segment.start, segment.end),
          );
          expect(segment.start >= lastEnd).toBe(true);
          lastEnd = segment.end;
        }
      }),
      RUN,
    );
  });

  it('the total equals a minute-by-minute count', () => {
    fc.assert(
      fc.property(plainPunches, punches => {
        expect(total(punches)).toBe(countMinuteByMinute(punches));
      }),
      RUN,
    );
  });

  it('rejecting a punch never earns time', () => {
    fc.assert(
      fc.property(plainPunches, fc.nat(), (punches, pick) => {
        const worse = punches.map((punch, index) =>
          index === pick % punches.length
            ? { ...punch, faceStatus: 'rejected' }
            : punch,
        );
        expect(total(worse)).toBeLessThanOrEqual(total(punches));
      }),
      RUN,
    );
  });

  it('proposals about the past change no total until approved', () => {
    fc.assert(
      fc.property(
        plainPunches,
        plainPunches,
        fc.constantFrom('pending', 'declined'),
        (punches, added, status) => {
          const proposal = {
            requestId: 'request',
            proposedAt: toIso(START + 2100 * MINUTE),
            status,
          };
          expect(
            total([
              ...punches,
              ...added.map(punch => ({ ...punch, proposal })),
            ]),
          ).toBe(total(punches));
        },
      ),
      RUN,
    );
  });
});
