import { describe, expect } from 'vitest';

import { syncFollowerFeed, syncItemInFeeds } from '@/functions/src/services/people/feed';
import { iteratePages } from '@/functions/src/store/read';
import { LIMITS, SECOND_MS } from '@/shared/limits';
import type { FeedEntry, Follow } from '@/shared/people/documents';
import type { FeedItem } from '@/shared/people/feedItem';
import { buildFeedQuery } from '@/shared/people/queries';
import { getRelationId } from '@/shared/people/relationId';
import { readFollow, test } from '@/test/functions/people/fixtures';
import type { TestBackend } from '@/test/functions/support/testBackend';
import type { TestMember } from '@/test/functions/support/testMember';
import { buildTrip } from '@/test/samples/tripDocuments';
import { publishOffer } from '@/test/scenarios/listings';
import { blockMember, followMember, requestFollow } from '@/test/scenarios/people';
import { publishTrip } from '@/test/scenarios/trips';

async function readFeedPages({ backend }: TestBackend, owner: TestMember) {
  const pages = await Array.fromAsync(iteratePages(backend.firestore, buildFeedQuery(owner.id)));
  return pages.map((entries) => entries.map(({ itemId }) => itemId));
}

async function readFeed(server: TestBackend, owner: TestMember) {
  return (await readFeedPages(server, owner)).flat();
}

/** Delivers the trigger of the write that turned `before` into the stored item. */
async function deliverItemTrigger(
  server: TestBackend,
  collection: FeedEntry['itemCollection'],
  id: string,
  before: FeedItem | null = null,
) {
  await syncItemInFeeds(server.backend, collection, {
    before,
    after: await server.readDocument(collection, id),
  });
}

/** Leaves one trip of `traveler` in the feed of `follower`. */
async function setUpFeed(server: TestBackend, follower: TestMember, traveler: TestMember) {
  await followMember(follower, traveler);
  const tripId = await publishTrip(traveler);
  await deliverItemTrigger(server, 'trips', tripId);
  return {
    tripId,
    trip: await server.readDocument('trips', tripId),
    follow: await readFollow(server, follower, traveler),
  };
}

function buildFollow(followerId: string, followeeId: string): Follow {
  return {
    id: getRelationId(followerId, followeeId),
    followerId,
    followeeId,
    status: 'approved',
    createdAt: 0,
  };
}

describe('publishing', () => {
  test('adds trips and offers to a follower’s feed, newest first', async ({ server, ana, kenji }) => {
    const { tripId } = await setUpFeed(server, ana, kenji);
    server.advanceTime(SECOND_MS);
    const offerId = await publishOffer(kenji);
    await deliverItemTrigger(server, 'offers', offerId);
    expect(await readFeed(server, ana)).toEqual([offerId, tripId]);
  });

  test('leaves the fan-out to the trigger', async ({ server, ana, kenji }) => {
    await followMember(ana, kenji);
    await publishTrip(kenji);
    expect(await readFeed(server, ana)).toEqual([]);
  });

  test('skips a pending follower', async ({ server, ana, kenji }) => {
    await requestFollow(ana, kenji);
    await deliverItemTrigger(server, 'trips', await publishTrip(kenji));
    expect(await readFeed(server, ana)).toEqual([]);
  });

  test('gives one entry when its trigger is delivered twice', async ({ server, ana, kenji }) => {
    const { tripId } = await setUpFeed(server, ana, kenji);
    await deliverItemTrigger(server, 'trips', tripId);
    expect(await readFeed(server, ana)).toEqual([tripId]);
  });

  test('reaches followers beyond the first page', async ({ server, kenji }) => {
    const follows = Array.from({ length: LIMITS.queryLimit + 1 }, (_, index) =>
      buildFollow(`follower${index}`, kenji.id),
    );
    await server.runUnit((unit) => follows.forEach((follow) => unit.set('follows', follow)));
    await deliverItemTrigger(server, 'trips', await publishTrip(kenji));
    expect(await server.readCollection('feedEntries')).toHaveLength(follows.length);
  });
});

