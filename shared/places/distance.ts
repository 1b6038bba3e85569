import type { PlaceLocation } from './place';

type Coordinates = Pick<PlaceLocation, 'latitude' | 'longitude'>;

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance between two points, by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const fromLatitude = from.latitude * RADIANS_PER_DEGREE;
  const toLatitude = to.latitude * RADIANS_PER_DEGREE;
  const longitudeDelta = (to.longitude - from.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((toLatitude - fromLatitude) / 2) ** 2 +
    Math.cos(fromLatitude) * Math.cos(toLatitude) * Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the position of a point relative to the Earth's centre. */
export function computeCartesianKm(point: Coordinates): [x: number, y: number, z: number] {
  const latitude = point.latitude * RADIANS_PER_DEGREE;
  const longitude = point.longitude * RADIANS_PER_DEGREE;
  return [
    EARTH_RADIUS_KM * Math.cos(latitude) * Math.cos(longitude),
    EARTH_RADIUS_KM * Math.cos(latitude) * Math.sin(longitude),
    EARTH_RADIUS_KM * Math.sin(latitude),
  ];
}
