import type { GeoNamesCity } from '@/scripts/cities/geoNames';

/**
 * Islands that travelers name in place of a town, keyed by the country and GeoNames ASCII name of their
 * main town. The GeoNames city dump does not say which island a town is on.
 */
const ISLANDS_BY_TOWN: Record<string, string[]> = {
  'BQ/Kralendijk': ['Bonaire'],
  'BS/Freeport': ['Grand Bahama'],
  'BS/Nassau': ['New Providence'],
  'CK/Avarua': ['Rarotonga'],
  'CL/Hanga Roa': ['Easter Island', 'Rapa Nui'],
  'CV/Espargos': ['Sal'],
  'CV/Sal Rei': ['Boa Vista'],
  'DE/Westerland': ['Sylt'],
  'DK/Ronne': ['Bornholm'],
  'ES/Arrecife': ['Lanzarote'],
  'ES/Mao': ['Menorca', 'Minorca'],
  'ES/Palma': ['Mallorca', 'Majorca'],
  'ES/Puerto del Rosario': ['Fuerteventura'],
  'GR/Argostolion': ['Kefalonia'],
  'GR/Fira': ['Santorini'],
  'GR/Mytilene': ['Lesbos'],
  'ID/Mataram': ['Lombok'],
  'IT/Portoferraio': ['Elba'],
  'KY/George Town': ['Grand Cayman'],
  'MT/Victoria': ['Gozo'],
  'MY/Kuah': ['Langkawi'],
  'PF/Papeete': ['Tahiti'],
  'PF/Vaitape': ['Bora Bora'],
  'PH/Puerto Princesa': ['Palawan'],
  'PT/Angra do Heroismo': ['Terceira'],
  'PT/Ponta Delgada': ['São Miguel'],
  'SC/Victoria': ['Mahé'],
  'US/Hilo': ['Big Island'],
  'US/Honolulu': ['Oahu'],
  'US/Kahului': ['Maui'],
  'US/Lihue': ['Kauai'],
  'VE/Porlamar': ['Margarita'],
  'VG/Road Town': ['Tortola'],
};

export function getIslandNames(city: GeoNamesCity): string[] {
  return ISLANDS_BY_TOWN[`${city.country}/${city.asciiName}`] ?? [];
}
