import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {normalizeName} from '@inkleaf/model/names';
import {Splitter, type SplitterChunk} from '@zone-eu/mailsplit';
import libmime from 'libmime';
import {normalizeLineEndings} from './normalizeLineEndings';

export type PartHead = Extract<SplitterChunk, {type: 'node'}>;

export interface MimePart {
  head: PartHead;
  children: MimePart[];
  /** The body in its transfer encoding. */
  chunks: Buffer[];
}

/** Returns a header as one line of text, with its encoded words decoded. */
export function getHeaderText({headers}: PartHead, name: string): string {
  return headers
    ? normalizeName(libmime.decodeWords(headers.getFirst(name)))
    : '';
}

/** Reads no more of the message than its headers. Rejects if they exceed 1 MB. */
export async function readSubject(filePath: string): Promise<string> {
  const chunks: AsyncIterable<SplitterChunk> = pipeline(
    createReadStream(filePath),
    new Splitter(),
    () => {},
  );
  for await (const chunk of chunks) {
    if (chunk.type === 'node') {
      return getHeaderText(chunk, 'subject');
    }
  }
  return '';
}

/** Returns the tree of parts, in which an attached message is a leaf. Rejects above 1,000 parts. */
export async function parseMime(message: Uint8Array): Promise<MimePart> {
  const chunks: AsyncIterable<SplitterChunk> = new Splitter({
    ignoreEmbedded: true,
  }).end(normalizeLineEndings(message));
  const partsByHead = new Map<PartHead | false, MimePart>();
  for await (const chunk of chunks) {
    if (chunk.type === 'node') {
      const part = {head: chunk, children: [], chunks: []};
      partsByHead.get(chunk.parentNode)?.children.push(part);
      partsByHead.set(chunk, part);
    } else if (chunk.type === 'body' || chunk.node.multipart) {
      partsByHead.get(chunk.node)?.chunks.push(chunk.value);
    }
  }
  const [rootPart] = partsByHead.values();
  if (!rootPart) {
    throw new Error('message has no MIME part');
  }
  return rootPart;
}

export function decodeContent({head, chunks}: MimePart): Promise<Buffer> {
  return buffer(head.getDecoder().end(Buffer.concat(chunks)));
}
