import path from 'node:path/posix';
import type {ImportRemark} from '@inkleaf/model/transferProtocol';
import {partition} from 'es-toolkit';
import {
  ASSET_DIRECTORY_SUFFIX,
  RECORD_DIRECTORY,
} from '../../exports/noteRecord';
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
import {Spool} from '../Spool';
import {listZipEntries} from './listZipEntries';
import {readEnex} from './readEnex';
import {
  getDirectoryPath,
  getExtension,
  getNoteSyntax,
  readFiles,
} from './readFiles';
import {readJex} from './readJex';
import {getPageSyntax, isNotionExport, readNotion} from './readNotion';

/** The index of an upload. It holds no content, and is complete before the first link is resolved. */
export interface Source {
  notes: Spool<SourceNote>;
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

/** Up to the end of the last segment that starts with a dot. */
const HIDDEN_PREFIX = /^(.*\/)?\.[^/]*/s;
/** Hidden directories whose Markdown files are not the user's current notes. */
const TOOL_DIRECTORY =
  /(^|\/)\.(obsidian[^/]*|trash(es|-\d+)?|git(hub|lab)?|svn|hg|stversions|sync|history|recycle|foam|vscode|idea)\//i;

/** Omits hidden files and directories, except those that are or hold notes, such as “.NET”. */
function omitHiddenEntries(entries: readonly SourceEntry[]): SourceEntry[] {
  const getHiddenPrefix = (entry: SourceEntry) =>
    HIDDEN_PREFIX.exec(entry.path)?.[0];
  const userEntries = entries.filter(entry => !TOOL_DIRECTORY.test(entry.path));
  const notePrefixes = new Set(
    userEntries
      .filter(
        entry =>
          getNoteSyntax(entry) ||
          getPageSyntax(entry) ||
          getExtension(entry) in NOTEBOOK_READERS,
      )
      .map(getHiddenPrefix),
  );
  return userEntries.filter(entry => {
    const prefix = getHiddenPrefix(entry);
    return (
      prefix === undefined ||
      path.basename(prefix) === RECORD_DIRECTORY ||
      // Notion puts the files of a page in a directory of the same name.
      ['', '.md', '.html'].some(suffix => notePrefixes.has(prefix + suffix))
    );
  });
}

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
    omitHiddenEntries(
      await listZipEntries(filePath, upload.content.sizeBytes, scratch),
    ),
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
  const source: Source = {
    notes: new Spool(scratch),
    files: [],
    folderPaths: [],
    failures: [],
  };
  for await (const item of readItems(upload, filePath, scratch)) {
    if (item.type === 'note') {
      await source.notes.appendItem(item);
    } else if (item.type === 'file') {
      source.files.push(item);
    } else if (item.type === 'folder') {
      source.folderPaths.push(item.folderPath);
    } else {
      source.failures.push(item);
    }
    if (source.notes.itemCount > MAX_ENTRY_COUNT) {
      throw createSourceError(TOO_MANY_ENTRIES_MESSAGE);
    }
  }
  if (source.notes.itemCount === 0) {
    throw createSourceError(source.failures[0]?.reason ?? NO_NOTES_MESSAGE);
  }
  return source;
}
