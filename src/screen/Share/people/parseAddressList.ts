import {normalizeEmail} from '@inkleaf/model/names';

/** Mail apps copy an address as `Name <address>`, and a name can contain a comma. */
const DISPLAY_NAME = /(^|[>,;\s])(?:"[^"]*"\s*|[^<>@]*)</g;
const SEPARATORS = /[\s,;>，；、]+/;

/** Returns the distinct entries of a typed or pasted list of e-mail addresses, without validating them. */
export function parseAddressList(text: string): string[] {
  const entries = text
    .replace(DISPLAY_NAME, '$1 ')
    .split(SEPARATORS)
    .filter(Boolean);
  return [...new Set(entries.map(normalizeEmail))];
}
