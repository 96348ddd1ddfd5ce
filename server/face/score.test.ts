import { isFaceMatch } from '@lerem/core/api/face';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toScore } from './score';

describe('the score', () => {
  it('reaches the threshold at a cosine of 0.45, and not before', () => {
    expect(toScore(0.45)).toBe(0.8);
    expect(isFaceMatch(toScore(0.45))).toBe(true);
    expect(isFaceMatch(toScore(0.449999))).toBe(false);
  });

  it('stays between 0 and 1', () => {
    expect([-1, 0, 1, 1.000001].map(toScore)).toEqual([0, 0, 1, 1]);
  });

  it('never falls as faces grow more alike', () => {
    const anyCosine = fc.double({ min: -1, max: 1, noNaN: true });
    fc.assert(
      fc.property(anyCosine, anyCosine, (a, b) => {
        expect(toScore(Math.max(a, b))).toBeGreaterThanOrEqual(
          toScore(Math.min(a, b)),
        );
      }),
      { seed: 45 },
    );
  });
});
