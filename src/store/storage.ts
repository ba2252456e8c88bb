import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export const storage = createAsyncStorage('lintel');

export async function listStorageKeys(prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

/** Resolves to null if `key` is absent or unreadable. Use only for data that a fetch replaces. */
export async function loadCachedValue<Value>(key: string): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null');
  } catch {
    return null;
  }
}
