import { describe, expect, it } from 'vitest';

import { countrySchema, createUnlistedPlace, locationSchema, type Place, placeSchema } from './place';

const salzburg: Place = {
  city: 'Salzburg',
  country: 'AT',
  location: { timeZone: 'Europe/Vienna', latitude: 47.8, longitude: 13.04 },
};

describe('countrySchema', () => {
  it.each(['ZZ', 'UK', 'us', 'USA', '', null, undefined])('rejects %j', (code) => {
    expect(countrySchema.safeParse(code).error?.issues).toMatchObject([{ message: 'Choose a country' }]);
  });
});

describe('locationSchema', () => {
  it.each(['UTC', 'America/Port-au-Prince', 'America/Argentina/Buenos_Aires'])(
    'accepts the zone %s',
    (timeZone) => {
      expect(locationSchema.safeParse({ ...salzburg.location, timeZone }).success).toBe(true);
    },
  );

  it.each([{ latitude: 91 }, { longitude: -181 }, { latitude: NaN }, { timeZone: '' }, { timeZone: '<b>' }])(
    'rejects %o',
    (override) => {
      expect(locationSchema.safeParse({ ...salzburg.location, ...override }).success).toBe(false);
    },
  );
});

describe('placeSchema', () => {
  it('trims the city', () => {
    expect(placeSchema.parse({ ...salzburg, city: ' Salzburg ' })).toEqual(salzburg);
  });

  it.each([null, undefined, { ...salzburg, city: ' ' }])('asks for a city given %j', (input) => {
    expect(placeSchema.safeParse(input).error?.issues).toMatchObject([{ message: 'Choose a city' }]);
  });

  it('names the limit when the city is too long', () => {
    const { error } = placeSchema.safeParse({ ...salzburg, city: 'a'.repeat(81) });
    expect(error?.issues[0]?.message).toContain('80 characters');
  });
});

describe('createUnlistedPlace', () => {
  it('gives the typed town the country and location of the nearby city', () => {
    expect(createUnlistedPlace(' Bad  Goisern ', salzburg)).toEqual({ ...salzburg, city: 'Bad Goisern' });
  });
});
