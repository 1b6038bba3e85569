import type { Visibility } from './commands';

/** The member card, which every member can read. The id is the Firebase Auth uid; the e-mail stays in Auth. */
export interface User {
  id: string;
  displayName: string;
  /** For the search by name. See nameKeywords.ts. */
  nameKeywords: string[];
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
  /** `foldText` of each entry of `interests`, in the same order. */
  interestKeys: string[];
  /** Always equal to the user's, so that rules and queries need no second document. */
  visibility: Visibility;
}

/** Drives the erasure of a deleted account, and outlives its ID tokens. The id is the member's. */
interface AccountDeletion {
  id: string;
  /** Step names such as "deals.memberIds". */
  completedSteps: string[];
  /** The last document that an unfinished step has processed. */
  cursor: { step: string; documentPath: string } | null;
  /** When the sweep resumes the erasure. Null once it is complete. */
  resumeAt: number | null;
  createdAt: number;
  deleteAt: number | null;
}

export interface AccountCollections {
  accountDeletions: AccountDeletion;
  users: User;
  profiles: Profile;
}
