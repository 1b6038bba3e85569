import { browserLocalPersistence } from 'firebase/auth';

import type { SignInStorage } from '@/services/firebase';

export const signInStorage: SignInStorage = { persistence: browserLocalPersistence, storage: localStorage };
