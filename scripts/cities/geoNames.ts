import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface GeoNamesCity {
  name: string;
  asciiName: string;
  alternateNames: string[];
  latitude: number;
  longitude: number;
  featureCode: string;
  country: string;
  regionCode: string;
  region: string;
  population: number;
  timeZone: string;
}

/** Column indexes of the GeoNames "geoname" table. */
const COLUMNS = {
  name: 1,
  asciiName: 2,
  alternateNames: 3,
  latitude: 4,
  longitude: 5,
  featureCode: 7,
  country: 8,
  regionCode: 10,
  population: 14,
  timeZone: 17,
};

function readRows(filePath: string): string[][] {
  const lines = readFileSync(filePath, 'utf8').split('\n').filter(Boolean);
  return lines.map((line) => line.split('\t'));
}

/** Reads cities500.txt and admin1CodesASCII.txt from `dumpDirectory`, most populous city first. */
export function readGeoNamesCities(dumpDirectory: string): GeoNamesCity[] {
  const regionRows = readRows(path.join(dumpDirectory, 'admin1CodesASCII.txt'));
  const regionNames = new Map(regionRows.map(([code, name]) => [code, name]));
  return readRows(path.join(dumpDirectory, 'cities500.txt'))
    .map((row) => {
      const getCell = (column: keyof typeof COLUMNS): string => row[COLUMNS[column]] ?? '';
      return {
        name: getCell('name'),
        asciiName: getCell('asciiName'),
        alternateNames: getCell('alternateNames').split(',').filter(Boolean),
        latitude: Number(getCell('latitude')),
        longitude: Number(getCell('longitude')),
        featureCode: getCell('featureCode'),
        country: getCell('country'),
        regionCode: getCell('regionCode'),
        region: regionNames.get(`${getCell('country')}.${getCell('regionCode')}`) ?? '',
        population: Number(getCell('population')),
        timeZone: getCell('timeZone'),
      };
    })
    .sort((left, right) => right.population - left.population);
}

export function isCapital(city: GeoNamesCity): boolean {
  return city.featureCode === 'PPLC';
}

export function isRegionalCapital(city: GeoNamesCity): boolean {
  return city.featureCode === 'PPLA';
}

/** GeoNames lists a city's IATA code among its alternate names. */
export function hasAirport(city: GeoNamesCity): boolean {
  return city.alternateNames.some((name) => /^[A-Z]{3}$/.test(name));
}
