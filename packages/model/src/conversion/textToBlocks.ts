import {createBlock, type Block} from '../blocks';
import {isSafeLink} from '../links';
import {createRichText, type RichText, type Span} from '../richText';
import {markdownParser} from './markdown/parser';
import {removeByteOrderMark, splitLines} from './markdown/syntax';

function linkUrls(line: string): RichText {
  const spans: Span[] = [];
  let startIndex = 0;
  for (const {index, lastIndex, raw} of markdownParser.linkify.match(line) ??
    []) {
    if (isSafeLink(raw)) {
      spans.push({text: line.slice(startIndex, index)}, {text: raw, link: raw});
      startIndex = lastIndex;
    }
  }
  return createRichText([...spans, {text: line.slice(startIndex)}]);
}

/** Converts plain text to one paragraph per line. URLs become links; nothing else is syntax. */
export function convertTextToBlocks(text: string): Block[] {
  const lines = splitLines(removeByteOrderMark(text));
  if (lines.at(-1) === '') {
    lines.pop();
  }
  return lines.map(line => createBlock('paragraph', {text: linkUrls(line)}));
}
