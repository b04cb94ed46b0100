import type {AttachmentKind} from '@inkleaf/model/entities';
import type {FileDescription} from './ports';

/** `image` lists only the formats that every device decodes; the server converts the others. */
const KIND_PATTERNS: [kind: AttachmentKind, mimeOrExtension: RegExp][] = [
  ['image', /^image\/(jpe?g|png|gif|webp)$/],
  ['audio', /^audio\//],
  ['video', /^video\//],
  ['pdf', /^(application\/|\.)pdf$/],
  ['doc', /^\.(docx?|odt|rtf)$/],
  ['xls', /^\.(xlsx?|ods)$/],
  ['ppt', /^\.(pptx?|odp)$/],
];

/** Returns the lower-case extension with its dot, or an empty string. */
export function getExtension(fileName: string): string {
  return /\.[a-z\d]{1,8}$/i.exec(fileName)?.[0].toLowerCase() ?? '';
}

export function removeExtension(fileName: string): string {
  return fileName.slice(0, fileName.length - getExtension(fileName).length);
}

/** Classifies a file that the server has not inspected: one that is unsent or encrypted. */
export function inferAttachmentKind({
  fileName,
  mime,
}: FileDescription): AttachmentKind {
  const [kind = 'other'] =
    KIND_PATTERNS.find(
      ([, pattern]) =>
        pattern.test(mime) || pattern.test(getExtension(fileName)),
    ) ?? [];
  return kind;
}
