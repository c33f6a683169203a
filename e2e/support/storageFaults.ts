import type { Page } from '@playwright/test';

/** Makes every write fail until the page is reloaded. */
export async function failStorageWrites(page: Page) {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('put() failed', 'QuotaExceededError');
    };
  });
}

/** Makes every read fail from the next page load on. */
export async function failStorageReads(page: Page) {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('get() failed', 'UnknownError');
    };
  });
}
