import type {Block} from '@inkleaf/model/blocks';
import type {BlockOp} from '@inkleaf/model/ops';
import type {TextSelection} from '@inkleaf/model/protocol';
import type {
  BlockAnnotation,
  CaretBounds,
  EditingCommand,
  EditorEvent,
  RemoteCursor,
  ToolbarState,
} from './protocol';

export const PLACEHOLDER_TEXT = 'Start writing…';
export const SCROLL_MARGIN_PX = 48;
export const TEXTBOX_ATTRIBUTES = {
  'aria-label': 'Note body',
  'aria-multiline': 'true',
  autocapitalize: 'sentences',
  autocorrect: 'on',
  spellcheck: 'true',
  tabindex: '0',
};

/** A range in the document positions of one surface. */
export interface TextRange {
  from: number;
  to: number;
}

export interface TextRun {
  text: string;
  from: number;
}

export interface SurfaceContext {
  /** The scroll container. */
  parent: HTMLElement;
  annotations: ReadonlyMap<string, BlockAnnotation | null>;
  /** True during a paste that the user started with Shift held. */
  isPlainTextPaste(): boolean;
  emitEvent(event: EditorEvent): void;
  /** Called for local edits only. */
  onChange(ops: BlockOp[]): void;
  /** Called after every transaction, and after its `onChange`. */
  onUpdate(isDocumentChanged: boolean): void;
}

/** The editor of one note format. It always holds at least one block. */
export interface Surface {
  readonly contentElement: HTMLElement;
  getBlocks(): readonly Block[];
  /** Changes the document to `blocks`, outside the undo history. */
  applyPatch(blocks: readonly Block[], movedIds: ReadonlySet<string>): void;
  isComposing(): boolean;
  getSelection(): TextSelection;
  /** Does nothing when a block of `selection` does not exist. */
  setSelection(selection: TextSelection): void;
  getToolbarState(): ToolbarState;
  runCommand(command: EditingCommand): void;
  getCursorPosition(): number;
  getCaretBounds(position: number): CaretBounds;
  moveCursorToPoint(clientX: number, clientY: number): void;
  /** The text of the current block before the cursor; empty in code and for a range selection. */
  getTextBeforeCursor(): string;
  /** Replaces the `length` characters before the cursor with a link. */
  replaceWithLink(length: number, text: string, url: string): void;
  getTextRuns(): TextRun[];
  highlightMatches(matches: TextRange[], currentMatch?: TextRange): void;
  /** Selects `range` and scrolls to it without taking the focus. */
  revealRange(range: TextRange): void;
  replaceRanges(ranges: TextRange[], replacement: string): void;
  scrollToBlock(blockId: string): void;
  scrollToCursor(): void;
  setReadOnly(readOnly: boolean): void;
  setCursors(cursors: RemoteCursor[]): void;
  renderAnnotations(): void;
  focus(): void;
  destroy(): void;
}
