import {isDiagramBlock, isEmptyDiagram} from '@inkleaf/diagram/fields';
import {createAdaptivePalette} from '@inkleaf/diagram/palette';
import {renderDiagramSvg} from '@inkleaf/diagram/svg';
import {
  getStringField,
  type Block,
  type BlockType,
} from '@inkleaf/model/blocks';
import {getEmbedLabel} from '@inkleaf/model/conversion/embedReference';
import {escapeHtml} from '@inkleaf/model/conversion/html/renderElements';
import type {Attachment} from '@inkleaf/model/entities';

export interface PublicFile extends Attachment {
  url: string;
}

/**
 * Returns HTML that is not sanitized, so a renderer escapes every field. The page's policy allows no
 * script or frame. `file` is the block's attachment. Undefined selects the default rendering.
 */
type EmbedRenderer = (
  block: Block,
  file: PublicFile | undefined,
) => string | undefined;

interface EmbedCard {
  badge: string;
  title: string;
  detail: string;
  url?: string;
}

const sizeFormat = new Intl.NumberFormat('en', {
  notation: 'compact',
  style: 'unit',
  unit: 'byte',
  unitDisplay: 'narrow',
});

function renderCard({badge, title, detail, url}: EmbedCard): string {
  const linkAttributes = url
    ? ` href="${escapeHtml(url)}" rel="noopener noreferrer"`
    : '';
  return `<a class="card"${linkAttributes}>
    <span class="badge" aria-hidden="true">${escapeHtml(badge)}</span>
    <span><strong>${escapeHtml(title)}</strong><small>${escapeHtml(detail)}</small></span>
  </a>`;
}

const renderFile: EmbedRenderer = (block, file) => {
  const title = file?.fileName ?? (getEmbedLabel(block) || 'File');
  return renderCard({
    badge: /\.(\w{1,4})$/.exec(title)?.[1] ?? 'file',
    title,
    detail: file
      ? `Download · ${sizeFormat.format(file.sizeBytes)}`
      : 'This file isn’t available',
    url: file?.url,
  });
};

const renderImage: EmbedRenderer = (block, file) => {
  if (!block.fields.attachmentId) {
    return undefined;
  }
  if (file?.kind !== 'image') {
    return renderFile(block, file);
  }
  const {url, width, height} = file;
  const dimensions =
    width && height ? ` width="${width}" height="${height}"` : '';
  return `<figure><img src="${url}" alt="${escapeHtml(getEmbedLabel(block))}"${dimensions}></figure>`;
};

const renderPlayer: EmbedRenderer = (block, file) =>
  file?.kind === 'audio' || file?.kind === 'video'
    ? `<figure>
        <${file.kind} controls preload="metadata" src="${file.url}"></${file.kind}>
        <figcaption><a href="${file.url}" download>${escapeHtml(file.fileName)}</a></figcaption>
      </figure>`
    : renderFile(block, file);

/** A link, since embedded players need scripts and a referrer. */
const renderExternalLink: EmbedRenderer = block => {
  const url = getStringField(block, 'url') ?? '';
  return renderCard({
    badge: 'link',
    title: getEmbedLabel(block),
    detail: url,
    url: /^https?:\/\//i.test(url) ? url : undefined,
  });
};

const renderDiagram: EmbedRenderer = block =>
  isDiagramBlock(block) && !isEmptyDiagram(block)
    ? `<figure aria-label="${escapeHtml(getEmbedLabel(block))}">${renderDiagramSvg(block, createAdaptivePalette(), {margin: 12}).svg}</figure>`
    : '';

export const EMBED_RENDERERS: Partial<Record<BlockType, EmbedRenderer>> = {
  image: renderImage,
  file: renderFile,
  flowchart: renderDiagram,
  mindmap: renderDiagram,
  audio: renderPlayer,
  video: renderPlayer,
  video_link: renderExternalLink,
  prototype_link: renderExternalLink,
};
