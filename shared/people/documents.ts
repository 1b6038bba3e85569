import type { ListingFilters } from '../listings/filters';

/** The id is `getRelationId(ownerId, blockedId)`. */
interface Block {
  id: string;
  ownerId: string;
  blockedId: string;
  createdAt: number;
}

/** The `blockedId` of each of a member's blocks, oldest first, so that a screen filters with one read. The id is the member's. */
interface BlockList {
  id: string;
  blockedIds: string[];
}

export type FollowStatus = 'pending' | 'approved';

/** The id is `getRelationId(followerId, followeeId)`. */
export interface Follow {
  id: string;
  followerId: string;
  followeeId: string;
  status: FollowStatus;
  createdAt: number;
}

/** Counts approved follows. It is separate from `users`, so that follows never contend with deals. The id is the member's. */
interface FollowCounts {
  id: string;
  followerCount: number;
  followingCount: number;
}

/** Refers to a trip or an offer of a followed member. The id is `${ownerId}_${itemId}`. */
export interface FeedEntry {
  id: string;
  ownerId: string;
  authorId: string;
  itemCollection: 'trips' | 'offers';
  itemId: string;
  /** The item's `createdAt`. */
  createdAt: number;
}

export interface SearchCriteria {
  query: string;
  filters: ListingFilters;
}

/** A saved search, written by its owner. The id is `${ownerId}_${index}`, which lets the rules limit their number. */
export interface SearchSubscription extends SearchCriteria {
  id: string;
  ownerId: string;
  /** A listing can match only if `buildListingMatchKeys` returns one of these. */
  matchKeys: string[];
  createdAt: number;
}

export interface PeopleCollections {
  blocks: Block;
  blockLists: BlockList;
  follows: Follow;
  followCounts: FollowCounts;
  feedEntries: FeedEntry;
  savedSearches: SearchSubscription;
}
