import {readFile} from 'node:fs/promises';
import type {NoteFormat} from '@inkleaf/model/blocks';
import {convertMarkdownToBlocks} from '@inkleaf/model/conversion/markdownToBlocks';
import type {Note} from '@inkleaf/model/entities';
import {createId} from '@inkleaf/model/ids';
import type {
  CreateFolderRequest,
  CreateNoteRequest,
  SyncResponse,
} from '@inkleaf/model/protocol';
import type {SeedAccount} from './accounts';
import type {SeedApi} from './SeedApi';

export interface SeedNote {
  /** A Markdown file in dev/seed/content. Its first line, a heading, becomes the title. */
  fileName: string;
  folderPath?: string[];
  tags?: string[];
  format?: NoteFormat;
  ageInDays: number;
}

/** Returns the id of the last folder of `folderPath`, creating the folders that are missing. */
async function createFolderPath(
  api: SeedApi,
  spaceId: string,
  folderPath: string[],
): Promise<string | null> {
  const {folders} = await api.sendRequest<SyncResponse>('GET', '/sync');
  let parentId: string | null = null;
  for (const name of folderPath) {
    const folder: CreateFolderRequest =
      folders.find(
        candidate =>
          candidate.spaceId === spaceId &&
          candidate.parentId === parentId &&
          candidate.name === name,
      ) ??
      (await api.sendRequest('POST', '/folders', {
        id: createId(),
        spaceId,
        parentId,
        name,
      }));
    parentId = folder.id;
  }
  return parentId;
}

export async function createSeedNote(
  {api, user}: SeedAccount,
  {fileName, folderPath = [], tags, format = 'rich', ageInDays}: SeedNote,
  spaceId = user.personalSpaceId,
): Promise<Note> {
  const text = await readFile(
    new URL(`content/${fileName}`, import.meta.url),
    'utf8',
  );
  const [heading = '', ...lines] = text.split(/\r?\n/);
  const body = lines.join('\n').trim();
  const request: CreateNoteRequest = {
    id: createId(),
    spaceId,
    folderId: await createFolderPath(api, spaceId, folderPath),
    title: heading.replace('# ', ''),
    format,
    tags,
    ...(format === 'rich' ? {blocks: convertMarkdownToBlocks(body)} : {body}),
  };
  return api.backdateRequests(ageInDays, () =>
    api.sendRequest('POST', '/notes', request),
  );
}

/** Creates a rich note at the root of the account's personal space. */
export function createRichNote(
  {api, user}: SeedAccount,
  ageInDays: number,
  content: Pick<CreateNoteRequest, 'title' | 'blocks' | 'journalDate'>,
): Promise<Note> {
  return api.backdateRequests(ageInDays, () =>
    api.sendRequest('POST', '/notes', {
      spaceId: user.personalSpaceId,
      ...content,
    }),
  );
}
