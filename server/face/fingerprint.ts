import type { Pixels } from './photo';

const GRID = 16;

/**
 * Saving a picture again, or resizing it, moves no cell by more than this.
 * Moving the camera or the head by two pixels does.
 */
const CELL_TOLERANCE = 2;

/** Two copies of one picture are no further apart than this in `brightness`. */
export const BRIGHTNESS_TOLERANCE = 1;

/** The mean brightness of each cell of a coarse grid over the picture. */
export function fingerprintOf({ data, width, height }: Pixels): Uint8Array {
  return Uint8Array.from({ length: GRID * GRID }, (_, cell) => {
    const left = ((cell % GRID) * width) / GRID;
    const top = (Math.floor(cell / GRID) * height) / GRID;
    const right = left + width / GRID;
    const bottom = top + height / GRID;
    let sum = 0;
    // A pixel on a cell's border counts by its share, so size does not matter.
    for (let y = Math.floor(top); y < bottom; y++) {
      const rowShare = Math.min(y + 1, bottom) - Math.max(y, top);
      for (let x = Math.floor(left); x < right; x++) {
        const share = rowShare * (Math.min(x + 1, right) - Math.max(x, left));
        const at = (y * width + x) * 3;
        sum +=
          share *
          (0.299 * (data[at] ?? 0) +
            0.587 * (data[at + 1] ?? 0) +
            0.114 * (data[at + 2] ?? 0));
      }
    }
    return Math.round((sum * GRID * GRID) / (width * height));
  });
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
