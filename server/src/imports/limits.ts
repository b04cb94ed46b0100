export const MAX_ENTRY_COUNT = 200_000;
export const MAX_EXPANDED_BYTES = 40 * 1024 ** 3;
/** A zip may expand to this multiple of its size, or to `ALWAYS_ALLOWED_EXPANDED_BYTES` if that is more. */
export const MAX_EXPANSION_RATIO = 100;
export const ALWAYS_ALLOWED_EXPANDED_BYTES = 512 * 1024 ** 2;
/** Of one note before conversion, with the images that it embeds as data URLs. */
export const MAX_NOTE_SOURCE_BYTES = 32 * 1024 ** 2;
/** Of each list in a summary. */
export const MAX_REMARK_COUNT = 5_000;

export const TOO_MANY_ENTRIES_MESSAGE = `This file holds more than ${MAX_ENTRY_COUNT.toLocaleString('en')} items. Export your notes in several parts.`;
export const NOTE_TOO_LARGE_MESSAGE = 'This note is too large to import.';
