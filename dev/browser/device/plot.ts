import { distanceM, type Coordinates } from '@lerem/core/geo/distance';
import type { Site } from '@lerem/core/geo/geofence';
import type { MapPin } from '../../../src/types/device';

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

const MARGIN_PX = 28;
const DOT_PX = 12;
const LEAST_SPAN_M = 200;
const LONG_NAME = /^(.{14}).{2,}/u;
export const LABEL_HEIGHT_PX = 24;

/** Lays sites and pins out in pixels, so that all of them fit. */
export function plot(sites: Site[], pins: MapPin[], size: Size) {
  const origin = sites[0] ?? pins[0] ?? { lat: 0, lng: 0 };
  const circles = [...sites, ...pins.map(pin => ({ ...pin, radiusM: 0 }))].map(
    circle => ({ ...metresFrom(origin, circle), radius: circle.radiusM }),
  );
  const extent = (axis: keyof Point) => {
    const least = Math.min(0, ...circles.map(c => c[axis] - c.radius));
    const most = Math.max(0, ...circles.map(c => c[axis] + c.radius));
    return {
      middle: (least + most) / 2,
      span: Math.max(most - least, LEAST_SPAN_M),
    };
  };
  const across = extent('x');
  const down = extent('y');
  const scale = Math.max(
    0,
    Math.min(
      (size.width - 2 * MARGIN_PX) / across.span,
      (size.height - 2 * MARGIN_PX) / down.span,
    ),
  );
  const toPixels = (place: Coordinates): Point => {
    const { x, y } = metresFrom(origin, place);
    return {
      x: size.width / 2 + (x - across.middle) * scale,
      y: size.height / 2 + (y - down.middle) * scale,
    };
  };

  const fences = sites.map(site => ({
    site: { ...site, name: site.name.replace(LONG_NAME, '$1…') },
    ...toPixels(site),
    radius: site.radiusM * scale,
  }));
  const taken: Box[] = [
    ...pins.map(pin => ({ ...toPixels(pin), width: DOT_PX, height: DOT_PX })),
    ...fences.map(({ site, x, y, radius }) => ({
      x,
      y: y + radius + DOT_PX,
      width: widthOf(site.name),
      height: DOT_PX,
    })),
  ];
  return {
    sites: fences,
    pins: [...pins].sort(onTopFirst).map(pin => {
      const point = toPixels(pin);
      const label = placeLabel(point, pin.label, taken, size);
      taken.push(label);
      return { pin, ...point, label };
    }),
  };
}

const onTopFirst = (a: MapPin, b: MapPin) => Number(b.onTop) - Number(a.onTop);

const widthOf = (text: string) =>
  text.replace(/\p{Cf}/gu, '').length * 6.2 + 18;

function metresFrom(origin: Coordinates, { lat, lng }: Coordinates): Point {
  return {
    x: Math.sign(lng - origin.lng) * distanceM(origin, { ...origin, lng }),
    y: Math.sign(origin.lat - lat) * distanceM(origin, { ...origin, lat }),
  };
}

/** Placed by its centre. */
type Box = Point & Size;

/** Above its pin, or in the nearest row where it covers nothing. */
function placeLabel(pin: Point, text: string, taken: Box[], size: Size): Box {
  const width = Math.min(widthOf(text), size.width);
  const row = LABEL_HEIGHT_PX + 2;
  const inside = (x: number) =>
    Math.min(Math.max(x, width / 2 + 4), size.width - width / 2 - 4);
  const aside = width / 2 - 2 * DOT_PX;
  const boxes = [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5]
    .flatMap(rows => [pin.y - rows * row, pin.y + rows * row])
    .flatMap(y =>
      [0, aside, -aside].map(shift => ({
        x: inside(pin.x + shift),
        y,
        width,
        height: LABEL_HEIGHT_PX,
      })),
    );
  const isFree = (box: Box) =>
    box.y > row / 2 &&
    box.y < size.height - row / 2 &&
    taken.every(
      other =>
        Math.abs(other.y - box.y) >= (other.height + box.height) / 2 ||
        Math.abs(other.x - box.x) >= (other.width + box.width) / 2,
    );
  return boxes.find(isFree) ?? boxes[0]!;
}
