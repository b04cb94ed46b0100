import {hash} from 'node:crypto';
import path from 'node:path/posix';
import {isDiagramBlock} from '@inkleaf/diagram/fields';
import {PALETTES} from '@inkleaf/diagram/palette';
import {renderDiagramSvg} from '@inkleaf/diagram/svg';
import type {Block} from '@inkleaf/model/blocks';
import {convertBlocksToMarkdown} from '@inkleaf/model/conversion/blocksToMarkdown';
import {getEmbedLabel} from '@inkleaf/model/conversion/embedReference';
import {formatLabel} from '@inkleaf/model/conversion/markdown/escape';
import {countFrontMatterLines} from '@inkleaf/model/conversion/markdown/syntax';
import type {Attachment, Comment, SyncedNote} from '@inkleaf/model/entities';
import {createFileStem} from '@inkleaf/model/fileNames';
import {parseAttachmentLink, parseNoteLink} from '@inkleaf/model/links';
import {groupBy, omitBy, pick} from 'es-toolkit';
import {stringify as formatYaml} from 'yaml';
import {UniqueNames} from '../utils/UniqueNames';
import {getAssetDirectory, getRecordPath, type NoteRecord} from './noteRecord';
import type {PlannedNote} from './planExport';

export interface ExportedNote {
  path: string;
  note: Omit<SyncedNote, 'state'>;
  blocks: Block[];
  attachments: Attachment[];
  comments: (Comment & {authorName: string})[];
  /** The notes in the export that this one links to. */
  linkedNotes: PlannedNote[];
}

type EntryContent = {text: string} | {storageKey: string};

export type ZipEntry = {path: string; modifiedAt?: string} & EntryContent;

