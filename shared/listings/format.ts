import { getCountryName } from '../places/countries';
import type { ListingSummary } from './listing';

export function formatOrigin(originCountry: string | null): string {
  return originCountry ? getCountryName(originCountry) : 'Anywhere';
}

/** Explains why a listing for which `isListingAvailable` is false takes no new deals. */
export function describeUnavailability(listing: ListingSummary): string {
  if (listing.isHidden) return 'This listing is hidden while its owner’s account is suspended.';
  if (listing.kind === 'offer') return 'This item has sold out.';
  if (listing.state === 'matched') return 'A traveler has agreed to bring this, so it takes no more offers.';
  return 'This request is closed and takes no more offers.';
}
