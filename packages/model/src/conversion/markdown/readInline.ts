import type {Env, Token} from 'markdown-it';
import {
  createRichText,
  getPlainText,
  type MarkName,
  type RichText,
  type Span,
} from '../../richText';
import {ELEMENT_MARKS, isLiteralTag} from '../html/elements';
import {parseInlineTokens} from './parser';
import {hasEscapesInMath} from './syntax';

class SpanReader {
  private readonly spans: Span[] = [];
  private readonly markDepths = new Map<MarkName, number>();
  private link: string | undefined;

  /** Returns false when `token` has no rich form. */
  readToken(token: Token): boolean {
    switch (token.type) {
      case 'text':
      case 'text_special':
        return this.addSpan({text: token.content});
      case 'code_inline':
        return this.addSpan({text: token.content, code: true});
      case 'softbreak':
      case 'hardbreak':
        return this.addSpan({text: '\n'});
      case 'link_open':
        this.link = getAttribute(token, 'href');
        return !hasInlineTitle(token);
      case 'link_close': {
        const hasText = this.spans.at(-1)?.link === this.link;
        this.link = undefined;
        return hasText;
      }
      case 'html_inline':
        return this.readHtmlTag(token.content);
      default:
        return this.changeMarkDepth(token.tag, token.nesting);
    }
  }

  /** Returns undefined while an HTML tag is unclosed. */
  getRichText(): RichText | undefined {
    return this.markDepths.size === 0 ? createRichText(this.spans) : undefined;
  }

  private addSpan(span: Span): true {
    if (this.link !== undefined) {
      span.link = this.link;
    }
    for (const markName of this.markDepths.keys()) {
      span[markName] = true;
    }
    this.spans.push(span);
    return true;
  }

  private readHtmlTag(tag: string): boolean {
    if (isLiteralTag(tag)) {
      return this.addSpan({text: tag});
    }
    const [, slash, name = ''] =
      /^<(\/?)(\w+) ?\/?>$/.exec(tag.toLowerCase()) ?? [];
    return name === 'br'
      ? this.addSpan({text: '\n'})
      : this.changeMarkDepth(name, slash ? -1 : 1);
  }

  private changeMarkDepth(elementName: string, change: number): boolean {
    const markName = ELEMENT_MARKS.get(elementName);
    if (!markName) {
      return false;
    }
    const depth = (this.markDepths.get(markName) ?? 0) + change;
    if (depth > 0) {
      this.markDepths.set(markName, depth);
    } else {
      this.markDepths.delete(markName);
    }
    return depth >= 0;
  }
}

export function getAttribute(token: Token, name: string): string {
  return String(token.attrGet(name) ?? '');
}

/** The title of a reference link is not counted, because its definition is kept. */
export function hasInlineTitle(token: Token): boolean {
  return token.attrGet('title') !== null && !token.meta?.label;
}

/** Returns undefined when rich text cannot hold all of `tokens`: an image, a link title or HTML. */
export function readInlineTokens(
  tokens: readonly Token[],
): RichText | undefined {
  const reader = new SpanReader();
  return tokens.every(token => reader.readToken(token))
    ? reader.getRichText()
    : undefined;
}

export function readInline(source: string, env: Env): RichText | undefined {
  return hasEscapesInMath(source)
    ? undefined
    : readInlineTokens(parseInlineTokens(source, env));
}

export function isLineBreak(token: Token): boolean {
  return token.type === 'softbreak' || token.type === 'hardbreak';
}

/** Returns the text of inline `tokens` without any syntax. */
export function getTokenText(tokens: readonly Token[]): string {
  return tokens
    .map(token => {
      if (token.children) {
        return getTokenText(token.children);
      }
      if (token.type === 'html_inline') {
        return getPlainText(readInlineTokens([token]));
      }
      return isLineBreak(token) ? '\n' : token.content;
    })
    .join('');
}
