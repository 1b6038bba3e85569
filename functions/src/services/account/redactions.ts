import type { MemberDocument } from '@/functions/src/services/account/dataRule';

// Each function returns what the export holds of a document that also concerns someone else.

export function redactPayment({ memberId, document }: MemberDocument<'payments'>): object {
  if (document.buyerId === memberId) return document;
  const { id, dealId, method, amount, currency, status, createdAt } = document;
  return { id, dealId, method, amount, currency, status, createdAt };
}

export function redactPayout({ document }: MemberDocument<'payouts'>): object {
  const { claimedBy, ...fields } = document;
  return fields;
}

export function redactChatSummary({ memberId, document }: MemberDocument<'chatSummaries'>): object {
  const { preview, ...fields } = document;
  return document.lastSenderId === memberId ? document : fields;
}

export function redactDispute({ memberId, document }: MemberDocument<'disputes'>): object {
  const { reason, evidence, ...fields } = document;
  return document.openedBy === memberId ? document : fields;
}

export function redactAuditEntry({ document }: MemberDocument<'auditEntries'>): object {
  const { moderatorId, ...fields } = document;
  return fields;
}

/** A moderator's decisions are about other members, so only their kind and time are exported. */
export function redactOwnDecision({
  document: { id, action, createdAt },
}: MemberDocument<'auditEntries'>): object {
  return { id, action, createdAt };
}

/** The id names the command. The result of a moderator's command can concern another member. */
export function redactReceipt({ document: { id, deleteAt } }: MemberDocument<'commandReceipts'>): object {
  return { id, deleteAt };
}
