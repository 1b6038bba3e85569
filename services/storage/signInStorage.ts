import { getReactNativePersistence } from 'firebase/auth';

import type { SignInStorage } from '@/services/firebase';
import { secureStorage } from '@/services/storage/secureStorage';

export const signInStorage: SignInStorage = {
  persistence: getReactNativePersistence(secureStorage),
  storage: secureStorage,
};
