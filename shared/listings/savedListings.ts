import { getListingPath, LISTING_KINDS, type ListingReference } from './listing';

/** The inverse of `getListingPath`, for each of `listingPaths`. */
export function parseListingPaths(listingPaths: string[]): ListingReference[] {
  return listingPaths.flatMap((path) => {
    const id = path.slice(path.indexOf('/') + 1);
    return LISTING_KINDS.map((kind) => ({ kind, id })).filter((listing) => getListingPath(listing) === path);
  });
}
