import { getLocales } from 'expo-localization';

import { isCurrencyCode } from '@/shared/money/currency';

interface DeviceRegion {
  /** The BCP 47 tag that decides how a typed number is read. */
  locale: string;
  country: string | null;
  currency: string;
}

export function getDeviceRegion(): DeviceRegion {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const currency = currencyCode && isCurrencyCode(currencyCode) ? currencyCode : 'USD';
  return { locale: languageTag, country: regionCode, currency };
}
