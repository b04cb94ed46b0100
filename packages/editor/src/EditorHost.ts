import {applyBlockOps, diffBlocks} from '@inkleaf/model/blockDiff';
import type {Block, NoteFormat} from '@inkleaf/model/blocks';
import type {BlockOp, EditBase, Op} from '@inkleaf/model/ops';
import type {TextSelection} from '@inkleaf/model/protocol';
import type {
  BlockAnnotation,
  EditorCommand,
  EditorEvent,
  EditorTheme,
  HostMessage,
  RemoteCursor,
} from './protocol';

/** A WebView whose process was killed never answers `flush`. */
const FLUSH_TIMEOUT_MS = 1000;

export interface BodyView {
  format: NoteFormat;
  blocks: readonly Block[];
  base: EditBase;
}

/** The part of a `NoteSession` that the editor needs. */
export interface EditorSession {
  getView(): BodyView;
  subscribe(topic: 'view', listener: () => void): () => void;
  submitOps(ops: Op[], base: EditBase): void;
  setSelection(selection: TextSelection | null): void;
}

type SettingMessage = Extract<HostMessage, {type: `set${string}`}>;

/**
 * The host's side of the protocol: keeps an editor and a session equal. Uses no DOM API.
 * Settings and annotations are retained and sent again after each `ready`.
 */
export class EditorHost {
  /** What the editor showed when it emitted the last received event. Undefined before `ready`. */
  private shownView: BodyView | undefined;
  /** The view that an unanswered patch leads to. */
  private patchedView: BodyView | undefined;
  private isAwaitingPatchRequest = false;
  private changeCount = 0;
  private lastFlushRequestId = 0;
  private readonly flushCallbacks = new Map<number, () => void>();
  private readonly settings = new Map<string, SettingMessage>();
  private readonly annotations = new Map<string, BlockAnnotation | null>();
  private readonly queuedCommands: EditorCommand[] = [];
  private readonly unsubscribe: () => void;

  constructor(
    private readonly session: EditorSession,
    private readonly postMessage: (message: HostMessage) => void,
  ) {
    this.unsubscribe = session.subscribe('view', () => this.sendPatch());
  }

  /** Takes every event of the editor. Events that concern the screen are ignored. */
  handleEvent(event: EditorEvent): void {
    switch (event.type) {
      case 'ready':
        return this.loadEditor();
      case 'change':
        return this.submitChange(event.ops);
      case 'patchResult':
        return this.completePatch(event.applied);
      case 'patchRequested':
        this.isAwaitingPatchRequest = false;
        return this.sendPatch();
      case 'selection':
        return this.session.setSelection(event.selection);
      case 'flushed':
        return this.flushCallbacks.get(event.requestId)?.();
    }
  }

  setReadOnly(readOnly: boolean): void {
    this.sendSetting({type: 'setReadOnly', readOnly});
  }

  setTheme(theme: EditorTheme): void {
    this.sendSetting({type: 'setTheme', theme});
  }

  setCursors(cursors: RemoteCursor[]): void {
    this.sendSetting({type: 'setCursors', cursors});
  }

  updateAnnotations(annotations: Record<string, BlockAnnotation | null>): void {
    for (const [blockId, annotation] of Object.entries(annotations)) {
      this.annotations.set(blockId, annotation);
    }
    if (this.shownView) {
      this.postMessage({type: 'updateAnnotations', annotations});
    }
  }

  /** A command that is issued before `ready` runs once the note is loaded. */
  runCommand(command: EditorCommand): void {
    if (this.shownView) {
      this.postMessage({type: 'command', command});
    } else {
      this.queuedCommands.push(command);
    }
  }

  /** Resolves when everything typed so far has been submitted to the session. */
  flush(): Promise<void> {
    if (!this.shownView) {
      return Promise.resolve();
    }
    const requestId = ++this.lastFlushRequestId;
    return new Promise(resolve => {
      const completeFlush = () => {
        clearTimeout(timer);
        this.flushCallbacks.delete(requestId);
        resolve();
      };
      const timer = setTimeout(completeFlush, FLUSH_TIMEOUT_MS);
      this.flushCallbacks.set(requestId, completeFlush);
      this.postMessage({type: 'flush', requestId});
    });
  }

  destroy(): void {
    this.unsubscribe();
    this.flushCallbacks.forEach(completeFlush => completeFlush());
  }

  private sendSetting(message: SettingMessage): void {
    this.settings.set(message.type, message);
    if (this.shownView) {
      this.postMessage(message);
    }
  }

  private loadEditor(): void {
    const view = this.session.getView();
    this.shownView = view;
    this.patchedView = undefined;
    this.isAwaitingPatchRequest = false;
    this.changeCount = 0;
    this.settings.forEach(message => this.postMessage(message));
    this.updateAnnotations(Object.fromEntries(this.annotations));
    this.postMessage({type: 'load', format: view.format, blocks: view.blocks});
    this.queuedCommands.splice(0).forEach(command => this.runCommand(command));
  }

  private submitChange(ops: BlockOp[]): void {
    if (!this.shownView) {
      return;
    }
    const {format, blocks, base} = this.shownView;
    this.changeCount++;
    this.shownView = {format, base, blocks: applyBlockOps(blocks, ops)};
    this.session.submitOps(ops.length > 1 ? [{type: 'group', ops}] : ops, base);
    // A refused op leaves the view unchanged, so no notification would revert the editor.
    this.sendPatch();
  }

  private sendPatch(): void {
    if (!this.shownView || this.patchedView || this.isAwaitingPatchRequest) {
      return;
    }
    const view = this.session.getView();
    if (view === this.shownView) {
      return;
    }
    const {format} = view;
    const ops = diffBlocks(this.shownView.blocks, view.blocks);
    if (ops.length === 0 && format === this.shownView.format) {
      this.shownView = view;
      return;
    }
    this.patchedView = view;
    this.postMessage({
      type: 'patch',
      changeCount: this.changeCount,
      format,
      ops,
    });
  }

  private completePatch(isApplied: boolean): void {
    if (isApplied && this.patchedView) {
      this.shownView = this.patchedView;
    }
    this.patchedView = undefined;
    this.isAwaitingPatchRequest = !isApplied;
    this.sendPatch();
  }
}
