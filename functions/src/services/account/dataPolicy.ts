import type { DataRule } from '@/functions/src/services/account/dataRule';
import * as erasers from '@/functions/src/services/account/erasers';
import * as redactions from '@/functions/src/services/account/redactions';
import { buildSentMessagesQuery } from '@/shared/account/queries';
import type { CollectionName } from '@/shared/store/collections';

/** A deleted document counts towards a transaction's limit of 10 MiB, and a photo has up to 1 MB. */
const PHOTO_PAGE_SIZE = 8;

const PERSONAL = { onExport: 'include', onDelete: 'delete' } as const;
/** Hashes and ciphertext, which mean nothing to the member and would help an attacker. */
const SECRET = { onExport: 'omit', onDelete: 'delete' } as const;

/**
 * How the data export and the account deletion treat every collection. A new collection does not compile
 * without a row. Deletion runs the rows in this order.
 */
export const DATA_POLICY: { [Name in CollectionName]: DataRule<Name>[] } = {
  users: [{ field: 'id', ...PERSONAL }],
  profiles: [{ field: 'id', ...PERSONAL }],
  settings: [{ field: 'ownerId', ...PERSONAL }],
  downloadGrants: [{ field: 'ownerId', ...SECRET }],

  // Listings precede deals, so that no deal can be opened once the deals are anonymised.
  requests: [{ field: 'buyerId', ...PERSONAL }],
  offers: [{ field: 'travelerId', ...PERSONAL }],
  savedListings: [{ field: 'ownerId', ...PERSONAL }],
  trips: [{ field: 'travelerId', ...PERSONAL }],
  tripInvitations: [{ field: 'ownerId', ...PERSONAL }],

  deals: [{ field: 'memberIds', onExport: 'include', onDelete: erasers.anonymizeDeal }],
  termProposals: [{ field: 'memberIds', onExport: 'include', onDelete: erasers.anonymizeProposal }],
  handoverSecrets: [{ field: 'ownerId', ...SECRET }],
  ratings: [
    { field: 'fromId', onExport: 'include', onDelete: erasers.anonymizeRating },
    { field: 'toId', ...PERSONAL },
  ],

  threads: [{ field: 'memberIds', onExport: 'include', onDelete: 'keep' }],
  messages: [
    {
      field: 'senderId',
      buildQuery: buildSentMessagesQuery,
      onExport: 'include',
      onDelete: erasers.anonymizeMessage,
    },
  ],
  chatSummaries: [
    { field: 'ownerId', onExport: redactions.redactChatSummary, onDelete: 'delete' },
    { field: 'lastSenderId', onExport: 'omit', onDelete: erasers.anonymizeChatPreview },
  ],
  inboxItems: [{ field: 'ownerId', ...PERSONAL }],

  blocks: [
    { field: 'ownerId', ...PERSONAL },
    { field: 'blockedId', onExport: 'omit', onDelete: erasers.removeReceivedBlock },
  ],
  blockLists: [{ field: 'id', ...PERSONAL }],
  follows: [
    { field: 'followerId', onExport: 'include', onDelete: erasers.removeFollow },
    { field: 'followeeId', onExport: 'include', onDelete: erasers.removeFollow },
  ],
  followCounts: [{ field: 'id', ...PERSONAL }],
  feedEntries: [
    { field: 'ownerId', ...PERSONAL },
    { field: 'authorId', onExport: 'omit', onDelete: 'delete' },
  ],
  savedSearches: [{ field: 'ownerId', ...PERSONAL }],

  payments: [{ field: 'memberIds', onExport: redactions.redactPayment, onDelete: 'keep' }],
  transfers: [{ field: 'ownerId', onExport: 'include', onDelete: erasers.anonymizeTransfer }],
  refunds: [{ field: 'ownerId', onExport: 'include', onDelete: 'keep' }],
  payouts: [{ field: 'ownerId', onExport: redactions.redactPayout, onDelete: erasers.anonymizePayout }],
  wallets: [{ field: 'id', onExport: 'include', onDelete: erasers.deleteEmptyWallet }],
  statementLines: [{ field: 'ownerId', ...PERSONAL }],
  payoutMethods: [{ field: 'id', ...PERSONAL }],
  payoutSecrets: [{ field: 'ownerId', ...SECRET }],

  disputes: [{ field: 'memberIds', onExport: redactions.redactDispute, onDelete: erasers.anonymizeDispute }],
  disputeStatements: [{ field: 'ownerId', ...PERSONAL }],
  reports: [{ field: 'reporterId', onExport: 'include', onDelete: erasers.anonymizeReport }],
  // The time and subject of a case could identify its reporter.
  reportCases: [{ field: 'memberIds', onExport: 'omit', onDelete: erasers.anonymizeReportCase }],
  suspensions: [{ field: 'ownerId', ...PERSONAL }],
  auditEntries: [
    { field: 'memberIds', onExport: redactions.redactAuditEntry, onDelete: 'keep' },
    { field: 'moderatorId', onExport: redactions.redactOwnDecision, onDelete: 'keep' },
  ],

  photos: [
    { field: 'ownerId', pageSize: PHOTO_PAGE_SIZE, onExport: 'include', onDelete: erasers.deletePhoto },
  ],
  // Exported and deleted through `photos`.
  photoFiles: [],
  commandReceipts: [{ field: 'ownerId', onExport: redactions.redactReceipt, onDelete: 'delete' }],
  rateLimitCounters: [{ field: 'ownerId', ...PERSONAL }],

  // The operator's records. They hold ids, amounts and item titles; `statementLines` is the member's view of them.
  ledgerEntries: [],
  unsummarizedEntries: [],
  books: [],
  reconciliations: [],
  chargebacks: [],
  operatorSettings: [],
  reportQueue: [],
  moderationJobs: [],
  dealCancellations: [],
  locks: [],
  accountDeletions: [],
};
