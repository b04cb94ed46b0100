import {BLOCK_TYPES, type Block} from '@inkleaf/model/blocks';
import {
  Editor,
  Extension,
  Node,
  type Extensions,
  type NodeViewRenderer,
} from '@tiptap/core';
import {Dropcursor, Gapcursor} from '@tiptap/extensions';
import {history} from '@tiptap/pm/history';
import {
  SCROLL_MARGIN_PX,
  TEXTBOX_ATTRIBUTES,
  type SurfaceContext,
} from '../Surface';
import {createNodeJson, getNodeName} from './blockMapping';
import {BlockView} from './BlockView';
import {createClipboardPlugin} from './clipboardPlugin';
import {createDecorationPlugins} from './decorations';
import {createDragHandlePlugin} from './dragHandlePlugin';
import {createHighlightPlugin} from './highlightPlugin';
import {createIdPlugin} from './idPlugin';
import {BlockInputRules} from './inputRules';
import {createInteractionPlugin} from './interactionPlugin';
import {createKeymapPlugin} from './keymap';
import {SCHEMA_EXTENSIONS} from './schema';
import {createRemoteRangesPlugin} from './undo';

const BLOCK_NODE_NAMES = new Set(BLOCK_TYPES.map(getNodeName));

/** Node views from a plugin would make Tiptap draw the document twice. */
function addBlockViews(
  context: SurfaceContext,
  blockViews: Set<BlockView>,
): Extensions {
  const createView: NodeViewRenderer = ({node, view, getPos}) =>
    new BlockView(node, view, getPos, context, blockViews);
  return SCHEMA_EXTENSIONS.map(extension =>
    extension instanceof Node && BLOCK_NODE_NAMES.has(extension.name)
      ? extension.extend({addNodeView: () => createView})
      : extension,
  );
}

/** `blockViews` receives the view of each block that is drawn. */
export function createTiptapEditor(
  blocks: readonly Block[],
  context: SurfaceContext,
  blockViews: Set<BlockView>,
): Editor {
  const BlockEditing = Extension.create({
    name: 'blockEditing',
    // Above Tiptap's own extensions, whose key bindings are the fallback.
    priority: 1100,
    addProseMirrorPlugins: () => [
      createKeymapPlugin(),
      createInteractionPlugin(context),
      createClipboardPlugin(context),
      createDragHandlePlugin(context.parent),
      createIdPlugin(),
      createRemoteRangesPlugin(),
      createHighlightPlugin(),
      history({depth: 500}),
      ...createDecorationPlugins(),
    ],
  });
  return new Editor({
    element: context.parent,
    content: {type: 'doc', content: blocks.map(createNodeJson)},
    extensions: [
      ...addBlockViews(context, blockViews),
      BlockEditing,
      BlockInputRules,
      Gapcursor,
      Dropcursor.configure({color: 'var(--primary)', width: 2}),
    ],
    enablePasteRules: ['link'],
    enableCoreExtensions: {
      clipboardTextSerializer: false,
      delete: false,
      drop: false,
      paste: false,
      textDirection: false,
    },
    editorProps: {
      attributes: TEXTBOX_ATTRIBUTES,
      scrollMargin: SCROLL_MARGIN_PX,
      scrollThreshold: SCROLL_MARGIN_PX / 2,
    },
  });
}
