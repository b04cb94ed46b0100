import path from 'node:path';
import {unescape} from 'node:querystring';
import {createBlock, getStringField, type Block} from '@inkleaf/model/blocks';
import {
  createContent,
  type BlockContent,
} from '@inkleaf/model/conversion/blockContent';
import {createShortId} from '@inkleaf/model/ids';

export interface CapturedFile {
  /** The `url` of the image blocks that stand in for the file until it is an attachment. */
  url: string;
  fileName: string;
  mime: string;
  content: Uint8Array;
}

/** A page or a message, converted and not yet stored. */
export interface CapturedContent {
  title: string;
  blocks: Block[];
  files: CapturedFile[];
}

export function createCapturedFile(
  file: Omit<CapturedFile, 'url'>,
): CapturedFile {
  return {...file, url: `captured:${createShortId()}`};
}

export function createFilePlaceholder({url}: CapturedFile): Block {
  return createBlock('image', {url});
}

export function getImageUrl(block: Block): string {
  return (block.type === 'image' && getStringField(block, 'url')) || '';
}

export function getUrlFileName(url: string): string {
  const {pathname, hostname} = new URL(url);
  return path.posix.basename(unescape(pathname)) || hostname;
}

/** A `resolveImage` for `convertHtmlToBlocks` that keeps the images whose content can be obtained. */
export function resolveCapturedImage(
  url: string,
  alt: string,
): BlockContent | undefined {
  return /^(?:https?:\/\/|data:image\/)/i.test(url)
    ? createContent('image', {url, alt: alt || undefined})
    : undefined;
}

async function decodeDataUrl(dataUrl: string): Promise<CapturedFile> {
  const blob = await (await fetch(dataUrl)).blob();
  return createCapturedFile({
    fileName: `image.${blob.type.split(/[/+;]/)[1]}`,
    mime: blob.type,
    content: new Uint8Array(await blob.arrayBuffer()),
  });
}

/** Moves the images that `content` embeds as data URLs to its files, and omits malformed ones. */
export async function extractDataImages(
  content: CapturedContent,
): Promise<CapturedContent> {
  const filesByDataUrl = new Map<string, CapturedFile>();
  const blocks: Block[] = [];
  for (const block of content.blocks) {
    const url = getImageUrl(block);
    if (!/^data:/i.test(url)) {
      blocks.push(block);
      continue;
    }
    const file =
      filesByDataUrl.get(url) ??
      (await decodeDataUrl(url).catch(() => undefined));
    if (file) {
      filesByDataUrl.set(url, file);
      blocks.push({...block, fields: {...block.fields, url: file.url}});
    }
  }
  return {
    ...content,
    blocks,
    files: [...content.files, ...filesByDataUrl.values()],
  };
}
