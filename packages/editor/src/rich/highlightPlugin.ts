import type {Node} from '@tiptap/pm/model';
import {Plugin, PluginKey, type Transaction} from '@tiptap/pm/state';
import {Mapping, StepMap} from '@tiptap/pm/transform';
import {Decoration, DecorationSet, type EditorView} from '@tiptap/pm/view';
import {findCodeLanguage} from '../code/languages';
import {findChangedRange} from './documentDiff';

type Tokenizer = typeof import('../code/tokenizeCode');

/** `'pending'` means that the document has code and the tokenizer is not loaded. */
type HighlightState = DecorationSet | 'pending';

const highlightKey = new PluginKey<HighlightState>('highlight');

let tokenizer: Tokenizer | undefined;

export async function loadTokenizer(): Promise<void> {
  tokenizer = await import('../code/tokenizeCode');
}

function sumNodeSizes(nodes: readonly Node[]): number {
  return nodes.reduce((size, node) => size + node.nodeSize, 0);
}

/** Adds the tokens of `nodes`, the consecutive children of `doc` that start at `startPosition`. */
function addTokens(
  decorations: DecorationSet,
  doc: Node,
  nodes = doc.children,
  startPosition = 0,
): HighlightState {
  const addedDecorations: Decoration[] = [];
  let textStart = startPosition + 1;
  for (const node of nodes) {
    const language =
      node.type.name === 'codeBlock' && findCodeLanguage(node.attrs.language);
    if (language) {
      if (!tokenizer) {
        return 'pending';
      }
      for (const token of tokenizer.tokenizeCode(
        node.textContent,
        language.id,
      )) {
        addedDecorations.push(
          Decoration.inline(textStart + token.from, textStart + token.to, {
            class: token.className,
          }),
        );
      }
    }
    textStart += node.nodeSize;
  }
  return decorations.add(doc, addedDecorations);
}

/** Tokenizes only the blocks that `transaction` changed. */
function updateTokens(
  decorations: DecorationSet,
  {before, doc, mapping}: Transaction,
): HighlightState {
  const {startIndex, beforeNodes, afterNodes} = findChangedRange(before, doc);
  if (![...beforeNodes, ...afterNodes].some(({type}) => type.spec.code)) {
    return decorations.map(mapping, doc);
  }
  const startPosition = sumNodeSizes(doc.children.slice(0, startIndex));
  // Mapping through a replacement drops its tokens in linear time; `remove` is quadratic.
  const replacement = new Mapping([
    new StepMap([
      startPosition,
      sumNodeSizes(beforeNodes),
      sumNodeSizes(afterNodes),
    ]),
  ]);
  return addTokens(
    decorations.map(replacement, doc),
    doc,
    afterNodes,
    startPosition,
  );
}

function loadPendingTokens(view: EditorView): void {
  const isPending = () =>
    !view.isDestroyed && highlightKey.getState(view.state) === 'pending';
  if (isPending()) {
    loadTokenizer().then(
      () => isPending() && view.dispatch(view.state.tr),
      // Offline before the app is cached, the code stays plain.
      () => {},
    );
  }
}

/** Colours the syntax of code blocks. The tokenizer loads with the first block that names a language. */
export function createHighlightPlugin(): Plugin {
  return new Plugin<HighlightState>({
    key: highlightKey,
    state: {
      init: (_config, {doc}) => addTokens(DecorationSet.empty, doc),
      apply(transaction, state) {
        if (state === 'pending') {
          return tokenizer
            ? addTokens(DecorationSet.empty, transaction.doc)
            : state;
        }
        return transaction.docChanged
          ? updateTokens(state, transaction)
          : state;
      },
    },
    props: {
      decorations(editorState) {
        const state = highlightKey.getState(editorState);
        return state === 'pending' ? null : state;
      },
    },
    view(view) {
      loadPendingTokens(view);
      return {update: loadPendingTokens};
    },
  });
}
