import { describe, expect } from 'vitest';

import { getRateLimitCounterId } from '@/functions/src/commands/rateLimit';
import { LIMITS, RATE_LIMITS } from '@/shared/limits';
import { deleteAccountDocuments, storeBlock, test } from '@/test/functions/chat/fixtures';
import { markSuspended } from '@/test/functions/people/fixtures';
import { expectRefusal } from '@/test/functions/support/fixtures';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { sendPhoto, sendText } from '@/test/scenarios/chat';
import { uploadPhoto } from '@/test/scenarios/photos';

function exhaustRateLimit(server: TestBackend, memberId: string) {
  const counterId = getRateLimitCounterId(memberId, 'conversations');
  return server.runUnit((unit) =>
    unit.patch('rateLimitCounters', counterId, { count: RATE_LIMITS.conversations.maxCount }),
  );
}

describe('a direct thread', () => {
  test('is created once when both members write first', async ({ server, sender, recipient }) => {
    await Promise.all([
      sendText(sender, { recipientId: recipient.id }),
      sendText(recipient, { recipientId: sender.id }),
    ]);
    expect(await server.readCollection('threads')).toHaveLength(1);
    expect(await server.readCollection('messages')).toHaveLength(2);
  });

  test('cannot be started with oneself', async ({ sender }) => {
    await expectRefusal(sendText(sender, { recipientId: sender.id }), 'messageToSelf');
  });

  test('takes no message for a deleted account', async ({ server, sender, recipient }) => {
    await deleteAccountDocuments(server, recipient.id);
    await expectRefusal(sendText(sender, { recipientId: recipient.id }), 'memberUnavailable');
  });

  test('is closed in both directions by a block', async ({ server, sender, recipient }) => {
    await sendText(sender, { recipientId: recipient.id });
    await storeBlock(server, recipient.id, sender.id);
    await expectRefusal(sendText(sender, { recipientId: recipient.id }), 'memberUnavailable');
    await expectRefusal(sendText(recipient, { recipientId: sender.id }), 'memberUnavailable');
  });

  test('cannot be started by a suspended member', async ({ server, sender, recipient }) => {
    await markSuspended(server, sender);
    await expectRefusal(sendText(sender, { recipientId: recipient.id }), 'accountSuspended');
  });

  test('takes the reply of a suspended member', async ({ server, sender, recipient }) => {
    await sendText(recipient, { recipientId: sender.id });
    await markSuspended(server, sender);
    await sendText(sender, { recipientId: recipient.id });
    expect(await server.readCollection('messages')).toHaveLength(2);
  });

  test('cannot be started past the hourly limit', async ({ server, sender, recipient }) => {
    await sendText(sender, { recipientId: recipient.id });
    await exhaustRateLimit(server, sender.id);
    const thirdMember = await server.createMember();
    await expectRefusal(sendText(sender, { recipientId: thirdMember.id }), 'rateLimitReached');
  });

  test('continues past the hourly limit on new threads', async ({ server, sender, recipient }) => {
    await sendText(sender, { recipientId: recipient.id });
    await exhaustRateLimit(server, sender.id);
    await sendText(sender, { recipientId: recipient.id });
    expect(await server.readCollection('messages')).toHaveLength(2);
  });
});

describe('a deal thread', () => {
  test('takes no message from a stranger', async ({ server, dealId }) => {
    await expectRefusal(sendText(await server.createMember(), { dealId }), 'notFound');
  });

  test('stays open after a block while the deal is active', async ({ server, sender, recipient, dealId }) => {
    await storeBlock(server, recipient.id, sender.id);
    const photoId = await sendPhoto(sender, { dealId });
    expect(await server.readCollection('messages')).toContainEqual(expect.objectContaining({ photoId }));
  });

  test('is closed by a block once the deal has ended', async ({ server, sender, recipient, dealId }) => {
    await recipient.runCommand('cancelDeal', { dealId });
    await storeBlock(server, recipient.id, sender.id);
    await expectRefusal(sendText(sender, { dealId }), 'memberUnavailable');
  });
});

describe('a message', () => {
  test('is not duplicated or replaced when its id is sent again', async ({ server, sender, recipient }) => {
    const thread = { recipientId: recipient.id };
    const messageId = await sendText(sender, thread, 'Original');
    await sender.runCommand('sendTextMessage', { thread, messageId, text: 'Edited' });
    expect(await server.readCollection('messages')).toMatchObject([{ id: messageId, text: 'Original' }]);
  });

  test('is refused past the length limit, which the refusal names', async ({ sender, recipient }) => {
    const text = 'a'.repeat(LIMITS.messageLength + 1);
    await expect(sendText(sender, { recipientId: recipient.id }, text)).rejects.toThrow(
      'at most 4,000 characters',
    );
  });

  test('is refused when it has no visible character', async ({ sender, recipient }) => {
    await expectRefusal(sendText(sender, { recipientId: recipient.id }, ' \n\u200B'), 'invalidInput');
  });
});

describe('a photo message', () => {
  test('is private to the two members, without moderators', async ({ server, sender, recipient }) => {
    const photoId = await sendPhoto(sender, { recipientId: recipient.id });
    expect(await server.readDocument('photos', photoId)).toMatchObject({
      audience: { memberIds: [sender.id, recipient.id], includesModerators: false },
      deleteAt: null,
    });
  });

  test('cannot show a photo that another member uploaded', async ({ sender, recipient }) => {
    const input = {
      thread: { recipientId: recipient.id },
      messageId: 'm1',
      photoId: await uploadPhoto(recipient),
    };
    await expectRefusal(sender.runCommand('sendPhotoMessage', input), 'photoUnavailable');
  });
});
