/** The stored result of a command, returned again when the same command id is retried. */
interface CommandReceipt {
  id: string;
  ownerId: string;
  result: object;
  deleteAt: number;
}

interface RateLimitCounter {
  id: string;
  ownerId: string;
  count: number;
  /** The end of the counting window. */
  deleteAt: number;
}

/** Permission to fetch one file from an HTTP function. The id is the SHA-256 of the link's token. */
export interface DownloadGrant {
  id: string;
  ownerId: string;
  functionName: string;
  parameters: Record<string, string>;
  deleteAt: number;
}

export interface CommandCollections {
  commandReceipts: CommandReceipt;
  rateLimitCounters: RateLimitCounter;
  downloadGrants: DownloadGrant;
  /** Exists while a function settles the payment, refund or payout that has this id. */
  locks: { id: string; createdAt: number };
}
