import type { KeyValueStore } from '@/services/storage/KeyValueStore';

export function createMemoryStore(values: Map<string, string> = new Map()): KeyValueStore {
  return {
    listKeys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    getMany: async (keys) => keys.map((key) => values.get(key)),
    setMany: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
