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

const DIRECTORY_PARTS: (keyof Directory)[] = [
  'organization',
  'roles',
  'members',
  'sites',
  'sections',
  'sectionAccess',
];

/** The last known directory, from which the app opens without a connection. */
export class DirectoryCache {
  private readonly store: JsonStore<unknown>;

  constructor(storage: KeyValueStore, memberId: string) {
    this.store = createMemberStore(storage, memberId, 'directory');
  }

  async readDirectory(): Promise<Directory | undefined> {
    const entries = await this.store.readEntries(DIRECTORY_PARTS);
    const isComplete = entries.length === DIRECTORY_PARTS.length;
    return isComplete ? (Object.fromEntries(entries) as unknown as Directory) : undefined;
  }

  writeDirectory(directory: Directory): Promise<void> {
    return this.store.writeEntries(Object.entries(directory));
  }

  removeDirectory(): Promise<void> {
    return this.store.removeKeys(DIRECTORY_PARTS);
  }
}
