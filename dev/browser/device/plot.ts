import { distanceM, type Coordinates } from '@lerem/core/geo/distance';
import type { Site } from '@lerem/core/geo/geofence';
import {
  labelWidth,
  placeLabels,
  type Point,
  type Size,
} from '../../../src/components/map/place-labels';
import type { MapPin } from '../../../src/types/device';

const MARGIN_PX = 28;
const SITE_NAME_PX = 12;
const LEAST_SPAN_M = 200;
const LONG_NAME = /^(.{14}).{2,}/u;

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
  const siteNames = fences.map(({ site, x, y, radius }) => ({
    x,
    y: y + radius + SITE_NAME_PX,
    width: labelWidth(site.name),
    height: SITE_NAME_PX,
  }));
  const dots = pins.map(pin => ({ pin, ...toPixels(pin) }));
  return { sites: fences, pins: placeLabels(dots, size, siteNames) };
}

function metresFrom(origin: Coordinates, { lat, lng }: Coordinates): Point {
  return {
    x: Math.sign(lng - origin.lng) * distanceM(origin, { ...origin, lng }),
    y: Math.sign(origin.lat - lat) * distanceM(origin, { ...origin, lat }),
  };
}
