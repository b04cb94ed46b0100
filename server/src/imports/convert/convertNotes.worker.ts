import {
  assignBlockIds,
  createFileContent,
} from '@inkleaf/model/conversion/blockContent';
import {convertTextToBlocks} from '@inkleaf/model/conversion/textToBlocks';
import {createNoteState} from '@inkleaf/model/merge/noteState';
import {getAttachmentIds} from '@inkleaf/model/projections';
import {translateOpErrors} from '../../notes/noteErrors';
import {decodeText} from '../../utils/decodeText';
import {getFailureReason} from '../failureReason';
import type {NoteProperties, NoteSyntax} from '../source';
import type {
  ConversionInput,
  ConvertedNote,
  FindTarget,
  LinkTarget,
} from './conversion';
import {convertEvernote} from './convertEvernote';
import {convertLinkedHtml} from './convertHtml';
import {convertMarkdown} from './convertMarkdown';
import {
  convertNotionDatabase,
  convertNotionHtml,
  convertNotionMarkdown,
} from './convertNotion';
import {convertRecord} from './convertRecord';

export interface ConversionTask {
  syntax: NoteSyntax;
  path: string;
  properties: NoteProperties;
  bytes: Uint8Array;
  recordJson?: string;
  ownFilePaths: string[];
  /** By reference. A first conversion without targets reports the references to resolve. */
  targets: Map<string, LinkTarget>;
}

export type ConversionResult = {references: string[]} & (
  {note: ConvertedNote} | {failureReason: string}
);

const EXTERNAL_REFERENCE = /^(https?:|mailto:|tel:|inkleaf:|#|$)/i;

const CONVERTERS: Record<
  NoteSyntax,
  (input: ConversionInput) => ConvertedNote
> = {
  markdown: convertMarkdown,
  text: ({text, properties}) => ({
    ...properties,
    format: 'rich',
    blocks: convertTextToBlocks(text),
  }),
  html: ({text, properties, findTarget}) => ({
    ...properties,
    format: 'rich',
    blocks: convertLinkedHtml(text, findTarget),
  }),
  evernote: convertEvernote,
  notionMarkdown: convertNotionMarkdown,
  notionHtml: convertNotionHtml,
  notionDatabase: convertNotionDatabase,
};

function appendUnreferencedFiles(
  note: ConvertedNote,
  filePaths: string[],
  findTarget: FindTarget,
): ConvertedNote {
  const attachedIds = new Set(getAttachmentIds(note.blocks));
  const contents = [...new Set(filePaths)]
    .map(findTarget)
    .flatMap(target =>
      target && target.kind !== 'note' && !attachedIds.has(target.id)
        ? createFileContent(target)
        : [],
    );
  return {...note, blocks: [...note.blocks, ...assignBlockIds(contents)]};
}

function convertNote(task: ConversionTask): ConversionResult {
  const references = new Set<string>();
  const findTarget: FindTarget = reference => {
    if (!EXTERNAL_REFERENCE.test(reference)) {
      references.add(reference);
    }
    return task.targets.get(reference);
  };
  try {
    const input = {
      ...task,
      text: decodeText(task.bytes, {isHtml: task.syntax === 'html'}),
      findTarget,
    };
    const content =
      (task.recordJson && convertRecord(input, task.recordJson)) ||
      CONVERTERS[task.syntax](input);
    const note = appendUnreferencedFiles(
      content,
      task.ownFilePaths,
      findTarget,
    );
    translateOpErrors(() => createNoteState(note));
    return {note, references: [...references]};
  } catch (error) {
    // A note that is too large can fit once its data URLs have become attachments.
    return {
      failureReason: getFailureReason(error),
      references: [...references],
    };
  }
}

export default function convertNotes(
  tasks: ConversionTask[],
): ConversionResult[] {
  return tasks.map(convertNote);
}
