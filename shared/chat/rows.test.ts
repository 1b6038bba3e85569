import { expect, test } from 'vitest';

import type { Message } from './documents';
import type { OutboxEntry } from './outboxEntry';
import { buildChatRows } from './rows';

/** Times without a zone are read in the device's zone, as the day separators are. */
const NOW = Date.parse('2027-03-10T12:00');

function buildText(id: string, localTime: string, senderId = 'ana'): Message {
  return { id, kind: 'text', text: id, senderId, createdAt: Date.parse(localTime) };
}

function buildOutboxEntry(id: string, localTime: string): OutboxEntry {
  return {
    id,
    senderId: 'ana',
    thread: { recipientId: 'kenji' },
    content: { kind: 'text', text: id },
    createdAt: Date.parse(localTime),
    delivery: { status: 'sending' },
  };
}

function buildRows(input: Partial<Parameters<typeof buildChatRows>[0]>) {
  return buildChatRows({ messages: [], outboxEntries: [], hasEarlierMessages: false, now: NOW, ...input });
}

function listLabels(input: Parameters<typeof buildRows>[0]) {
  return buildRows(input).map((row) => (row.type === 'day' ? row.label : row.key));
}

test('each day starts with a separator', () => {
  const messages = [
    buildText('d', '2027-03-10T09:00'),
    buildText('c', '2027-03-10T00:00'),
    buildText('b', '2027-03-09T23:59'),
    buildText('a', '2027-03-08T10:00'),
  ];
  expect(listLabels({ messages })).toEqual(['8 Mar 2027', 'a', 'Yesterday', 'b', 'Today', 'c', 'd']);
});

test('the oldest loaded message has no separator while earlier messages exist', () => {
  expect(listLabels({ messages: [buildText('a', '2027-03-10T09:00')], hasEarlierMessages: true })).toEqual([
    'a',
  ]);
});

test('an outbox entry from an earlier day stays last, without a second separator', () => {
  const input = {
    messages: [buildText('delivered', '2027-03-10T09:00')],
    outboxEntries: [buildOutboxEntry('unsent', '2027-03-08T09:00')],
  };
  expect(listLabels(input)).toEqual(['Today', 'delivered', 'unsent']);
});

test('a delivered message replaces its outbox entry', () => {
  const rows = buildRows({
    messages: [buildText('a', '2027-03-10T09:00')],
    outboxEntries: [buildOutboxEntry('a', '2027-03-10T09:00')],
  });
  expect(rows).toMatchObject([{ type: 'day' }, { key: 'a', outboxEntry: null }]);
});

test.each([
  ['continues within five minutes', buildText('b', '2027-03-10T09:04'), false],
  ['ends after five minutes', buildText('b', '2027-03-10T09:05'), true],
  ['ends when the sender changes', buildText('b', '2027-03-10T09:01', 'kenji'), true],
])('a group %s', (_description, nextMessage, isLastInGroup) => {
  const rows = buildRows({ messages: [nextMessage, buildText('a', '2027-03-10T09:00')] });
  expect(rows[1]).toMatchObject({ key: 'a', isLastInGroup });
});
