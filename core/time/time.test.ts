import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, addMonths, datesIn, monthRange } from './dates';
import { toIso } from './units';
import { dateInZone, instantInZone, timeInZone } from './zones';

describe('calendar dates', () => {
  it('page across New Year without losing a day', () => {
    expect([addDays('2026-12-23', 7), addDays('2026-12-23', 14)]).toEqual([
      '2026-12-30',
      '2027-01-06',
    ]);
    expect(addMonths('2027-01', -1)).toBe('2026-12');
  });

  it('know a leap February', () => {
    expect(datesIn(monthRange('2028-02'))).toHaveLength(29);
  });
});

describe('time zones', () => {
  it.each([
    ['2027-02-07', '00:30', 'Asia/Baghdad', '2027-02-06T21:30'],
    ['2027-03-28', '01:30', 'Europe/Berlin', '2027-03-28T00:30'],
    ['2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30'],
    ['2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T01:30'],
  ])('%s %s in %s is %s UTC', (date, time, zone, expected) => {
    expect(toIso(instantInZone(date, time, zone))).toBe(`${expected}:00.000Z`);
  });

  it('agree with the runtime’s own zone data, and round-trip', () => {
    const zones = fc.constantFrom(
      'Asia/Baghdad',
      'Asia/Kathmandu',
      'Europe/London',
      'America/New_York',
      'Australia/Lord_Howe',
    );
    fc.assert(
      fc.property(
        fc.integer({ min: Date.UTC(2022, 0), max: Date.UTC(2025, 0) }),
        zones,
        (ms, timeZone) => {
          const [date, time] = [
            dateInZone(ms, timeZone),
            timeInZone(ms, timeZone),
          ];
          expect(`${date} ${time}`).toBe(
            new Date(ms).toLocaleString('sv', { timeZone }).slice(0, 16),
          );
          expect(
            timeInZone(instantInZone(date, time, timeZone), timeZone),
          ).toBe(time);
        },
      ),
      { seed: 3 },
    );
  });
});
