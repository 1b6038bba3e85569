import { describe, expect, test } from 'vitest';

import type { Message } from './documents';
import { addMessageToSummary, EMPTY_SUMMARY_STATE, isReadMarkDue } from './summary';

function buildText(createdAt: number, text = 'Hello', senderId = 'sender'): Message {
  return { id: `m${createdAt}`, kind: 'text', text, senderId, createdAt };
}

function summarizeMessages(messages: Message[]) {
  return messages.reduce(
    (state, message) => addMessageToSummary(state, 'owner', message),
    EMPTY_SUMMARY_STATE,
  );
}

describe('addMessageToSummary', () => {
  test('puts a multi-line text on one line', () => {
    expect(summarizeMessages([buildText(1, 'One\n\ntwo')]).preview).toBe('One two');
  });

  test('shortens a long text without splitting an emoji', () => {
    expect(summarizeMessages([buildText(1, `a${'😀'.repeat(200)}`)]).preview).toBe(`a${'😀'.repeat(119)}`);
  });

  test('shows an event without counting it as unread', () => {
    const event: Message = { id: 'm1', kind: 'event', text: 'Paid', senderId: 'sender', createdAt: 1 };
    expect(summarizeMessages([event])).toMatchObject({
      preview: 'Paid',
      lastSenderId: null,
      hasUnread: false,
    });
  });

  test('stops counting at 100 unread messages', () => {
    const messages = Array.from({ length: 150 }, (_, index) => buildText(index + 1));
    expect(summarizeMessages(messages).unreadMessageIds).toHaveLength(100);
  });
});

describe('isReadMarkDue', () => {
  const readSummary = { ownerId: 'owner', lastMessageAt: 10, readAt: 10, hasUnread: false };

  test('is true for an incoming message whose trigger has not run', () => {
    expect(isReadMarkDue(readSummary, buildText(11))).toBe(true);
  });

  test('is false for the owner’s own message', () => {
    expect(isReadMarkDue(readSummary, buildText(11, 'Hello', 'owner'))).toBe(false);
  });

  test('is false while the screen lacks the latest unread message', () => {
    expect(isReadMarkDue({ ...readSummary, lastMessageAt: 12, hasUnread: true }, buildText(11))).toBe(false);
  });
});
