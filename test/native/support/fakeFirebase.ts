import { jest } from '@jest/globals';

import type { CommandName } from '@/shared/commands/table';
import type { Refusal } from '@/shared/refusals';
import { firestoreModule } from '@/test/native/support/fakeFirestore';

// Replaces the Firebase SDK in every test. A test file can override a module with its own `jest.mock`.

interface Envelope {
  name: CommandName;
  commandId: string;
  input: object;
}

/** The server's side of every command. It refuses one by rejecting with a `CallableRefusalError`. */
export const callableMock = jest.fn<(envelope: Envelope) => Promise<object>>();

export class CallableRefusalError extends Error {
  readonly code = 'functions/failed-precondition';
  readonly details: Refusal;

  constructor(refusal: Refusal) {
    super(refusal.message);
    this.details = refusal;
  }
}

function buildAuthUser(uid: string) {
  return {
    uid,
    email: `${uid}@example.com`,
    emailVerified: true,
    displayName: null,
    providerData: [{ providerId: 'password' }],
    reload: async () => undefined,
    getIdToken: async () => `id-token-of-${uid}`,
    getIdTokenResult: async () => ({ claims: {} }),
  };
}

type AuthUser = ReturnType<typeof buildAuthUser> | null;

const auth = { currentUser: null as AuthUser, authStateReady: async () => undefined };
const authListeners = new Set<(user: AuthUser) => void>();

/** Signs `memberId` in, or signs out when it is null. */
export function setAuthUser(memberId: string | null): void {
  auth.currentUser = memberId === null ? null : buildAuthUser(memberId);
  for (const listener of authListeners) listener(auth.currentUser);
}

jest.doMock('firebase/app', () => ({ initializeApp: () => ({}) }));
jest.doMock('firebase/firestore', () => firestoreModule);
jest.doMock('firebase/auth', () => ({
  EmailAuthProvider: { PROVIDER_ID: 'password' },
  getReactNativePersistence: () => ({}),
  initializeAuth: () => auth,
  onIdTokenChanged(_auth: unknown, listener: (user: AuthUser) => void) {
    authListeners.add(listener);
    listener(auth.currentUser);
    return () => void authListeners.delete(listener);
  },
}));
jest.doMock('firebase/functions', () => ({
  FunctionsError: CallableRefusalError,
  getFunctions: () => ({}),
  httpsCallableFromURL: () => async (envelope: Envelope) => ({ data: await callableMock(envelope) }),
}));
