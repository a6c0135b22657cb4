import { createObservable, type Observable } from '../observable';
import type { JsonStore } from '../storage/memberStorage';

/** Immutable items with one storage key each, listed in key order. Memory changes only after storage has. */
export class StoredList<Item> implements Observable<readonly Item[]> {
  private keys: string[] = [];
  private readonly items = createObservable<readonly Item[]>([]);
  readonly getValue = this.items.getValue;
  readonly subscribe = this.items.subscribe;

  constructor(private readonly store: JsonStore<Item>) {}

  /** Takes in what other tabs added or removed. */
  async reloadItems(): Promise<void> {
    const storedKeys = await this.store.listKeys();
    const items = new Map(this.listEntries());
    const added = await this.store.readEntries(storedKeys.filter((key) => !items.has(key)));
    added.forEach(([key, item]) => items.set(key, item));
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

  async removeItems(isRemoved: (item: Item) => boolean, { isFirstRemovedLast = false } = {}): Promise<void> {
    const items = new Map(this.listEntries());
    const removedKeys = this.keys.filter((key) => isRemoved(items.get(key) as Item));
    if (removedKeys.length === 0) return;
    const deferredCount = isFirstRemovedLast ? 1 : 0;
    await this.store.removeKeys(removedKeys.slice(deferredCount));
    await this.store.removeKeys(removedKeys.slice(0, deferredCount));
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
