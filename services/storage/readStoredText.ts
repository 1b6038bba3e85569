import AsyncStorage from '@react-native-async-storage/async-storage';

/** Resolves to null when `key` is missing or its row is unreadable, so one damaged row affects no other. */
export function readStoredText(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key).catch(() => null);
}
