import type { User } from '@/shared/account/documents';
import type { CommandDefinition } from '@/shared/commands/definition';
import { DURATIONS } from '@/shared/limits';
import { throwRefusal } from '@/shared/refusals';

/** What a verified ID token says about its holder. */
export interface Caller {
  memberId: string;
  hasModeratorClaim: boolean;
  /** Milliseconds since the member last entered their credentials. */
  signInAge: number;
}

/** A claim stays in a token for up to an hour after its removal, so the member's document must agree. */
export function isModerator(caller: Pick<Caller, 'hasModeratorClaim'>, user: User | null): boolean {
  return caller.hasModeratorClaim && user?.role === 'moderator' && !user.suspended;
}

export function assertAccess(definition: CommandDefinition, caller: Caller, user: User | null): void {
  const { access, requiresRecentSignIn } = definition;
  if (access !== 'signedIn' && !user) throwRefusal('profileRequired');
  if (access === 'activeMember' && user?.suspended) throwRefusal('accountSuspended');
  if (access === 'moderator' && !isModerator(caller, user)) throwRefusal('moderatorRequired');
  if (requiresRecentSignIn && caller.signInAge > DURATIONS.recentSignIn) throwRefusal('recentSignInRequired');
}
