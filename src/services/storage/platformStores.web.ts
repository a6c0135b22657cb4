import { createStore, del, delMany, get, getMany, promisifyRequest, set } from 'idb-keyval';
import type { KeyValueStore, SecretStore } from './KeyValueStore';

const PUT_BATCH_SIZE = 500;

export function createKeyValueStore(): KeyValueStore {
  const store = createStore('kuimori', 'values');
  // Without this, a browser that is short of space can evict unsent work. The browser may decline.
  void navigator.storage?.persist().catch(() => false);
  return {
    listKeys: (prefix) =>
      store('readonly', (objectStore) =>
        promisifyRequest(objectStore.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
      ) as Promise<string[]>,
    getMany: (keys) => getMany(keys, store),
    async setMany(entries) {
      const database = await store('readonly', (objectStore) => objectStore.transaction.db);
      // By default Chromium completes a transaction before the operating system has flushed it to disk.
      const transaction = database.transaction('values', 'readwrite', { durability: 'strict' });
      const objectStore = transaction.objectStore('values');
      for (const [index, [key, value]] of entries.entries()) {
        const request = objectStore.put(value, key);
        // Awaiting one of its own requests lets the page render and keeps the transaction open.
        if ((index + 1) % PUT_BATCH_SIZE === 0) await promisifyRequest(request);
      }
      await promisifyRequest(transaction);
    },
    removeMany: (keys) => delMany(keys, store),
  };
}

export function createSecretStore(): SecretStore {
  const store = createStore('kuimori-secrets', 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
  };
}
