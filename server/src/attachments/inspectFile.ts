import path from 'node:path';
import type {Attachment} from '@inkleaf/model/entities';
import {fileTypeFromFile} from 'file-type';
import sharp from 'sharp';
import {DOCUMENT_FORMATS, type DocumentFormat} from './documentFormats';
import {isHeicMime, MAX_IMAGE_PIXELS} from './images';

export type FileProperties = Pick<
  Attachment,
  'kind' | 'mime' | 'width' | 'height'
>;

interface DeclaredType {
  fileName: string;
  mime?: string;
}

export const OPAQUE_FILE: FileProperties = {
  kind: 'other',
  mime: 'application/octet-stream',
  width: null,
  height: null,
};
export const SVG_MIME = 'image/svg+xml';

const MIME_PATTERN = /^[\w.+-]{1,127}\/[\w.+-]{1,127}/;

function findDocumentFormat(
  sniffedMime: string | undefined,
  extension: string,
  declaredMime: string,
): DocumentFormat | undefined {
  const declaredFormat =
    DOCUMENT_FORMATS.find(format => format.extension === extension) ??
    // Windows declares CSV files as Excel's type, so a declared type never overrides an extension.
    DOCUMENT_FORMATS.find(format => !extension && format.mime === declaredMime);
  switch (sniffedMime) {
    // The container of all three binary Office formats, and of password-protected newer ones.
    case 'application/x-cfb':
      return DOCUMENT_FORMATS.find(
        format => format.extension === declaredFormat?.kind,
      );
    // A damaged document keeps its kind, so that its preview can name the cause.
    case 'application/zip':
    case undefined:
      return declaredFormat;
    default:
      return DOCUMENT_FORMATS.find(format => format.mime === sniffedMime);
  }
}

/** An image that cannot be decoded, or exceeds the pixel limit, is an ordinary file. */
async function inspectImage(
  filePath: string,
  mime: string,
): Promise<FileProperties> {
  try {
    const {autoOrient} = await sharp(filePath, {
      limitInputPixels: MAX_IMAGE_PIXELS,
      // An iPhone photo can have more tiles than libvips accepts. Only the header is read.
      unlimited: isHeicMime(mime),
    }).metadata();
    return {kind: 'image', mime, ...autoOrient};
  } catch {
    return {...OPAQUE_FILE, mime};
  }
}

/** Determines the type of a file from its content. The declared type only resolves ambiguity. */
export async function inspectFile(
  filePath: string,
  declared: DeclaredType,
): Promise<FileProperties> {
  const extension = path.extname(declared.fileName).slice(1).toLowerCase();
  const declaredMime =
    declared.mime?.toLowerCase().match(MIME_PATTERN)?.[0] ?? OPAQUE_FILE.mime;
  // file-type rejects some truncated containers.
  const sniffedType = await fileTypeFromFile(filePath).catch(() => undefined);
  const mime = sniffedType?.mime;

  const format = findDocumentFormat(mime, extension, declaredMime);
  if (format) {
    return {...OPAQUE_FILE, kind: format.kind, mime: format.mime};
  }
  if (mime?.startsWith('image/')) {
    return inspectImage(filePath, mime);
  }
  if (extension === 'svg' || declaredMime === SVG_MIME) {
    return inspectImage(filePath, SVG_MIME);
  }
  if (mime?.startsWith('audio/') || mime?.startsWith('video/')) {
    // WebM and MP4 have one signature for audio and video.
    return mime.startsWith('audio/') || declaredMime.startsWith('audio/')
      ? {...OPAQUE_FILE, kind: 'audio', mime: mime.replace('video/', 'audio/')}
      : {...OPAQUE_FILE, kind: 'video', mime};
  }
  return {...OPAQUE_FILE, mime: mime ?? declaredMime};
}
