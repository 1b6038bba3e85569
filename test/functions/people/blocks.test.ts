import { describe, expect } from 'vitest';

import { LIMITS } from '@/shared/limits';
import { markSuspended, readCounts, readFollow, test } from '@/test/functions/people/fixtures';
import { expectRefusal } from '@/test/functions/support/fixtures';
import { sendText } from '@/test/scenarios/chat';
import { playDeal } from '@/test/scenarios/deals';
import { blockMember, followMember, requestFollow } from '@/test/scenarios/people';
import type { CommandClient } from '@/test/support/commandClient';

const INTERACTIONS: Record<string, (source: CommandClient, target: CommandClient) => Promise<unknown>> = {
  follows: followMember,
  'direct messages': (source, target) => sendText(source, { recipientId: target.id }, 'Hello'),
  'new deals': (source, target) => playDeal(target, source, 'negotiating'),
};

describe('a block', () => {
  test('ends follows in both directions', async ({ server, ana, kenji }) => {
    await followMember(ana, kenji);
    await followMember(kenji, ana);
    await blockMember(ana, kenji);
    expect(await server.readCollection('follows')).toEqual([]);
    expect(await readCounts(server, ana)).toEqual({ followerCount: 0, followingCount: 0 });
    expect(await readCounts(server, kenji)).toEqual({ followerCount: 0, followingCount: 0 });
  });

  test('removes a pending follow request', async ({ server, ana, kenji }) => {
    await requestFollow(kenji, ana);
    await blockMember(ana, kenji);
    expect(await readFollow(server, kenji, ana)).toBeNull();
  });

  test.for(Object.entries(INTERACTIONS))(
    'refuses %s in both directions',
    async ([, interact], { ana, kenji }) => {
      await blockMember(ana, kenji);
      await expectRefusal(interact(ana, kenji), 'memberUnavailable');
      await expectRefusal(interact(kenji, ana), 'memberUnavailable');
    },
  );

  test('leaves the chat of an active deal open', async ({ server, ana, kenji }) => {
    const dealId = await playDeal(ana, kenji, 'agreed');
    await blockMember(ana, kenji);
    await sendText(kenji, { dealId }, 'About the handover');
    expect(await server.readCollection('messages')).toContainEqual(
      expect.objectContaining({ text: 'About the handover' }),
    );
  });

  test('notifies nobody', async ({ server, ana, kenji }) => {
    await blockMember(ana, kenji);
    expect(await server.readCollection('inboxItems')).toEqual([]);
  });

  test('is listed once when it is repeated', async ({ server, ana, kenji }) => {
    await blockMember(ana, kenji);
    await blockMember(ana, kenji);
    expect(await server.readCollection('blockLists')).toEqual([{ id: ana.id, blockedIds: [kenji.id] }]);
  });

  test('can be made by a suspended member', async ({ server, ana, kenji }) => {
    await markSuspended(server, ana);
    await blockMember(ana, kenji);
    expect(await server.readCollection('blocks')).toHaveLength(1);
  });

  test('is refused for oneself', async ({ ana }) => {
    await expectRefusal(blockMember(ana, ana), 'ownProfile');
  });

  test('is refused for an unknown member', async ({ ana }) => {
    await expectRefusal(ana.runCommand('blockMember', { memberId: 'unknown' }), 'notFound');
  });

  test('is refused at the limit', async ({ server, ana, kenji }) => {
    const blockedIds = Array.from({ length: LIMITS.blockedMemberCount }, (_, index) => `member${index}`);
    await server.runUnit((unit) => unit.set('blockLists', { id: ana.id, blockedIds }));
    await expectRefusal(blockMember(ana, kenji), 'blockListFull');
  });

  test('is removed with the account of the blocked member', async ({ server, ana, kenji }) => {
    await blockMember(ana, kenji);
    await kenji.runCommand('deleteAccount', {});
    expect(await server.readCollection('blocks')).toEqual([]);
    expect(await server.readDocument('blockLists', ana.id)).toMatchObject({ blockedIds: [] });
  });
});

describe('unblocking', () => {
  test('allows follows again', async ({ server, ana, kenji }) => {
    await blockMember(ana, kenji);
    await ana.runCommand('unblockMember', { memberId: kenji.id });
    await followMember(kenji, ana);
    expect(await readFollow(server, kenji, ana)).toMatchObject({ status: 'approved' });
  });

  test('does not lift the other member’s block', async ({ ana, kenji }) => {
    await blockMember(ana, kenji);
    await kenji.runCommand('unblockMember', { memberId: ana.id });
    await expectRefusal(followMember(kenji, ana), 'memberUnavailable');
  });
});
