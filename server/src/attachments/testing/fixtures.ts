import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {expect} from 'vitest';
import {createTestNote, pullPage} from '../../notes/testing/fixtures';
import {
  createTestUser,
  type TestServer,
  type TestUser,
} from '../../testing/testServer';

interface TestUpload {
  content?: string | Uint8Array | Blob;
  fileName?: string;
  mime?: string;
  noteId?: string;
  id?: string;
  cipher?: string;
}

export function createUploadForm({
  content = 'file content',
  fileName = 'notes.txt',
  mime,
  ...fields
}: TestUpload) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([content as string], {type: mime}), fileName);
  return form;
}

export function postUpload(
  user: TestUser,
  upload: TestUpload,
  requestPath = '/attachments',
) {
  return user.request('POST', requestPath, createUploadForm(upload));
}

/** Sends an upload that must succeed, and returns the attachment. */
export async function uploadTestFile(
  user: TestUser,
  upload: TestUpload,
  requestPath?: string,
) {
  const response = await postUpload(user, upload, requestPath);
  expect(response.status, response.body.message).toBe(200);
  return response.body;
}

export async function createUserWithNote(server: TestServer) {
  const user = await createTestUser(server);
  return {user, noteId: (await createTestNote(user)).id as string};
}

export async function getStorageUsedBytes(user: TestUser) {
  return (await pullPage(user)).user.storageUsedBytes;
}

/** Returns the keys of all blobs, including partly written ones. */
export async function listBlobKeys({context}: TestServer) {
  const {storageDirectory} = context.config;
  const entries = await readdir(storageDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry =>
      path.relative(storageDirectory, path.join(entry.parentPath, entry.name)),
    )
    .sort();
}

export function markNoteEncrypted({context}: TestServer, noteId: string) {
  return context.db
    .updateTable('notes')
    .set({encrypted: true})
    .where('id', '=', noteId)
    .execute();
}
