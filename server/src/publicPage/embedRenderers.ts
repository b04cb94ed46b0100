import {isDiagramBlock, isEmptyDiagram} from '@inkleaf/diagram/fields';
import {createAdaptivePalette} from '@inkleaf/diagram/palette';
import {renderDiagramSvg} from '@inkleaf/diagram/svg';
import {type Block, type BlockType} from '@inkleaf/model/blocks';
import {getEmbedLabel} from '@inkleaf/model/conversion/embedReference';
import {escapeHtml} from '@inkleaf/model/conversion/html/renderElements';
import {renderFrameHtml} from '@inkleaf/model/embedLinks/framePolicy';
import {
  getEmbedLink,
  type EmbedLink,
} from '@inkleaf/model/embedLinks/parseEmbedLink';
import type {Attachment} from '@inkleaf/model/entities';
import {formatByteSize} from '@inkleaf/model/formatByteSize';

export interface PublicFile extends Attachment {
  url: string;
}

/**
 * Returns HTML that is not sanitized, so a renderer escapes every field. The page's policy allows no
 * script. `file` is the block's attachment. Undefined selects the default rendering.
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
      ? `Download · ${formatByteSize(file.sizeBytes)}`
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

const POSTER_STYLES = `
a { position: fixed; inset: 0; display: grid; place-content: center; justify-items: center; gap: 12px; outline-offset: -6px;
  background: linear-gradient(135deg, #212121, #2F398F); color: #FFF; font: 600 15px system-ui, sans-serif; text-decoration: none; }`;

/** The frame's first document. Its link loads the player in the same frame, without script. */
function renderPoster({embedUrl, siteName}: EmbedLink): string {
  return `<style>${POSTER_STYLES}</style>
    <a href="${escapeHtml(embedUrl)}" referrerpolicy="strict-origin">
      <svg width="72" viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="12" fill="#FFF"/><path d="M9 7l8 5-8 5z" fill="#212121"/></svg>
      Load from ${escapeHtml(siteName)}
    </a>`;
}

const renderExternalLink: EmbedRenderer = block => {
  const link = getEmbedLink(block);
  const label = getEmbedLabel(block);
  if (!link) {
    return renderCard({
      badge: 'link',
      title: label,
      detail: 'This link isn’t valid',
    });
  }
  const title = `${label} on ${link.siteName}`;
  const escapedUrl = escapeHtml(link.url);
  const player =
    link.kind === 'page'
      ? renderFrameHtml({class: block.type, title, srcdoc: renderPoster(link)})
      : `<${link.kind} controls preload="none" src="${escapedUrl}"></${link.kind}>`;
  return `<figure>
    ${player}
    <figcaption>${escapeHtml(title)} · <a href="${escapedUrl}" rel="noopener noreferrer">Open link</a></figcaption>
  </figure>`;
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
