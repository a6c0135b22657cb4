import type { Page } from '@playwright/test';

/** Makes the next write of a pending change fail as it does on a full disk. */
export function failNextSave(page: Page) {
  return page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (!String(key).includes('/pending/')) return put.call(this, value, key);
      IDBObjectStore.prototype.put = put;
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
}

/** A reload aborts an open IndexedDB transaction. A new transaction completes only after the earlier ones. */
export function waitForStorageWrites(page: Page) {
  return page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        const request = indexedDB.open('kuimori');
        request.onsuccess = () => {
          const transaction = request.result.transaction('values');
          transaction.objectStore('values').count();
          transaction.oncomplete = () => resolve();
          request.result.close();
        };
      }),
  );
}
