import { FORMAT_VERSION } from '@/types/directory';
import type { KeyValueStore } from './KeyValueStore';

/** JSON values under one key prefix. Keys are relative to that prefix. */
export class JsonStore<Value> {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
  ) {}

  /** In ascending order. */
  async listKeys(keyPrefix: string = ''): Promise<string[]> {
    const keys = await this.storage.listKeys(this.prefix + keyPrefix);
    return keys.map((key) => key.slice(this.prefix.length)).sort();
  }

  /** Omits a missing value. It also omits a corrupt one, which stays on disk, so that the others still open. */
  async readEntries(keys: string[]): Promise<[key: string, value: Value][]> {
    if (keys.length === 0) return [];
    const texts = await this.storage.getMany(keys.map((key) => this.prefix + key));
    return texts.flatMap<[string, Value]>((text, index) => {
      try {
        return text === undefined ? [] : [[keys[index], JSON.parse(text) as Value]];
      } catch {
        return [];
      }
    });
  }

  async writeEntries(entries: [key: string, value: Value][]): Promise<void> {
    if (entries.length === 0) return;
    await this.storage.setMany(entries.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]));
  }

  async removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.removeMany(keys.map((key) => this.prefix + key));
  }

  async removeMatchingKeys(isRemoved: (key: string) => boolean): Promise<void> {
    await this.removeKeys((await this.listKeys()).filter(isRemoved));
  }
}

/** Storage that only `memberId`'s sessions read. */
export function createMemberStore<Value>(
  storage: KeyValueStore,
  memberId: string,
  name: string,
): JsonStore<Value> {
  return new JsonStore(storage, `v${FORMAT_VERSION}/members/${memberId}/${name}/`);
}
