import type {MimePart} from './parseMime';

/** A multipart whose boundary never occurs has no children, and is read as text. */
export function isBodyPart({head}: MimePart): boolean {
  const isText =
    !head.contentType ||
    Boolean(head.multipart) ||
    /^text\/(plain|html)$/.test(head.contentType);
  return isText && head.disposition !== 'attachment' && !head.filename;
}

export function isHtmlPart(part: MimePart): boolean {
  return isBodyPart(part) && part.head.contentType === 'text/html';
}

function hasContent({chunks}: MimePart): boolean {
  return chunks.some(chunk => /\S/.test(chunk.toString('latin1')));
}

/** Returns the leaves that a mail program shows, in order: of alternative bodies only the richest. */
export function listVisibleParts(part: MimePart): MimePart[] {
  if (part.children.length === 0) {
    return [part];
  }
  const groups = part.children.map(listVisibleParts);
  if (part.head.multipart !== 'alternative') {
    return groups.flat();
  }
  const findGroup = (predicate: (leaf: MimePart) => boolean) =>
    groups.findLast(group =>
      group.some(leaf => predicate(leaf) && hasContent(leaf)),
    );
  const body = findGroup(isHtmlPart) ?? findGroup(isBodyPart);
  // An alternative that is not text, such as a calendar entry, is a file.
  return groups
    .filter(group => group === body || !group.some(isBodyPart))
    .flat();
}
