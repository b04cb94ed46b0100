import {
  assignBlockIds,
  createContent,
  createFileContent,
  type BlockContent,
} from '@inkleaf/model/conversion/blockContent';
import {
  getTextContent,
  type HtmlElement,
} from '@inkleaf/model/conversion/html/parseHtml';
import {attempt, remove, sortBy} from 'es-toolkit';
import {getEvernoteLinkPath, type EvernoteContent} from '../readers/readEnex';
import {parseTimestamp} from '../source';
import {
  getTargetUrl,
  type ConversionInput,
  type ConvertedNote,
} from './conversion';
import {convertLinkedHtml} from './convertHtml';

type Task = EvernoteContent['tasks'][number];

const NOTE_URL =
  /^(evernote:|https:\/\/(www|share|app)\.(evernote|yinxiang)\.com\/(shard|note|l)\/)/;
const TASK_GROUP_STYLE = /--en-task-group:\s*true;\s*--en-id:\s*([\w-]+)/;

function getDueDate({dueDate, timeZone = 'UTC'}: Task): string | undefined {
  const timestamp = parseTimestamp(dueDate);
  // The Swedish locale writes YYYY-MM-DD. An unknown `timeZone` throws.
  const [, localDate] = attempt(
    () => timestamp && new Date(timestamp).toLocaleDateString('sv', {timeZone}),
  );
  return localDate ?? timestamp?.slice(0, 10);
}

function convertTask(task: Task): BlockContent {
  return createContent('todo', {
    text: task.title ?? '',
    done: task.taskStatus === 'completed' || undefined,
    dueDate: getDueDate(task),
  });
}

/** Only its passphrase can decrypt the text, so the ciphertext is kept. */
function convertEncryptedText(element: HtmlElement): BlockContent[] {
  const {hint} = element.attributes;
  return [
    createContent('paragraph', {
      text: `Text encrypted in Evernote${hint ? ` (hint: ${hint})` : ''}:`,
    }),
    createContent('code', {text: getTextContent(element)}),
  ];
}

export function convertEvernote({
  text,
  properties,
  findTarget,
}: ConversionInput): ConvertedNote {
  const {enml, tasks}: EvernoteContent = JSON.parse(text);
  const remainingTasks = sortBy(tasks, ['sortWeight']);
  const blocks = convertLinkedHtml(enml, findTarget, element => {
    const {hash = '', href = '', style = '', checked, alt} = element.attributes;
    if (element.name === 'en-todo') {
      return {checked: checked === 'true'};
    }
    if (element.name === 'en-crypt') {
      return convertEncryptedText(element);
    }
    if (element.name === 'en-media') {
      const target = findTarget(hash.toLowerCase());
      return target && target.kind !== 'note'
        ? [createFileContent(target, alt)]
        : undefined;
    }
    const linkedNote =
      NOTE_URL.test(href) &&
      findTarget(getEvernoteLinkPath(getTextContent(element)));
    if (linkedNote) {
      element.attributes = {
        ...element.attributes,
        href: getTargetUrl(linkedNote),
      };
    }
    const groupId = TASK_GROUP_STYLE.exec(style)?.[1];
    return groupId
      ? remove(
          remainingTasks,
          task => task.taskGroupNoteLevelID === groupId,
        ).map(convertTask)
      : undefined;
  });
  return {
    ...properties,
    format: 'rich',
    blocks: [...blocks, ...assignBlockIds(remainingTasks.map(convertTask))],
  };
}
