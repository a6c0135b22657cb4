import { listDifferentKeys } from '@/domain/records/recordFields';
import type { Directory } from '@/types/directory';
import type { KeyValueStore } from '../storage/KeyValueStore';
import { createMemberStore, type JsonStore } from '../storage/memberStorage';

/** What a removed member keeps: their own name and the organization's. */
export function buildRemovedDirectory({ organization, roles, members }: Directory, now: number): Directory {
  return {
    organization,
    roles: { ...roles, is_admin: false, sites: {} },
    members: members
      .filter(({ id }) => id === roles.id)
      .map((member) => ({ ...member, is_admin: false, removed_at: member.removed_at ?? now })),
    sites: [],
    sections: [],
    sectionAccess: [],
  };
}

export function isMemberRemoved({ roles, members }: Directory): boolean {
  return members.some(({ id, removed_at }) => id === roles.id && removed_at !== null);
}

/** Keeps the identity of every part and document that did not change, so that screens do not recompute. */
export function mergeDirectory(previous: Directory, next: Directory): Directory {
  const changedParts = listDifferentKeys({ ...previous }, { ...next }) as (keyof Directory)[];
  return changedParts.reduce((directory, part) => {
    if (part === 'roles' || part === 'organization') return { ...directory, [part]: next[part] };
    const previousById = new Map(previous[part].map((item) => [item.id, item]));
    const documents = next[part].map((item) => {
      const previousItem = previousById.get(item.id);
      return previousItem && listDifferentKeys(previousItem, item).length === 0 ? previousItem : item;
    });
    return { ...directory, [part]: documents };
  }, previous);
}

/** Keeps a stored value under 1 MB. Android cannot read back one over 2 MB, which 7,000 grants exceed. */
const MAX_PART_LENGTH = 300_000;
const PART_KEYS_KEY = 'part_keys';

/** The last known directory, from which the app opens without a connection. */
export class DirectoryCache {
  private readonly store: JsonStore<string | string[]>;

  constructor(storage: KeyValueStore, memberId: string) {
    this.store = createMemberStore(storage, memberId, 'directory');
  }

  /** Undefined if it is missing or corrupt. */
  async readDirectory(): Promise<Directory | undefined> {
    const values = new Map(await this.store.readEntries(await this.store.listKeys()));
    const partKeys = (values.get(PART_KEYS_KEY) ?? []) as string[];
    try {
      return JSON.parse(partKeys.map((key) => values.get(key)).join('')) as Directory;
    } catch {
      return undefined;
    }
  }

  async writeDirectory(directory: Directory): Promise<void> {
    const json = JSON.stringify(directory);
    const parts = new Map<string, string>();
    for (let offset = 0; offset < json.length; offset += MAX_PART_LENGTH) {
      parts.set(String(offset), json.slice(offset, offset + MAX_PART_LENGTH));
    }
    // One atomic write, which also empties the surplus parts of a longer directory.
    const values = new Map<string, string | string[]>((await this.store.listKeys()).map((key) => [key, '']));
    parts.forEach((text, key) => values.set(key, text));
    await this.store.writeEntries([...values.set(PART_KEYS_KEY, [...parts.keys()])]);
  }

  removeDirectory(): Promise<void> {
    return this.store.removeMatchingKeys(() => true);
  }
}
