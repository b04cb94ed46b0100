import type {Block, NoteFormat} from '@inkleaf/model/blocks';
import {NoteEditor} from './NoteEditor';
import type {
  BlockAnnotation,
  EditorEvent,
  EditorFile,
  EditorTheme,
  HostMessage,
  RemoteCursor,
} from './protocol';
import {applyBlockOps} from '@inkleaf/model/blockDiff';

type PatchMessage = Extract<HostMessage, {type: 'patch'}>;

/** The editor's side of the protocol. Holds the state that outlives a change of format. */
export class EditorController {
  private editor: NoteEditor | undefined;
  /** The editor of the unloaded note, which the next `load` may reuse. Its events are dropped. */
  private idleEditor: NoteEditor | undefined;
  private unloadCount = 0;
  private changeCount = 0;
  private hasRejectedPatch = false;
  private readOnly = false;
  private cursors: RemoteCursor[] = [];
  private readonly annotations = new Map<string, BlockAnnotation | null>();

  constructor(
    private readonly root: HTMLElement,
    private readonly onEvent: (event: EditorEvent) => void,
  ) {
    root.addEventListener('scroll', () => this.emitScrollRatio());
  }

  handleMessage(message: HostMessage): void {
    switch (message.type) {
      case 'load':
        this.changeCount = 0;
        this.hasRejectedPatch = false;
        return this.loadNote(message.format, message.blocks);
      case 'unload':
        return this.scheduleUnload();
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

  /** Emits `filesAdded`, unless the note is unloaded before `pendingFiles` resolves. */
  async addFiles(pendingFiles: Promise<EditorFile[]>): Promise<void> {
    const {unloadCount} = this;
    const files = await pendingFiles;
    if (unloadCount === this.unloadCount) {
      this.emitEvent({type: 'filesAdded', files});
    }
  }

  destroy(): void {
    (this.editor ?? this.idleEditor)?.destroy();
  }

  private readonly emitEvent = (event: EditorEvent): void => {
    if (!this.idleEditor) {
      this.onEvent(event);
    }
  };

  private scheduleUnload(): void {
    if (this.editor?.hasFocus()) {
      // This ends a composition, whose DOM mutations reach the editor before the next task.
      this.editor.runCommand({name: 'blur'});
      getSelection()?.removeAllRanges();
      setTimeout(() => this.unloadNote());
    } else {
      this.unloadNote();
    }
  }

  private unloadNote(): void {
    this.idleEditor ??= this.editor;
    this.editor = undefined;
    this.unloadCount++;
    this.cursors = [];
    this.annotations.clear();
    this.onEvent({type: 'ready'});
  }

  private createEditor(
    format: NoteFormat,
    blocks: readonly Block[],
  ): NoteEditor {
    return new NoteEditor(format, blocks, {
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
  }

  private loadNote(format: NoteFormat, blocks: readonly Block[]): void {
    const {editor, idleEditor} = this;
    const hadFocus = editor?.hasFocus();
    const findQuery = editor?.find.getQuery();
    this.idleEditor = undefined;
    if (idleEditor?.tryReplaceNote(format, blocks)) {
      this.editor = idleEditor;
    } else {
      (editor ?? idleEditor)?.destroy();
      this.editor = this.createEditor(format, blocks);
    }
    if (idleEditor) {
      this.root.scrollTop = 0;
    }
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
