import type {EditorCommand, ToolbarState} from '@inkleaf/editor/protocol';
import type {TextBlockType} from '@inkleaf/model/blocks';
import type {MarkName} from '@inkleaf/model/richText';
import type {IconName} from '../../../components/Icon';

export interface FormatTool {
  label: string;
  icon: IconName;
  command: EditorCommand | {name: 'editLink'};
  /** Where the main toolbar shows the tool. Elsewhere the format bar does. */
  mainToolbar?: 'always' | 'wide';
}

function toggleMark(mark: MarkName): EditorCommand {
  return {name: 'toggleMark', mark};
}

function toggleBlock(blockType: TextBlockType, level?: number): EditorCommand {
  return {name: 'toggleBlockType', blockType, level};
}

// prettier-ignore
const FORMAT_TOOLS: readonly FormatTool[] = [
  {label: 'Undo', icon: 'undo', command: {name: 'undo'}},
  {label: 'Redo', icon: 'redo', command: {name: 'redo'}},
  {label: 'Heading 1', icon: 'format-header-1', command: toggleBlock('heading', 1)},
  {label: 'Heading 2', icon: 'format-header-2', command: toggleBlock('heading', 2)},
  {label: 'Heading 3', icon: 'format-header-3', command: toggleBlock('heading', 3)},
  {label: 'Bold', icon: 'format-bold', command: toggleMark('bold'), mainToolbar: 'always'},
  {label: 'Italic', icon: 'format-italic', command: toggleMark('italic'), mainToolbar: 'wide'},
  {label: 'Underline', icon: 'format-underline', command: toggleMark('underline')},
  {label: 'Strikethrough', icon: 'format-strikethrough-variant', command: toggleMark('strike')},
  {label: 'Highlight', icon: 'marker', command: toggleMark('highlight')},
  {label: 'Inline code', icon: 'code-tags', command: toggleMark('code')},
  {label: 'Link', icon: 'link-variant', command: {name: 'editLink'}, mainToolbar: 'wide'},
  {label: 'Bulleted list', icon: 'format-list-bulleted', command: toggleBlock('bulletItem'), mainToolbar: 'always'},
  {label: 'Numbered list', icon: 'format-list-numbered', command: toggleBlock('orderedItem')},
  {label: 'Checklist', icon: 'checkbox-marked-circle-outline', command: toggleBlock('todo'), mainToolbar: 'always'},
  {label: 'Outdent', icon: 'format-indent-decrease', command: {name: 'outdent'}},
  {label: 'Indent', icon: 'format-indent-increase', command: {name: 'indent'}},
  {label: 'Quote', icon: 'format-quote-close', command: toggleBlock('quote')},
  {label: 'Code block', icon: 'code-braces', command: toggleBlock('code')},
  {label: 'Divider', icon: 'minus', command: {name: 'insertDivider'}},
  {label: 'Table', icon: 'table', command: {name: 'insertTable'}, mainToolbar: 'wide'},
];

export function getMainTools(isWide: boolean): FormatTool[] {
  return FORMAT_TOOLS.filter(
    ({mainToolbar}) =>
      mainToolbar === 'always' || (isWide && mainToolbar === 'wide'),
  );
}

export function getFormatBarTools(isWide: boolean): FormatTool[] {
  const mainTools = getMainTools(isWide);
  return FORMAT_TOOLS.filter(tool => !mainTools.includes(tool));
}

/** Returns undefined for a tool that is not a toggle. */
export function isToolActive(
  {command}: FormatTool,
  state: ToolbarState,
): boolean | undefined {
  switch (command.name) {
    case 'toggleMark':
      return state.marks.includes(command.mark);
    case 'toggleBlockType':
      return (
        state.blockType === command.blockType &&
        (command.level === undefined || command.level === state.headingLevel)
      );
    case 'editLink':
      return state.linkUrl !== null;
    default:
      return undefined;
  }
}

export function isToolDisabled(
  {command}: FormatTool,
  state: ToolbarState,
): boolean {
  return (
    (command.name === 'undo' && !state.canUndo) ||
    (command.name === 'redo' && !state.canRedo)
  );
}
