import * as fc from 'fast-check';
import { IANAZone } from 'luxon';
import { describe, expect, it } from 'vitest';

import cityData from '../../data/cities.json';
import { locationSchema, placeSchema } from './place';
import { searchCities } from './searchCities';

function findFirstCity(query: string): string | undefined {
  const [result] = searchCities(query);
  return result && `${result.place.city}, ${result.place.country}`;
}

const EXPECTED_CITIES_BY_QUERY_KIND: Record<string, Record<string, string>> = {
  'case, accents and punctuation': {
    'sao paulo': 'São Paulo, BR',
    ISTANBUL: 'Istanbul, TR',
    İstanbul: 'Istanbul, TR',
    xian: 'Xi’an, CN',
    ' ＬＩＭＡ ': 'Lima, PE',
    'Shang Hai': 'Shanghai, CN',
  },
  'half-typed names': { lon: 'London, GB', 'new y': 'New York City, US', 'buenos ai': 'Buenos Aires, AR' },
  'alternate names': {
    Bangalore: 'Bengaluru, IN',
    München: 'Munich, DE',
    Kiev: 'Kyiv, UA',
    Bruges: 'Brugge, BE',
  },
  'other scripts': {
    東京: 'Tokyo, JP',
    Москва: 'Moscow, RU',
    서울: 'Seoul, KR',
    دبي: 'Dubai, AE',
    Αθήνα: 'Athens, GR',
  },
  abbreviations: {
    'St Petersburg': 'Saint Petersburg, RU',
    'Saint Louis': 'St. Louis, US',
    'Ft. Worth': 'Fort Worth, US',
    nyc: 'New York City, US',
  },
  'a country or region after the name': {
    'Paris, France': 'Paris, FR',
    'paris tx': 'Paris, US',
    'london, can': 'London, CA',
    'victoria bc': 'Victoria, CA',
    'cordoba spain': 'Córdoba, ES',
  },
  'islands, regions and countries': {
    Mallorca: 'Palma, ES',
    Hawaii: 'Honolulu, US',
    Uruguay: 'Montevideo, UY',
  },
  'one typo': {
    barcelnoa: 'Barcelona, ES',
    amsterdm: 'Amsterdam, NL',
    vopenhagen: 'Copenhagen, DK',
    lissbon: 'Lisbon, PT',
  },
  'compound names': { 'Raleigh-Durham': 'Raleigh, US', 'downtown Toronto': 'Toronto, CA' },
};

describe('searchCities', () => {
  describe.each(Object.entries(EXPECTED_CITIES_BY_QUERY_KIND))('with %s', (_kind, expectedCities) => {
    it.each(Object.entries(expectedCities))('ranks %j as %s', (query, expectedCity) => {
      expect(findFirstCity(query)).toBe(expectedCity);
    });
  });

  it('returns the time zone and coordinates', () => {
    expect(searchCities('Lima')[0]?.place.location).toEqual({
      timeZone: 'America/Lima',
      latitude: -12.04,
      longitude: -77.03,
    });
  });

  it('distinguishes namesakes by region, largest first', () => {
    expect(searchCities('portland us').slice(0, 2)).toMatchObject([
      { region: 'Oregon' },
      { region: 'Maine' },
    ]);
  });

  it('accepts both a region and a country', () => {
    expect(searchCities('Portland, Maine, USA')[0]?.region).toBe('Maine');
  });

  it('also treats an abbreviation as a prefix', () => {
    expect(searchCities('st').map(({ place }) => place.city)).toContain('Stockholm');
  });

  it('returns a city once when several of its names match', () => {
    expect(searchCities('mun').filter(({ place }) => place.city === 'Munich')).toHaveLength(1);
  });

  it.each(['', ' ', '|', '\t\n', 'qqqqqqq'])('returns nothing for %j', (query) => {
    expect(searchCities(query)).toEqual([]);
  });

  it('returns only valid places for any query', async () => {
    await fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (query) => {
        expect(searchCities(query).filter(({ place }) => !placeSchema.safeParse(place).success)).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it('bundles only time zones that the schema and the server accept', () => {
    const invalidZones = cityData.timeZones.filter(
      (zone) => !locationSchema.shape.timeZone.safeParse(zone).success || !IANAZone.isValidZone(zone),
    );
    expect(invalidZones).toEqual([]);
  });
});
