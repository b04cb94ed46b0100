import type {Page} from '@playwright/test';
import {loadBrowserModule} from './browserModule';

/** Signs the page's browser context in without loading the app. */
export async function storeSession(page: Page, session: object) {
  await page.goto('/health');
  const secureStoreModule = await loadBrowserModule(
    page,
    'src/platform/web/secureStore.ts',
  );
  await secureStoreModule.evaluate(
    ({openSecureStore}, value) => openSecureStore().setSecret('session', value),
    JSON.stringify(session),
  );
}
