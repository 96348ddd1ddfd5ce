import type { Coordinates } from '@lerem/core/geo/distance';
import type { Place } from '@lerem/core/geo/geofence';

export const TIMEZONE = 'Asia/Baghdad';

/** In Erbil. */
export const SITES = {
  office: { name: 'Head office', lat: 36.1911, lng: 44.0092, radiusM: 100 },
  warehouse: { name: 'Warehouse', lat: 36.1905, lng: 44.0141, radiusM: 120 },
};

const METRES_PER_DEGREE = 111_195;
const RADIANS = Math.PI / 180;

/** The point `metres` away on a compass bearing, in degrees. */
export function moved(
  { lat, lng }: Coordinates,
  metres: number,
  bearing: number,
): Coordinates {
  const degrees = metres / METRES_PER_DEGREE;
  return {
    lat: lat + degrees * Math.cos(bearing * RADIANS),
    lng:
      lng + (degrees * Math.sin(bearing * RADIANS)) / Math.cos(lat * RADIANS),
  };
}

/** A good fix, `metres` from a site's centre. */
export function near(site: Coordinates, metres = 34, bearing = 0): Place {
  return { ...moved(site, metres, bearing), accuracyM: 12 };
}
