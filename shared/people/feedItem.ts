import type { ItemOffer } from '../listings/documents';
import type { Trip } from '../trips/documents';
import { isTripOpen } from '../trips/states';

export type FeedItem = Trip | ItemOffer;

export function isOffer(item: FeedItem): item is ItemOffer {
  return 'kind' in item;
}

/** Feeds show open trips and offers in stock, unless their traveler is suspended. */
export function isFeedItemVisible(item: FeedItem | null): boolean {
  if (!item || item.isHidden) return false;
  return isOffer(item) ? item.state === 'active' : isTripOpen(item);
}
