import { LIMITS } from '../limits';
import { computeCartesianKm } from '../places/distance';
import type { PlaceLocation } from '../places/place';

/**
 * Firestore has no distance query, so a route is indexed by its origin country and its destination's cell
 * in a grid of cubes. Unlike a latitude and longitude grid, this has no special case at the poles or the
 * date line. With this edge length, the places near a destination lie in at most 8 cells.
 */
const CELL_EDGE_KM = 2 * LIMITS.nearbyDistanceKm;

function getCellIndex(coordinateKm: number): number {
  return Math.floor(coordinateKm / CELL_EDGE_KM);
}

function getNearbyCellIndexes(coordinateKm: number): number[] {
  const lowerIndex = getCellIndex(coordinateKm - LIMITS.nearbyDistanceKm);
  return [lowerIndex, lowerIndex + 1];
}

function formatRouteKey(originCountry: string | null, cell: number[]): string {
  return `${originCountry ?? 'any'}:${cell.join(',')}`;
}

/** Returns the key that a request is indexed by. A null `originCountry` means anywhere. */
export function buildRouteKey(originCountry: string | null, destination: PlaceLocation): string {
  return formatRouteKey(originCountry, computeCartesianKm(destination).map(getCellIndex));
}

/** Returns the 16 keys that a request can have if a trip from `fromCountry` to `destination` fits its route. */
export function buildTripRouteKeys(fromCountry: string, destination: PlaceLocation): string[] {
  const [x, y, z] = computeCartesianKm(destination);
  const cells = getNearbyCellIndexes(x).flatMap((xIndex) =>
    getNearbyCellIndexes(y).flatMap((yIndex) =>
      getNearbyCellIndexes(z).map((zIndex) => [xIndex, yIndex, zIndex]),
    ),
  );
  return cells.flatMap((cell) => [formatRouteKey(fromCountry, cell), formatRouteKey(null, cell)]);
}
