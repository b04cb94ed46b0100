import path from 'node:path/posix';
import type {ImportRemark} from '@inkleaf/model/transferProtocol';
import {partition} from 'es-toolkit';
import {ASSET_DIRECTORY_SUFFIX} from '../../exports/noteRecord';
import {getFailureReason} from '../failureReason';
import {MAX_ENTRY_COUNT, TOO_MANY_ENTRIES_MESSAGE} from '../limits';
import type {Scratch} from '../Scratch';
import {
  createSourceError,
  type FolderPath,
  type SourceEntry,
  type SourceFile,
  type SourceItem,
  type SourceNote,
} from '../source';
import {listZipEntries} from './listZipEntries';
import {readEnex} from './readEnex';
import {getDirectoryPath, getExtension, readFiles} from './readFiles';
import {readJex} from './readJex';
import {isNotionExport, readNotion} from './readNotion';

/** The index of an upload. It holds no content, and is complete before the first link is resolved. */
export interface Source {
  notes: SourceNote[];
  files: SourceFile[];
  folderPaths: FolderPath[];
  failures: ImportRemark[];
}

const NOTEBOOK_READERS: Record<string, typeof readEnex | undefined> = {
  '.enex': readEnex,
  '.jex': readJex,
};

const NO_NOTES_MESSAGE =
  'No notes were found in this file. Choose an .enex, .jex, Markdown, text or HTML file, or a zip of them.';

/** Keeps the notes that precede a damaged part. */
async function* readNotebook(
  entry: SourceEntry,
  folderPath: FolderPath,
  scratch: Scratch,
): AsyncGenerator<SourceItem> {
  try {
    yield* (
      NOTEBOOK_READERS[getExtension(entry)]?.(entry, folderPath, scratch) ?? []
    );
  } catch (error) {
    yield {
      type: 'failure',
      title: entry.fileName,
      reason: getFailureReason(error),
    };
  }
}

async function* readZip(
  upload: SourceEntry,
  filePath: string,
  scratch: Scratch,
): AsyncGenerator<SourceItem> {
  const [notebooks, entries] = partition(
    await listZipEntries(filePath, upload.content.sizeBytes, scratch),
    entry =>
      getExtension(entry) in NOTEBOOK_READERS &&
      !path.dirname(entry.path).endsWith(ASSET_DIRECTORY_SUFFIX),
  );
  yield* isNotionExport(entries) ? readNotion(entries) : readFiles(entries);
  for (const notebook of notebooks) {
    const folderPath = getDirectoryPath(notebook.path.replace(/\.\w+$/, '/'));
    yield* readNotebook(notebook, folderPath, scratch);
  }
}

function readItems(upload: SourceEntry, filePath: string, scratch: Scratch) {
  const extension = getExtension(upload);
  if (extension === '.zip') {
    return readZip(upload, filePath, scratch);
  }
  return extension in NOTEBOOK_READERS
    ? readNotebook(upload, [], scratch)
    : readFiles([upload]);
}

/** Scans `upload`, whose bytes are at `filePath`. Throws 400 if it has no notes or exceeds a limit. */
export async function readSource(
  upload: SourceEntry,
  filePath: string,
  scratch: Scratch,
): Promise<Source> {
  const source: Source = {notes: [], files: [], folderPaths: [], failures: []};
  for await (const item of readItems(upload, filePath, scratch)) {
    if (item.type === 'note') {
      source.notes.push(item);
    } else if (item.type === 'file') {
      source.files.push(item);
    } else if (item.type === 'folder') {
      source.folderPaths.push(item.folderPath);
    } else {
      source.failures.push(item);
    }
    if (source.notes.length > MAX_ENTRY_COUNT) {
      throw createSourceError(TOO_MANY_ENTRIES_MESSAGE);
    }
  }
  if (source.notes.length === 0) {
    throw createSourceError(source.failures[0]?.reason ?? NO_NOTES_MESSAGE);
  }
  return source;
}
