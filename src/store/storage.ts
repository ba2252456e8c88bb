import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export const storage = createAsyncStorage('lintel');

export async function listStorageKeys(prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}
