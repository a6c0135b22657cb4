import { createObservable, type Observable } from '../observable';
import type { JsonStore } from '../storage/memberStorage';

/** Holds the keys of an unfinished removal. */
const REMOVAL_JOURNAL_KEY = 'removal_journal';

/** Immutable items with one storage key each, listed in key order. Memory changes only after storage has. */
export class StoredList<Item> implements Observable<readonly Item[]> {
  private keys: string[] = [];
  private readonly items = createObservable<readonly Item[]>([]);
  readonly getValue = this.items.getValue;
  readonly subscribe = this.items.subscribe;

  constructor(private readonly store: JsonStore<Item | string[]>) {}

  /** Takes in what other tabs added or removed. */
  async reloadItems(): Promise<void> {
    const storedKeys = await this.store.listKeys();
    if (storedKeys.includes(REMOVAL_JOURNAL_KEY)) {
      const [journal] = await this.store.readEntries([REMOVAL_JOURNAL_KEY]);
      await this.store.removeKeys((journal?.[1] as string[] | undefined) ?? []);
      await this.store.removeKeys([REMOVAL_JOURNAL_KEY]);
      return this.reloadItems();
    }
    const items = new Map(this.listEntries());
    const added = await this.store.readEntries(storedKeys.filter((key) => !items.has(key)));
    added.forEach(([key, item]) => items.set(key, item as Item));
    const keys = storedKeys.filter((key) => items.has(key));
    if (added.length > 0 || keys.length !== this.keys.length) this.publishItems(keys, items);
  }

  async addEntries(entries: [key: string, item: Item][]): Promise<void> {
    if (entries.length === 0) return;
    await this.store.writeEntries(entries);
    const isAppend = entries.every(
      ([key], index) => key > (entries[index - 1]?.[0] ?? this.keys.at(-1) ?? ''),
    );
    if (!isAppend) return this.reloadItems();
    entries.forEach(([key]) => this.keys.push(key));
    this.items.setValue(this.getValue().concat(entries.map(([, item]) => item)));
  }

  /**
   * AsyncStorage on iOS removes keys one by one. With `isAtomic`, the next `reloadItems` finishes an interrupted
   * removal; if a full disk leaves no room for the journal, the first item is at least removed last.
   */
  async removeItems(isRemoved: (item: Item) => boolean, { isAtomic = false } = {}): Promise<void> {
    const items = new Map(this.listEntries());
    const removedKeys = this.keys.filter((key) => isRemoved(items.get(key) as Item));
    if (removedKeys.length === 0) return;
    if (isAtomic && removedKeys.length > 1) {
      await this.store.writeEntries([[REMOVAL_JOURNAL_KEY, removedKeys]]).catch(() => undefined);
      await this.store.removeKeys(removedKeys.slice(1));
      await this.store.removeKeys([removedKeys[0], REMOVAL_JOURNAL_KEY]);
    } else {
      await this.store.removeKeys(removedKeys);
    }
    removedKeys.forEach((key) => items.delete(key));
    this.publishItems([...items.keys()], items);
  }

  private listEntries(): [string, Item][] {
    return this.getValue().map((item, index) => [this.keys[index], item]);
  }

  private publishItems(keys: string[], items: Map<string, Item>): void {
    this.keys = keys;
    this.items.setValue(keys.map((key) => items.get(key) as Item));
  }
}
