import {Marked} from 'marked';
import {getStringField, isEmbedBlockType, type Block} from '../blocks';
import {convertBlocksToHtml} from './blocksToHtml';
import {isLiteralTag} from './html/elements';
import {
  escapeHtml,
  renderCheckbox,
  TASK_ITEM_START_TAG,
  type HtmlRenderOptions,
} from './html/renderElements';
import {EMBED_INDEX_ATTRIBUTE, sanitizeHtml} from './html/sanitizeHtml';
import {
  countFrontMatterLines,
  FOOTNOTE_DEFINITION_START,
  removeByteOrderMark,
  removeContainerMarkers,
  splitLines,
} from './markdown/syntax';
import {getSourceLine} from './sourceBlocks';

const MAX_CONTAINER_PREFIX_LENGTH = 100;
const MAX_DELIMITER_PAIR_COUNT = 1_000_000;

const marked = new Marked({
  breaks: true,
  tokenizer: {
    // Undefined keeps a footnote visible as text; false defers to the built-in tokenizer.
    def: source => (FOOTNOTE_DEFINITION_START.test(source) ? undefined : false),
  },
  renderer: {
    listitem({task, text, tokens}) {
      // `marked` does not recognise a to-do that has no text yet.
      const taskState = task ? undefined : /^\[([ xX])\]\s*$/.exec(text)?.[1];
      if (taskState) {
        return `${TASK_ITEM_START_TAG}${renderCheckbox(taskState !== ' ')}</li>\n`;
      }
      return (
        task && `${TASK_ITEM_START_TAG}${this.parser.parse(tokens)}</li>\n`
      );
    },
    html: ({text, block}) => !block && isLiteralTag(text) && escapeHtml(text),
  },
});

/** `marked` recurses once per container and takes quadratic time in a paragraph's delimiters. */
function exceedsMarkedLimits(lines: readonly string[]): boolean {
  let pairCount = 0;
  let paragraphDelimiterCount = 0;
  return lines.some(line => {
    const text = removeContainerMarkers(line);
    const delimiterCount = text.match(/[*_~[]/g)?.length ?? 0;
    paragraphDelimiterCount =
      line.trim() === '' ? 0 : paragraphDelimiterCount + delimiterCount;
    pairCount += delimiterCount * paragraphDelimiterCount;
    return (
      line.length - text.length > MAX_CONTAINER_PREFIX_LENGTH ||
      pairCount > MAX_DELIMITER_PAIR_COUNT
    );
  });
}

/** Renders the blocks of a Markdown note for the preview, as HTML that cannot run script. */
export function convertMarkdownNoteToHtml(
  blocks: readonly Block[],
  options: HtmlRenderOptions = {},
): string {
  const embeds: Block[] = [];
  const sourceLines = blocks.map(block => {
    if (!isEmbedBlockType(block.type)) {
      return getSourceLine(block);
    }
    // Unlike a `div`, a `pre` ends its HTML block without a blank line.
    const placeholder = `<pre ${EMBED_INDEX_ATTRIBUTE}="${embeds.length}"></pre>`;
    embeds.push(block);
    return (getStringField(block, 'linePrefix') ?? '') + placeholder;
  });
  const lines = splitLines(removeByteOrderMark(sourceLines.join('\n')));
  if (exceedsMarkedLimits(lines)) {
    return convertBlocksToHtml(blocks, options);
  }
  const frontMatter = lines.splice(0, countFrontMatterLines(lines)).join('\n');
  const frontMatterHtml =
    frontMatter && `<pre>${escapeHtml(frontMatter)}</pre>`;
  const bodyHtml = marked.parse(lines.join('\n'), {async: false});
  return sanitizeHtml(frontMatterHtml + bodyHtml, options, embeds);
}
