/** What a member can send from the composer. */
export type MemberContent = { kind: 'text'; text: string } | { kind: 'photo'; photoId: string };

export type MessageContent =
  MemberContent | { kind: 'proposal'; proposalId: string } | { kind: 'event'; text: string };

/** Stored under `deals/{id}/messages` or `threads/{id}/messages`. `senderId` is null for a timer's event. */
export type Message = MessageContent & { id: string; senderId: string | null; createdAt: number };

/** Exists from the first message between two members. The id is their sorted ids, joined by "_". */
interface DirectThread {
  id: string;
  memberIds: string[];
  createdAt: number;
}

/** One member's row in the Chats list. A trigger keeps it up to date, and its owner marks it read. */
export interface ChatSummary {
  id: string;
  ownerId: string;
  otherMemberId: string;
  /** Null for a direct thread. */
  deal: { id: string; title: string } | null;
  /** The start of the latest message. */
  preview: string;
  /** Null when the latest message is an event. */
  lastSenderId: string | null;
  lastMessageAt: number;
  /** The time of the latest message that the owner has seen. */
  readAt: number;
  /** A set rather than a counter, so that a repeated trigger counts a message once. */
  unreadMessageIds: string[];
  hasUnread: boolean;
  /** The commit time of the latest write. The badge is counted again when it moves. */
  changedAt: number;
}

export interface ChatCollections {
  messages: Message;
  threads: DirectThread;
  chatSummaries: ChatSummary;
}
