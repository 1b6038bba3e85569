export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Every product duration, in milliseconds. */
export const DURATIONS = {
  negotiationInactivity: 30 * DAY_MS,
  unpaidDeal: 72 * HOUR_MS,
  startedPayment: 10 * DAY_MS,
  fundedAfterHandover: 14 * DAY_MS,
  purchasedAfterHandover: 30 * DAY_MS,
  buyerDisputeAfterHandover: 14 * DAY_MS,
  /** How far ahead a handover may be. A later one would switch off the timers that count from it. */
  handoverHorizon: 730 * DAY_MS,
  handoverCode: 15 * MINUTE_MS,
  recentSignIn: 5 * MINUTE_MS,
  payoutMethodChangeDelay: 72 * HOUR_MS,
  downloadLink: 10 * MINUTE_MS,
  unattachedPhoto: DAY_MS,
  commandReceipt: 30 * DAY_MS,
  rateLimitWindow: HOUR_MS,
  offlinePrefetchDelay: 3 * SECOND_MS,
  /** Shorter than `clientCommandTimeout`, so the server stops committing before the screen stops waiting. */
  serverCommandTimeout: 20 * SECOND_MS,
  clientCommandTimeout: 45 * SECOND_MS,
} as const;

/** Every product size limit. Lengths count UTF-16 code units. */
export const LIMITS = {
  /** In major units, whatever the currency. */
  amount: 10_000,
  quantity: 99,
  capacityKg: 100,
  titleLength: 80,
  descriptionLength: 2000,
  productUrlLength: 2000,
  tripNoteLength: 500,
  handoverPlaceLength: 200,
  displayNameLength: 50,
  bioLength: 500,
  interestCount: 10,
  interestLength: 30,
  messageLength: 4000,
  ratingTextLength: 500,
  reasonLength: 2000,
  minPasswordLength: 8,
  photosPerListing: 6,
  photosPerStatement: 6,
  statementsPerParty: 20,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 100_000_000,
  wrongAttemptsPerCode: 5,
  wrongAttemptsPerDeal: 20,
  /** firestore.rules enforces the same number. */
  savedListingCount: 200,
  blockedMemberCount: 1000,
  /** firestore.rules enforces the same number. */
  savedSearchCount: 20,
  nearbyDistanceKm: 75,
  pageSize: 20,
  /** The largest `limit` that firestore.rules accepts on a list query. */
  queryLimit: 100,
} as const;

/** Actions allowed per member in one `DURATIONS.rateLimitWindow`. `label` appears in the refusal. */
export const RATE_LIMITS = {
  listings: { maxCount: 60, label: 'listings and trips' },
  photos: { maxCount: 300, label: 'photos' },
  conversations: { maxCount: 60, label: 'new chats or deals' },
  invitations: { maxCount: 30, label: 'invitations' },
  follows: { maxCount: 200, label: 'follows' },
  reports: { maxCount: 30, label: 'reports' },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;
