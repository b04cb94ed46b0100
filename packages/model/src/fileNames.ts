import {normalizeName, truncateText} from './names';

/** At four bytes a character, a name with its suffixes stays under the file systems' 255 bytes. */
const MAX_STEM_LENGTH = 56;
const RESERVED_CHARACTERS = /[\\/:*?"<>|\p{Cc}\u202a-\u202e]/gu;
const WINDOWS_DEVICE_NAME =
  /^(con|prn|aux|nul|(?:com|lpt)[\d¹²³])(?= *(\.|$))/i;

/** Returns `name` as a visible file name, without an extension, that Windows and macOS accept. */
export function createFileStem(name: string): string {
  const visibleName = normalizeName(
    name.replace(RESERVED_CHARACTERS, ' '),
  ).replace(/^[. ]+/, '');
  const stem = truncateText(visibleName, MAX_STEM_LENGTH).replace(/[. ]+$/, '');
  return stem.replace(WINDOWS_DEVICE_NAME, '$1_') || 'Untitled';
}
