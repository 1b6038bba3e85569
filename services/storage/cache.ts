import AsyncStorage from '@react-native-async-storage/async-storage';

function getKeyPrefix(memberId: string): string {
  return `cache:${memberId}:`;
}

/** Returns the saved value, or undefined when there is none or it is damaged. */
export async function readCache<Value>(memberId: string, key: string): Promise<Value | undefined> {
  try {
    const text = await AsyncStorage.getItem(getKeyPrefix(memberId) + key);
    return text === null ? undefined : (JSON.parse(text) as Value);
  } catch {
    return undefined;
  }
}

export function writeCache(memberId: string, key: string, value: unknown): void {
  void AsyncStorage.setItem(getKeyPrefix(memberId) + key, JSON.stringify(value));
}

export async function clearCache(memberId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getKeyPrefix(memberId))));
}
