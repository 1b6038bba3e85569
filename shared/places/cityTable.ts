import cityData from '../../data/cities.json';
import { capitalizeKey, type CityRecord, decodeCityRecord, KEY_SEPARATOR, RADIX } from './cityRecord';
import { isWithinOneEdit } from './isWithinOneEdit';

export interface CityArea {
  country: string;
  regionCode: string;
  region: string;
  timeZone: string;
}

export interface KeyMatch {
  /** The offset of the city's record, which identifies it. A lower one is a more populous city. */
  recordOffset: number;
  /** How much of the key the term covers: all of it, its start, or the start of a later word. */
  extent: 'whole' | 'prefix' | 'word';
  keyKind: 'name' | 'alias';
}

const MIN_FUZZY_TERM_LENGTH = 5;
const ASCII_TEXT = /^[ -~]*$/;

let areaLines: string[] | undefined;

export function readCityRecord(recordOffset: number): CityRecord {
  return decodeCityRecord(readRestOfLine(cityData.cities, recordOffset));
}

export function readCityName(recordOffset: number): string {
  const line = readRestOfLine(cityData.cities, cityData.cities.lastIndexOf('\n', recordOffset) + 1);
  const [, nameKey = ''] = line.split(KEY_SEPARATOR, 2);
  return readCityRecord(recordOffset).name || capitalizeKey(nameKey);
}

export function readCityArea(areaIndex: number): CityArea {
  areaLines ??= cityData.areas.split('\n');
  const [country = '', regionCode = '', region = '', timeZoneIndex] =
    areaLines[areaIndex]?.split(KEY_SEPARATOR) ?? [];
  return { country, regionCode, region, timeZone: cityData.timeZones[Number(timeZoneIndex)] ?? '' };
}

function readRestOfLine(table: string, offset: number): string {
  return table.slice(offset, table.indexOf('\n', offset));
}

function selectTable(term: string): string {
  return ASCII_TEXT.test(term) ? cityData.cities : cityData.nonLatinAliases;
}

function findRecordOffset(table: string, keyOffset: number): number {
  const valueOffset = table.indexOf('\t', keyOffset) + 1;
  return table === cityData.cities ? valueOffset : parseInt(readRestOfLine(table, valueOffset), RADIX);
}

function describeMatch(table: string, startOffset: number, endOffset: number): KeyMatch {
  const keyOffset = table.lastIndexOf(KEY_SEPARATOR, startOffset) + 1;
  const leadingExtent = table[endOffset] === KEY_SEPARATOR ? 'whole' : 'prefix';
  return {
    recordOffset: findRecordOffset(table, keyOffset),
    extent: keyOffset === startOffset ? leadingExtent : 'word',
    keyKind: table[keyOffset - 2] === '\n' ? 'name' : 'alias',
  };
}

function findOccurrences(table: string, pattern: string, limit: number): number[] {
  const offsets: number[] = [];
  let offset = table.indexOf(pattern);
  while (offset !== -1 && offsets.length < limit) {
    offsets.push(offset);
    offset = table.indexOf(pattern, offset + 1);
  }
  return offsets;
}

/** `pattern` is `term` preceded by one delimiter, and optionally followed by one. */
function findMatches(term: string, pattern: string, limit: number): KeyMatch[] {
  const table = selectTable(term);
  return findOccurrences(table, pattern, limit).map((offset) =>
    describeMatch(table, offset + 1, offset + 1 + term.length),
  );
}

/** Finds the keys that equal the folded `term`, for the `limit` most populous cities. */
export function findExactMatches(term: string, limit: number): KeyMatch[] {
  return findMatches(term, KEY_SEPARATOR + term + KEY_SEPARATOR, limit);
}

/** Finds keys with a word that starts with the folded `term`: the `limit` most populous of each extent. */
export function findPrefixMatches(term: string, limit: number): KeyMatch[] {
  const keyMatches = findMatches(term, KEY_SEPARATOR + term, limit);
  const exactMatchesPastLimit = keyMatches.length === limit ? findExactMatches(term, limit) : [];
  return [...keyMatches, ...exactMatchesPastLimit, ...findMatches(term, ` ${term}`, limit)];
}

/** Finds keys within one edit of the folded `term`. */
export function findFuzzyMatches(term: string): KeyMatch[] {
  if (term.length < MIN_FUZZY_TERM_LENGTH) return [];
  const table = selectTable(term);
  // One edit leaves the text on at least one side of the middle character intact.
  const middleIndex = Math.floor(term.length / 2);
  const patterns = [KEY_SEPARATOR + term.slice(0, middleIndex), term.slice(middleIndex + 1) + KEY_SEPARATOR];

  const matches: KeyMatch[] = [];
  for (const offset of patterns.flatMap((pattern) => findOccurrences(table, pattern, Infinity))) {
    const startOffset = table.lastIndexOf(KEY_SEPARATOR, offset) + 1;
    const endOffset = table.indexOf(KEY_SEPARATOR, startOffset);
    if (isWithinOneEdit(term, table.slice(startOffset, endOffset))) {
      matches.push(describeMatch(table, startOffset, endOffset));
    }
  }
  return matches;
}
