import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceBetween, isInside, METRES_PER_DEGREE, roundedCenter } from './boundary';

const room = { center: { lat: 0, lng: 0 }, radiusM: 200 };
const at = (metres: number, accuracy?: number | null) => ({ lat: metres / METRES_PER_DEGREE, lng: 0, accuracy });

test('accuracy widens a boundary by 50 m at most', () => {
  expect(
    [at(199), at(201), at(229, 30), at(231, 30), at(249, 900), at(251, 900)].map((fix) => isInside(fix, room)),
  ).toEqual([true, false, true, false, true, false]);
});

test.each([undefined, null, -100])('an accuracy of %s counts as 0', (accuracy) => {
  expect([isInside(at(190, accuracy), room), isInside(at(201, accuracy), room)]).toEqual([true, false]);
});

test('distance holds across the 180th meridian, at longitude 0 and over a pole', () => {
  expect(distanceBetween({ lat: -16.8, lng: 179.9995 }, { lat: -16.8, lng: -179.9995 })).toBeCloseTo(106.4, 1);
  expect(distanceBetween({ lat: 51.4779, lng: 0 }, { lat: 51.4779, lng: 0.001 })).toBeCloseTo(69.3, 1);
  expect(distanceBetween({ lat: 89.999, lng: 10 }, { lat: 89.999, lng: -170 })).toBeCloseTo(222.4, 1);
});

test('the rounded centre is a real place that keeps its creator inside', () => {
  const degrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  const property = fc.property(degrees(90), degrees(180), fc.integer({ min: 50, max: 5000 }), (lat, lng, radiusM) => {
    const center = roundedCenter({ lat, lng }, radiusM);
    expect(Math.abs(center.lat)).toBeLessThanOrEqual(90);
    expect(Math.abs(center.lng)).toBeLessThanOrEqual(180);
    expect(distanceBetween(center, { lat, lng })).toBeLessThan(Math.min(100, radiusM / 2));
  });
  fc.assert(property, { seed: 2, numRuns: 2000 });
});

test('people standing a few metres apart mostly get the same centre', () => {
  const centers = Array.from({ length: 100 }, (_, step) =>
    roundedCenter({ lat: 48.1 + step / METRES_PER_DEGREE, lng: 11.5 }, 200),
  );
  expect(new Set(centers.map((center) => JSON.stringify(center))).size).toBeLessThanOrEqual(2);
});
