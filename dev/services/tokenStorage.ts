import type {TokenStorage} from '../../src/services/TokenStorage';

const STORAGE_KEY = 'refreshToken';

export function createTokenStorage(): TokenStorage {
  return {
    loadToken: async () => localStorage.getItem(STORAGE_KEY),
    saveToken: async token => localStorage.setItem(STORAGE_KEY, token),
    deleteToken: async () => localStorage.removeItem(STORAGE_KEY),
  };
}
