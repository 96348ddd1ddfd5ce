import type { LatLng, Region } from 'react-native-maps';
import type { Coordinates } from '@lerem/core/geo/distance';
import type { Point, Size } from '../components/map/place-labels';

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
    const east = north / narrowingAt(lat);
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

/** Between places and pixels, on a map of this size that is fitted to the region. */
export function projection(region: Region, { width, height }: Size) {
  const narrowing = narrowingAt(region.latitude);
  const perLat = Math.min(
    height / region.latitudeDelta,
    width / (region.longitudeDelta * narrowing),
  );
  const perLng = perLat * narrowing;
  return {
    toPoint: ({ lat, lng }: Coordinates): Point => ({
      x: width / 2 + (lng - region.longitude) * perLng,
      y: height / 2 - (lat - region.latitude) * perLat,
    }),
    toPlace: ({ x, y }: Point): LatLng => ({
      latitude: region.latitude - (y - height / 2) / perLat,
      longitude: region.longitude + (x - width / 2) / perLng,
    }),
  };
}

/** A degree of longitude, as a share of one of latitude. */
const narrowingAt = (lat: number) => Math.cos((lat * Math.PI) / 180);
const middle = (values: number[]) =>
  (Math.min(...values) + Math.max(...values)) / 2;
const spread = (values: number[]) => Math.max(...values) - Math.min(...values);
