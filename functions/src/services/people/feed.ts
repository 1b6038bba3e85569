import type { Backend } from '@/functions/src/backend';
import { iteratePages, readFirstPage } from '@/functions/src/store/read';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { LIMITS } from '@/shared/limits';
import { buildPublishedOffersQuery } from '@/shared/listings/queries';
import type { FeedEntry, Follow } from '@/shared/people/documents';
import { type FeedItem, isFeedItemVisible } from '@/shared/people/feedItem';
import { buildAuthorFeedEntriesQuery, buildFollowersQuery } from '@/shared/people/queries';
import { getRelationId } from '@/shared/people/relationId';
import { buildPublishedTripsQuery } from '@/shared/trips/queries';

type FeedEntryKey = Omit<FeedEntry, 'id' | 'createdAt'>;

/** A document on both sides of a write. Null means that it did not exist. */
export interface DocumentChange<Document> {
  before: Document | null;
  after: Document | null;
}

/** Derives the entry from the current follow and item, so triggers may repeat and arrive in any order. */
async function syncFeedEntry(unit: UnitOfWork, key: FeedEntryKey): Promise<void> {
  const id = `${key.ownerId}_${key.itemId}`;
  const [follow, item] = await Promise.all([
    unit.get('follows', getRelationId(key.ownerId, key.authorId)),
    unit.get(key.itemCollection, key.itemId),
  ]);
  if (item && isFeedItemVisible(item) && follow?.status === 'approved') {
    unit.set('feedEntries', { ...key, id, createdAt: item.createdAt });
  } else {
    unit.delete('feedEntries', id);
  }
}

async function syncFeedEntries(backend: Backend, keys: FeedEntryKey[]): Promise<void> {
  await UnitOfWork.run(backend, await backend.getTime(), (unit) =>
    Promise.all(keys.map((key) => syncFeedEntry(unit, key))),
  );
}

async function syncRecentItems(
  backend: Backend,
  { followerId: ownerId, followeeId: authorId }: Follow,
): Promise<void> {
  const [trips, offers] = await Promise.all([
    readFirstPage(backend.firestore, buildPublishedTripsQuery(authorId)),
    readFirstPage(backend.firestore, buildPublishedOffersQuery(authorId)),
  ]);
  await syncFeedEntries(backend, [
    ...trips.map(({ id }): FeedEntryKey => ({ ownerId, authorId, itemCollection: 'trips', itemId: id })),
    ...offers.map(({ id }): FeedEntryKey => ({ ownerId, authorId, itemCollection: 'offers', itemId: id })),
  ]);
}

async function syncExistingEntries(backend: Backend, { followerId, followeeId }: Follow): Promise<void> {
  const query = buildAuthorFeedEntriesQuery(followerId, followeeId);
  for await (const entries of iteratePages(backend.firestore, query)) await syncFeedEntries(backend, entries);
}

/** Adds the followee's recent items to the feed when a follow begins, and removes all of them when it ends. */
export async function syncFollowerFeed(
  backend: Backend,
  { before, after }: DocumentChange<Follow>,
): Promise<void> {
  if (after?.status === 'approved') await syncRecentItems(backend, after);
  else if (before?.status === 'approved') await syncExistingEntries(backend, before);
}

/** Adds an item to its followers' feeds, or removes it, when a write changes whether feeds show it. */
export async function syncItemInFeeds(
  backend: Backend,
  itemCollection: FeedEntry['itemCollection'],
  { before, after }: DocumentChange<FeedItem>,
): Promise<void> {
  const item = after ?? before;
  if (!item || isFeedItemVisible(before) === isFeedItemVisible(after)) return;

  const itemKey = { authorId: item.travelerId, itemCollection, itemId: item.id };
  const query = { ...buildFollowersQuery(item.travelerId, 'approved'), limit: LIMITS.queryLimit };
  for await (const follows of iteratePages(backend.firestore, query)) {
    const keys = follows.map(({ followerId }) => ({ ...itemKey, ownerId: followerId }));
    await syncFeedEntries(backend, keys);
  }
}
