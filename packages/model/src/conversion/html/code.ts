import {createContent, type BlockContent} from '../blockContent';
import {BLOCK_ELEMENTS, DISCARDED_ELEMENTS} from './elements';
import {
  findDescendant,
  getClassNames,
  type HtmlElement,
  type HtmlNode,
} from './parseHtml';
import {getInlineStyle, hasMonospaceFont, isHidden, type Style} from './styles';

const LINE_NUMBER_CLASS =
  /^(?:linenos?|line-?number|line-numbers-rows|lnt?|gutter|hljs-ln-numbers)$/;
const LANGUAGE_CLASS =
  /(?:^|\s)(?:language-|lang-|highlight-source-|brush: ?)([\w+#-]+)/;

/** True for `pre`, and for the `div` that VS Code and Evernote write instead. */
export function isCodeBlock(element: HtmlElement, style: Style): boolean {
  return (
    element.name === 'pre' ||
    (style['-en-codeblock'] ?? style['--en-codeblock']) === 'true' ||
    (element.name === 'div' &&
      style['white-space'] === 'pre' &&
      hasMonospaceFont(style))
  );
}

/** Returns the programming language that `element` declares for the code inside it. */
export function getCodeLanguage({attributes}: HtmlElement): string | undefined {
  return (
    LANGUAGE_CLASS.exec(attributes.class ?? '')?.[1] ??
    (attributes['data-language'] || attributes['data-lang'] || undefined)
  );
}

function isDecoration(element: HtmlElement): boolean {
  return (
    element.name === 'button' ||
    DISCARDED_ELEMENTS.has(element.name) ||
    isHidden(element, getInlineStyle(element)) ||
    getClassNames(element).some(name => LINE_NUMBER_CLASS.test(name))
  );
}

function readCodeText(root: HtmlElement): string {
  const parts: string[] = [];
  function endLine(): void {
    if (parts.at(-1)?.endsWith('\n') === false) {
      parts.push('\n');
    }
  }
  function readNode(node: HtmlNode, index: number, siblings: HtmlNode[]): void {
    if (typeof node === 'string') {
      parts.push(node);
    } else if (node.name === 'br') {
      parts.push('\n');
    } else if (!isDecoration(node)) {
      const previous = siblings[index - 1];
      // Some highlighters write one `code` element per line.
      const isNextLine =
        node.name === 'code' &&
        typeof previous === 'object' &&
        previous.name === 'code';
      const isBlock = BLOCK_ELEMENTS.has(node.name);
      if (isBlock || isNextLine) {
        endLine();
      }
      node.children.forEach(readNode);
      if (isBlock) {
        endLine();
      }
    }
  }
  root.children.forEach(readNode);
  return parts
    .join('')
    .replace(/\u00a0/g, ' ')
    .replace(/^\n|\n$/g, '');
}

export function readCodeBlock(
  element: HtmlElement,
  inheritedLanguage: string | undefined,
): BlockContent[] {
  const text = readCodeText(element);
  const codeElement = findDescendant(element, ({name}) => name === 'code');
  const language = getCodeLanguage(codeElement ?? element) ?? inheritedLanguage;
  return text.trim() === '' ? [] : [createContent('code', {text, language})];
}
