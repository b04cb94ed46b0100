import type {Block} from '../../blocks';
import {isSafeLink} from '../../links';
import {getEmbedUrl} from '../blockContent';
import {getEmbedLabel} from '../embedReference';
import {markdownParser} from '../markdown/parser';

export interface HtmlRenderOptions {
  /** Returns the HTML of an embed block, which is not sanitized, or undefined for the default. */
  renderEmbed?(block: Block): string | undefined;
  /**
   * Maps an `inkleaf://` link to the URL to write, which is not checked. Undefined leaves only the
   * link's text.
   */
  resolveLink?(url: string): string | undefined;
}

const RASTER_DATA_URL = /^data:image\/(?:png|jpeg|gif|webp);base64,/i;

export const {escapeHtml} = markdownParser.utils;

function resolveSafeUrl(
  url: string | undefined,
  options: HtmlRenderOptions,
): string | undefined {
  if (url === undefined || !isSafeLink(url)) {
    return undefined;
  }
  return options.resolveLink && /^inkleaf:/i.test(url)
    ? options.resolveLink(url)
    : url;
}

export function renderLink(
  innerHtml: string,
  url: string | undefined,
  options: HtmlRenderOptions,
): string {
  const href = resolveSafeUrl(url, options);
  return href === undefined
    ? innerHtml
    : `<a href="${escapeHtml(href)}" rel="noopener noreferrer">${innerHtml}</a>`;
}

export function renderImage(
  url: string,
  alt: string,
  options: HtmlRenderOptions,
): string {
  const source = RASTER_DATA_URL.test(url) ? url : resolveSafeUrl(url, options);
  return source === undefined
    ? escapeHtml(alt)
    : `<img src="${escapeHtml(source)}" alt="${escapeHtml(alt)}">`;
}

export const TASK_ITEM_START_TAG = '<li class="task-list-item">';

export function renderCheckbox(isChecked: boolean): string {
  return `<input type="checkbox" aria-label="To-do" disabled${isChecked ? ' checked' : ''}>`;
}

export function renderEmbed(block: Block, options: HtmlRenderOptions): string {
  const customHtml = options.renderEmbed?.(block);
  if (customHtml !== undefined) {
    return customHtml;
  }
  const url = getEmbedUrl(block) ?? '';
  const label = getEmbedLabel(block);
  return block.type === 'image'
    ? `<p>${renderImage(url, label, options)}</p>`
    : `<p>${renderLink(escapeHtml(label), url, options)}</p>`;
}
