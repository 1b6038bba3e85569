import type { IconName } from '@/components/ui';
import type { Visibility } from '@/shared/account/commands';

interface VisibilityOption {
  visibility: Visibility;
  icon: IconName;
  title: string;
  subtitle: string;
}

export const VISIBILITY_OPTIONS: Record<Visibility, VisibilityOption> = {
  public: {
    visibility: 'public',
    icon: 'earth-outline',
    title: 'Public',
    subtitle: 'Any member can see your bio and interests and follow you. We may suggest you to others.',
  },
  followers: {
    visibility: 'followers',
    icon: 'lock-closed-outline',
    title: 'Followers only',
    subtitle:
      'You approve each new follower, and only followers see your bio and interests. We never suggest you.',
  },
};
