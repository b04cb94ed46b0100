import {normalizeLineEndings} from '@inkleaf/server/inbox/mime/normalizeLineEndings';

const FROM_HEADER = /^From[: ].*\r?\n(?:[ \t].*\r?\n)*/gim;
const HEADER_SECTION = /^(?:.+\r?\n)+/;
/** What an editor can put before the first header: a UTF-8 byte order mark and empty lines. */
const LEADING_BYTES = /^(?:\xef\xbb\xbf)?\s*/;

/** Returns a saved message with `from` as its only sender. */
export function replaceSender(message: Buffer, from: string): Buffer {
  // Latin-1 maps each byte to one character, so the rest of the message is unchanged.
  const text = Buffer.from(normalizeLineEndings(message))
    .toString('latin1')
    .replace(LEADING_BYTES, '')
    .replace(HEADER_SECTION, headers => headers.replace(FROM_HEADER, ''));
  return Buffer.concat([
    Buffer.from(`From: ${from}\r\n`),
    Buffer.from(text, 'latin1'),
  ]);
}
