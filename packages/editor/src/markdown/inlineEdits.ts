import type {MarkName} from '@inkleaf/model/richText';
import type {EditorState, Line, TransactionSpec} from '@codemirror/state';
import type {TextRange} from '../Surface';
import {findLink, findMarkRange, MARK_SYNTAX, parseLinePrefix} from './syntax';

export function replaceText(
  {from, to}: TextRange,
  text: string,
): TransactionSpec {
  return {
    changes: {from, to, insert: text},
    selection: {anchor: from + text.length},
  };
}

/** Emphasis cannot include a list marker, nor start or end with a space. */
function getMarkableRange(line: Line, selection: TextRange): TextRange {
  const {indentLength, marker} = parseLinePrefix(line.text);
  const from = Math.max(
    selection.from,
    line.from + indentLength + marker.length,
  );
  const text = line.text.slice(from - line.from, selection.to - line.from);
  return {
    from: from + text.length - text.trimStart().length,
    to: from + text.trimEnd().length,
  };
}

function toggleMarkAtCursor(
  state: EditorState,
  mark: MarkName,
): TransactionSpec {
  const {open, close} = MARK_SYNTAX[mark];
  const {head} = state.selection.main;
  const emptyPair = {
    from: Math.max(0, head - open.length),
    to: head + close.length,
  };
  return head >= open.length &&
    state.sliceDoc(emptyPair.from, emptyPair.to) === open + close
    ? {changes: emptyPair}
    : {
        changes: {from: head, insert: open + close},
        selection: {anchor: head + open.length},
      };
}

export function toggleMark(
  state: EditorState,
  lines: Line[],
  mark: MarkName,
): TransactionSpec {
  const selection = state.selection.main;
  const marked = findMarkRange(state, mark);
  if (marked) {
    // At the end of the marked text, the command ends the mark, as it does in rich text.
    return selection.empty && selection.head === marked.content.to
      ? {selection: {anchor: marked.to}}
      : {
          changes: [
            {from: marked.from, to: marked.content.from},
            {from: marked.content.to, to: marked.to},
          ],
        };
  }
  if (selection.empty) {
    return toggleMarkAtCursor(state, mark);
  }
  const {open, close} = MARK_SYNTAX[mark];
  return {
    changes: lines
      .map(line => getMarkableRange(line, selection))
      .filter(({from, to}) => from < to)
      .flatMap(({from, to}) => [
        {from, insert: open},
        {from: to, insert: close},
      ]),
  };
}

function formatLinkSource(source: string, url: string): string {
  return `[${source}](${/[\s()]/.test(url) ? `<${url}>` : url})`;
}

export function formatLink(text: string, url: string): string {
  return formatLinkSource(text.replace(/[\\[\]*_`<~]/g, '\\$&'), url);
}

export function setLink(
  state: EditorState,
  url: string | null,
  text?: string,
): TransactionSpec {
  const link = findLink(state);
  const {from, to} = link?.content ?? state.selection.main;
  const source = state.sliceDoc(from, to);
  const range = link ?? state.selection.main;
  if (url === null) {
    return replaceText(range, source);
  }
  return replaceText(
    range,
    text || source === ''
      ? formatLink(text || url, url)
      : formatLinkSource(source, url),
  );
}
