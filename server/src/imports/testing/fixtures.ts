import {keyBy, mapValues} from 'es-toolkit';
import {zipSync} from 'fflate';
import {expect} from 'vitest';
import {getFolderPath} from '@inkleaf/model/folderTree';
import {getBlocks} from '@inkleaf/model/merge/noteState';
import {pullPage, requestBody} from '../../notes/testing/fixtures';
import type {TestServer, TestUser} from '../../testing/testServer';

type Content = string | Uint8Array;

export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export function createZip(files: Record<string, Content>) {
  return Buffer.from(
    zipSync(mapValues(files, content => Buffer.from(content))),
  );
}

export function postImport(
  user: TestUser,
  fileName: string,
  content: Content,
  fields = {},
) {
  const form = new FormData();
  Object.entries({spaceId: user.user.personalSpaceId, ...fields}).forEach(
    ([name, value]) => form.append(name, value),
  );
  form.append('file', new Blob([content as string]), fileName);
  return user.request('POST', '/imports', form);
}

/** Returns everything that `user` syncs. Each note has its `files` and its folder's `directory`. */
export async function readLibrary(user: TestUser) {
  const pages = [await pullPage(user)];
  while (pages.at(-1).hasMore) {
    pages.push(await pullPage(user, pages.at(-1).version));
  }
  const folders = pages.flatMap(page => page.folders);
  const attachments = pages.flatMap(page => page.attachments);
  const getDirectory = (folderId: string) =>
    getFolderPath(folders, folderId)
      .map(folder => folder.name)
      .join('/');
  const notes = pages
    .flatMap(page => page.notes)
    .map(note => ({
      ...note,
      blocks: getBlocks(note.state),
      directory: getDirectory(note.folderId),
      files: attachments.filter(({noteId}) => noteId === note.id),
    }));
  return {
    notes,
    attachments,
    notesByTitle: keyBy(notes, note => note.title),
    directories: folders.map(folder => getDirectory(folder.id)).sort(),
  };
}

/** Runs an import to its end, and returns its summary with the user's library. */
export async function importTestFile(
  server: TestServer,
  ...parameters: Parameters<typeof postImport>
) {
  const [user] = parameters;
  const {body} = await postImport(...parameters);
  expect(body).toMatchObject({
    status: 'pending',
    importedCount: 0,
    failures: [],
  });
  await server.runJobs();
  return {
    summary: await requestBody(user, 'GET', `/imports/${body.id}`),
    ...(await readLibrary(user)),
  };
}
