import {isUtf8} from 'node:buffer';
// Node 20's own TextDecoder reads windows-1252 as Latin-1, which loses curly quotes and the euro sign.
import {legacyHookDecode, normalizeEncoding} from '@exodus/bytes/encoding.js';
import {getEncoding} from 'encoding-sniffer';

/** The standard's 1,024 bytes miss a `meta` element that follows long comments or scripts. */
const META_SCAN_BYTES = 64 * 1024;

/** Labels that mail programs write and the Encoding Standard lacks. */
const CHARSET_ALIASES = new Map([
  ['cp932', 'shift_jis'],
  ['cp936', 'gbk'],
  ['cp949', 'euc-kr'],
  ['cp950', 'big5'],
  // The default of many programs, whatever the text contains.
  ['us-ascii', ''],
]);

function getDeclaredEncoding(charset: string): string | null {
  const encoding = normalizeEncoding(
    CHARSET_ALIASES.get(charset.toLowerCase()) ?? charset,
  );
  // The standard decodes a few obsolete encodings as one U+FFFD, which would lose their ASCII too.
  return encoding === 'replacement' ? null : encoding;
}

function detectEncoding(bytes: Uint8Array, isHtml: boolean): string {
  const defaultEncoding = isUtf8(bytes) ? 'utf-8' : 'windows-1252';
  return isHtml
    ? getEncoding(bytes, {defaultEncoding, maxBytes: META_SCAN_BYTES})
    : defaultEncoding;
}

/** Takes the encoding from the byte order mark, `charset` or an HTML `meta` element, in that order. */
export function decodeText(
  bytes: Uint8Array,
  {charset, isHtml}: {charset: string; isHtml: boolean},
): string {
  return legacyHookDecode(
    bytes,
    getDeclaredEncoding(charset) ?? detectEncoding(bytes, isHtml),
  );
}
