import {expect} from '@playwright/test';

/** Replaces the preview's stored database with `database`, and reloads the app on it. */
export async function startWithDatabase({app, page}, database) {
  await page.goto('/');
  await expect(app.getField(app.t('profiles.name'))).toBeVisible();
  // The names are idb-keyval's defaults and the key in dev/openPreviewDatabase.js.
  await page.evaluate(
    bytes =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open('keyval-store');
        request.onerror = () => reject(request.error);
        request.onsuccess = () => {
          const transaction = request.result.transaction('keyval', 'readwrite');
          transaction.objectStore('keyval').put(bytes, 'nafha');
          transaction.oncomplete = () => resolve();
        };
      }),
    database.exportBytes(),
  );
  await page.reload();
}
