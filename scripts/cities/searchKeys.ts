import { expandAbbreviations, foldPlaceName } from '@/shared/places/foldPlaceName';

import { type GeoNamesCity, hasAirport, isCapital, isRegionalCapital } from '@/scripts/cities/geoNames';
import { getIslandNames } from '@/scripts/cities/islands';

export interface SearchKeys {
  /** The key of the city's own name comes first. */
  asciiKeys: string[];
  nonLatinKeys: string[];
}

const MIN_POPULATION_FOR_ALIASES = 100_000;
const MIN_POPULATION_FOR_ALL_SPELLINGS = 1_000_000;
const MAX_ALIAS_LENGTH = 24;
const ASCII_KEY = /^[a-z\d ]+$/;
/** GeoNames writes its machine transliterations ("mu ni hei") in lower case. */
const MACHINE_TRANSLITERATION = /^[a-z]/;

/** Non-Latin scripts that are indexed for major cities everywhere, and for cities of `countries`. */
const WORLD_SCRIPTS = [
  { pattern: /^[\p{sc=Han}]+$/u, countries: 'CN HK JP MO TW' },
  { pattern: /^[\p{scx=Katakana} ]+$/u, countries: '' },
  { pattern: /^[\p{sc=Hangul}]+$/u, countries: 'KP KR' },
  { pattern: /^[а-яєіј ]+$/u, countries: 'BG BY KG KZ MK MN RS RU TJ UA' },
  { pattern: /^[\u0621-\u064a ]+$/u, countries: 'AE BH DZ EG IQ JO KW LB LY MA OM PS QA SA SD SY TN YE' },
];
/** Scripts that are indexed only for cities of `countries`. */
const LOCAL_SCRIPTS = [
  { pattern: /^[\p{sc=Arabic} ]+$/u, countries: 'AF IR PK' },
  { pattern: /^[\p{sc=Armenian} ]+$/u, countries: 'AM' },
  { pattern: /^[\p{sc=Bengali} ]+$/u, countries: 'BD' },
  { pattern: /^[\p{sc=Devanagari} ]+$/u, countries: 'IN NP' },
  { pattern: /^[\p{sc=Georgian} ]+$/u, countries: 'GE' },
  { pattern: /^[\p{sc=Greek} ]+$/u, countries: 'CY GR' },
  { pattern: /^[\p{sc=Hebrew} ]+$/u, countries: 'IL' },
  { pattern: /^[\p{sc=Thai} ]+$/u, countries: 'TH' },
];

function buildKey(name: string): string {
  return expandAbbreviations(foldPlaceName(name));
}

/** Returns the folded keys that find `city`. `areaNames` are the region or country that it stands for. */
export function buildSearchKeys(city: GeoNamesCity, areaNames: string[]): SearchKeys {
  const isMajor = city.population >= MIN_POPULATION_FOR_ALL_SPELLINGS || isCapital(city);
  const hasAliases =
    isMajor || city.population >= MIN_POPULATION_FOR_ALIASES || hasAirport(city) || isRegionalCapital(city);
  const aliasKeys = (hasAliases ? city.alternateNames : [])
    .filter((name) => !MACHINE_TRANSLITERATION.test(name))
    .map(buildKey)
    .filter((key) => key.length <= MAX_ALIAS_LENGTH);

  const ownKeys = [city.name, city.asciiName, ...getIslandNames(city), ...areaNames].map(buildKey);
  const asciiKeys = [...ownKeys, ...aliasKeys].filter((key) => ASCII_KEY.test(key));

  const localScripts = [...WORLD_SCRIPTS, ...LOCAL_SCRIPTS].filter(({ countries }) =>
    countries.includes(city.country),
  );
  const scripts = isMajor ? [...WORLD_SCRIPTS, ...localScripts] : localScripts;
  const nonLatinKeys = aliasKeys.filter((key) => scripts.some(({ pattern }) => pattern.test(key)));
  return { asciiKeys: [...new Set(asciiKeys)], nonLatinKeys: [...new Set(nonLatinKeys)] };
}
