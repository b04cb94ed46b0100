import {expect, type Page} from '@playwright/test';

/** For a device that stays online in a `@serviceWorker` test. */
export const NO_SERVICE_WORKER = {serviceWorkers: 'block'} as const;

/** Waits until the whole app is cached, after which it reloads and opens any screen offline. */
export async function waitForServiceWorker(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

export async function setDeviceOffline(page: Page) {
  await waitForServiceWorker(page);
  await page.context().setOffline(true);
}
