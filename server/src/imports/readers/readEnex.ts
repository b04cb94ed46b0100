import {createHash, hash} from 'node:crypto';
import {Parser} from 'htmlparser2';
import {decodeXmlStream} from '../../utils/decodeText';
import {MAX_NOTE_SOURCE_BYTES} from '../limits';
import type {Scratch} from '../Scratch';
import {
  createSourceError,
  parseTimestamp,
  parseWebUrl,
  type FolderPath,
  type SourceEntry,
  type SourceFile,
  type SourceItem,
} from '../source';

/** The text of an element's descendants, by element name. */
type Fields = Record<string, string | undefined>;

/** The JSON content of a note whose syntax is `evernote`. */
export interface EvernoteContent {
  enml: string;
  tasks: Fields[];
}

/** ENEX omits the ids that links between notes use, so a link's text is matched with the titles. */
export function getEvernoteLinkPath(title: string): string {
  return `evernote:${encodeURIComponent(title.trim().toWellFormed())}`;
}

/** Decodes a resource chunk by chunk. `en-media` elements refer to it by its MD5 hash. */
class ResourceDecoder {
  private readonly md5 = createHash('md5');
  private readonly startOffset: number;
  private remainder = '';

  constructor(private readonly scratch: Scratch) {
    this.startOffset = scratch.offset;
  }

  appendText(text: string): void {
    const base64 = this.remainder + text.replace(/[^A-Za-z\d+/]+/g, '');
    const endIndex = base64.length - (base64.length % 4);
    this.remainder = base64.slice(endIndex);
    this.appendBase64(base64.slice(0, endIndex));
  }

  createFile(fields: Fields): SourceFile {
    this.appendBase64(this.remainder);
    return {
      path: this.md5.digest('hex'),
      fileName: structuredClone(
        fields['file-name'] ||
          `Attachment.${fields.mime?.split(/[/+]/)[1] ?? 'bin'}`,
      ),
      content: this.scratch.getContentFrom(this.startOffset),
    };
  }

  private appendBase64(base64: string): void {
    const bytes = Buffer.from(base64, 'base64');
    this.md5.update(bytes);
    this.scratch.appendBytes(bytes);
  }
}

/** Collects the parser's events inside one `note` element. */
class NoteCollector {
  readonly noteFields: Fields = {};
  private fields = this.noteFields;
  private text = '';
  private isInData = false;
  private resource?: ResourceDecoder;
  private readonly tags: string[] = [];
  private readonly tasks: Fields[] = [];
  private readonly ownFiles: SourceFile[] = [];

  constructor(private readonly scratch: Scratch) {}

  openElement(name: string): void {
    this.text = '';
    this.isInData = name === 'data';
    if (name === 'resource') {
      this.fields = {};
      this.resource = new ResourceDecoder(this.scratch);
    } else if (name === 'task') {
      this.fields = {};
      this.tasks.push(this.fields);
    }
  }

  appendText(text: string): void {
    if (this.isInData) {
      this.resource?.appendText(text);
    } else if (this.text.length <= MAX_NOTE_SOURCE_BYTES) {
      this.text += text;
    }
  }

  closeElement(name: string): void {
    if (name === 'resource' && this.resource) {
      this.ownFiles.push(this.resource.createFile(this.fields));
      this.resource = undefined;
    }
    if (name === 'resource' || name === 'task') {
      this.fields = this.noteFields;
    } else if (name === 'tag') {
      this.tags.push(this.text);
    } else {
      this.fields[name] ??= this.text.trim();
    }
    this.text = '';
    this.isInData = false;
  }

  createNote(folderPath: FolderPath): SourceItem {
    const {noteFields, tags, tasks, ownFiles} = this;
    // The clone releases the input chunk, which a substring keeps in memory.
    const properties = structuredClone({
      title: noteFields.title ?? '',
      tags,
      createdAt: parseTimestamp(noteFields.created),
      updatedAt: parseTimestamp(noteFields.updated),
      sourceUrl: parseWebUrl(noteFields['source-url']),
    });
    const json = JSON.stringify({
      enml: noteFields.content ?? '',
      tasks,
    } satisfies EvernoteContent);
    return {
      type: 'note',
      identity: hash('sha256', properties.title + properties.createdAt + json),
      paths: [getEvernoteLinkPath(properties.title)],
      folderPath,
      properties,
      syntax: 'evernote',
      content: this.scratch.appendBytes(Buffer.from(json)),
      ownFiles,
    };
  }
}

/** Reads an Evernote export with a lenient parser, because real exports contain characters that XML forbids. */
export async function* readEnex(
  entry: SourceEntry,
  folderPath: FolderPath,
  scratch: Scratch,
): AsyncGenerator<SourceItem> {
  const items: SourceItem[] = [];
  let collector: NoteCollector | undefined;
  let isComplete = false;
  const parser = new Parser(
    {
      onopentag(name) {
        if (name === 'note') {
          collector = new NoteCollector(scratch);
        }
        collector?.openElement(name);
      },
      ontext: text => collector?.appendText(text),
      onclosetag(name) {
        isComplete = name === 'en-export';
        collector?.closeElement(name);
        if (name === 'note' && collector) {
          items.push(collector.createNote(folderPath));
          collector = undefined;
        }
      },
    },
    {xmlMode: true},
  );
  let inputLength = 0;
  for await (const chunk of decodeXmlStream(await entry.content.openStream())) {
    parser.write(chunk);
    await scratch.flush();
    yield* items.splice(0);
    inputLength += chunk.length;
    // The parser buffers a CDATA section until it ends.
    if (inputLength - parser.endIndex > 4 * MAX_NOTE_SOURCE_BYTES) {
      break;
    }
  }
  if (!isComplete) {
    const position = collector?.noteFields.title
      ? ` at “${collector.noteFields.title}”`
      : '';
    throw createSourceError(
      `This Evernote file is cut off or damaged${position}. Export it again.`,
    );
  }
}
