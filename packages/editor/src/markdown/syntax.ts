import type {BlockType} from '@inkleaf/model/blocks';
import type {MarkName} from '@inkleaf/model/richText';
import {syntaxTree} from '@codemirror/language';
import type {EditorState} from '@codemirror/state';
import type {TextRange} from '../Surface';

type SyntaxNode = ReturnType<typeof syntaxTree>['topNode'];

/** A construct, and its content without the delimiters. */
interface DelimitedRange extends TextRange {
  content: TextRange;
}

export const MARK_SYNTAX: Record<
  MarkName,
  {open: string; close: string; nodeName?: string}
> = {
  bold: {open: '**', close: '**', nodeName: 'StrongEmphasis'},
  italic: {open: '*', close: '*', nodeName: 'Emphasis'},
  strike: {open: '~~', close: '~~', nodeName: 'Strikethrough'},
  code: {open: '`', close: '`', nodeName: 'InlineCode'},
  underline: {open: '<u>', close: '</u>'},
  highlight: {open: '<mark>', close: '</mark>'},
};

const MARKER_PATTERNS: [BlockType, RegExp][] = [
  ['heading', /^#{1,6} /],
  ['todo', /^(?:[-*+]|\d+[.)]) \[[ xX]\] /],
  ['bulletItem', /^[-*+] /],
  ['orderedItem', /^\d+[.)] /],
  ['quote', /^> ?/],
];

export function parseLinePrefix(text: string): {
  blockType: BlockType;
  indentLength: number;
  marker: string;
} {
  const content = text.trimStart();
  const indentLength = text.length - content.length;
  for (const [blockType, pattern] of MARKER_PATTERNS) {
    const marker = pattern.exec(content)?.[0];
    if (marker) {
      return {blockType, indentLength, marker};
    }
  }
  return {blockType: 'paragraph', indentLength, marker: ''};
}

/** Returns the innermost node with one of `nodeNames` that contains the selection. */
export function findSyntaxNode(
  state: EditorState,
  ...nodeNames: string[]
): SyntaxNode | undefined {
  const {from, to} = state.selection.main;
  for (const side of [-1, 1] as const) {
    for (
      let node: SyntaxNode | null = syntaxTree(state).resolveInner(from, side);
      node;
      node = node.parent
    ) {
      if (nodeNames.includes(node.name) && node.to >= to) {
        return node;
      }
    }
  }
  return undefined;
}

function findTagRange(
  state: EditorState,
  open: string,
  close: string,
): DelimitedRange | undefined {
  const selection = state.selection.main;
  const line = state.doc.lineAt(selection.from);
  const openIndex = line.text.lastIndexOf(open, selection.from - line.from);
  const closeIndex = line.text.indexOf(close, openIndex);
  const from = line.from + openIndex;
  const to = line.from + closeIndex + close.length;
  return openIndex !== -1 && closeIndex !== -1 && to >= selection.to
    ? {from, to, content: {from: from + open.length, to: to - close.length}}
    : undefined;
}

function findNodeRange(
  state: EditorState,
  nodeName: string,
): DelimitedRange | undefined {
  const node = findSyntaxNode(state, nodeName);
  return node?.firstChild && node.lastChild
    ? {
        from: node.from,
        to: node.to,
        content: {from: node.firstChild.to, to: node.lastChild.from},
      }
    : undefined;
}

/** Returns the marked text around the selection. A cursor outside the delimiters is not in it. */
export function findMarkRange(
  state: EditorState,
  mark: MarkName,
): DelimitedRange | undefined {
  const {open, close, nodeName} = MARK_SYNTAX[mark];
  const {from, to} = state.selection.main;
  const range = nodeName
    ? findNodeRange(state, nodeName)
    : findTagRange(state, open, close);
  return range && from < range.to && to > range.from ? range : undefined;
}

export function findLink(
  state: EditorState,
): (DelimitedRange & {url: string}) | undefined {
  const node =
    findSyntaxNode(state, 'Link', 'Autolink') ?? findSyntaxNode(state, 'URL');
  const urlNode = node?.name === 'URL' ? node : node?.getChild('URL');
  const isAfterLink =
    node?.name === 'Link' && state.selection.main.from === node.to;
  if (!node || !urlNode || isAfterLink) {
    return undefined;
  }
  const [open, close] = node.getChildren('LinkMark');
  return {
    from: node.from,
    to: node.to,
    content: {from: open?.to ?? node.from, to: close?.from ?? node.to},
    url: state.sliceDoc(urlNode.from, urlNode.to).replace(/^<|>$/g, ''),
  };
}
