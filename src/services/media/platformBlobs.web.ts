import { createStore, delMany, get, promisifyRequest } from 'idb-keyval';
import { getContentType } from '@/domain/media/storagePath';
import type { BlobStore, Durability, LocalUri } from './BlobStore';

export function openTemporaryUri(bytes: Uint8Array, type?: string): LocalUri {
  const uri = URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export function createBlobStore(name: string, durability: Durability): BlobStore {
  const store = createStore(`kuimori-${name}`, 'files');
  const readBytes = (key: string): Promise<Uint8Array | undefined> => get(key, store);
  return {
    async writeBytes(key, bytes) {
      const database = await store('readonly', (objectStore) => objectStore.transaction.db);
      const transaction = database.transaction('files', 'readwrite', {
        durability: durability === 'durable' ? 'strict' : 'relaxed',
      });
      // Safari cannot store a Blob in a private window. A view would be stored with its whole buffer.
      const isWholeBuffer = bytes.length === bytes.buffer.byteLength;
      transaction.objectStore('files').put(isWholeBuffer ? bytes : bytes.slice(), key);
      await promisifyRequest(transaction);
    },
    readBytes,
    async openUri(key) {
      const bytes = await readBytes(key);
      return bytes && openTemporaryUri(bytes, getContentType(key));
    },
    removeFiles: (keys) => delMany(keys, store),
  };
}

export async function consumeTemporaryUri(uri: string): Promise<Uint8Array> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  URL.revokeObjectURL(uri);
  return bytes;
}
