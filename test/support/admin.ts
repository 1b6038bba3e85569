import '@/test/support/emulatorEnvironment';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from '@/dev/stack/addresses';

const adminApp = initializeApp({ projectId: PROJECT_ID }, 'stack');

/** Unrestricted access to the running stack's project. */
export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);
