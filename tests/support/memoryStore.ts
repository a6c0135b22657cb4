import type { BlobStore } from '@/services/media/BlobStore';
import type { KeyValueStore } from '@/services/storage/KeyValueStore';

export function createMemoryStore(values: Map<string, string> = new Map()): KeyValueStore {
  return {
    listKeys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    getMany: async (keys) => keys.map((key) => values.get(key)),
    setMany: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createMemoryBlobStore(
  files = new Map<string, Uint8Array>(),
): BlobStore & { files: typeof files } {
  return {
    files,
    writeBytes: async (key, bytes) => void files.set(key, bytes),
    readBytes: async (key) => files.get(key),
    openUri: async () => undefined,
    removeFiles: async (keys) => keys.forEach((key) => files.delete(key)),
  };
}
