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
