import { createHash } from 'node:crypto';

import { beforeEach, expect, jest, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { AppleAuthenticationButton, isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { signInWithCredential, updateProfile } from 'firebase/auth';
import { Platform } from 'react-native';

import WelcomeRoute from '@/app/(auth)/welcome';
import { type AppDependencies, DependenciesContext } from '@/contexts/DependenciesContext';
import { signInWithApple } from '@/services/account/appleAuth';
import { nativeAppleSignIn } from '@/services/account/appleSignIn';
import { requestAccountDeletion } from '@/services/account/requestAccountDeletion';
import { sendCommand } from '@/services/commands';

const mockUser = { getIdToken: async () => 'firebase-id-token', reload: async () => undefined };

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual<object>('expo-apple-authentication'),
  AppleAuthenticationButton: jest.fn(() => null),
  isAvailableAsync: jest.fn(),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = jest.requireActual<{
    hash: (algorithm: string, text: string) => string;
    randomUUID: () => string;
  }>('node:crypto');
  return {
    ...jest.requireActual<object>('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm: string, text: string) => hash(algorithm, text),
  };
});
jest.mock('expo-router', () => ({}));
jest.mock('firebase/auth', () => ({
  OAuthProvider: jest.fn((providerId) => ({ credential: (options: object) => ({ providerId, ...options }) })),
  signInWithCredential: jest.fn(async () => ({ user: mockUser })),
  updateProfile: jest.fn(),
}));
jest.mock('@/services/commands', () => ({ sendCommand: jest.fn(async () => ({ ok: true, value: {} })) }));
jest.mock('@/services/firebase', () => ({
  getFirebase: () => ({
    settings: { firebase: { apiKey: 'api-key' } },
    auth: { currentUser: mockUser, authStateReady: async () => undefined },
  }),
}));

const fetchMock = jest.fn<typeof fetch>();
globalThis.fetch = fetchMock;

function mockAppleDialog(fullName: { givenName: string | null; familyName: string | null }) {
  jest
    .mocked(signInAsync)
    .mockResolvedValue({ identityToken: 'apple-token', authorizationCode: 'apple-code', fullName } as never);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(isAvailableAsync).mockResolvedValue(Platform.OS === 'ios');
  fetchMock.mockResolvedValue({ ok: true } as Response);
  mockAppleDialog({ givenName: 'Ana', familyName: 'Souza' });
});

test('Welcome shows Apple’s own button only where Apple’s sign-in is available', async () => {
  const dependencies = { settings: {}, appleSignIn: nativeAppleSignIn } as AppDependencies;
  await render(
    <DependenciesContext value={dependencies}>
      <WelcomeRoute />
    </DependenciesContext>,
  );
  expect(jest.mocked(AppleAuthenticationButton).mock.calls.length > 0).toBe(Platform.OS === 'ios');
});

test('Apple receives the SHA-256 of the raw nonce that Firebase receives', async () => {
  await signInWithApple(nativeAppleSignIn);

  const credential = jest.mocked(signInWithCredential).mock.lastCall?.[1] as unknown as { rawNonce: string };
  expect(credential).toMatchObject({ providerId: 'apple.com', idToken: 'apple-token' });
  expect(jest.mocked(signInAsync).mock.lastCall?.[0]?.nonce).toBe(
    createHash('sha256').update(credential.rawNonce).digest('hex'),
  );
});

test('each sign-in has its own nonce', async () => {
  await signInWithApple(nativeAppleSignIn);
  await signInWithApple(nativeAppleSignIn);
  expect(new Set(jest.mocked(signInAsync).mock.calls.map(([options]) => options?.nonce)).size).toBe(2);
});

test('the name from the first sign-in is stored', async () => {
  await signInWithApple(nativeAppleSignIn);
  expect(jest.mocked(updateProfile).mock.lastCall?.[1]).toEqual({ displayName: 'Ana Souza' });
});

test('a later sign-in, which has no name, keeps the stored one', async () => {
  mockAppleDialog({ givenName: null, familyName: null });
  await signInWithApple(nativeAppleSignIn);
  expect(updateProfile).not.toHaveBeenCalled();
});

test('cancelling Apple’s dialog is not an error', async () => {
  jest
    .mocked(signInAsync)
    .mockRejectedValue(Object.assign(new Error('Canceled'), { code: 'ERR_REQUEST_CANCELED' }));
  await signInWithApple(nativeAppleSignIn);
  expect(signInWithCredential).not.toHaveBeenCalled();
});

test('a rejected Apple token is not reported as a wrong password', async () => {
  jest.mocked(signInWithCredential).mockRejectedValueOnce({ code: 'auth/invalid-credential' });
  await expect(signInWithApple(nativeAppleSignIn)).rejects.toMatchObject({
    refusal: { code: 'signInFailed' },
  });
});

test('account deletion revokes Apple’s authorization code', async () => {
  await requestAccountDeletion(nativeAppleSignIn, 'apple-code');

  expect(JSON.parse(String(fetchMock.mock.lastCall?.[1]?.body))).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'apple-code',
    idToken: 'firebase-id-token',
  });
  expect(jest.mocked(sendCommand).mock.calls).toEqual([['deleteAccount', {}]]);
});

test('a failed revocation leaves the account in place', async () => {
  fetchMock.mockResolvedValue({ ok: false } as Response);
  await expect(requestAccountDeletion(nativeAppleSignIn, 'apple-code')).rejects.toMatchObject({
    refusal: { code: 'appleRevocationFailed' },
  });
  expect(sendCommand).not.toHaveBeenCalled();
});
