import type { Region } from 'react-native-maps';

const METRES_PER_DEGREE = 111_320;
/** Keeps a lone pin from zooming the map in to a rooftop. */
const LEAST_RADIUS_M = 100;
/** Room for the labels at the edges. */
const MARGIN = 1.5;

/** The region that shows every place, or nothing if there is none. */
export function regionAround(
  places: { lat: number; lng: number; radiusM?: number }[],
): Region | undefined {
  if (places.length === 0) {
    return undefined;
  }
  const lats: number[] = [];
  const lngs: number[] = [];
  for (const { lat, lng, radiusM = 0 } of places) {
    const north = Math.max(radiusM, LEAST_RADIUS_M) / METRES_PER_DEGREE;
    const east = north / Math.cos((lat * Math.PI) / 180);
    lats.push(lat - north, lat + north);
    lngs.push(lng - east, lng + east);
  }
  return {
    latitude: middle(lats),
    longitude: middle(lngs),
    latitudeDelta: spread(lats) * MARGIN,
    longitudeDelta: spread(lngs) * MARGIN,
  };
}

const middle = (values: number[]) =>
  (Math.min(...values) + Math.max(...values)) / 2;
const spread = (values: number[]) => Math.max(...values) - Math.min(...values);
