import type { Visibility } from './commands';

/** The member card, which every member can read. The id is the Firebase Auth uid; the e-mail stays in Auth. */
export interface User {
  id: string;
  displayName: string;
  /** A photo id, which is a URL relative to the `photo` function. */
  avatarUrl: string | null;
  country: string;
  visibility: Visibility;
  ratingAvg: number;
  ratingCount: number;
  completedDealCount: number;
  role: 'member' | 'moderator';
  suspended: boolean;
  createdAt: number;
}

/** The part of a profile that follows its owner's visibility. The id is the member's. */
export interface Profile {
  id: string;
  bio: string;
  interests: string[];
}

export interface AccountCollections {
  users: User;
  profiles: Profile;
}
