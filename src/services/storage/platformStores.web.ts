import { createStore, del, delMany, get, getMany, promisifyRequest, set } from 'idb-keyval';
import type { KeyValueStore, SecretStore } from './KeyValueStore';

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
      for (const [key, value] of entries) transaction.objectStore('values').put(value, key);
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
