import type {Block, NoteFormat} from '@inkleaf/model/blocks';
import {NoteEditor} from './NoteEditor';
import type {
  BlockAnnotation,
  EditorEvent,
  EditorTheme,
  HostMessage,
  RemoteCursor,
} from './protocol';
import {applyBlockOps} from '@inkleaf/model/blockDiff';

type PatchMessage = Extract<HostMessage, {type: 'patch'}>;

/** The editor's side of the protocol. Holds the state that outlives a change of format. */
export class EditorController {
  private editor: NoteEditor | undefined;
  private changeCount = 0;
  private hasRejectedPatch = false;
  private readOnly = false;
  private cursors: RemoteCursor[] = [];
  private readonly annotations = new Map<string, BlockAnnotation | null>();

  constructor(
    private readonly root: HTMLElement,
    private readonly emitEvent: (event: EditorEvent) => void,
  ) {
    root.addEventListener('scroll', () => this.emitScrollRatio());
  }

  handleMessage(message: HostMessage): void {
    switch (message.type) {
      case 'load':
        this.changeCount = 0;
        this.hasRejectedPatch = false;
        return this.loadNote(message.format, message.blocks);
      case 'patch':
        return this.handlePatch(message);
      case 'setReadOnly':
        this.readOnly = message.readOnly;
        this.root.toggleAttribute('data-read-only', message.readOnly);
        return this.editor?.setReadOnly(message.readOnly);
      case 'setTheme':
        return this.applyTheme(message.theme);
      case 'setCursors':
        this.cursors = message.cursors;
        return this.editor?.surface.setCursors(message.cursors);
      case 'updateAnnotations':
        for (const [blockId, annotation] of Object.entries(
          message.annotations,
        )) {
          this.annotations.set(blockId, annotation);
        }
        return this.editor?.surface.renderAnnotations();
      case 'command':
        return this.editor?.runCommand(message.command);
      case 'flush':
        this.editor?.endComposition();
        // Pending DOM mutations reach the editor in a microtask, so before this task.
        setTimeout(() =>
          this.emitEvent({type: 'flushed', requestId: message.requestId}),
        );
    }
  }

  destroy(): void {
    this.editor?.destroy();
  }

  private loadNote(format: NoteFormat, blocks: readonly Block[]): void {
    const hadFocus = this.editor?.hasFocus();
    const findQuery = this.editor?.find.getQuery();
    this.editor?.destroy();
    this.editor = new NoteEditor(format, blocks, {
      parent: this.root,
      annotations: this.annotations,
      emitEvent: this.emitEvent,
      onChange: ops => {
        this.changeCount++;
        this.emitEvent({type: 'change', ops});
        this.requestRejectedPatch();
      },
      onCompositionEnd: () => this.requestRejectedPatch(),
    });
    this.editor.setReadOnly(this.readOnly);
    this.renderCursors();
    if (findQuery) {
      this.editor.find.setQuery(findQuery);
    }
    if (hadFocus) {
      this.editor.surface.focus();
    }
  }

  private handlePatch({changeCount, format, ops}: PatchMessage): void {
    const {editor} = this;
    const isStale = changeCount !== this.changeCount;
    if (!editor || isStale || editor.interruptsComposition(format, ops)) {
      this.hasRejectedPatch = true;
      this.emitEvent({type: 'patchResult', applied: false});
      if (isStale) {
        this.requestRejectedPatch();
      }
      return;
    }
    const blocks = applyBlockOps(editor.getBlocks(), ops);
    // Emitted first: every later event refers to the patched document.
    this.emitEvent({type: 'patchResult', applied: true});
    if (format === editor.format) {
      editor.applyPatch(blocks, ops);
      this.renderCursors();
    } else {
      this.loadNote(format, blocks);
    }
  }

  private emitScrollRatio(): void {
    if (this.editor?.format === 'markdown') {
      const {scrollTop, scrollHeight, clientHeight} = this.root;
      const ratio = scrollTop / Math.max(1, scrollHeight - clientHeight);
      this.emitEvent({type: 'scroll', ratio});
    }
  }

  private requestRejectedPatch(): void {
    if (this.hasRejectedPatch) {
      this.hasRejectedPatch = false;
      this.emitEvent({type: 'patchRequested'});
    }
  }

  /** A cursor can arrive before the patch that holds its text, so it is resolved again. */
  private renderCursors(): void {
    if (this.cursors.length > 0) {
      this.editor?.surface.setCursors(this.cursors);
    }
  }

  private applyTheme({colorScheme, colors, fontScale}: EditorTheme): void {
    this.root.dataset.colorScheme = colorScheme;
    for (const [name, value] of Object.entries({...colors, fontScale})) {
      this.root.style.setProperty(`--${name}`, String(value));
    }
  }
}
