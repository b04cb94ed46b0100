import {BLOCK_TYPES, type Block} from '@inkleaf/model/blocks';
import {Editor, Extension} from '@tiptap/core';
import {Dropcursor, Gapcursor} from '@tiptap/extensions';
import {history} from '@tiptap/pm/history';
import {Plugin} from '@tiptap/pm/state';
import type {NodeViewConstructor} from '@tiptap/pm/view';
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
import {createIdPlugin} from './idPlugin';
import {BlockInputRules} from './inputRules';
import {createInteractionPlugin} from './interactionPlugin';
import {createKeymapPlugin} from './keymap';
import {SCHEMA_EXTENSIONS} from './schema';
import {createRemoteRangesPlugin} from './undo';

function createBlockViewPlugin(
  context: SurfaceContext,
  blockViews: Set<BlockView>,
): Plugin {
  const createView: NodeViewConstructor = (node, view, getPosition) =>
    new BlockView(node, view, getPosition, context, blockViews);
  return new Plugin({
    props: {
      nodeViews: Object.fromEntries(
        BLOCK_TYPES.map(type => [getNodeName(type), createView]),
      ),
    },
  });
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
      createBlockViewPlugin(context, blockViews),
      createDragHandlePlugin(context.parent),
      createIdPlugin(),
      createRemoteRangesPlugin(),
      history({depth: 500}),
      ...createDecorationPlugins(),
    ],
  });
  return new Editor({
    element: context.parent,
    content: {type: 'doc', content: blocks.map(createNodeJson)},
    extensions: [
      ...SCHEMA_EXTENSIONS,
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
