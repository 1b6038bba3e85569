import isoCountryCodes from 'i18n-iso-countries/codes.json';
import * as z from 'zod';

export const MAX_CITY_LENGTH = 80;

const CITY_REQUIRED_MESSAGE = 'Choose a city';
const COUNTRY_REQUIRED_MESSAGE = 'Choose a country';
/** The syntax of an IANA zone name. Hermes cannot resolve zones, so the server checks that it exists. */
const TIME_ZONE_PATTERN = /^[A-Za-z]{1,14}(\/[\w+-]{1,30}){0,2}$/;

const alpha2Codes = new Set(isoCountryCodes.map(([alpha2Code]) => alpha2Code));

/** An upper-case ISO 3166-1 alpha-2 code. */
export const countrySchema = z
  .string(COUNTRY_REQUIRED_MESSAGE)
  .refine((code) => alpha2Codes.has(code), COUNTRY_REQUIRED_MESSAGE);

export const locationSchema = z.object({
  timeZone: z.string().regex(TIME_ZONE_PATTERN, 'Choose a city from the list'),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

export const placeSchema = z.object(
  {
    city: z
      .string(CITY_REQUIRED_MESSAGE)
      .trim()
      .min(1, CITY_REQUIRED_MESSAGE)
      .max(MAX_CITY_LENGTH, `Keep the city’s name to ${MAX_CITY_LENGTH} characters`),
    country: countrySchema,
    location: locationSchema,
  },
  CITY_REQUIRED_MESSAGE,
);

export type PlaceLocation = z.infer<typeof locationSchema>;
export type Place = z.infer<typeof placeSchema>;

/** Returns the place of a town that is not listed, with the country and location of `nearbyCity`. */
export function createUnlistedPlace(townName: string, nearbyCity: Place): Place {
  return { ...nearbyCity, city: townName.replace(/\s+/g, ' ').trim() };
}
