import { formatCount } from '../text/formatCount';
import { MAX_BLOCKED_MEMBER_COUNT, MAX_SAVED_SEARCH_COUNT } from './limits';

export const peopleRefusals = {
  memberUnavailable: 'You cannot reach this member.',
  ownProfile: 'This is your own profile.',
  followRequestWithdrawn: 'This member no longer asks to follow you.',
  // A function, because the first `formatCount` loads locale data, which would delay every cold start.
  blockListFull: (): string =>
    `You can block up to ${formatCount(MAX_BLOCKED_MEMBER_COUNT, 'member')}. Unblock someone first.`,
  savedSearchesFull: `You can save up to ${MAX_SAVED_SEARCH_COUNT} searches. Remove one under Profile, Saved searches.`,
};
