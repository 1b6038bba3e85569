import { browserSessionPersistence } from 'firebase/auth';

import type { SignInStorage } from '@/services/firebase';

/** Keeps one sign-in per browser tab, so that one developer can play both sides of a deal. */
export const tabSignInStorage: SignInStorage = {
  persistence: browserSessionPersistence,
  storage: sessionStorage,
};
