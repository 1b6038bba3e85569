import { getCountryName } from '../places/countries';

export function formatOrigin(originCountry: string | null): string {
  return originCountry ? getCountryName(originCountry) : 'Anywhere';
}
