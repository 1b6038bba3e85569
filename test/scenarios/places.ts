import type { Place } from '@/shared/places/place';

export function createPlace(
  city: string,
  country: string,
  timeZone: string,
  latitude: number,
  longitude: number,
): Place {
  return { city, country, location: { timeZone, latitude, longitude } };
}

export const TOKYO = createPlace('Tokyo', 'JP', 'Asia/Tokyo', 35.69, 139.69);
export const LISBON = createPlace('Lisbon', 'PT', 'Europe/Lisbon', 38.72, -9.13);
export const LIMA = createPlace('Lima', 'PE', 'America/Lima', -12.04, -77.03);
export const AUCKLAND = createPlace('Auckland', 'NZ', 'Pacific/Auckland', -36.85, 174.76);
export const HONOLULU = createPlace('Honolulu', 'US', 'Pacific/Honolulu', 21.31, -157.86);
