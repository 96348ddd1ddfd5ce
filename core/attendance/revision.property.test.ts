import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  baghdad,
  proposed,
  punchAt,
  REJECTED,
} from '../../test/support/punch-builder';
import { HOUR, toIso, toMs } from '../time/units';
import { coveringPart, revise } from './revision';

const anyPunch = usual =>
  fc
    .record({
      kind: fc.constantFrom(
        'in',
        'in',
        'in',
        'out',
        'out',
        'break_start',
        'break_end',
      ),
      slot: fc.nat(60),
      timezone: fc.constantFrom(
        'Asia/Baghdad',
        'Pacific/Kiritimati',
        'Etc/GMT+12',
      ),
      twist: fc.constantFrom(
        ...Array(8).fill(usual),
        REJECTED,
        { withdrawn: true },
        { flags: ['future_time'], receivedAt: baghdad('01-01 00:00') },
        proposed('01-01 00:00', 'declined'),
        proposed('01-14 00:00', 'pending'),
        proposed('01-30 00:00', 'approved'),
      ),
    })
    .map(({ kind, slot, timezone, twist }) =>
      punchAt(kind, toIso(toMs(baghdad('00:00')) + slot * 3 * HOUR), {
        timezone,
        ...twist,
      }),
    );

it.each([
  ['matched', {}],
  ['rejected', REJECTED],
])(
  'revises mostly %s punches from the narrowest covering window as from the whole history',
  (_name, usual) => {
    const history = fc.array(anyPunch(usual), { minLength: 30, maxLength: 50 });
    let narrowed = 0;
    fc.assert(
      fc.property(history, anyPunch(usual), (unordered, added) => {
        const all = unordered.sort(
          (a, b) => toMs(a.deviceTime) - toMs(b.deviceTime),
        );
        const start = all.filter(
          each => each.deviceTime < added.deviceTime,
        ).length;
        const end = all.filter(
          each => each.deviceTime <= added.deviceTime,
        ).length;
        const punches = Array.from({ length: all.length + 1 }, (_, margin) => ({
          punches: all.slice(Math.max(0, start - margin), end + margin),
          hasEarlier: start > margin,
          hasLater: end + margin < all.length,
        }))
          .map(window => coveringPart(window, [added]))
          .find(Boolean);
        narrowed += Number(punches.length < all.length);
        expect(revise(punches, [...punches, added])).toEqual(
          revise(all, [...all, added]),
        );
      }),
      { seed: 3, numRuns: 600, unbiased: true, endOnFailure: true },
    );
    expect(narrowed).toBeGreaterThan(300);
  },
);
