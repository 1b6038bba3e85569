export const MAX_BLOCKED_MEMBER_COUNT = 1000;
/** firestore.rules enforces the same number. */
export const MAX_SAVED_SEARCH_COUNT = 20;
