// The camera in the terms of the two tile libraries.
import { METRES_PER_DEGREE, wrapLongitude, type LatLng } from '@hereabouts/contract';
import type { Camera, Size } from './camera';
import { DEGREE } from './ground';

export const TILE = { side: 256, maxZoom: 20, maxLatitude: 85 };

const metresPerDegreeEast = (lat: number) => METRES_PER_DEGREE * Math.cos(lat * DEGREE);
const scaleAtZoomZero = (lat: number) => (360 * metresPerDegreeEast(lat)) / TILE.side;

export const zoomOf = ({ center, scale }: Camera): number => Math.log2(scaleAtZoomZero(center.lat) / scale);

export const cameraAtZoom = ({ lat, lng }: LatLng, zoom: number): Camera => ({
  center: { lat, lng: wrapLongitude(lng) },
  scale: scaleAtZoomZero(lat) / 2 ** zoom,
});

export type Coordinate = { latitude: number; longitude: number };
type Region = Coordinate & { latitudeDelta: number; longitudeDelta: number };

export const coordinateOf = ({ lat, lng }: LatLng): Coordinate => ({ latitude: lat, longitude: lng });
export const placeOf = ({ latitude, longitude }: Coordinate): LatLng => ({
  lat: latitude,
  lng: wrapLongitude(longitude),
});

export const regionOf = ({ center, scale }: Camera, { width, height }: Size): Region => ({
  ...coordinateOf(center),
  latitudeDelta: (height * scale) / METRES_PER_DEGREE,
  longitudeDelta: (width * scale) / metresPerDegreeEast(center.lat),
});

/** By latitude, since a span of longitude is unreliable across the 180th meridian. */
export const cameraOfRegion = (region: Region, { height }: Size): Camera => ({
  center: placeOf(region),
  scale: (region.latitudeDelta * METRES_PER_DEGREE) / height,
});

/** Leaflet repeats the world sideways and draws a marker on one copy: this picks the copy nearest to `lng`. */
export const besideLongitude = (place: LatLng, lng: number): LatLng => ({
  lat: place.lat,
  lng: lng + wrapLongitude(place.lng - lng),
});
