const NOTE_LINK_PREFIX = 'inkleaf://note/';
const ATTACHMENT_LINK_PREFIX = 'inkleaf://attachment/';

function parseLink(prefix: string, url: string): string | undefined {
  return url.startsWith(prefix) ? url.slice(prefix.length) : undefined;
}

/** A link to a note holds its id, so it survives a rename or a move. */
export function createNoteLink(noteId: string): string {
  return NOTE_LINK_PREFIX + noteId;
}

/** Returns the note id in `url`, or undefined for any other URL. */
export function parseNoteLink(url: string): string | undefined {
  return parseLink(NOTE_LINK_PREFIX, url);
}

export function createAttachmentLink(attachmentId: string): string {
  return ATTACHMENT_LINK_PREFIX + attachmentId;
}

/** Returns the attachment id in `url`, or undefined for any other URL. */
export function parseAttachmentLink(url: string): string | undefined {
  return parseLink(ATTACHMENT_LINK_PREFIX, url);
}

/** True when `url` has a scheme that cannot run script. */
export function isSafeLink(url: string): boolean {
  return /^(https?:\/\/|mailto:|tel:|inkleaf:\/\/)/i.test(url);
}
