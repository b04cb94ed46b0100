import type {Token} from 'markdown-it';
import {isTextField, type Block} from '../blocks';
import {getPlainText} from '../richText';
import {readTable} from '../table';
import {
  markdownParser,
  parseBlockTokens,
  parseInlineTokens,
} from './markdown/parser';
import {getTokenText} from './markdown/readInline';
import {FOOTNOTE_DEFINITION_START, TASK_MARKER} from './markdown/syntax';

const HTML_MARKUP =
  /<(script|style)\b[^]*?(?:<\/\1>|$)|<!--[^]*?(?:-->|$)|<[^<>]*>/gi;

function getInlineText(source: string): string {
  return getTokenText(parseInlineTokens(source, {}));
}

function getBlockTokenText({type, content}: Token): string {
  switch (type) {
    case 'inline':
      return getInlineText(content.replace(TASK_MARKER, ''));
    case 'footnote':
      return getInlineText(content.replace(FOOTNOTE_DEFINITION_START, ''));
    case 'html_block':
      return markdownParser.utils
        .unescapeAll(content.replace(HTML_MARKUP, ' '))
        .replace(/\s+/g, ' ');
    case 'front_matter':
      return content.split('\n').slice(1, -1).join('\n');
    default:
      return content;
  }
}

function joinLines(lines: readonly string[]): string {
  return lines.filter(line => line !== '').join('\n');
}

/** Returns the text that a person sees in a rich block, without syntax. Tabs separate table cells. */
export function getBlockText(block: Block): string {
  const {fields} = block;
  switch (block.type) {
    case 'table':
      return readTable(block)
        .rows.map(row => row.cells.map(getPlainText).join('\t'))
        .join('\n');
    case 'rawMarkdown':
      return joinLines(
        parseBlockTokens(getPlainText(fields.text), {}).map(token =>
          getBlockTokenText(token).trim(),
        ),
      );
    case 'video_link':
    case 'prototype_link':
      return getPlainText(fields.url);
    default:
      // Sorted, because the order of a block's fields differs between replicas.
      return joinLines(
        Object.keys(fields)
          .filter(
            fieldName => isTextField(fieldName) || fieldName === 'fileName',
          )
          .sort()
          .map(fieldName => getPlainText(fields[fieldName])),
      );
  }
}
