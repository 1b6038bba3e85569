export type MessageContent =
  | { kind: 'text'; text: string }
  | { kind: 'photo'; photoId: string }
  | { kind: 'proposal'; proposalId: string }
  | { kind: 'event'; text: string };

/** Stored under `deals/{id}/messages` or `threads/{id}/messages`. `senderId` is null for a timer's event. */
export type Message = MessageContent & { id: string; senderId: string | null; createdAt: number };

export interface ChatCollections {
  messages: Message;
}
