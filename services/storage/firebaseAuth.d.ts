import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// firebase/auth exports this function on React Native, but its published types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
