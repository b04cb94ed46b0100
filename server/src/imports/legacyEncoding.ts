import {isUtf8} from 'node:buffer';
import {analyse} from 'chardet';

const SAMPLE_BYTES = 16 * 1024;
const MIN_CONFIDENCE = 30;
/** Statistics cannot tell the Latin code pages apart in a short text. */
const NON_LATIN_ENCODING =
  /^(GB18030|Big5|Shift_JIS|EUC-..|KOI8-R|windows-125[1356]|ISO-8859-[78])$/;

/** Returns the label of the non-Latin code page that `bytes` are recognisably in, or an empty string. */
export function detectLegacyEncoding(bytes: Uint8Array): string {
  const [match] = isUtf8(bytes) ? [] : analyse(bytes.subarray(0, SAMPLE_BYTES));
  return match &&
    match.confidence >= MIN_CONFIDENCE &&
    NON_LATIN_ENCODING.test(match.name)
    ? match.name
    : '';
}
