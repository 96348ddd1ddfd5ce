// For pictures this small, starting a sharp pipeline costs several times as
// much as these loops.
import { invert, type Box, type Similarity } from './geometry';
import type { Pixels } from './photo';

/**
 * Divides a stretch of pixels into equal spans, each at least a pixel wide,
 * and gives the share that each pixel has in a span.
 */
function spans(start: number, length: number, count: number) {
  const half = Math.max(length / count, 1) / 2;
  return Array.from({ length: count }, (_, index) => {
    const middle = start + ((index + 0.5) * length) / count;
    const from = Math.max(middle - half, start);
    const to = Math.min(middle + half, start + length);
    const first = Math.floor(from);
    const shares: number[] = [];
    for (let at = first; at < to; at++) {
      shares.push((Math.min(at + 1, to) - Math.max(at, from)) / (to - from));
    }
    return { first, shares };
  });
}

/** Stretches a part of a photo to a size. A new pixel is the mean of those it covers. */
export function resize(
  pixels: Pixels,
  { width, height }: { width: number; height: number },
  part: Box = { left: 0, top: 0, width: pixels.width, height: pixels.height },
): Pixels {
  const { data } = pixels;
  const columns = spans(0, part.width, width);
  const line = new Float64Array(part.width * 3);
  const resized = new Uint8Array(width * height * 3);
  let written = 0;
  for (const row of spans(part.top, part.height, height)) {
    line.fill(0);
    let start = (row.first * pixels.width + part.left) * 3;
    for (const share of row.shares) {
      for (let at = 0; at < line.length; at++) {
        line[at] = (line[at] ?? 0) + share * (data[start + at] ?? 0);
      }
      start += pixels.width * 3;
    }
    for (const column of columns) {
      let at = column.first * 3;
      // A byte drops its fraction, so starting at a half rounds it.
      let red = 0.5;
      let green = 0.5;
      let blue = 0.5;
      for (let index = 0; index < column.shares.length; index++) {
        const share = column.shares[index] ?? 0;
        red += share * (line[at++] ?? 0);
        green += share * (line[at++] ?? 0);
        blue += share * (line[at++] ?? 0);
      }
      resized[written++] = red;
      resized[written++] = green;
      resized[written++] = blue;
    }
  }
  return { data: resized, width, height };
}

/** Transforms a photo bilinearly onto a black square. */
export function warp(
  { data, width, height }: Pixels,
  transform: Similarity,
  size: number,
): Pixels {
  const { a, b, dx, dy } = invert(transform);
  const warped = new Uint8Array(size * size * 3);
  let written = 0;
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const exactX = a * column - b * row + dx;
      const exactY = b * column + a * row + dy;
      const right = Math.min(exactX + 1, width);
      const bottom = Math.min(exactY + 1, height);
      let red = 0.5;
      let green = 0.5;
      let blue = 0.5;
      for (let y = Math.max(Math.floor(exactY), 0); y < bottom; y++) {
        for (let x = Math.max(Math.floor(exactX), 0); x < right; x++) {
          const share = (1 - Math.abs(x - exactX)) * (1 - Math.abs(y - exactY));
          const at = (y * width + x) * 3;
          red += share * (data[at] ?? 0);
          green += share * (data[at + 1] ?? 0);
          blue += share * (data[at + 2] ?? 0);
        }
      }
      warped[written++] = red;
      warped[written++] = green;
      warped[written++] = blue;
    }
  }
  return { data: warped, width: size, height: size };
}

/** Each pixel's brightness, from 0 to 255. */
export function toGrey({ data }: Pixels): Float32Array {
  return new Float32Array(data.length / 3).map(
    (_, pixel) =>
      0.299 * (data[pixel * 3] ?? 0) +
      0.587 * (data[pixel * 3 + 1] ?? 0) +
      0.114 * (data[pixel * 3 + 2] ?? 0),
  );
}
