import {isUtf8} from 'node:buffer';
// Node 20's own TextDecoder reads windows-1252 as Latin-1, which loses curly quotes and the euro sign.
import {
  legacyHookDecode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding.js';
import {analyse} from 'chardet';
import {getEncoding} from 'encoding-sniffer';

/** The standard's 1,024 bytes miss a `meta` element that follows long comments or scripts. */
const META_SCAN_BYTES = 64 * 1024;
/** Ends before any `meta` element in the document's content. */
const XML_DECLARATION_BYTES = 80;

/** Labels that mail programs write and the Encoding Standard lacks. */
const CHARSET_ALIASES = new Map([
  ['cp932', 'shift_jis'],
  ['cp936', 'gbk'],
  ['cp949', 'euc-kr'],
  ['cp950', 'big5'],
  // The default of many programs, whatever the text contains.
  ['us-ascii', ''],
]);

const SAMPLE_BYTES = 16 * 1024;
const MIN_CONFIDENCE = 30;
/** Statistics cannot tell the Latin code pages apart in a short text. */
const NON_LATIN_ENCODING =
  /^(GB18030|Big5|Shift_JIS|EUC-..|KOI8-R|windows-125[1356]|ISO-8859-[78])$/;

function getDeclaredEncoding(charset: string): string | null {
  const encoding = normalizeEncoding(
    CHARSET_ALIASES.get(charset.toLowerCase()) ?? charset,
  );
  // The standard decodes a few obsolete encodings as one U+FFFD, which would lose their ASCII too.
  return encoding === 'replacement' ? null : encoding;
}

/** Returns the label of the non-Latin code page that `bytes` are recognisably in, or an empty string. */
export function detectLegacyEncoding(bytes: Uint8Array): string {
  const [match] = isUtf8(bytes) ? [] : analyse(bytes.subarray(0, SAMPLE_BYTES));
  return match &&
    match.confidence >= MIN_CONFIDENCE &&
    NON_LATIN_ENCODING.test(match.name)
    ? match.name
    : '';
}

function detectEncoding(bytes: Uint8Array, isHtml: boolean): string {
  const defaultEncoding = isUtf8(bytes)
    ? 'utf-8'
    : detectLegacyEncoding(bytes) || 'windows-1252';
  return isHtml
    ? getEncoding(bytes, {defaultEncoding, maxBytes: META_SCAN_BYTES})
    : defaultEncoding;
}

/** Takes the encoding from the byte order mark, `charset`, an HTML `meta` element or the bytes' statistics, in that order. */
export function decodeText(
  bytes: Uint8Array,
  {charset = '', isHtml}: {charset?: string; isHtml: boolean},
): string {
  return legacyHookDecode(
    bytes,
    getDeclaredEncoding(charset) ?? detectEncoding(bytes, isHtml),
  );
}

/** Takes the encoding from the byte order mark or the XML declaration in the first chunk. */
export async function* decodeXmlStream(
  chunks: AsyncIterable<Uint8Array>,
): AsyncGenerator<string> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  for await (const chunk of chunks) {
    decoder ??= new TextDecoder(
      getEncoding(chunk, {
        defaultEncoding: 'utf-8',
        maxBytes: XML_DECLARATION_BYTES,
      }),
    );
    yield decoder.decode(chunk, {stream: true});
  }
}
