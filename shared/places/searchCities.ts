import {
  type CityArea,
  findExactMatches,
  findFuzzyMatches,
  findPrefixMatches,
  type KeyMatch,
  readCityArea,
  readCityName,
  readCityRecord,
} from './cityTable';
import { searchCountries } from './countries';
import { expandAbbreviations, foldPlaceName } from './foldPlaceName';
import { MAX_CITY_LENGTH, type Place } from './place';

export interface CityResult {
  place: Place;
  /** The state or province, which tells namesakes apart. */
  region: string | null;
}

const RESULT_LIMIT = 20;
/** Matches read per extent. A query with a country or region reads more, since it discards most of them. */
const SCAN_LIMIT = 100;
const QUALIFIED_SCAN_LIMIT = 300;
const MAX_WORD_COUNT = 7;
const MIN_PART_LENGTH = 3;

/** A city's score is its population times the weight of its best match. */
const MATCH_WEIGHTS: Record<KeyMatch['keyKind'], Record<KeyMatch['extent'], number>> = {
  name: { whole: 30, prefix: 1, word: 0.3 },
  alias: { whole: 2, prefix: 0.03, word: 0.005 },
};

function findNameMatches(name: string, limit: number): KeyMatch[] {
  // "st" may be an abbreviation or the start of "Stockholm", and "shang hai" is stored as one word.
  const terms = new Set([name, expandAbbreviations(name), name.replaceAll(' ', '')]);
  return [...terms].flatMap((term) => findPrefixMatches(term, limit));
}

function matchesRegion({ region, regionCode }: CityArea, qualifier: string): boolean {
  const foldedRegion = foldPlaceName(region);
  const initials = foldedRegion.replace(/\B\w| /g, '');
  return foldedRegion.startsWith(qualifier) || [regionCode.toLowerCase(), initials].includes(qualifier);
}

function filterByArea(matches: KeyMatch[], qualifier: string): KeyMatch[] {
  if (matches.length === 0) return [];
  const countryCodes = new Set(searchCountries(qualifier).map(({ code }) => code));
  return matches.filter(({ recordOffset }) => {
    const area = readCityArea(readCityRecord(recordOffset).areaIndex);
    return countryCodes.has(area.country) || matchesRegion(area, qualifier);
  });
}

/** Reads `words` as a name followed by a country or region, trying the longest name first. */
function findQualifiedMatches(words: string[]): KeyMatch[] {
  for (let nameLength = words.length - 1; nameLength > 0; nameLength--) {
    const name = words.slice(0, nameLength).join(' ');
    const nameMatches = findNameMatches(name, QUALIFIED_SCAN_LIMIT);
    // Dropping trailing words reduces "maine usa" to "maine".
    for (let endIndex = words.length; endIndex > nameLength; endIndex--) {
      const matches = filterByArea(nameMatches, words.slice(nameLength, endIndex).join(' '));
      if (matches.length > 0) return matches;
    }
  }
  return [];
}

/** Finds the longest leading or trailing words that are a whole key, as in "Dallas-Fort Worth". */
function findPartMatches(words: string[]): KeyMatch[] {
  const leadingParts = words.slice(1).map((_word, index) => words.slice(0, -index - 1).join(' '));
  const trailingParts = words.slice(1).map((_word, index) => words.slice(index + 1).join(' '));
  return [leadingParts, trailingParts].flatMap((parts) => {
    for (const part of parts.filter(({ length }) => length >= MIN_PART_LENGTH)) {
      const matches = findExactMatches(expandAbbreviations(part), RESULT_LIMIT);
      if (matches.length > 0) return matches;
    }
    return [];
  });
}

/** Returns the record offsets of `matches`, best first. */
function rankMatches(matches: KeyMatch[]): number[] {
  return matches
    .map(({ recordOffset, keyKind, extent }) => ({
      recordOffset,
      score: readCityRecord(recordOffset).population * MATCH_WEIGHTS[keyKind][extent],
    }))
    .sort((left, right) => right.score - left.score || left.recordOffset - right.recordOffset)
    .map(({ recordOffset }) => recordOffset);
}

function findRecordOffsets(words: string[]): number[] {
  const name = words.join(' ');
  const nameMatches = findNameMatches(name, SCAN_LIMIT);
  const qualifiedMatches = findQualifiedMatches(words);
  const directOffsets = [...rankMatches(nameMatches), ...rankMatches(qualifiedMatches)];
  if (directOffsets.length > 0) return directOffsets;
  return [
    ...rankMatches(findFuzzyMatches(expandAbbreviations(name))),
    ...rankMatches(findPartMatches(words)),
  ];
}

function buildResult(recordOffset: number): CityResult {
  const { areaIndex, latitude, longitude } = readCityRecord(recordOffset);
  const { country, region, timeZone } = readCityArea(areaIndex);
  return {
    place: { city: readCityName(recordOffset), country, location: { timeZone, latitude, longitude } },
    region: region || null,
  };
}

/**
 * Returns the listed cities that match `query`, best first. The query may be half-typed, misspelt by one
 * edit, in another language, or followed by a country or region.
 */
export function searchCities(query: string): CityResult[] {
  const foldedQuery = foldPlaceName(query.trim().slice(0, MAX_CITY_LENGTH));
  if (foldedQuery === '') return [];
  const recordOffsets = new Set(findRecordOffsets(foldedQuery.split(' ', MAX_WORD_COUNT)));
  return [...recordOffsets].slice(0, RESULT_LIMIT).map(buildResult);
}
