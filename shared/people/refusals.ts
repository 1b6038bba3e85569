import { LIMITS } from '../limits';
import { formatCount } from '../text/formatCount';

export const peopleRefusals = {
  memberUnavailable: 'You cannot reach this member.',
  ownProfile: 'This is your own profile.',
  followRequestWithdrawn: 'This member no longer asks to follow you.',
  // A function, because the first `formatCount` loads locale data, which would delay every cold start.
  blockListFull: (): string =>
    `You can block up to ${formatCount(LIMITS.blockedMemberCount, 'member')}. Unblock someone first.`,
  savedSearchesFull: `You can save up to ${LIMITS.savedSearchCount} searches. Remove one under Profile, Saved searches.`,
};
