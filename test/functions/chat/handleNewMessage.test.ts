import { describe, expect } from 'vitest';

import { DAY_MS, DURATIONS, MINUTE_MS } from '@/shared/limits';
import { deleteAccountDocuments, test } from '@/test/functions/chat/fixtures';
import {
  deliverMessageTriggers,
  listMessageTriggers,
  readChatSummary,
  readMessageInboxItems,
} from '@/test/functions/chat/messageTrigger';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { sendText } from '@/test/scenarios/chat';
import type { CommandClient } from '@/test/support/commandClient';

async function sendTexts(sender: CommandClient, recipientId: string, texts: string[]) {
  for (const text of texts) await sendText(sender, { recipientId }, text);
}

/** Writes the read mark that the app writes when it shows the latest message. */
async function markChatRead(server: TestBackend, ownerId: string) {
  const summary = await readChatSummary(server, ownerId);
  const readAt = Math.max(...(await server.readCollection('messages')).map(({ createdAt }) => createdAt));
  await server.backend.firestore
    .doc(`chatSummaries/${summary?.id}`)
    .update({ readAt, unreadMessageIds: [], hasUnread: false });
}

describe('the Chats list', () => {
  test('counts a message as unread for its recipient only', async ({ server, sender, recipient }) => {
    const messageId = await sendText(sender, { recipientId: recipient.id });
    await deliverMessageTriggers(server);
    expect(await readChatSummary(server, recipient.id)).toMatchObject({
      unreadMessageIds: [messageId],
      hasUnread: true,
    });
    expect(await readChatSummary(server, sender.id)).toMatchObject({
      unreadMessageIds: [],
      hasUnread: false,
    });
  });

  test('shows a new deal with its term card unread', async ({ server, recipient, dealId }) => {
    await deliverMessageTriggers(server);
    expect(await readChatSummary(server, recipient.id)).toMatchObject({
      deal: { id: dealId, title: 'Matcha set' },
      preview: 'Proposed terms',
      hasUnread: true,
    });
  });
});

describe('trigger delivery', () => {
  test('twice gives one inbox item, one notification and a count of one', async ({
    server,
    sender,
    recipient,
  }) => {
    await sendText(sender, { recipientId: recipient.id });
    await deliverMessageTriggers(server);
    await deliverMessageTriggers(server);
    expect((await readChatSummary(server, recipient.id))?.unreadMessageIds).toHaveLength(1);
    expect(await readMessageInboxItems(server)).toMatchObject([{ eventCount: 1 }]);
    expect(server.notifications).toHaveLength(1);
  });

  test('in reverse order keeps the latest preview and the full count', async ({
    server,
    sender,
    recipient,
  }) => {
    await sendTexts(sender, recipient.id, ['First', 'Second', 'Third']);
    for (const deliverTrigger of (await listMessageTriggers(server)).reverse()) await deliverTrigger();
    const summary = await readChatSummary(server, recipient.id);
    expect(summary?.preview).toBe('Third');
    expect(summary?.unreadMessageIds).toHaveLength(3);
  });

  test('in parallel loses no message', async ({ server, sender, recipient }) => {
    await sendTexts(sender, recipient.id, ['First', 'Second']);
    await Promise.all((await listMessageTriggers(server)).map((deliverTrigger) => deliverTrigger()));
    expect((await readChatSummary(server, recipient.id))?.unreadMessageIds).toHaveLength(2);
  });

  test('after the message was read raises no badge or notification', async ({
    server,
    sender,
    recipient,
  }) => {
    await sendText(recipient, { recipientId: sender.id });
    await deliverMessageTriggers(server);
    await sendText(sender, { recipientId: recipient.id });
    await markChatRead(server, recipient.id);
    await deliverMessageTriggers(server);
    expect(await readChatSummary(server, recipient.id)).toMatchObject({ hasUnread: false });
    expect(server.notifications.filter(({ userId }) => userId === recipient.id)).toEqual([]);
  });

  test('after the recipient was deleted writes nothing for them', async ({ server, sender, recipient }) => {
    await sendText(sender, { recipientId: recipient.id });
    await deleteAccountDocuments(server, recipient.id);
    await deliverMessageTriggers(server);
    expect(await readChatSummary(server, recipient.id)).toBeUndefined();
    expect(await readMessageInboxItems(server)).toEqual([]);
  });

  test('after the sender was deleted stores none of their text', async ({ server, sender, recipient }) => {
    await sendText(sender, { recipientId: recipient.id });
    await deleteAccountDocuments(server, sender.id);
    await deliverMessageTriggers(server);
    expect(await server.readCollection('chatSummaries')).toMatchObject([{ preview: 'Message removed' }]);
  });
});

describe('the inbox', () => {
  test('merges the messages of a thread into one item that opens it', async ({
    server,
    sender,
    recipient,
  }) => {
    await sendTexts(sender, recipient.id, ['First', 'Second', 'Third']);
    await deliverMessageTriggers(server);
    expect(await readMessageInboxItems(server)).toMatchObject([
      { ownerId: recipient.id, title: '{name} sent you 3 messages', link: `/chats/${sender.id}` },
    ]);
  });

  test('and the notification never quote a message', async ({ server, sender, dealId }) => {
    await sendText(sender, { dealId }, 'Meet me at Café Nicola');
    await deliverMessageTriggers(server);
    const items = await readMessageInboxItems(server);
    expect(items).toMatchObject([{ link: `/deals/${dealId}/chat` }]);
    expect(JSON.stringify([items, server.notifications])).not.toContain('Nicola');
  });

  test('gets no second item for a term card', async ({ server, dealId }) => {
    await deliverMessageTriggers(server);
    expect(await server.readCollection('inboxItems')).toMatchObject([
      { topic: 'deals', link: expect.stringContaining(dealId) as string },
    ]);
  });
});

describe('a negotiating deal', () => {
  test('restarts its inactivity timer on a message', async ({ server, sender, dealId }) => {
    server.advanceTime(5 * DAY_MS);
    await sendText(sender, { dealId });
    await deliverMessageTriggers(server);
    const deal = await server.readDocument('deals', dealId);
    expect(deal?.timerAt).toBe(server.getTime() + DURATIONS.negotiationInactivity);
  });

  test('is not written by a message within an hour of its last activity', async ({
    server,
    sender,
    dealId,
  }) => {
    const dealBefore = await server.readDocument('deals', dealId);
    server.advanceTime(59 * MINUTE_MS);
    await sendText(sender, { dealId });
    await deliverMessageTriggers(server);
    expect(await server.readDocument('deals', dealId)).toEqual(dealBefore);
  });
});
