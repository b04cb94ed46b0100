import path from 'node:path/posix';
import {
  ASSET_DIRECTORY_SUFFIX,
  getRecordPath,
  RECORD_DIRECTORY,
} from '../../exports/noteRecord';
import type {
  FolderPath,
  NoteSyntax,
  SourceEntry,
  SourceItem,
  SourceNote,
} from '../source';
import {isDirectoryEntry} from './listZipEntries';

const SYNTAX_BY_EXTENSION: Record<string, NoteSyntax | undefined> = {
  '.md': 'markdown',
  '.markdown': 'markdown',
  '.mdown': 'markdown',
  '.txt': 'text',
  '.text': 'text',
  '.html': 'html',
  '.htm': 'html',
};

export function getExtension(entry: SourceEntry): string {
  return isDirectoryEntry(entry) ? '' : path.extname(entry.path).toLowerCase();
}

export function getNoteSyntax(entry: SourceEntry): NoteSyntax | undefined {
  return SYNTAX_BY_EXTENSION[getExtension(entry)];
}

/** Returns the directories of `entryPath`, which end at its last slash. */
export function getDirectoryPath(entryPath: string): FolderPath {
  return entryPath
    .split('/')
    .slice(0, -1)
    .map(name => ({key: name, name}));
}

export function createFileNote(
  entry: SourceEntry,
  syntax: NoteSyntax,
): SourceNote {
  return {
    identity: `${entry.path}/${entry.checksum}`,
    paths: [entry.path],
    folderPath: getDirectoryPath(entry.path),
    properties: {
      title: path.parse(entry.path).name,
      updatedAt: entry.modifiedAt,
    },
    syntax,
    content: entry.content,
  };
}

/** Reads a tree of Markdown, text and HTML files, such as an Obsidian vault or Inkleaf's own export. */
export function* readFiles(
  entries: readonly SourceEntry[],
): Generator<SourceItem> {
  const contentsByPath = new Map(
    entries.map(entry => [entry.path, entry.content]),
  );
  const nonEmptyDirectories = new Set(
    entries.map(entry => `${path.dirname(entry.path)}/`),
  );
  for (const entry of entries) {
    const directory = path.dirname(entry.path);
    const syntax = getNoteSyntax(entry);
    // An attachment of an exported note stays an attachment, also when it is a text file.
    const isAsset =
      directory.endsWith(ASSET_DIRECTORY_SUFFIX) &&
      contentsByPath.has(
        `${directory.slice(0, -ASSET_DIRECTORY_SUFFIX.length)}.md`,
      );
    if (
      entry.path.split('/').includes(RECORD_DIRECTORY) ||
      nonEmptyDirectories.has(entry.path)
    ) {
      continue;
    }
    if (isDirectoryEntry(entry)) {
      yield {type: 'folder', folderPath: getDirectoryPath(entry.path)};
    } else if (syntax && !isAsset) {
      yield {
        type: 'note',
        ...createFileNote(entry, syntax),
        record: contentsByPath.get(getRecordPath(entry.path)),
      };
    } else {
      yield {type: 'file', ...entry};
    }
  }
}