/** Encodes only what a Markdown link cannot contain, so that non-Latin names stay readable. */
function getRelativeUrl(notePath: string, targetPath: string): string {
  return path
    .relative(path.dirname(`/${notePath}`), `/${targetPath}`)
    .replace(
      /[ %#&$()[\]^`]/g,
      character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
    );
}

/** The files in one note's asset directory. */
class NoteAssets {
  readonly entries: ZipEntry[] = [];
  private readonly names = new UniqueNames();

  constructor(private readonly notePath: string) {}

  /** Returns the file's URL, relative to the note. */
  addFile(fileName: string, content: EntryContent): string {
    const [, stem = fileName, extension] =
      /^(.+)(\.\w{1,16})$/.exec(fileName) ?? [];
    const filePath = `${getAssetDirectory(this.notePath)}/${this.names.claimName('', createFileStem(stem), extension)}`;
    this.entries.push({path: filePath, ...content});
    return getRelativeUrl(this.notePath, filePath);
  }
}

function formatDiagram(block: Block, assets: NoteAssets): string | undefined {
  if (!isDiagramBlock(block)) {
    return undefined;
  }
  const label = getEmbedLabel(block);
  const {svg} = renderDiagramSvg(block, PALETTES.light, {
    margin: 24,
    isOpaque: true,
  });
  assets.addFile(`${label}.json`, {text: JSON.stringify(block, null, 2)});
  return `![${label}](${assets.addFile(`${label}.svg`, {text: svg})})`;
}

function formatComments(comments: ExportedNote['comments']): string {
  const threads = groupBy(
    comments.filter(({text}) => text !== ''),
    ({id, parentId}) => parentId ?? id,
  );
  return Object.values(threads)
    .map(thread =>
      thread
        .map(
          ({authorName, createdAt, resolved, text}) =>
            `**${formatLabel(authorName)}**, ${createdAt}${resolved ? ' (resolved)' : ''}\n\n${text
              .split('\n')
              .map(line => `> ${formatLabel(line)}`)
              .join('  \n')}\n`,
        )
        .join('\n'),
    )
    .join('\n---\n\n');
}

/** Everything that decryption needs besides the private key: ciphertexts are bound to these ids. */
function formatCiphertext(
  {note, attachments, comments}: ExportedNote,
  urlsById: Map<string | undefined, string>,
): string {
  const ciphertext = {
    noteId: note.id,
    cipher: JSON.parse(note.cipher ?? 'null'),
    attachments: attachments.map(({id, cipher}) => ({
      id,
      cipher,
      url: urlsById.get(id),
    })),
    comments,
  };
  return JSON.stringify(ciphertext, null, 2);
}

/** Editors read only one block of front matter, so a note's own is extended, and its keys take precedence. */
function addFrontMatter(
  source: string,
  values: Record<string, unknown>,
): string {
  const lines = source.split('\n');
  const ownLines = lines.slice(0, countFrontMatterLines(lines));
  const newValues = omitBy(
    values,
    (value, key) =>
      value === undefined || ownLines.some(line => line.startsWith(`${key}:`)),
  );
  const yaml =
    Object.keys(newValues).length > 0
      ? formatYaml(newValues, {lineWidth: 0})
      : '';
  return `---\n${yaml}${ownLines.length > 0 ? lines.slice(1).join('\n') : `---\n\n${source}`}`;
}

function formatMarkdown(
  exported: ExportedNote,
  links: NoteRecord['links'],
  assets: NoteAssets,
): string {
  const {note, blocks, comments} = exported;
  const urlsById = new Map<string | undefined, string>(
    links.map(({id, url}) => [id, url]),
  );
  const body = note.encrypted
    ? `This note is encrypted. Its content and keys are in [Encrypted.json](${assets.addFile('Encrypted.json', {text: formatCiphertext(exported, urlsById)})}).`
    : convertBlocksToMarkdown(blocks, {
        formatEmbed: block => formatDiagram(block, assets),
        resolveLink: url =>
          urlsById.get(parseNoteLink(url) ?? parseAttachmentLink(url)),
      });
  const commentsText = formatComments(comments);
  const frontMatter = {
    title: note.title,
    created: note.createdAt,
    updated: note.updatedAt,
    tags: note.tags.length > 0 ? note.tags : undefined,
    source: note.sourceUrl ?? undefined,
    comments: commentsText
      ? assets.addFile('Comments.md', {text: commentsText})
      : undefined,
  };
  return addFrontMatter(body.endsWith('\n') ? body : `${body}\n`, frontMatter);
}

function renderNote(exported: ExportedNote): ZipEntry[] {
  const {
    path: notePath,
    note,
    blocks,
    attachments,
    comments,
    linkedNotes,
  } = exported;
  const assets = new NoteAssets(notePath);
  const links = [
    ...linkedNotes.map(linked => ({
      id: linked.id,
      url: getRelativeUrl(notePath, linked.path),
    })),
    ...attachments.map(({id, fileName, storageKey, cipher}) => ({
      id,
      fileName,
      cipher: cipher ?? undefined,
      url: assets.addFile(cipher ? `${id}.encrypted` : fileName, {storageKey}),
    })),
  ];
  const markdown = formatMarkdown(exported, links, assets);
  const encryptedIds = new Set(
    linkedNotes.filter(linked => linked.encrypted).map(({id}) => id),
  );
  const record: NoteRecord = {
    recordVersion: 1,
    markdownSha256: hash('sha256', markdown),
    ...pick(note, [
      'id',
      'title',
      'format',
      'createdAt',
      'updatedAt',
      'source',
      'sourceUrl',
      'journalDate',
      'pinned',
      'isTemplate',
      'cipher',
    ]),
    tags: [...note.tags],
    blocks,
    // An encrypted note keeps its id in an import, so a link to it needs no rewriting.
    links: links.filter(({id}) => !encryptedIds.has(id)),
    comments,
  };
  return [
    {path: notePath, text: markdown},
    ...assets.entries,
    {path: getRecordPath(notePath), text: JSON.stringify(record)},
  ].map(entry => ({...entry, modifiedAt: note.updatedAt}));
}

export default function renderNotes(notes: ExportedNote[]): ZipEntry[] {
  return notes.flatMap(renderNote);
}
