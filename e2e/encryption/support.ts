import type {Page} from '@playwright/test';
import pg from 'pg';
import {dumpDatabase} from '../../server/src/testing/dumpDatabase';
import {getButton} from '../library/pages';
import type {ServerInfo} from '../support/devServer';

export const CERTIFICATE_PASSWORD = 'violet tulip lantern';

export async function fillNewPassword(
  page: Page,
  label: string,
  password = CERTIFICATE_PASSWORD,
) {
  await page.getByLabel(label, {exact: true}).fill(password);
  await page.getByLabel('Repeat password', {exact: true}).fill(password);
}

export async function setUpCertificate(page: Page) {
  await fillNewPassword(page, 'Certificate password');
  await getButton(page, 'Set password').click();
}

export async function unlockNotes(page: Page, password = CERTIFICATE_PASSWORD) {
  await page.getByLabel('Certificate password', {exact: true}).fill(password);
  await getButton(page, 'Unlock').click();
}

export function dumpServerDatabase({databaseUrl}: ServerInfo) {
  const pool = new pg.Pool({connectionString: databaseUrl});
  return dumpDatabase({context: {pool}}).finally(() => pool.end());
}

/** Returns the origin's web storage and every IndexedDB value, files included. */
export function dumpBrowserStorage(page: Page) {
  return page.evaluate(async () => {
    const getResult = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const parts = [JSON.stringify([{...localStorage}, {...sessionStorage}])];
    const collectBinary = (_key, value) =>
      value instanceof Blob ||
      value instanceof ArrayBuffer ||
      ArrayBuffer.isView(value)
        ? parts.push(value)
        : value;
    for (const {name} of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        parts.push(
          JSON.stringify(await getResult(store.getAll()), collectBinary),
        );
      }
      database.close();
    }
    return new Blob(parts).text();
  });
}

/** Returns an array that collects what the page sends over HTTP and WebSocket. */
export function recordTraffic(page: Page) {
  const payloads: string[] = [];
  page.on('request', request =>
    payloads.push(`${request.url()} ${request.postData()}`),
  );
  page.on('websocket', socket =>
    socket.on('framesent', ({payload}) => payloads.push(String(payload))),
  );
  return payloads;
}

/** Delays the page's `crypto.subtle.encrypt` calls until the returned function is called. */
export async function pauseEncryption(page: Page) {
  const handle = await page.evaluateHandle(() => {
    const {promise, resolve} = Promise.withResolvers();
    const encrypt = crypto.subtle.encrypt.bind(crypto.subtle);
    crypto.subtle.encrypt = (...args) => promise.then(() => encrypt(...args));
    return resolve;
  });
  return () => handle.evaluate(resolve => resolve(undefined));
}

/** True when the browser would ask before it reloads or closes the tab. */
export function isUnloadBlocked(page: Page) {
  return page.evaluate(
    () => !window.dispatchEvent(new Event('beforeunload', {cancelable: true})),
  );
}
