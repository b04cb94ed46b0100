import {getStringField} from '@inkleaf/model/blocks';
import {MARK_NAMES} from '@inkleaf/model/richText';
import {getMarkAttributes, isMarkActive} from '@tiptap/core';
import {redoDepth, undoDepth} from '@tiptap/pm/history';
import type {EditorState} from '@tiptap/pm/state';
import type {ToolbarState} from '../protocol';
import {getBlockType, readBlock} from './blockMapping';
import {getBlockNodeAt} from './positions';

export function getLinkUrl(state: EditorState): string | null {
  return getMarkAttributes(state, 'link').href ?? null;
}

export function getToolbarState(state: EditorState): ToolbarState {
  const node = getBlockNodeAt(state.selection.$from);
  const blockType = getBlockType(node);
  return {
    marks: MARK_NAMES.filter(name => isMarkActive(state, name)),
    blockId: node.attrs.id,
    blockType,
    headingLevel: blockType === 'heading' ? (node.attrs.level ?? 1) : null,
    codeLanguage:
      blockType === 'code'
        ? (getStringField(readBlock(node), 'language') ?? '')
        : null,
    linkUrl: getLinkUrl(state),
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
  };
}
