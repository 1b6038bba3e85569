import { describe, expect } from 'vitest';

import { getRateLimitCounterId } from '@/functions/src/commands/rateLimit';
import { MINUTE_MS, RATE_LIMITS } from '@/shared/limits';
import { markSuspended, readCounts, readFollow, readInbox, test } from '@/test/functions/people/fixtures';
import { expectRefusal } from '@/test/functions/support/fixtures';
import { followMember, requestFollow } from '@/test/scenarios/people';

const ZERO_COUNTS = { followerCount: 0, followingCount: 0 };

describe('a public member', () => {
  test('is followed without approval', async ({ server, ana, kenji }) => {
    await followMember(ana, kenji);
    expect(await readFollow(server, ana, kenji)).toMatchObject({ status: 'approved' });
  });

  test('counts a repeated follow once, on both sides', async ({ server, ana, kenji }) => {
    await followMember(ana, kenji);
    await followMember(ana, kenji);
    expect(await readCounts(server, ana)).toEqual({ followerCount: 0, followingCount: 1 });
    expect(await readCounts(server, kenji)).toEqual({ followerCount: 1, followingCount: 0 });
  });

  test('counts a repeated unfollow once, on both sides', async ({ server, ana, kenji }) => {
    await followMember(ana, kenji);
    await ana.runCommand('unfollowMember', { memberId: kenji.id });
    await ana.runCommand('unfollowMember', { memberId: kenji.id });
    expect(await readCounts(server, ana)).toEqual(ZERO_COUNTS);
    expect(await readCounts(server, kenji)).toEqual(ZERO_COUNTS);
  });

  test('removes a follower and keeps following them', async ({ server, ana, kenji }) => {
    await followMember(ana, kenji);
    await followMember(kenji, ana);
    await kenji.runCommand('removeFollower', { memberId: ana.id });
    expect(await server.readCollection('follows')).toMatchObject([{ followerId: kenji.id }]);
  });

  test('gets one inbox item for several new followers', async ({ server, ana, kenji }) => {
    await followMember(await server.createMember(), kenji);
    await followMember(ana, kenji);
    expect(await readInbox(server, kenji)).toMatchObject([
      { title: '{name} and 1 other started following you', actorId: ana.id },
    ]);
  });

  test('is not notified again by a follower who leaves and returns', async ({ server, ana, kenji }) => {
    await followMember(ana, kenji);
    await ana.runCommand('unfollowMember', { memberId: kenji.id });
    await followMember(ana, kenji);
    expect(server.notifications).toHaveLength(1);
  });
});

describe('a follow request', () => {
  test('is pending and not counted', async ({ server, ana, kenji }) => {
    await requestFollow(ana, kenji);
    expect(await readFollow(server, ana, kenji)).toMatchObject({ status: 'pending' });
    expect(await readCounts(server, kenji)).toEqual(ZERO_COUNTS);
  });

  test('notifies the followee', async ({ server, ana, kenji }) => {
    await requestFollow(ana, kenji);
    expect(await readInbox(server, kenji)).toMatchObject([{ link: '/people/requests' }]);
  });

  test('counts once when it is approved twice', async ({ server, ana, kenji }) => {
    await requestFollow(ana, kenji);
    await kenji.runCommand('approveFollower', { memberId: ana.id });
    await kenji.runCommand('approveFollower', { memberId: ana.id });
    expect(await readFollow(server, ana, kenji)).toMatchObject({ status: 'approved' });
    expect(await readCounts(server, kenji)).toMatchObject({ followerCount: 1 });
  });

  test('notifies the follower of its approval', async ({ server, ana, kenji }) => {
    await requestFollow(ana, kenji);
    await kenji.runCommand('approveFollower', { memberId: ana.id });
    expect(await readInbox(server, ana)).toMatchObject([{ link: `/people/${kenji.id}` }]);
  });

  test('is declined without changing the counts', async ({ server, ana, kenji }) => {
    await followMember(await server.createMember(), kenji);
    await requestFollow(ana, kenji);
    await kenji.runCommand('removeFollower', { memberId: ana.id });
    expect(await readFollow(server, ana, kenji)).toBeNull();
    expect(await readCounts(server, kenji)).toMatchObject({ followerCount: 1 });
  });

  test('cannot be approved by its sender', async ({ ana, kenji }) => {
    await requestFollow(ana, kenji);
    await expectRefusal(ana.runCommand('approveFollower', { memberId: kenji.id }), 'followRequestWithdrawn');
  });

  test('cannot be approved after its withdrawal', async ({ ana, kenji }) => {
    await requestFollow(ana, kenji);
    await ana.runCommand('unfollowMember', { memberId: kenji.id });
    await expectRefusal(kenji.runCommand('approveFollower', { memberId: ana.id }), 'followRequestWithdrawn');
  });

  test('needs no approval once the profile is public', async ({ server, ana, kenji }) => {
    await requestFollow(ana, kenji);
    await kenji.runCommand('setVisibility', { visibility: 'public' });
    await followMember(ana, kenji);
    expect(await readFollow(server, ana, kenji)).toMatchObject({ status: 'approved' });
  });
});

describe('following is refused', () => {
  test('for oneself', async ({ ana }) => {
    await expectRefusal(followMember(ana, ana), 'ownProfile');
  });

  test('for an unknown member', async ({ ana }) => {
    await expectRefusal(ana.runCommand('followMember', { memberId: 'unknown' }), 'notFound');
  });

  test('above the hourly limit', async ({ server, ana, kenji }) => {
    const counter = {
      id: getRateLimitCounterId(ana.id, 'follows'),
      ownerId: ana.id,
      count: RATE_LIMITS.follows.maxCount,
      deleteAt: server.getTime() + MINUTE_MS,
    };
    await server.runUnit((unit) => unit.set('rateLimitCounters', counter));
    await expectRefusal(followMember(ana, kenji), 'rateLimitReached');
  });

  test('for a suspended followee', async ({ server, ana, kenji }) => {
    await markSuspended(server, kenji);
    await expectRefusal(followMember(ana, kenji), 'memberUnavailable');
  });

  test('for a suspended follower', async ({ server, ana, kenji }) => {
    await markSuspended(server, ana);
    await expectRefusal(followMember(ana, kenji), 'accountSuspended');
  });
});
