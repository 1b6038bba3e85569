import { useDependencies } from '@/contexts/DependenciesContext';
import { useAuthRequest } from '@/hooks/account/useAuthRequest';
import type { CommandStatus } from '@/hooks/commands/useCommand';
import { requestAccountDeletion } from '@/services/account/requestAccountDeletion';

interface AccountDeletion {
  status: CommandStatus;
  deleteAccount: (appleAuthorizationCode: string | null) => void;
}

export function useAccountDeletion(): AccountDeletion {
  const { appleSignIn } = useDependencies();
  const { run, ...status } = useAuthRequest();
  return {
    status,
    deleteAccount: (appleAuthorizationCode) =>
      run(() => requestAccountDeletion(appleSignIn, appleAuthorizationCode)),
  };
}
