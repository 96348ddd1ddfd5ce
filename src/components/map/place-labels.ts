import type { MapPin } from '../../types/device';

/** In pixels from the map's top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Placed by its centre. */
type Box = Point & Size;

interface Dot extends Point {
  pin: MapPin;
}

export const DOT_SIZE = 12;
export const LABEL_HEIGHT = 24;
export const LABEL_PADDING = 9;
export const WIDEST_LABEL = 220;

/** An average, at the size of a caption. */
const LETTER_WIDTH = 6.2;
const EDGE = 4;
const ROW = LABEL_HEIGHT + 2;
const ROWS_AWAY = [1, 1.5, 2, 2.5, 3, 3.5, 4];

/**
 * Puts each pin's label in the nearest place where it covers nothing, those
 * `onTop` first. A pin that finds none, or is out of view, stays a bare dot.
 */
export function placeLabels(
  dots: readonly Dot[],
  map: Size,
  obstacles: readonly Box[] = [],
): (Dot & { label: Box | undefined })[] {
  const taken = [
    ...dots.map(({ x, y }) => ({ x, y, width: DOT_SIZE, height: DOT_SIZE })),
    ...obstacles,
  ];
  return [...dots]
    .sort((a, b) => Number(b.pin.onTop) - Number(a.pin.onTop))
    .map(dot => {
      const label = placesFor(dot, map).find(
        place => !taken.some(other => overlap(place, other)),
      );
      if (label) {
        taken.push(label);
      }
      return { ...dot, label };
    });
}

/** An estimate, since a label is placed before it is drawn. */
export function labelWidth(text: string): number {
  const letters = text.replace(/[\u2060-\u2069]/g, '').length;
  return Math.min(letters * LETTER_WIDTH + 2 * LABEL_PADDING, WIDEST_LABEL);
}

function placesFor({ pin, x, y }: Dot, map: Size): Box[] {
  if (x < 0 || x > map.width || y < 0 || y > map.height) {
    return [];
  }
  const width = labelWidth(pin.label);
  const aside = width / 2 - DOT_SIZE;
  const inside = (middle: number) =>
    Math.min(Math.max(middle, width / 2 + EDGE), map.width - width / 2 - EDGE);
  return ROWS_AWAY.flatMap(rows => [y - rows * ROW, y + rows * ROW])
    .filter(middle => middle > ROW / 2 && middle < map.height - ROW / 2)
    .flatMap(middle =>
      [0, aside, -aside].map(shift => ({
        x: inside(x + shift),
        y: middle,
        width,
        height: LABEL_HEIGHT,
      })),
    );
}

function overlap(a: Box, b: Box): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2
  );
}
