import type { PlaceFault, PunchKind } from '../attendance/model';
import { distanceM, type Coordinates } from './distance';

export const MAX_ACCURACY_M = 100;
const MAX_ALLOWANCE_M = 50;

export interface Site extends Coordinates {
  id: string;
  name: string;
  radiusM: number;
}

export interface Place extends Coordinates {
  accuracyM: number;
}

interface FenceResult {
  /** The nearest site whose fence holds the place, or else the nearest fence. */
  site: Site;
  inside: boolean;
  /** From the site's centre. */
  distanceM: number;
}

/** Null when there is no site to test. */
export function locate(
  place: Place,
  sites: readonly Site[],
): FenceResult | null {
  const allowance = Math.min(place.accuracyM, MAX_ALLOWANCE_M);
  const results = sites.map(site => {
    const distance = distanceM(place, site);
    return {
      site,
      inside: distance <= site.radiusM + allowance,
      distanceM: distance,
    };
  });
  const [holding] = results
    .filter(result => result.inside)
    .sort((a, b) => a.distanceM - b.distanceM);
  return (
    holding ??
    results.sort((a, b) => metresOutside(a) - metresOutside(b))[0] ??
    null
  );
}

export function metresOutside(result: FenceResult): number {
  return result.distanceM - result.site.radiusM;
}

/** Why a punch may not be made at this place, or null if it may. */
export function placeFault(
  kind: PunchKind,
  place: Place,
  fence: FenceResult | null,
): PlaceFault | null {
  if (place.accuracyM > MAX_ACCURACY_M) {
    return 'location_imprecise';
  }
  const needsFence = kind === 'in' || kind === 'out';
  return needsFence && !fence?.inside ? 'outside_site' : null;
}
