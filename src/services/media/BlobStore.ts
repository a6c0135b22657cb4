/** A URI that an image view or `fetch` can read until it is released. */
export interface LocalUri {
  uri: string;
  release(): void;
}

/** Files on the device. A key is a relative path. */
export interface BlobStore {
  /** Atomic: a reader never sees a partial file. */
  writeBytes(key: string, bytes: Uint8Array): Promise<void>;
  readBytes(key: string): Promise<Uint8Array | undefined>;
  openUri(key: string): Promise<LocalUri | undefined>;
  removeFiles(keys: string[]): Promise<void>;
}

/** The operating system can empty a `cache` store when space is short. */
export type Durability = 'durable' | 'cache';
