import {createHash} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {
  extractDataImages,
  type CapturedContent,
} from '../../clips/capturedContent';
import {convertMessage} from './convertMessage';
import {listVisibleParts} from './listVisibleParts';
import {getHeaderText, parseMime, type MimePart} from './parseMime';

export interface ConvertedMessage extends CapturedContent {
  /** The same for each delivery of one message. */
  messageHash: string;
}

/** Covers the content too, because some senders reuse a Message-ID. Omits the headers that relays add. */
function computeMessageHash(rootPart: MimePart): string {
  const {head} = rootPart;
  const hash = createHash('sha256').update(
    JSON.stringify([
      getHeaderText(head, 'message-id') || getHeaderText(head, 'date'),
      getHeaderText(head, 'from'),
      getHeaderText(head, 'subject'),
    ]),
  );
  for (const {chunks} of listVisibleParts(rootPart)) {
    chunks.forEach(chunk => hash.update(chunk));
  }
  return hash.digest('hex');
}

/** Returns undefined above the parser's limits, since an error loses its code between threads. */
export default async function readMessage(
  filePath: string,
): Promise<ConvertedMessage | undefined> {
  const rootPart = await parseMime(await readFile(filePath)).catch(
    () => undefined,
  );
  if (!rootPart) {
    return undefined;
  }
  const content = await extractDataImages(await convertMessage(rootPart));
  return {...content, messageHash: computeMessageHash(rootPart)};
}
