import type { Listing } from './documents';
import { getListingPath, type ListingReference, type ListingSummary } from './listing';
import { ListingIndex } from './searchIndex';

export const MAX_SEEN_LISTING_COUNT = 2000;

export type SeenListing = ListingSummary & { seenAt: number };

/** Drops the long fields, which no card shows. */
export function summarizeListing(listing: Listing, seenAt: number): SeenListing {
  const { description, productUrl, keywords, destLocation, ...summary } = { productUrl: null, ...listing };
  return { ...summary, photos: listing.photos.slice(0, 1), seenAt };
}

/** The listings that this phone has received, with one incremental search index. The oldest entry is evicted first. */
export class SeenListings {
  private readonly listingsByPath = new Map<string, SeenListing>();
  private readonly index = new ListingIndex();

  has(listing: ListingReference): boolean {
    return this.listingsByPath.has(getListingPath(listing));
  }

  upsert(listing: SeenListing): void {
    const path = getListingPath(listing);
    this.listingsByPath.delete(path);
    this.listingsByPath.set(path, listing);
    this.index.upsert({ id: path, title: listing.title });

    const oldestListing = this.listingsByPath.values().next().value;
    if (oldestListing && this.listingsByPath.size > MAX_SEEN_LISTING_COUNT) this.remove(oldestListing);
  }

  remove(listing: ListingReference): void {
    const path = getListingPath(listing);
    this.listingsByPath.delete(path);
    this.index.remove(path);
  }

  listAll(): SeenListing[] {
    return [...this.listingsByPath.values()];
  }

  /** Returns the listings whose title matches `searchText`, best first. */
  search(searchText: string): SeenListing[] {
    return this.index.search(searchText).flatMap((path) => this.listingsByPath.get(path) ?? []);
  }
}
