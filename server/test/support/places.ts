import { METRES_PER_DEGREE, wrapLongitude, type LatLng } from '@hereabouts/contract';

export const north = ({ lat, lng }: LatLng, metres: number): LatLng => ({ lat: lat + metres / METRES_PER_DEGREE, lng });

export const east = ({ lat, lng }: LatLng, metres: number): LatLng => ({
  lat,
  lng: wrapLongitude(lng + metres / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180))),
});

const GOLDEN_ANGLE = 2.4;

/** The nth of many places about `at`, each on a bearing of its own. */
export const onSpiral = (at: LatLng, index: number, metres: number): LatLng =>
  east(north(at, metres * Math.cos(GOLDEN_ANGLE * index)), metres * Math.sin(GOLDEN_ANGLE * index));

let placesUsed = 0;

/** A place far from every earlier one, so that tests which share a server see only their own rooms. */
export function newPlace(): LatLng {
  const index = placesUsed++;
  return { lat: 20.31415 + Math.floor(index / 300), lng: -150.27182 + (index % 300) };
}
