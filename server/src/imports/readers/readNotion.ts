import path from 'node:path/posix';
import type {NoteSyntax, SourceEntry, SourceItem} from '../source';
import {isDirectoryEntry} from './listZipEntries';
import {createFileNote, getExtension} from './readFiles';

const EXPORT_DIRECTORY = /^Export-[\da-f-]{36}[^/]*\//;
const ID_SUFFIX = /(^| )[\da-f]{32}(_all)?$/;

const SYNTAX_BY_EXTENSION: Record<string, NoteSyntax | undefined> = {
  '.md': 'notionMarkdown',
  '.html': 'notionHtml',
  '.csv': 'notionDatabase',
};

/** Returns undefined for an attachment, whose name has no page id. */
export function getPageSyntax(entry: SourceEntry): NoteSyntax | undefined {
  return ID_SUFFIX.test(path.parse(entry.path).name)
    ? SYNTAX_BY_EXTENSION[getExtension(entry)]
    : undefined;
}

/** A vault can contain a few pages that once came from Notion, so most documents must be pages. */
export function isNotionExport(entries: readonly SourceEntry[]): boolean {
  const documents = entries.filter(
    entry =>
      SYNTAX_BY_EXTENSION[getExtension(entry)] &&
      entry.fileName !== 'index.html',
  );
  return 2 * documents.filter(getPageSyntax).length > documents.length;
}

function createPage(entry: SourceEntry, syntax: NoteSyntax): SourceItem {
  const note = createFileNote(entry, syntax);
  const title = note.properties.title.replace(ID_SUFFIX, '').trim();
  return {
    type: 'note',
    ...note,
    // Pages link to a database without `_all`, and a database names its rows by title.
    paths: [
      entry.path.replace(/_all\.csv$/, '.csv'),
      entry.path,
      path.join(path.dirname(entry.path), title),
    ],
    folderPath: note.folderPath.map(({key}) => ({
      key,
      name: key.replace(ID_SUFFIX, ''),
    })),
    properties: {...note.properties, title},
  };
}

/** Reads Notion's "Markdown & CSV" or HTML export. */
export function* readNotion(
  entries: readonly SourceEntry[],
): Generator<SourceItem> {
  const files = entries
    .filter(entry => !isDirectoryEntry(entry))
    .map(entry => ({...entry, path: entry.path.replace(EXPORT_DIRECTORY, '')}));
  const filePaths = new Set(files.map(file => file.path));
  for (const file of files) {
    const syntax = getPageSyntax(file);
    const isPartialView =
      syntax === 'notionDatabase' &&
      filePaths.has(file.path.replace(/\.csv$/i, '_all.csv'));
    if (!isPartialView && file.path !== 'index.html') {
      yield syntax ? createPage(file, syntax) : {type: 'file', ...file};
    }
  }
}
