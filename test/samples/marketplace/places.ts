import type { Place } from '@/shared/places/place';
import { createPlace } from '@/test/scenarios/places';

export const BERLIN = createPlace('Berlin', 'DE', 'Europe/Berlin', 52.52, 13.41);
export const BUENOS_AIRES = createPlace(
  'Buenos Aires',
  'AR',
  'America/Argentina/Buenos_Aires',
  -34.61,
  -58.38,
);
export const LAGOS = createPlace('Lagos', 'NG', 'Africa/Lagos', 6.45, 3.39);
export const LONDON = createPlace('London', 'GB', 'Europe/London', 51.51, -0.13);
export const OSAKA = createPlace('Osaka', 'JP', 'Asia/Tokyo', 34.69, 135.5);
export const SEOUL = createPlace('Seoul', 'KR', 'Asia/Seoul', 37.57, 126.98);

export interface SampleRoute {
  originCountry: string | null;
  destination: Place;
  currency: string;
}

export const JAPAN_TO_BUENOS_AIRES: SampleRoute = {
  originCountry: 'JP',
  destination: BUENOS_AIRES,
  currency: 'USD',
};
export const ARGENTINA_TO_BERLIN: SampleRoute = { originCountry: 'AR', destination: BERLIN, currency: 'EUR' };
export const BRITAIN_TO_LAGOS: SampleRoute = { originCountry: 'GB', destination: LAGOS, currency: 'GBP' };
