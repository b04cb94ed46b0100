import type {BlockType} from '@inkleaf/model/blocks';
import {MARK_NAMES} from '@inkleaf/model/richText';
import {redoDepth, undoDepth} from '@codemirror/commands';
import type {EditorState} from '@codemirror/state';
import type {ToolbarState} from '../protocol';
import type {LineModel} from './LineModel';
import {
  findLink,
  findMarkRange,
  findSyntaxNode,
  parseLinePrefix,
} from './syntax';

const BLOCK_TYPES_BY_NODE_NAME: Record<string, BlockType> = {
  FencedCode: 'code',
  Table: 'table',
  HorizontalRule: 'divider',
};

export function getToolbarState(
  state: EditorState,
  model: LineModel,
): ToolbarState {
  const line = state.doc.lineAt(state.selection.main.from);
  const block = model.getBlock(line.number);
  const prefix = parseLinePrefix(line.text);
  const nodeName =
    findSyntaxNode(state, ...Object.keys(BLOCK_TYPES_BY_NODE_NAME))?.name ?? '';
  const blockType =
    block.type === 'sourceLine'
      ? (BLOCK_TYPES_BY_NODE_NAME[nodeName] ?? prefix.blockType)
      : block.type;
  return {
    marks: MARK_NAMES.filter(mark => findMarkRange(state, mark)),
    blockId: block.id,
    blockType,
    headingLevel: blockType === 'heading' ? prefix.marker.trim().length : null,
    codeLanguage: null,
    linkUrl: findLink(state)?.url ?? null,
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
  };
}
