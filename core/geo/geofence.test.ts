import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { distanceM } from './distance';
import { locate, metresOutside, placeFault } from './geofence';

const office = {
  id: 'office',
  name: 'Head office',
  lat: 36.19,
  lng: 44.01,
  radiusM: 100,
};
const north = (metres, accuracyM = 10) => ({
  lat: office.lat + metres / 111_194.93,
  lng: office.lng,
  accuracyM,
});
const fault = (kind, place, sites = [office]) =>
  placeFault(kind, place, locate(place, sites));

describe('the geofence', () => {
  it.each([
    [109, 10, null],
    [111, 10, 'outside_site'],
    [149, 100, null],
    [151, 100, 'outside_site'],
    [0, 100.1, 'location_imprecise'],
  ])('at %d m, accurate to %d m, gives %s', (metres, accuracyM, expected) => {
    expect(fault('in', north(metres, accuracyM))).toBe(expected);
    expect(fault('out', north(metres, accuracyM))).toBe(expected);
  });

  it('lets a break be anywhere, given an accurate fix', () => {
    expect(fault('break_start', north(5000))).toBeNull();
    expect(fault('break_end', north(0, 101))).toBe('location_imprecise');
  });

  it('refuses someone who has no site', () => {
    expect(fault('in', north(0), [])).toBe('outside_site');
  });

  it('picks the nearest centre among the fences that hold the place', () => {
    const yard = { ...office, ...north(900), id: 'yard', radiusM: 1000 };
    expect(locate(north(90), [yard, office]).site.id).toBe('office');
    expect(locate(north(200), [office, yard]).site.id).toBe('yard');
  });

  it('says how far outside the nearest fence a place is', () => {
    expect(metresOutside(locate(north(500), [office]))).toBeCloseTo(400, 1);
  });

  it('measures across the date line', () => {
    expect(
      distanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }),
    ).toBeCloseTo(111.19, 1);
  });

  it('measures a finite distance that is the same both ways', () => {
    const spot = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    fc.assert(
      fc.property(spot, spot, (a, b) => {
        expect(distanceM(a, b)).toBeCloseTo(distanceM(b, a), 3);
        expect(distanceM(a, b)).toBeLessThan(20_016_000);
      }),
      { seed: 7 },
    );
  });
});
