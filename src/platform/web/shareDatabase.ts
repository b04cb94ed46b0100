import {openDB, type DBSchema} from 'idb';

interface ShareSchema extends DBSchema {
  shares: {key: number; value: {title: string; text: string; files: File[]}};
}

/** The service worker writes shares here and the page reads them. */
export function openShareDatabase() {
  return openDB<ShareSchema>('inkleaf.shares', 1, {
    upgrade: database =>
      database.createObjectStore('shares', {autoIncrement: true}),
  });
}
