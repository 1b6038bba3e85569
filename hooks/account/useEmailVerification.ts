import { useEffect, useState } from 'react';

import { useAuthRequest } from '@/hooks/account/useAuthRequest';
import type { CommandStatus } from '@/hooks/commands/useCommand';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { reloadSignInDetails } from '@/services/account/currentUser';
import { sendVerificationLink } from '@/services/account/passwordAuth';

interface EmailVerification {
  status: CommandStatus;
  isLinkSent: boolean;
  sendLink: () => void;
}

/** The link is opened outside the app, so the sign-in details are reloaded whenever the app becomes active. */
export function useEmailVerification(): EmailVerification {
  const { run, ...status } = useAuthRequest();
  const [isLinkSent, setIsLinkSent] = useState(false);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    // Offline, the stored details stay on screen.
    if (isAppActive) reloadSignInDetails().catch(() => undefined);
  }, [isAppActive]);

  return {
    status,
    isLinkSent,
    sendLink: () => run(() => sendVerificationLink().then(() => setIsLinkSent(true))),
  };
}
