import { useEffect, useState } from 'react';

import { type SignInDetails, watchSignInDetails } from '@/services/account/currentUser';

/** Null until Firebase Auth has restored its user. */
export function useSignInDetails(): SignInDetails | null {
  const [details, setDetails] = useState<SignInDetails | null>(null);
  useEffect(() => watchSignInDetails(setDetails), []);
  return details;
}
