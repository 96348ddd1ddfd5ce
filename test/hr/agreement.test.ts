import { getHistory } from '@lerem/core/api/attendance';
import { getCalendar } from '@lerem/core/api/calendar';
import { deriveDays } from '@lerem/core/attendance/days';
import { turnoutOf } from '@lerem/core/schedule/turnout';
import { DAY, MINUTE, minutesBetween, toIso } from '@lerem/core/time/units';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { sendRequest } from '../support/self-service';
import { OFFICE, openConsole } from './console';

// Three days around the night when Berlin's clocks go back.
const START = Date.parse('2026-10-23T20:00:00Z');
const END = START + 3 * DAY;
const query = { month: '2026-10' };

const event = fc.record({
  what: fc.constantFrom(
    'matched',
    'matched',
    'matched',
    'matched',
    'rejected',
    'late',
    'correction',
    'correction',
    'review',
  ),
  kind: fc.constantFrom('in', 'in', 'out', 'out', 'break_start', 'break_end'),
  time: fc
    .noBias(fc.integer({ min: 0, max: 4000 }))
    .map(minute => START + minute * MINUTE + (minute % 7) * 8000),
  verdict: fc.constantFrom('approved', 'approved', 'rejected', 'pending'),
  pick: fc.nat(8),
});

async function play(hr, person, events) {
  const punchIds = [];
  for (const { what, kind, time, verdict, pick } of events) {
    hr.world.clock.set(END);
    if (what === 'correction') {
      const correction = {
        add: [{ kind, time: toIso(time) }],
        setAside: punchIds.splice(pick, 1),
      };
      const { id } = await sendRequest(person, {
        type: 'attendance_correction',
        correction,
      });
      if (verdict !== 'pending') {
        await hr.sql(`call decide_request('${id}', '${verdict}', 'Checked')`);
      }
    } else if (what === 'review' && punchIds[pick]) {
      await hr.sql(
        `call ${verdict === 'approved' ? 'accept' : 'set_aside'}_punch('${punchIds[pick]}')`,
      );
    } else {
      punchIds.push(
        await hr.punch(person, kind, time, {
          score: what === 'rejected' ? 0.2 : 1,
          arrives: what === 'late' ? time + 4 * DAY : time,
        }),
      );
    }
  }
}

const sum = (rows, read) => rows.reduce((total, row) => total + read(row), 0);

it('gives the app and HR the same minutes after any mix of corrections, rejections and late punches', async () => {
  const hr = await openConsole();
  onTestFinished(hr.close);
  const siteId = await hr.world.hr.addSite({
    name: 'Office',
    ...OFFICE,
    radiusM: 100,
  });
  const seen = { worked: 0, held: 0, late: 0, absent: 0 };

  await fc.assert(
    fc.asyncProperty(
      fc.array(event, { minLength: 6, maxLength: 18 }),
      async events => {
        const person = await hr.world.hire({
          siteIds: [siteId],
          timezone: 'Europe/Berlin',
        });
        for (const [start, end] of [
          ['09:00', '15:00'],
          ['20:00', '02:30'],
        ]) {
          await hr.sql(
            `select assign_shifts($1, 'Office', 'Sat-Mon', $2, $3, '2026-10-24', '2026-10-26')`,
            person.email,
            start,
            end,
          );
        }
        await play(hr, person, events);

        const { days } = await person.call(getHistory, { query });
        expect(days).toEqual(deriveDays(days.flatMap(day => day.punches)));
        const segments = days.flatMap(day => day.segments);
        const counted = segments.filter(
          segment => segment.status === 'counted',
        );
        counted.forEach((segment, index) => {
          expect(segment.minutes).toBeGreaterThanOrEqual(0);
          expect(segment.start >= (counted[index - 1]?.end ?? '')).toBe(true);
        });

        expect(
          await hr.sql(
            'select date, worked_minutes + held_minutes as total from daily_timesheet where employee_id = $1 and worked_minutes + held_minutes <> 0 order by date',
            person.id,
          ),
        ).toEqual(
          days
            .filter(day => day.totalMinutes)
            .map(day => ({ date: day.date, total: day.totalMinutes })),
        );

        const turnout = turnoutOf(
          await person.call(getCalendar, { query }),
          segments,
          END + 9 * DAY,
        );
        const [sheet] = await hr.sql(
          'select worked_minutes worked, held_minutes held, late_minutes late, absent_minutes absent from monthly_timesheet where employee_id = $1',
          person.id,
        );
        expect(sheet).toEqual({
          worked: sum(counted, segment => (segment.held ? 0 : segment.minutes)),
          held: sum(counted, segment => (segment.held ? segment.minutes : 0)),
          late: sum(turnout, each => each.lateMinutes),
          absent: sum(turnout, ({ outcome, shift }) =>
            outcome === 'absent'
              ? minutesBetween(shift.startsAt, shift.endsAt)
              : 0,
          ),
        });
        Object.keys(seen).forEach(column => (seen[column] += sheet[column]));
      },
    ),
    { seed: 20261025, numRuns: 30, endOnFailure: true },
  );

  expect(Math.min(...Object.values(seen))).toBeGreaterThan(0);
});
