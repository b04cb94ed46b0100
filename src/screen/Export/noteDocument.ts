import {toBytes, toText} from '@inkleaf/crypto/encoding';
import {isDiagramBlock} from '@inkleaf/diagram/fields';
import {PALETTES} from '@inkleaf/diagram/palette';
import {renderDiagramSvg} from '@inkleaf/diagram/svg';
import type {Block} from '@inkleaf/model/blocks';
import {convertBlocksToHtml} from '@inkleaf/model/conversion/blocksToHtml';
import {convertBlocksToMarkdown} from '@inkleaf/model/conversion/blocksToMarkdown';
import {getEmbedLabel} from '@inkleaf/model/conversion/embedReference';
import {escapeHtml} from '@inkleaf/model/conversion/html/renderElements';
import type {NoteView} from '@inkleaf/sync/types';

/** Data URLs by attachment link, which make a document one self-contained file. */
export type ImageUrls = ReadonlyMap<string, string>;

type DocumentContent = Pick<NoteView, 'title' | 'blocks'>;

const DOCUMENT_STYLES = `
@page { margin: 18mm; }
body { margin: 0; color: #212121; font: 11pt/1.55 system-ui, sans-serif; overflow-wrap: break-word; print-color-adjust: exact; }
@media screen { body { max-width: 44em; margin: auto; padding: 2em 1.25em; font-size: 16px; } }
h1, h2, h3, h4, h5, h6 { line-height: 1.25; break-after: avoid; }
h1, h2, h3, h4, h5, h6, p, li, th, td { unicode-bidi: plaintext; }
header h1 { margin: 0 0 0.6em; padding-bottom: 0.4em; border-bottom: 1px solid #DDD; }
main h1 { font-size: 1.6em; }
p { margin: 0.6em 0; orphans: 2; widows: 2; }
a { color: #0F6DB6; }
img { max-width: 100%; max-height: 240mm; }
img, tr { break-inside: avoid; }
blockquote { margin: 0.6em 0; padding-inline-start: 1em; border-inline-start: 3px solid #CCC; color: #555; }
code { font: 0.9em ui-monospace, Menlo, Consolas, monospace; }
pre { padding: 0.8em 1em; border-radius: 6px; background: #F5F5F5; white-space: pre-wrap; }
table { width: 100%; margin: 0.8em 0; border-collapse: collapse; }
th, td { min-width: 2em; padding: 0.35em 0.6em; border: 1px solid #CCC; vertical-align: top; overflow-wrap: anywhere; }
th { background: #F5F5F5; }
th:not([align]) { text-align: start; }
hr { border: 0; border-top: 1px solid #DDD; }
mark { background: #FFF0A8; }
.task-list-item { list-style: none; }
.task-list-item input { appearance: none; width: 1em; height: 1em; margin-block: 0; margin-inline: -1.5em 0.2em;
  border: 1px solid; border-radius: 3px; color: inherit; font: inherit; line-height: 0.9; text-align: center; vertical-align: middle; }
.task-list-item input:checked::before { content: '✓'; }
`;

function getDiagramUrl(block: Block): string | undefined {
  if (!isDiagramBlock(block)) {
    return undefined;
  }
  const {svg} = renderDiagramSvg(block, PALETTES.light, {
    margin: 12,
    isOpaque: true,
  });
  return `data:image/svg+xml;base64,${toText(toBytes(svg, 'utf8'), 'base64')}`;
}

export function renderMarkdownDocument(
  {blocks}: DocumentContent,
  imageUrls: ImageUrls,
): string {
  return convertBlocksToMarkdown(blocks, {
    resolveLink: url => imageUrls.get(url),
    formatEmbed(block) {
      const url = getDiagramUrl(block);
      return url && `![${getEmbedLabel(block)}](${url})`;
    },
  });
}

export function renderHtmlDocument(
  {title, blocks}: DocumentContent,
  imageUrls: ImageUrls,
): string {
  const titleHtml = escapeHtml(title || 'Untitled');
  const bodyHtml = convertBlocksToHtml(blocks, {
    resolveLink: url => imageUrls.get(url),
    renderEmbed(block) {
      const url = getDiagramUrl(block);
      return url && `<p><img alt="${getEmbedLabel(block)}" src="${url}"></p>`;
    },
  });
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${titleHtml}</title>
<style>${DOCUMENT_STYLES}</style>
</head>
<body>
<header><h1>${titleHtml}</h1></header>
<main>${bodyHtml}</main>
</body>
</html>
`;
}
