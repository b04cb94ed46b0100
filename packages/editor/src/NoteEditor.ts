import {diffBlocks} from '@inkleaf/model/blockDiff';
import {createBlock, type Block, type NoteFormat} from '@inkleaf/model/blocks';
import type {BlockOp} from '@inkleaf/model/ops';
import {MarkdownSurface} from './markdown/MarkdownSurface';
import type {EditorCommand, EditorEvent} from './protocol';
import {RichSurface} from './rich/RichSurface';
import {FindController} from './shared/FindController';
import {KeyboardController} from './shared/KeyboardController';
import {NoteLinkController} from './shared/NoteLinkController';
import type {Surface, SurfaceContext} from './Surface';

type NoteEditorOptions = Pick<
  SurfaceContext,
  'parent' | 'annotations' | 'emitEvent' | 'onChange'
> & {
  onCompositionEnd(): void;
};

const READ_ONLY_COMMANDS: readonly EditorCommand['name'][] = [
  'scrollToBlock',
  'find',
  'findNext',
  'findPrevious',
  'focus',
  'blur',
];

/** A note in one format: its surface, and the behaviour that both surfaces share. */
export class NoteEditor {
  readonly surface: Surface;
  /** True while the note has no blocks and the surface shows an empty one that is not stored. */
  private showsPlaceholderBlock = false;
  private readOnly = false;
  private readonly lastStateEvents = new Map<string, string>();
  readonly find: FindController;
  private readonly noteLinks: NoteLinkController;
  private readonly keyboard: KeyboardController;
  private readonly listeners = new AbortController();
  /** The on-screen keyboard shrinks the view, which can hide the cursor. */
  private readonly resizeObserver = new ResizeObserver(() => {
    if (this.hasFocus()) {
      this.surface.scrollToCursor();
    }
  });

  constructor(
    readonly format: NoteFormat,
    blocks: readonly Block[],
    private readonly options: NoteEditorOptions,
  ) {
    const SurfaceClass = format === 'rich' ? RichSurface : MarkdownSurface;
    this.surface = new SurfaceClass(this.ensureOneBlock(blocks), {
      ...options,
      isPlainTextPaste: () => this.keyboard.isPlainTextPaste,
      onChange: ops => this.handleChange(ops),
      onUpdate: isDocumentChanged => this.handleUpdate(isDocumentChanged),
    });
    this.find = new FindController(this.surface, options.emitEvent);
    this.noteLinks = new NoteLinkController(this.surface, options.emitEvent);
    this.keyboard = new KeyboardController(this.noteLinks, options.emitEvent);
    this.addListeners();
    this.resizeObserver.observe(options.parent);
    this.emitState();
  }

  getBlocks(): readonly Block[] {
    return this.showsPlaceholderBlock ? [] : this.surface.getBlocks();
  }

  /**
   * Shows another note in the same Tiptap editor, which costs more to construct than a short note
   * does to draw. Returns false unless both notes are rich.
   */
  tryReplaceNote(format: NoteFormat, blocks: readonly Block[]): boolean {
    if (format !== 'rich' || !(this.surface instanceof RichSurface)) {
      return false;
    }
    this.surface.resetState(this.ensureOneBlock(blocks));
    this.find.resetState();
    this.noteLinks.dismissQuery();
    this.lastStateEvents.clear();
    this.emitState();
    return true;
  }

  hasFocus(): boolean {
    return document.activeElement === this.surface.contentElement;
  }

  interruptsComposition(format: NoteFormat, ops: readonly BlockOp[]): boolean {
    if (!this.hasFocus() || !this.surface.isComposing()) {
      return false;
    }
    const {blockId} = this.surface.getSelection().head;
    return (
      format !== this.format ||
      this.showsPlaceholderBlock ||
      ops.some(op => op.type !== 'insertBlock' && op.blockId === blockId)
    );
  }

  endComposition(): void {
    if (this.surface.isComposing()) {
      this.surface.contentElement.blur();
    }
  }

  /** Shows `blocks`, the result of `ops`. */
  applyPatch(blocks: readonly Block[], ops: readonly BlockOp[]): void {
    const selection = this.surface.getSelection();
    const movedIds = new Set(
      ops.flatMap(op => (op.type === 'moveBlock' ? op.blockId : [])),
    );
    this.surface.applyPatch(this.ensureOneBlock(blocks), movedIds);
    // A block that is moved or rebuilt loses the cursor.
    const {blockId} = selection.head;
    if (
      movedIds.has(blockId) ||
      this.surface.getSelection().head.blockId !== blockId
    ) {
      this.surface.setSelection(selection);
    }
  }

