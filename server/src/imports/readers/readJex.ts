import {hash} from 'node:crypto';
import path from 'node:path/posix';
import {text as readText} from 'node:stream/consumers';
import {groupBy} from 'es-toolkit';
import {extract} from 'tar-stream';
import {
  MAX_ENTRY_COUNT,
  MAX_NOTE_SOURCE_BYTES,
  NOTE_TOO_LARGE_MESSAGE,
  TOO_MANY_ENTRIES_MESSAGE,
} from '../limits';
import type {Scratch} from '../Scratch';
import {
  createSourceError,
  parseTimestamp,
  parseWebUrl,
  type FolderPath,
  type SourceContent,
  type SourceEntry,
  type SourceItem,
} from '../source';

/** Values of `type_`. */
const ITEM_TYPES = {note: '1', notebook: '2', noteTag: '6'};
const HTML_MARKUP_LANGUAGE = '2';
/** Also ends a cycle of parents. */
const MAX_NOTEBOOK_DEPTH = 100;

type JoplinItem = ReturnType<typeof parseItem>;

/** An item is a title, a body and `key: value` lines, separated by blank lines. */
function parseItem(text: string, scratch: Scratch) {
  const lines = text.trimEnd().split(/\r?\n/);
  const separatorIndex = lines.lastIndexOf('');
  const fields: Record<string, string | undefined> = Object.fromEntries(
    lines.slice(separatorIndex + 1).map(line => line.split(/: ?(.*)/)),
  );
  const body = lines.slice(2, Math.max(separatorIndex, 0)).join('\n');
  const isHtml = fields.markup_language === HTML_MARKUP_LANGUAGE;
  const checkbox = Number(fields.todo_completed) ? '[x]' : '[ ]';
  const todoLine =
    fields.is_todo === '1' && !isHtml ? `- ${checkbox} ${lines[0]}\n\n` : '';
  // The clone releases `text`, which a substring keeps in memory.
  const metadata = structuredClone({
    id: fields.id ?? '',
    itemType: fields.type_,
    parentId: fields.parent_id ?? '',
    noteId: fields.note_id ?? '',
    tagId: fields.tag_id ?? '',
    properties: {
      title: lines[0] ?? '',
      createdAt: parseTimestamp(
        fields.user_created_time || fields.created_time,
      ),
      updatedAt: parseTimestamp(
        fields.user_updated_time || fields.updated_time,
      ),
      sourceUrl: parseWebUrl(fields.source_url),
    },
  });
  return {
    ...metadata,
    isHtml,
    identity: hash('sha256', metadata.id + todoLine + body),
    content: scratch.appendBytes(Buffer.from(todoLine + body)),
  };
}

function getNotebookPath(
  items: Map<string, JoplinItem>,
  notebookId: string,
): FolderPath {
  const folderPath: FolderPath = [];
  let notebook = items.get(notebookId);
  while (notebook && folderPath.length < MAX_NOTEBOOK_DEPTH) {
    folderPath.unshift({key: notebook.id, name: notebook.properties.title});
    notebook = items.get(notebook.parentId);
  }
  return folderPath;
}

function* listNotes(
  items: Map<string, JoplinItem>,
  rootPath: FolderPath,
): Generator<SourceItem> {
  const noteTags = [...items.values()].filter(
    item => item.itemType === ITEM_TYPES.noteTag,
  );
  const noteTagsByNoteId = new Map(
    Object.entries(groupBy(noteTags, item => item.noteId)),
  );
  for (const {
    id,
    itemType,
    parentId,
    properties,
    isHtml,
    identity,
    content,
  } of items.values()) {
    if (itemType === ITEM_TYPES.notebook) {
      yield {
        type: 'folder',
        folderPath: [...rootPath, ...getNotebookPath(items, id)],
      };
    } else if (itemType === ITEM_TYPES.note) {
      const tags = noteTagsByNoteId
        .get(id)
        ?.flatMap(({tagId}) => items.get(tagId)?.properties.title ?? []);
      yield {
        type: 'note',
        identity,
        paths: [`:/${id}`],
        folderPath: [...rootPath, ...getNotebookPath(items, parentId)],
        properties: {...properties, tags: tags ?? []},
        syntax: isHtml ? 'html' : 'markdown',
        content,
      };
    }
  }
}

function getResourceName(
  storedName: string,
  item: JoplinItem | undefined,
): string {
  const title = item?.properties.title || storedName;
  return path.extname(title) ? title : title + path.extname(storedName);
}

/** Reads a Joplin export: a tar of items, and of the files under `resources/`. */
export async function* readJex(
  entry: SourceEntry,
  rootPath: FolderPath,
  scratch: Scratch,
): AsyncGenerator<SourceItem> {
  const items = new Map<string, JoplinItem>();
  const resources = new Map<string, SourceContent>();
  const tar = extract();
  const input = await entry.content.openStream();
  input
    .on('error', error => tar.destroy(error))
    .pipe(tar)
    .on('close', () => input.destroy());
  for await (const tarEntry of tar) {
    const {name, type, size = 0} = tarEntry.header;
    const [, resourceName] = /resources[/\\](\w.*)$/.exec(name) ?? [];
    if (items.size + resources.size > MAX_ENTRY_COUNT) {
      throw createSourceError(TOO_MANY_ENTRIES_MESSAGE);
    } else if (type === 'file' && resourceName) {
      resources.set(
        resourceName,
        await scratch.appendStream(tarEntry as AsyncIterable<Buffer>),
      );
    } else if (size > MAX_NOTE_SOURCE_BYTES) {
      tarEntry.resume();
      yield {type: 'failure', title: name, reason: NOTE_TOO_LARGE_MESSAGE};
    } else {
      const item = parseItem(await readText(tarEntry), scratch);
      items.set(item.id || name, item);
      await scratch.flush();
    }
  }
  yield* listNotes(items, rootPath);
  for (const [storedName, content] of resources) {
    const id = path.parse(storedName).name;
    yield {
      type: 'file',
      path: `:/${id}`,
      fileName: getResourceName(storedName, items.get(id)),
      content,
    };
  }
}
