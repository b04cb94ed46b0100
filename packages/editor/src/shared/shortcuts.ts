import type {TextBlockType} from '@inkleaf/model/blocks';

/** ProseMirror and CodeMirror name keys in the same way. */
export const BLOCK_SHORTCUTS: {
  key: string;
  blockType: TextBlockType;
  level?: number;
}[] = [
  {key: 'Mod-Alt-0', blockType: 'paragraph'},
  ...[1, 2, 3, 4, 5, 6].map(level => ({
    key: `Mod-Alt-${level}`,
    blockType: 'heading' as const,
    level,
  })),
  {key: 'Mod-Shift-7', blockType: 'orderedItem'},
  {key: 'Mod-Shift-8', blockType: 'bulletItem'},
  {key: 'Mod-Shift-9', blockType: 'todo'},
  {key: 'Mod-Shift-b', blockType: 'quote'},
  {key: 'Mod-Alt-c', blockType: 'code'},
];
