import {getStringField, isEmbedBlockType, type Block} from '../blocks';
import {convertBlocks} from './convertBlocks';
import {formatDestination} from './markdown/escape';
import {INTERNAL_LINK_DESTINATION} from './markdown/syntax';
import {getSourceLine} from './sourceBlocks';

interface MarkdownOptions {
  /** Returns the Markdown of an embed block, or undefined for its reference line. */
  formatEmbed?(block: Block): string | undefined;
  /** Returns the replacement of an `inkleaf://` link, such as a relative path, or undefined to keep it. */
  resolveLink?(url: string): string | undefined;
}

function writeLine(block: Block, options: MarkdownOptions): string {
  const embedSource = isEmbedBlockType(block.type)
    ? options.formatEmbed?.(block)
    : undefined;
  const linePrefix = getStringField(block, 'linePrefix') ?? '';
  return embedSource?.replace(/^/gm, () => linePrefix) ?? getSourceLine(block);
}

/** Returns the Markdown source of a note in either format. */
export function convertBlocksToMarkdown(
  blocks: readonly Block[],
  options: MarkdownOptions = {},
): string {
  return convertBlocks(blocks, 'markdown')
    .map(block => writeLine(block, options))
    .join('\n')
    .replace(
      INTERNAL_LINK_DESTINATION,
      (match, opening: string, url: string) => {
        const resolvedUrl = options.resolveLink?.(url);
        return resolvedUrl === undefined
          ? match
          : opening + formatDestination(resolvedUrl);
      },
    );
}
