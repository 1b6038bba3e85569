import { useEffect, useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useAuthRequest } from '@/hooks/account/useAuthRequest';
import type { CommandStatus } from '@/hooks/commands/useCommand';
import { reauthenticateWithApple, signInWithApple } from '@/services/account/appleAuth';

interface AppleAuth {
  isAvailable: boolean;
  status: CommandStatus;
  signIn: () => void;
  reauthenticate: (onSuccess: (authorizationCode: string) => void) => void;
}

export function useAppleAuth(): AppleAuth {
  const { appleSignIn } = useDependencies();
  const { run, ...status } = useAuthRequest();
  const [isAvailable, setIsAvailable] = useState(false);

  useEffect(() => {
    void appleSignIn.isAvailable().then(setIsAvailable);
  }, [appleSignIn]);

  return {
    isAvailable,
    status,
    signIn: () => run(() => signInWithApple(appleSignIn)),
    reauthenticate: (onSuccess) =>
      run(async () => {
        const authorizationCode = await reauthenticateWithApple(appleSignIn);
        if (authorizationCode) onSuccess(authorizationCode);
      }),
  };
}
