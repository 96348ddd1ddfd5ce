import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '../time/units';
import { trustFlags } from './trust';

const NOW = Date.parse('2027-01-10T05:00:00Z');
const ERBIL = { lat: 36.19, lng: 44.01, accuracyM: 10 };
const BAGHDAD = { lat: 33.31, lng: 44.37, accuracyM: 10 };
const ago = (ms: number) => toIso(NOW - ms);

function flagsOf(punch: object, others = []) {
  const sent = { id: 'p', kind: 'in', deviceTime: ago(0), ...ERBIL, ...punch };
  return trustFlags(sent, { now: NOW, photoReused: false, others });
}

describe('a changed clock', () => {
  const seen = { serverTime: ago(3 * HOUR), elapsedMs: 2 * HOUR };

  it.each([
    ['set back', ago(2 * HOUR), seen],
    [
      'set back to before the server was last seen',
      ago(4 * HOUR),
      { serverTime: seen.serverTime },
    ],
    [
      'set forward, by a timer that counts sleep',
      ago(0),
      { ...seen, elapsedCountsSleep: true },
    ],
    ['set forward, by the fix’s own time', ago(0), { fixTime: ago(HOUR) }],
  ])('is told when %s', (_, deviceTime, evidence) => {
    expect(flagsOf({ deviceTime, evidence })).toEqual(['clock_changed']);
  });

  it('is never seen in an honest phone, however long it slept offline', () => {
    const honest = fc.record({
      clockError: fc.integer({ min: -5 * MINUTE, max: 5 * MINUTE }),
      offline: fc.nat(20 * DAY),
      awakeShare: fc.double({ min: 0, max: 1, noNaN: true }),
      countsSleep: fc.boolean(),
      answerDelay: fc.nat(15 * SECOND),
      fixAge: fc.nat(MINUTE),
      uploadDelay: fc.nat(71 * HOUR),
    });
    fc.assert(
      fc.property(honest, phone => {
        const then = (ms: number) => ago(phone.uploadDelay + ms);
        const evidence = {
          mocked: false,
          fixTime: then(phone.fixAge),
          serverTime: then(phone.offline + phone.answerDelay),
          elapsedMs: phone.offline * (phone.countsSleep ? 1 : phone.awakeShare),
          elapsedCountsSleep: phone.countsSleep,
        };
        expect(
          flagsOf({ deviceTime: then(phone.clockError), evidence }),
        ).toEqual([]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('travel', () => {
  const sighting = (place, since, flags = []) => ({
    place,
    punch: { deviceTime: ago(since), flags },
  });

  it.each([20 * MINUTE, -20 * MINUTE])(
    'is impossible between Baghdad and Erbil in %i ms',
    since => {
      expect(flagsOf({}, [sighting(BAGHDAD, since)])).toEqual([
        'impossible_travel',
      ]);
    },
  );

  it.each([
    ['a flight', sighting(BAGHDAD, 90 * MINUTE)],
    [
      'a fix that jumps across town blocks',
      sighting({ ...ERBIL, lat: 36.2 }, SECOND),
    ],
    ['an imprecise fix', sighting({ ...BAGHDAD, accuracyM: 5000 }, MINUTE)],
    [
      'a position already in doubt',
      sighting(BAGHDAD, MINUTE, ['mocked_position']),
    ],
  ])('raises no alarm after %s', (_, other) => {
    expect(flagsOf({}, [other])).toEqual([]);
  });
});
