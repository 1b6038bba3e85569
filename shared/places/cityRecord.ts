/**
 * The format of data/cities.json, which scripts/buildCities.ts writes. Its tables are plain strings, so
 * loading allocates no object per city, and a search is a native `indexOf`.
 *
 * - `cities`: one line per city, most populous first: `|name|alias|…|<tab>record`. The keys are folded.
 *   It is all ASCII, which Hermes stores at one byte per character.
 * - `nonLatinAliases`: lines of `||alias|…|<tab>offset`, the base-36 offset of a record in `cities`.
 * - `areas`: lines of `country|region code|region|index into timeZones`.
 */

export interface CityRecord {
  /** Empty when the name is `capitalizeKey` of the city's first key, as most are. */
  name: string;
  /** Line index in `areas`. */
  areaIndex: number;
  /** Stored to 0.01°, about 1 km. */
  latitude: number;
  longitude: number;
  /** Stored as a logarithm, to within 25%. */
  population: number;
}

export const KEY_SEPARATOR = '|';
export const RADIX = 36;
const FIELD_WIDTH = 3;
const UNITS_PER_DEGREE = 100;
const POPULATION_BASE = 1.5;
const MIN_STORED_POPULATION = 100;

export function capitalizeKey(key: string): string {
  return key.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

export function encodeCityRecord(record: CityRecord): string {
  const fields = [
    record.areaIndex,
    Math.round((record.latitude + 90) * UNITS_PER_DEGREE),
    Math.round((record.longitude + 180) * UNITS_PER_DEGREE),
  ].map((value) => value.toString(RADIX).padStart(FIELD_WIDTH, '0'));
  const populationRatio = Math.max(1, record.population / MIN_STORED_POPULATION);
  const magnitude = Math.round(Math.log(populationRatio) / Math.log(POPULATION_BASE));
  // Form encoding keeps the name ASCII and free of spaces and separators, so it never matches as a key.
  const encodedName = encodeURIComponent(record.name).replaceAll('%20', '+');
  return `${fields.join('')}${magnitude.toString(RADIX)}${encodedName}`;
}

export function decodeCityRecord(text: string): CityRecord {
  const readField = (index: number, width = FIELD_WIDTH): number =>
    parseInt(text.slice(index * FIELD_WIDTH, index * FIELD_WIDTH + width), RADIX);
  return {
    areaIndex: readField(0),
    latitude: (readField(1) - 90 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    longitude: (readField(2) - 180 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    population: MIN_STORED_POPULATION * POPULATION_BASE ** readField(3, 1),
    name: decodeURIComponent(text.slice(3 * FIELD_WIDTH + 1).replaceAll('+', ' ')),
  };
}
