import { notifyMember, notifyMemberMerged } from '@/functions/src/services/inbox/notifyMember';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { FollowStatus } from '@/shared/people/documents';
import { formatCount } from '@/shared/text/formatCount';

const FOLLOW_NOTIFICATIONS = {
  pending: {
    mergeKey: 'followRequests',
    action: 'asked to follow you',
    body: 'Approve or decline.',
    link: '/people/requests',
  },
  approved: {
    mergeKey: 'followers',
    action: 'started following you',
    body: 'Your new trips and offers appear in their feed.',
    link: '/people/followers',
  },
};

/** The follower is the event's source, so following the same member again does not notify them again. */
export function notifyFollowee(
  unit: UnitOfWork,
  followerId: string,
  followeeId: string,
  status: FollowStatus,
): Promise<void> {
  const { mergeKey, action, body, link } = FOLLOW_NOTIFICATIONS[status];
  return notifyMemberMerged(unit, followeeId, {
    mergeKey,
    sourceId: followerId,
    buildEvent(eventCount) {
      const subject = eventCount === 1 ? '{name}' : `{name} and ${formatCount(eventCount - 1, 'other')}`;
      return { topic: 'people', actorId: followerId, title: `${subject} ${action}`, body, link };
    },
  });
}

export function notifyApprovedFollower(
  unit: UnitOfWork,
  followerId: string,
  followeeId: string,
): Promise<void> {
  return notifyMember(unit, followerId, {
    topic: 'people',
    actorId: followeeId,
    title: '{name} approved your follow request',
    body: 'You can now see their whole profile.',
    link: `/people/${followeeId}`,
  });
}
