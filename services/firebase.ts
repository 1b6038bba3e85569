import { initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

import type { AppSettings } from '@/config/settings';

export interface KeyValueStorage {
  getItem(key: string): string | null | Promise<string | null>;
  setItem(key: string, value: string): void | Promise<void>;
  removeItem(key: string): void | Promise<void>;
}

/** Where the sign-in is kept: Firebase's own record, and the member id that lets the app start without it. */
export interface SignInStorage {
  persistence: Persistence;
  storage: KeyValueStorage;
}

interface FirebaseConnection {
  settings: AppSettings;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  signInStorage: KeyValueStorage;
}

let connection: FirebaseConnection | undefined;

/** Called once by an entry point, before the shell mounts. */
export function connectFirebase(
  settings: AppSettings,
  { persistence, storage }: SignInStorage,
): FirebaseConnection {
  const app = initializeApp(settings.firebase);
  connection = {
    settings,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
    signInStorage: storage,
  };
  return connection;
}

export function getFirebase(): FirebaseConnection {
  if (!connection) throw new Error('getFirebase() was called before connectFirebase()');
  return connection;
}