describe('an item', () => {
  test.for([{ state: 'cancelled' }, { state: 'completed' }, { isHidden: true }] as const)(
    'leaves the feed after the change %o',
    async (changes, { server, ana, kenji }) => {
      const { tripId, trip } = await setUpFeed(server, ana, kenji);
      await server.runUnit((unit) => unit.patch('trips', tripId, changes));
      await deliverItemTrigger(server, 'trips', tripId, trip);
      expect(await readFeed(server, ana)).toEqual([]);
    },
  );

  test('leaves the feed when it sells out, and returns with its stock', async ({ server, ana, kenji }) => {
    await followMember(ana, kenji);
    const offerId = await publishOffer(kenji);
    await deliverItemTrigger(server, 'offers', offerId);
    const feeds = [];
    for (const state of ['soldout', 'active'] as const) {
      const before = await server.readDocument('offers', offerId);
      await server.runUnit((unit) => unit.patch('offers', offerId, { state }));
      await deliverItemTrigger(server, 'offers', offerId, before);
      feeds.push(await readFeed(server, ana));
    }
    expect(feeds).toEqual([[], [offerId]]);
  });

  test('stays out when the trigger of its creation arrives after that of its deletion', async ({
    server,
    ana,
    kenji,
  }) => {
    const { tripId, trip } = await setUpFeed(server, ana, kenji);
    await kenji.runCommand('deleteTrip', { tripId });
    await deliverItemTrigger(server, 'trips', tripId, trip);
    await syncItemInFeeds(server.backend, 'trips', { before: null, after: trip });
    expect(await readFeed(server, ana)).toEqual([]);
  });
});

describe('a follow', () => {
  test('brings the followee’s recent trips and offers', async ({ server, ana, kenji }) => {
    const itemIds = [await publishTrip(kenji), await publishOffer(kenji)];
    await followMember(ana, kenji);
    await syncFollowerFeed(server.backend, { before: null, after: await readFollow(server, ana, kenji) });
    expect(new Set(await readFeed(server, ana))).toEqual(new Set(itemIds));
  });

  test('removes only its own entries when it ends', async ({ server, ana, kenji }) => {
    const { follow } = await setUpFeed(server, ana, kenji);
    const { tripId: otherTripId } = await setUpFeed(server, ana, await server.createMember());
    await ana.runCommand('unfollowMember', { memberId: kenji.id });
    await syncFollowerFeed(server.backend, { before: follow, after: null });
    expect(await readFeed(server, ana)).toEqual([otherTripId]);
  });

  test('adds nothing when its trigger arrives after a block', async ({ server, ana, kenji }) => {
    const { follow } = await setUpFeed(server, ana, kenji);
    await blockMember(kenji, ana);
    await syncFollowerFeed(server.backend, { before: follow, after: null });
    await syncFollowerFeed(server.backend, { before: null, after: follow });
    expect(await readFeed(server, ana)).toEqual([]);
  });

  test('keeps its entries when the trigger of an earlier unfollow arrives late', async ({
    server,
    ana,
    kenji,
  }) => {
    const { tripId, follow } = await setUpFeed(server, ana, kenji);
    await syncFollowerFeed(server.backend, { before: follow, after: null });
    expect(await readFeed(server, ana)).toEqual([tripId]);
  });
});

test('the feed of a member who follows 500 travelers is complete, ordered and paged', async ({
  server,
  ana,
}) => {
  const trips = Array.from({ length: 500 }, (_, index) =>
    buildTrip({ id: `trip${index}`, travelerId: `traveler${index}`, createdAt: index }),
  );
  await server.runUnit((unit) => {
    for (const trip of trips) {
      unit.set('trips', trip);
      unit.set('follows', buildFollow(ana.id, trip.travelerId));
    }
  });

  const concurrency = 25;
  for (let offset = 0; offset < trips.length; offset += concurrency) {
    const changes = trips.slice(offset, offset + concurrency).map((after) => ({ before: null, after }));
    await Promise.all(changes.map((change) => syncItemInFeeds(server.backend, 'trips', change)));
  }

  const pages = await readFeedPages(server, ana);
  expect(pages.flat()).toEqual(trips.map(({ id }) => id).reverse());
  expect(pages).toHaveLength(trips.length / LIMITS.pageSize);
});
