import { describe, expect } from 'vitest';

import { notifyMember, notifyMemberMerged } from '@/functions/src/services/inbox/notifyMember';
import type { NotificationEvent } from '@/shared/inbox/notifier';
import { deleteAccountDocuments, test } from '@/test/functions/chat/fixtures';
import type { TestBackend } from '@/test/functions/support/testBackend';

const EVENT: NotificationEvent = {
  topic: 'people',
  title: 'New follower',
  body: 'Say hello.',
  link: '/people',
};

function notifyMatch(server: TestBackend, memberId: string, sourceId: string) {
  return server.runUnit((unit) =>
    notifyMemberMerged(unit, memberId, {
      mergeKey: 'matches',
      sourceId,
      buildEvent: (eventCount) => ({ ...EVENT, title: `Matches: ${eventCount}` }),
    }),
  );
}

function markMatchesRead(server: TestBackend, memberId: string) {
  return server.runUnit((unit) => unit.patch('inboxItems', `${memberId}_matches`, { isRead: true }));
}

describe('notifyMember', () => {
  test('writes an unread item and sends the event', async ({ server, recipient }) => {
    await server.runUnit((unit) => notifyMember(unit, recipient.id, EVENT));
    expect(await server.readCollection('inboxItems')).toMatchObject([
      { ...EVENT, ownerId: recipient.id, isRead: false },
    ]);
    expect(server.notifications).toEqual([{ userId: recipient.id, event: EVENT }]);
  });

  test('sends the name of the actor without storing it', async ({ server, sender, recipient }) => {
    const event = { ...EVENT, title: '{name} follows you', actorId: sender.id };
    await server.runUnit((unit) => notifyMember(unit, recipient.id, event));
    expect(server.notifications).toMatchObject([{ event: { title: 'Kenji follows you' } }]);
    expect(JSON.stringify(await server.readCollection('inboxItems'))).not.toContain('Kenji');
  });

  test('writes the item of a muted topic but sends nothing', async ({ server, recipient }) => {
    const { id } = recipient;
    await server.runUnit((unit) => unit.set('settings', { id, ownerId: id, mutedTopics: ['people'] }));
    await server.runUnit((unit) => notifyMember(unit, id, EVENT));
    expect(await server.readCollection('inboxItems')).toHaveLength(1);
    expect(server.notifications).toEqual([]);
  });

  test('does nothing for a deleted account', async ({ server, recipient }) => {
    await deleteAccountDocuments(server, recipient.id);
    await server.runUnit((unit) => notifyMember(unit, recipient.id, EVENT));
    expect(await server.readCollection('inboxItems')).toEqual([]);
    expect(server.notifications).toEqual([]);
  });

  test('writes the item when there is no Notifier', async ({ server, recipient }) => {
    delete server.backend.notifier;
    await server.runUnit((unit) => notifyMember(unit, recipient.id, EVENT));
    expect(await server.readCollection('inboxItems')).toHaveLength(1);
  });

  test('does not fail a deal command when the Notifier rejects', async ({ server, recipient, dealId }) => {
    server.backend.notifier = { send: () => Promise.reject(new Error('Notifier is unavailable')) };
    await recipient.runCommand('cancelDeal', { dealId });
    expect(await server.readDocument('deals', dealId)).toMatchObject({ state: 'cancelled' });
  });
});

describe('notifyMemberMerged', () => {
  test('counts each source once in one item', async ({ server, recipient }) => {
    for (const sourceId of ['first', 'second', 'first']) await notifyMatch(server, recipient.id, sourceId);
    expect(await server.readCollection('inboxItems')).toMatchObject([{ title: 'Matches: 2' }]);
  });

  test('restarts the count after the item was read', async ({ server, recipient }) => {
    await notifyMatch(server, recipient.id, 'first');
    await markMatchesRead(server, recipient.id);
    await notifyMatch(server, recipient.id, 'second');
    expect(await server.readCollection('inboxItems')).toMatchObject([{ title: 'Matches: 1', isRead: false }]);
  });

  test('leaves a read item read when its source repeats', async ({ server, recipient }) => {
    await notifyMatch(server, recipient.id, 'first');
    await markMatchesRead(server, recipient.id);
    await notifyMatch(server, recipient.id, 'first');
    expect(await server.readCollection('inboxItems')).toMatchObject([{ isRead: true }]);
  });
});
