import {randomUUID} from 'node:crypto';
import type {ImageSize} from '@inkleaf/model/attachmentProtocol';

/** A storage key is the prefix of all blobs of one version: its original and what is derived from it. */
export function createStorageKey(): string {
  const id = randomUUID();
  return `attachments/${id.slice(0, 2)}/${id}`;
}

export function getOriginalKey(storageKey: string): string {
  return `${storageKey}/original`;
}

export function getImageKey(storageKey: string, size: ImageSize): string {
  return `${storageKey}/${size}.webp`;
}

export function getConvertedPdfKey(storageKey: string): string {
  return `${storageKey}/converted.pdf`;
}

export function getPageKey(storageKey: string, pageNumber: number): string {
  return `${storageKey}/page-${pageNumber}.jpg`;
}
