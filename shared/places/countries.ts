import englishLocale from 'i18n-iso-countries/langs/en.json';

import { COUNTRY_ALIASES, COUNTRY_SHORT_NAMES } from '../../data/countries';
import { expandAbbreviations, foldPlaceName } from './foldPlaceName';

export interface Country {
  code: string;
  name: string;
}

interface CountryEntry extends Country {
  foldedName: string;
  /** Every folded name of the country, `foldedName` included. */
  searchKeys: string[];
}

const isoNames: Record<string, string | string[]> = englishLocale.countries;
let countryEntries: CountryEntry[] | undefined;

function getIsoNames(code: string): string[] {
  return [isoNames[code] ?? []].flat();
}

/** Returns the short English name for an ISO 3166 alpha-2 `code`, or `code` itself if it is unknown. */
export function getCountryName(code: string): string {
  return COUNTRY_SHORT_NAMES[code] ?? getIsoNames(code)[0] ?? code;
}

function buildCountryEntries(): CountryEntry[] {
  return Object.keys(isoNames)
    .map((code) => {
      const name = getCountryName(code);
      const names = [name, ...getIsoNames(code), ...(COUNTRY_ALIASES[code] ?? [])];
      return { code, name, foldedName: foldPlaceName(name), searchKeys: names.map(foldPlaceName) };
    })
    .sort((left, right) => (left.foldedName < right.foldedName ? -1 : 1));
}

/** Returns the countries that match `query`, best first. A blank query returns all, sorted by name. */
export function searchCountries(query: string): Country[] {
  const entries = (countryEntries ??= buildCountryEntries());
  const foldedQuery = foldPlaceName(query);
  const term = expandAbbreviations(foldedQuery);
  const acronym = foldedQuery.replaceAll(' ', '');
  const matchersByRank: ((entry: CountryEntry) => boolean)[] = [
    ({ searchKeys }) => searchKeys.includes(term) || searchKeys.includes(acronym),
    ({ code }) => code.toLowerCase() === acronym,
    ({ foldedName }) => foldedName.startsWith(term),
    ({ searchKeys }) => searchKeys.some((key) => ` ${key}`.includes(` ${term}`)),
  ];
  const matches = new Set(matchersByRank.flatMap((matcher) => entries.filter(matcher)));
  return [...matches].map(({ code, name }) => ({ code, name }));
}
