import type { LatLng } from '@hereabouts/contract';
import fc from 'fast-check';
import { movedBy } from '../model/ground';

export const RUNS = { seed: 7, numRuns: 200 };

export const between = (min: number, max: number) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
const longitude = fc.oneof(between(-180, 180), fc.constantFrom(-180, -179.9999, 0, 179.9999, 180));

export const anyPlace = fc.record({ lat: fc.oneof(between(-90, 90), fc.constantFrom(-90, 0, 90)), lng: longitude });
/** Where there are tiles. */
export const tiledPlace = fc.record({ lat: between(-84, 84), lng: longitude });
export const anyOffset = (metres: number) =>
  fc.record({ east: between(-metres, metres), north: between(-metres, metres) });
export const anyScale = between(0.25, 30);

export const roomAt = (id: string, center: LatLng, more = {}) => ({
  id,
  name: `Room ${id}`,
  center,
  radiusM: 200,
  hasPassword: false,
  myRole: null,
  ...more,
});

/** Up to 150 rooms about one place, some of them on the very same spot. */
export const anyRooms = fc
  .tuple(
    anyPlace,
    fc.array(fc.oneof(anyOffset(1500), fc.constant({ east: 0, north: 0 })), {
      minLength: 1,
      maxLength: 150,
      size: 'max',
    }),
  )
  .map(([origin, offsets]) => offsets.map((offset, index) => roomAt(String(index), movedBy(origin, offset))));
