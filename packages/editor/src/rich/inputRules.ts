import type {TextBlockType} from '@inkleaf/model/blocks';
import {Extension, InputRule} from '@tiptap/core';
import type {Attrs} from '@tiptap/pm/model';
import {isListItem, setBlockType} from './transforms';

function createBlockRule(
  find: RegExp,
  blockType: TextBlockType,
  getAttributes?: (capturedText: string) => Attrs,
): InputRule {
  return new InputRule({
    find,
    handler({state, range, match}) {
      const {$from} = state.selection;
      // `- [ ] ` passes through a bullet item.
      const isConvertible =
        $from.parent.type.name === 'paragraph' ||
        (blockType === 'todo' && isListItem($from.parent));
      if (isConvertible && range.from === $from.start()) {
        setBlockType(
          state.tr.delete(range.from, range.to),
          $from.before(),
          blockType,
          getAttributes?.(match[1] ?? ''),
        );
      }
    },
  });
}

function createDividerRule(): InputRule {
  return new InputRule({
    // iOS replaces two hyphens with an em dash.
    find: /^(?:---|—-|___ |\*\*\* )$/,
    handler({state, range}) {
      const {$from} = state.selection;
      if (
        $from.parent.type.name === 'paragraph' &&
        range.from === $from.start()
      ) {
        state.tr
          .delete(range.from, range.to)
          .insert($from.before(), state.schema.node('divider'));
      }
    },
  });
}

export const BlockInputRules = Extension.create({
  name: 'blockInputRules',
  // Above the keymap, so that Enter completes a code fence.
  priority: 1200,
  addInputRules: () => [
    createBlockRule(/^(#{1,6})[^\S\n]$/, 'heading', hashes => ({
      level: hashes.length,
    })),
    createBlockRule(/^[-*+•][^\S\n]$/, 'bulletItem'),
    createBlockRule(/^(\d{1,3})[.)][^\S\n]$/, 'orderedItem', digits => ({
      start: Number(digits) === 1 ? null : Number(digits),
    })),
    createBlockRule(/^\[([ xX]?)\][^\S\n]$/, 'todo', mark => ({
      done: mark.trim() === '' ? null : true,
    })),
    createBlockRule(/^>[^\S\n]$/, 'quote'),
    createBlockRule(/^(?:```|~~~)([\w+#-]*)\s$/, 'code', language => ({
      language: language || null,
    })),
    createDividerRule(),
  ],
});
