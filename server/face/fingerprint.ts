import type { Pixels } from './photo';
import { resize, toGrey } from './resample';

const GRID = 16;

/**
 * Saving a picture again, or resizing it, moves no cell by more than this.
 * Moving the camera or the head by two pixels does.
 */
const CELL_TOLERANCE = 2;

/** Two copies of one picture are no further apart than this in `brightness`. */
export const BRIGHTNESS_TOLERANCE = 1;

/** The mean brightness of each cell of a coarse grid over the picture. */
export function fingerprintOf(pixels: Pixels): Uint8Array {
  const cells = toGrey(resize(pixels, { width: GRID, height: GRID }));
  return Uint8Array.from(cells, Math.round);
}

/** One number by which a store can index fingerprints. */
export function brightness(fingerprint: Uint8Array): number {
  return fingerprint.reduce((sum, cell) => sum + cell, 0) / fingerprint.length;
}

export function isSamePicture(a: Uint8Array, b?: Uint8Array | null): boolean {
  return a.every(
    (cell, index) =>
      Math.abs(cell - (b?.[index] ?? Infinity)) <= CELL_TOLERANCE,
  );
}
