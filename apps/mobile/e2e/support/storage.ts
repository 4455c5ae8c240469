import type { Page } from '@playwright/test';

/** The defaults of idb-keyval, with which the browser preview stores its records. */
const LOCATION = { databaseName: 'keyval-store', storeName: 'keyval' };

/** Returns every value that the app has stored in IndexedDB or localStorage, as one text. */
export function readStoredText(page: Page) {
  return page.evaluate(
    ({ databaseName, storeName }) =>
      new Promise<string>((resolve) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onsuccess = () => {
          const request = openRequest.result.transaction(storeName).objectStore(storeName).getAll();
          request.onsuccess = () =>
            resolve([...request.result, JSON.stringify(localStorage)].join());
        };
      }),
    LOCATION,
  );
}

export function writeStoredValues(page: Page, values: Record<string, string>) {
  return page.evaluate(
    ({ databaseName, storeName, values }) =>
      new Promise<void>((resolve) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onsuccess = () => {
          const transaction = openRequest.result.transaction(storeName, 'readwrite');
          for (const [key, value] of Object.entries(values)) {
            transaction.objectStore(storeName).put(value, key);
          }
          transaction.oncomplete = () => resolve();
        };
      }),
    { ...LOCATION, values },
  );
}

/** A read waits for the write in progress, so two equal reads mean that the write queue is empty. */
export async function waitForStoredWrites(page: Page) {
  let previousText;
  let text = await readStoredText(page);
  while (text !== previousText) {
    previousText = text;
    text = await readStoredText(page);
  }
}

/** Makes each read of a key that contains `keyPart` fail, from the next launch on. */
export function failStorageReads(page: Page, keyPart: string) {
  return page.addInitScript((keyPart) => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (String(key).includes(keyPart)) {
        throw new Error(`Simulated read failure for key ${key}`);
      }
      return get.call(this, key);
    };
  }, keyPart);
}

/** Makes each write fail, until the next launch. */
export function failStorageWrites(page: Page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Simulated full storage', 'QuotaExceededError');
    };
  });
}
