import { useAuthRequest } from '@/hooks/account/useAuthRequest';
import type { CommandStatus } from '@/hooks/commands/useCommand';
import { signOutMember } from '@/services/account/currentUser';

export function useSignOut(): CommandStatus & { signOut: () => void } {
  const { run, ...status } = useAuthRequest();
  return { ...status, signOut: () => run(signOutMember) };
}
