import { createStore, del, delMany, get, getMany, promisifyRequest, set, setMany } from 'idb-keyval';
import type { KeyValueStore, SecretStore } from './KeyValueStore';

export function createKeyValueStore(): KeyValueStore {
  const store = createStore('kuimori', 'values');
  return {
    listKeys: (prefix) =>
      store('readonly', (objectStore) =>
        promisifyRequest(objectStore.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
      ) as Promise<string[]>,
    getMany: (keys) => getMany(keys, store),
    setMany: (entries) => setMany(entries, store),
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
