import type { User } from '../account/documents';
import type { FollowStatus } from './documents';

/**
 * What a member sees of a profile. `own` and `full` show everything, `restricted` omits the bio, interests,
 * reviews and follow counts, and `blocked` and `suspended` show only the member card.
 */
export type ProfileAccess = 'own' | 'full' | 'restricted' | 'blocked' | 'suspended';

interface Viewer {
  id: string;
  hasBlocked: boolean;
  followStatus: FollowStatus | null;
}

export function getProfileAccess(
  user: Pick<User, 'id' | 'suspended' | 'visibility'>,
  viewer: Viewer,
): ProfileAccess {
  if (user.id === viewer.id) return 'own';
  if (viewer.hasBlocked) return 'blocked';
  if (user.suspended) return 'suspended';
  return user.visibility === 'public' || viewer.followStatus === 'approved' ? 'full' : 'restricted';
}
