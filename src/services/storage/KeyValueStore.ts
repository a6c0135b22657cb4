/** Durable device storage. A promise resolves once the data is on disk. Values stay under 1 MB. */
export interface KeyValueStore {
  listKeys(prefix: string): Promise<string[]>;
  /** One value per key, in the same order; undefined for a missing key. */
  getMany(keys: string[]): Promise<(string | undefined)[]>;
  /** Writes all entries or none. */
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** The keychain or keystore on a phone, IndexedDB in a browser. */
export interface SecretStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
