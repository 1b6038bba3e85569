import { computeDistanceKm } from '@/shared/places/distance';

import { type GeoNamesCity, hasAirport, isCapital } from '@/scripts/cities/geoNames';
import { getIslandNames } from '@/scripts/cities/islands';

const MIN_POPULATION = 15_000;
/** A smaller town is listed when no listed city of its time zone is this close. */
const MAX_NEIGHBOR_DISTANCE_KM = 100;
/** Districts of a city, and historical, abandoned or destroyed places. */
const EXCLUDED_FEATURE_CODES = new Set(['PPLX', 'PPLH', 'PPLQ', 'PPLW']);

function meetsInclusionCriteria(city: GeoNamesCity): boolean {
  return (
    city.population >= MIN_POPULATION ||
    isCapital(city) ||
    hasAirport(city) ||
    getIslandNames(city).length > 0
  );
}

/**
 * Keeps the qualifying `cities`, and enough others that every town has a listed city nearby with its
 * country and time zone. The order is preserved.
 */
export function selectCities(cities: GeoNamesCity[]): GeoNamesCity[] {
  const selectedByZone = new Map<string, GeoNamesCity[]>();
  return cities.filter((city) => {
    if (EXCLUDED_FEATURE_CODES.has(city.featureCode) && !hasAirport(city)) return false;
    const zoneKey = `${city.country}/${city.timeZone}`;
    const neighbors = selectedByZone.get(zoneKey) ?? [];
    const isSelected =
      meetsInclusionCriteria(city) ||
      neighbors.every((neighbor) => computeDistanceKm(city, neighbor) > MAX_NEIGHBOR_DISTANCE_KM);
    if (isSelected) selectedByZone.set(zoneKey, [...neighbors, city]);
    return isSelected;
  });
}
