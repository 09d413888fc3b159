import type { SecureStorageAdapter } from '@/shared/platform/types';

import type { KeyValueStorage } from '../dependencies';

export function createMemoryStorage(values = new Map<string, string>()) {
  const storage: KeyValueStorage = {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return { ...storage, values };
}

export function createMemorySecureStorage(values = new Map<string, string>()) {
  const storage: SecureStorageAdapter = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
  return { ...storage, values };
}
