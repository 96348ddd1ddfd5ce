import { describe, expect, it } from 'vitest';
import { fitSimilarity } from './geometry';
import { resize, warp } from './resample';

function grey(...rows: number[][]) {
  const data = Uint8Array.from(
    rows.flat().flatMap(level => [level, level, level]),
  );
  return { data, width: rows[0].length, height: rows.length };
}

describe('resampling', () => {
  it('averages the pixels of the chosen part by their share', () => {
    const photo = grey([255, 255, 255, 255], [255, 0, 90, 180]);
    const part = { left: 1, top: 1, width: 3, height: 1 };

    expect(resize(photo, { width: 2, height: 1 }, part)).toEqual(
      grey([30, 150]),
    );
  });

  it('turns a photo so that its points land on their targets', () => {
    const quarterTurn = fitSimilarity([
      { from: { x: 0, y: 0 }, to: { x: 1, y: 0 } },
      { from: { x: 1, y: 0 }, to: { x: 1, y: 1 } },
    ]);

    expect(warp(grey([10, 20], [30, 40]), quarterTurn, 2)).toEqual(
      grey([30, 10], [40, 20]),
    );
  });

  it('blends between pixels, and into black past the edge', () => {
    const halfLeft = { a: 1, b: 0, dx: -0.5, dy: 0 };

    expect(warp(grey([10, 20], [30, 40]), halfLeft, 2)).toEqual(
      grey([15, 10], [35, 20]),
    );
  });
});
