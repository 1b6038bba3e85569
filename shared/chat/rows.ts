import { formatDate } from '../calendar/format';
import { MINUTE_MS } from '../limits';
import type { Message } from './documents';
import { isMemberMessage } from './message';
import type { OutboxEntry } from './outboxEntry';

/** A sender's messages that are closer together than this share one time label. */
const GROUP_GAP_MS = 5 * MINUTE_MS;

interface ShownMessage {
  message: Message;
  /** Set until the thread's listener has delivered the message. */
  outboxEntry: OutboxEntry | null;
}

export interface MessageRow extends ShownMessage {
  type: 'message';
  key: string;
  isLastInGroup: boolean;
}

export type ChatRow = MessageRow | { type: 'day'; key: string; label: string };

interface ChatRowsInput {
  /** Newest first. */
  messages: Message[];
  /** Oldest first. */
  outboxEntries: OutboxEntry[];
  hasEarlierMessages: boolean;
  now: number;
}

function formatDayLabel(instant: number, now: number): string {
  const date = formatDate(instant);
  if (date === formatDate(now)) return 'Today';
  const startOfToday = new Date(now).setHours(0, 0, 0, 0);
  return date === formatDate(startOfToday - 1) ? 'Yesterday' : date;
}

function areGrouped(message: Message, next: Message): boolean {
  return (
    isMemberMessage(next) &&
    next.senderId === message.senderId &&
    next.createdAt - message.createdAt < GROUP_GAP_MS &&
    formatDate(next.createdAt) === formatDate(message.createdAt)
  );
}

function listShownMessages({ messages, outboxEntries }: ChatRowsInput): ShownMessage[] {
  const latestTime = messages[0]?.createdAt ?? 0;
  const undelivered = outboxEntries
    .filter((entry) => !messages.some(({ id }) => id === entry.id))
    .map((outboxEntry) => {
      const { id, senderId, content, createdAt } = outboxEntry;
      return {
        message: { ...content, id, senderId, createdAt: Math.max(createdAt, latestTime) },
        outboxEntry,
      };
    });
  return [...messages.map((message) => ({ message, outboxEntry: null })).reverse(), ...undelivered];
}

/** Returns the rows of a thread, oldest first, with the undelivered messages last. */
export function buildChatRows(input: ChatRowsInput): ChatRow[] {
  const shownMessages = listShownMessages(input);
  return shownMessages.flatMap((shown, index): ChatRow[] => {
    const { message } = shown;
    const previous = shownMessages[index - 1]?.message;
    const next = shownMessages[index + 1]?.message;
    const isLastInGroup = !next || !areGrouped(message, next);
    const row: MessageRow = { ...shown, type: 'message', key: message.id, isLastInGroup };

    // A separator above the oldest loaded message would move when the previous page loads, and shift the list.
    const date = formatDate(message.createdAt);
    const startsDay = previous ? formatDate(previous.createdAt) !== date : !input.hasEarlierMessages;
    if (!startsDay) return [row];
    return [{ type: 'day', key: date, label: formatDayLabel(message.createdAt, input.now) }, row];
  });
}
