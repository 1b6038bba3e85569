import { describe, expect, it } from 'vitest';

import { getCountryName, searchCountries } from './countries';
import { countrySchema } from './place';

describe('getCountryName', () => {
  it.each([
    ['US', 'United States'],
    ['GB', 'United Kingdom'],
    ['TW', 'Taiwan'],
    ['PE', 'Peru'],
  ])('names %s %s', (code, expectedName) => {
    expect(getCountryName(code)).toBe(expectedName);
  });
});

describe('searchCountries', () => {
  it.each([
    ['USA', 'US'],
    ['u.k.', 'GB'],
    ['UK', 'GB'],
    ['TÜRKİYE', 'TR'],
    ['turkey', 'TR'],
    ['holland', 'NL'],
    ['de', 'DE'],
    [' germ', 'DE'],
    ['zealand', 'NZ'],
    ['St. Lucia', 'LC'],
    ["cote d'ivoire", 'CI'],
  ])('ranks %j as %s', (query, expectedCode) => {
    expect(searchCountries(query)[0]?.code).toBe(expectedCode);
  });

  it('ranks every country first for its own name', () => {
    const countries = searchCountries('');
    expect(countries.map(({ name }) => searchCountries(name)[0])).toEqual(countries);
  });

  it('sorts by name, ignoring accents, for a blank query', () => {
    const names = searchCountries(' ').map(({ name }) => name);
    expect(names.slice(0, 3)).toEqual(['Afghanistan', 'Åland Islands', 'Albania']);
  });

  it('offers only codes that countrySchema accepts', () => {
    expect(searchCountries('').filter(({ code }) => !countrySchema.safeParse(code).success)).toEqual([]);
  });

  it('returns nothing for an unknown name', () => {
    expect(searchCountries('Atlantis')).toEqual([]);
  });
});
