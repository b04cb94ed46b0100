import {parseHtml} from '@inkleaf/model/conversion/html/parseHtml';
import {escapeHtml} from '@inkleaf/model/conversion/html/renderElements';
import {findCodeLanguage, type CodeLanguage} from './languages';
import {tokenizeCode} from './tokenizeCode';

/** Bounds the time and the added markup of one call; later code blocks stay plain. */
export const MAX_HIGHLIGHTED_LENGTH = 100_000;

/** The converters write this exact form, and escape every `<` in text and attribute values. */
const CODE_BLOCK = /(<pre><code class="language-([^"]+)">)([^<]+)(?=<\/code>)/g;

function renderTokens(code: string, language: CodeLanguage): string {
  let html = '';
  let offset = 0;
  for (const {from, to, className} of tokenizeCode(code, language.id)) {
    html += escapeHtml(code.slice(offset, from));
    html += `<span class="${className}">${escapeHtml(code.slice(from, to))}</span>`;
    offset = to;
  }
  return html + escapeHtml(code.slice(offset));
}

/** Wraps the tokens of code blocks in spans. `noteHtml` is the output of a note's HTML converter. */
export function highlightHtml(noteHtml: string): string {
  let highlightedLength = 0;
  return noteHtml.replace(
    CODE_BLOCK,
    (blockHtml, startTags: string, languageName: string, codeHtml: string) => {
      const language = findCodeLanguage(languageName);
      if (!language || highlightedLength >= MAX_HIGHLIGHTED_LENGTH) {
        return blockHtml;
      }
      // `codeHtml` has no element, so every child is decoded text.
      const code = parseHtml(codeHtml).children.join('');
      highlightedLength += code.length;
      return startTags + renderTokens(code, language);
    },
  );
}
