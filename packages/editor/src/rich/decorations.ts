import type {Node} from '@tiptap/pm/model';
import {Plugin, PluginKey, type EditorState} from '@tiptap/pm/state';
import {Decoration, DecorationSet, type EditorView} from '@tiptap/pm/view';
import type {RemoteCursor} from '../protocol';
import {createCaretElement, getCursorStyle} from '../shared/remoteCursors';
import {getBlockNodeAt, resolveTextPosition} from './positions';

type LayerKey = PluginKey<DecorationSet>;

export const cursorLayer: LayerKey = new PluginKey('cursors');
export const matchLayer: LayerKey = new PluginKey('matches');

/** Holds decorations that `setDecorations` replaces and that follow edits in between. */
function createLayerPlugin(key: LayerKey): Plugin {
  return new Plugin<DecorationSet>({
    key,
    state: {
      init: () => DecorationSet.empty,
      apply: (transaction, decorations) =>
        transaction.getMeta(key) ??
        decorations.map(transaction.mapping, transaction.doc),
    },
    props: {decorations: state => key.getState(state)},
  });
}

export function setDecorations(
  view: EditorView,
  key: LayerKey,
  decorations: Decoration[],
): void {
  view.dispatch(
    view.state.tr.setMeta(
      key,
      DecorationSet.create(view.state.doc, decorations),
    ),
  );
}

export function createCursorDecorations(
  doc: Node,
  cursor: RemoteCursor,
): Decoration[] {
  const $head = resolveTextPosition(doc, cursor.selection.head);
  if (!$head) {
    return [];
  }
  const $anchor = resolveTextPosition(doc, cursor.selection.anchor) ?? $head;
  const style = getCursorStyle(cursor);
  const blockStart = $head.before(1);
  const decorations = [
    Decoration.node(blockStart, blockStart + getBlockNodeAt($head).nodeSize, {
      class: 'ink-peer-block',
      style,
    }),
    Decoration.inline($head.min($anchor).pos, $head.max($anchor).pos, {
      class: 'ink-peer-selection',
      style,
    }),
  ];
  if ($head.parent.isTextblock) {
    decorations.push(
      Decoration.widget($head.pos, () => createCaretElement(cursor), {
        key: [cursor.clientId, cursor.displayName, cursor.color].join(),
        side: 1,
        ignoreSelection: true,
      }),
    );
  }
  return decorations;
}

/** Marks the only block of an empty note, and the to-do that holds the cursor. */
function decorateCurrentBlock({
  doc,
  selection: {$head},
}: EditorState): DecorationSet | null {
  const {type, content} = $head.parent;
  const isEmptyNote =
    doc.childCount === 1 && type.name === 'paragraph' && content.size === 0;
  if (!isEmptyNote && type.name !== 'todo') {
    return null;
  }
  return DecorationSet.create(doc, [
    Decoration.node($head.before(), $head.after(), {
      class: isEmptyNote ? 'ink-empty' : 'ink-current',
    }),
  ]);
}

export function createDecorationPlugins(): Plugin[] {
  return [
    createLayerPlugin(cursorLayer),
    createLayerPlugin(matchLayer),
    new Plugin({props: {decorations: decorateCurrentBlock}}),
  ];
}