  setReadOnly(readOnly: boolean): void {
    if (readOnly !== this.readOnly) {
      this.readOnly = readOnly;
      this.surface.setReadOnly(readOnly);
    }
  }

  runCommand(command: EditorCommand): void {
    if (this.readOnly && !READ_ONLY_COMMANDS.includes(command.name)) {
      return;
    }
    switch (command.name) {
      case 'focus':
        return this.surface.focus();
      case 'blur':
        return this.surface.contentElement.blur();
      case 'scrollToBlock':
        return this.surface.scrollToBlock(command.blockId);
      case 'find':
        return this.find.setQuery(command.query);
      case 'findNext':
        return this.find.moveToMatch(1);
      case 'findPrevious':
        return this.find.moveToMatch(-1);
      case 'replaceMatch':
        return this.find.replaceMatch(command.replacement);
      case 'replaceAllMatches':
        return this.find.replaceAllMatches(command.replacement);
      case 'dismissNoteLink':
        return this.noteLinks.dismissQuery();
      case 'completeNoteLink':
        this.noteLinks.completeLink(command.noteId, command.title);
        return this.surface.focus();
      default:
        this.surface.focus();
        return this.surface.runCommand(command);
    }
  }

  destroy(): void {
    this.noteLinks.dismissQuery();
    this.listeners.abort();
    this.resizeObserver.disconnect();
    this.surface.destroy();
  }

  private ensureOneBlock(blocks: readonly Block[]): readonly Block[] {
    this.showsPlaceholderBlock = blocks.length === 0;
    const type = this.format === 'rich' ? 'paragraph' : 'sourceLine';
    return this.showsPlaceholderBlock
      ? [createBlock(type, {text: ''})]
      : blocks;
  }

  private addListeners(): void {
    const {parent, emitEvent, onCompositionEnd} = this.options;
    const {contentElement} = this.surface;
    const {signal} = this.listeners;
    parent.addEventListener(
      'keydown',
      event => this.keyboard.handleKeyDown(event),
      {capture: true, signal},
    );
    parent.addEventListener('keyup', () => this.keyboard.handleKeyUp(), {
      signal,
    });
    const handleDocumentKeyDown = (event: KeyboardEvent) => {
      if (!event.composedPath().includes(parent)) {
        this.keyboard.handleExternalInput(event.key);
      }
    };
    document.addEventListener('keydown', handleDocumentKeyDown, {
      capture: true,
      signal,
    });
    document.addEventListener(
      'pointerdown',
      () => this.keyboard.handleExternalInput(),
      {capture: true, signal},
    );
    parent.addEventListener('scroll', () => this.noteLinks.emitOpenQuery(), {
      capture: true,
      signal,
    });
    // The host inserts dropped files at the cursor.
    const handleDrop = (event: DragEvent) => {
      if (event.dataTransfer?.files.length) {
        this.surface.moveCursorToPoint(event.clientX, event.clientY);
      }
    };
    parent.addEventListener('drop', handleDrop, {capture: true, signal});
    for (const type of ['compositionend', 'blur']) {
      // Deferred until the surface has read the composed text.
      contentElement.addEventListener(
        type,
        () => setTimeout(onCompositionEnd),
        {signal},
      );
    }
    for (const type of ['focus', 'blur']) {
      const handleFocusChange = () => {
        emitEvent({type: 'focusChange', focused: type === 'focus'});
        this.emitState();
      };
      contentElement.addEventListener(type, handleFocusChange, {signal});
    }
  }

  private handleChange(ops: BlockOp[]): void {
    const noteOps = this.showsPlaceholderBlock
      ? diffBlocks([], this.surface.getBlocks())
      : ops;
    this.showsPlaceholderBlock = false;
    this.options.onChange(noteOps);
  }

  private handleUpdate(isDocumentChanged: boolean): void {
    this.emitState();
    if (!this.readOnly) {
      this.noteLinks.updateQuery();
    }
    if (isDocumentChanged) {
      this.find.refreshMatches();
    }
  }

  private emitState(): void {
    const state = this.surface.getToolbarState();
    this.emitIfChanged({
      type: 'toolbarState',
      state: this.showsPlaceholderBlock ? {...state, blockId: null} : state,
    });
    this.emitIfChanged({
      type: 'selection',
      selection: this.hasFocus() ? this.surface.getSelection() : null,
    });
  }

  private emitIfChanged(event: EditorEvent): void {
    const serializedEvent = JSON.stringify(event);
    if (this.lastStateEvents.get(event.type) !== serializedEvent) {
      this.lastStateEvents.set(event.type, serializedEvent);
      this.options.emitEvent(event);
    }
  }
}
