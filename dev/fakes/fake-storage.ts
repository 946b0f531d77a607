import type { KeyValueStorage, TokenStorage } from '@/lib/device/device-services';

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export const FAKE_TOKEN_KEY = 'fake-keychain:token';

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    readToken: () => storage.getItem(FAKE_TOKEN_KEY),
    writeToken: (token) => storage.setItem(FAKE_TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(FAKE_TOKEN_KEY),
  };
}
