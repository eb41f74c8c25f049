import { METRES_PER_DEGREE, type LatLng } from '@hereabouts/contract';

export const north = ({ lat, lng }: LatLng, metres: number): LatLng => ({ lat: lat + metres / METRES_PER_DEGREE, lng });

let placesUsed = 0;

/** A place far from every earlier one, so that tests which share a server see only their own rooms. */
export function newPlace(): LatLng {
  const index = placesUsed++;
  return { lat: 20.31415 + Math.floor(index / 300), lng: -150.27182 + (index % 300) };
}
