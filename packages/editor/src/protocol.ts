import type {Block, NoteFormat, TextBlockType} from '@inkleaf/model/blocks';
import type {BlockOp} from '@inkleaf/model/ops';
import type {TextSelection} from '@inkleaf/model/protocol';
import type {MarkName} from '@inkleaf/model/richText';

export interface EditorTheme {
  colorScheme: 'light' | 'dark';
  fontScale: number;
  colors: Record<
    | 'text'
    | 'secondaryText'
    | 'surface'
    | 'insetSurface'
    | 'border'
    | 'primary'
    | 'primaryTint',
    string
  >;
}

export type TableAction =
  | 'addRowBefore'
  | 'addRowAfter'
  | 'deleteRow'
  | 'addColumnBefore'
  | 'addColumnAfter'
  | 'deleteColumn'
  | 'deleteTable';

/** Toolbar commands that edit the note. Each works in both formats, except `editTable` and `setCodeLanguage`. */
export type EditingCommand =
  | {name: 'toggleMark'; mark: MarkName}
  | {name: 'toggleBlockType'; blockType: TextBlockType; level?: number}
  | {name: 'setLink'; url: string | null; text?: string}
  | {name: 'editTable'; action: TableAction}
  /** An empty `language` is plain text. */
  | {name: 'setCodeLanguage'; language: string}
  | {name: 'insertBlocks'; blocks: Block[]}
  | {
      name:
        | 'insertTable'
        | 'insertDivider'
        | 'indent'
        | 'outdent'
        | 'undo'
        | 'redo';
    };

export type EditorCommand =
  | EditingCommand
  | {name: 'completeNoteLink'; noteId: string; title: string}
  | {name: 'dismissNoteLink'}
  | {name: 'scrollToBlock'; blockId: string}
  /** An empty `query` ends the search. */
  | {name: 'find'; query: string}
  | {name: 'findNext'}
  | {name: 'findPrevious'}
  | {name: 'replaceMatch' | 'replaceAllMatches'; replacement: string}
  | {name: 'focus'}
  | {name: 'blur'};

export interface RemoteCursor {
  clientId: string;
  displayName: string;
  color: string;
  selection: TextSelection;
}

/** How an image, file or component block is drawn. The editor itself fetches nothing. */
export interface EmbedPresentation {
  title?: string;
  subtitle?: string;
  badge?: {label: string; color: string};
  /** A `data:` or `blob:` URL: the image, the first page or the diagram's SVG. */
  imageUrl?: string;
  imageWidth?: number;
  imageHeight?: number;
  /** Upload progress from 0 to 1. */
  progress?: number;
  status?: string;
  warning?: string;
  /** Buttons; pressing one emits `blockAction` with its `action`. */
  actions?: {action: string; label: string}[];
}

/** What the host knows about a block beyond its fields. */
export interface BlockAnnotation {
  embed?: EmbedPresentation;
  commentCount?: number;
  assignee?: {displayName: string; color: string};
  dueDate?: {label: string; isOverdue: boolean};
}

/** A pasted or dropped file. `url` is a `blob:` URL in a browser and a `data:` URL in a WebView. */
export interface EditorFile {
  fileName: string;
  mime: string;
  sizeBytes: number;
  url: string;
  /**
   * Set for an image that was embedded in pasted HTML, whose `url` is always a `data:` URL. The editor
   * has inserted this `image` block, and the host sets its `attachmentId` instead of inserting one.
   */
  blockId?: string;
  /** Set by the host for a recording, of which no other copy exists. */
  isRecording?: boolean;
}

export interface ToolbarState {
  marks: MarkName[];
  blockId: string | null;
  /** In a Markdown note, the rich type that the line denotes. */
  blockType: Block['type'] | null;
  headingLevel: number | null;
  /** Empty for plain text, and null outside the code blocks of a rich note. */
  codeLanguage: string | null;
  linkUrl: string | null;
  canUndo: boolean;
  canRedo: boolean;
}

/**
 * Messages from the host to the editor.
 *
 * A `patch` is a compare-and-set. `changeCount` is the number of `change` events that the host has
 * received. The editor rejects the patch when it has emitted more, or while an IME composition is
 * open in an affected block; it then emits `patchRequested` once it can accept one. The host
 * therefore always knows which version the editor showed when it emitted a change. A patch whose
 * `format` differs from the editor's switches between the rich and the Markdown editor.
 */
export type HostMessage =
  | {type: 'load'; format: NoteFormat; blocks: readonly Block[]}
  /** Drops the note, its annotations and cursors. The editor emits the note's last events, then `ready`. */
  | {type: 'unload'}
  | {type: 'patch'; changeCount: number; format: NoteFormat; ops: BlockOp[]}
  | {type: 'setReadOnly'; readOnly: boolean}
  | {type: 'setTheme'; theme: EditorTheme}
  | {type: 'setCursors'; cursors: RemoteCursor[]}
  /** By block id. Blocks that are not listed keep their annotation; `null` removes it. */
  | {
      type: 'updateAnnotations';
      annotations: Record<string, BlockAnnotation | null>;
    }
  | {type: 'command'; command: EditorCommand}
  /** Ends an open composition and emits its `change`, then `flushed`. */
  | {type: 'flush'; requestId: number};

/** A caret's box in the coordinates of the editor's viewport, which in a browser is the window. */
export interface CaretBounds {
  left: number;
  top: number;
  bottom: number;
}

/** Messages from the editor to the host. */
export type EditorEvent =
  | {type: 'ready'}
  /** One atomic group of ops. Also emitted during a composition, so no typed text is held back. */
  | {type: 'change'; ops: BlockOp[]}
  | {type: 'patchResult'; applied: boolean}
  | {type: 'patchRequested'}
  | {type: 'flushed'; requestId: number}
  | {type: 'selection'; selection: TextSelection | null}
  | {type: 'toolbarState'; state: ToolbarState}
  | {type: 'focusChange'; focused: boolean}
  /** Markdown only. `ratio` is 0 at the top and 1 at the bottom. */
  | {type: 'scroll'; ratio: number}
  | {type: 'openLink'; url: string}
  /** `action` is `open` or `removed` (an embed), `comments`, `editTodo`, or one of the embed's `actions`. */
  | {type: 'blockAction'; blockId: string; action: string}
  | {type: 'filesAdded'; files: EditorFile[]}
  /** The text typed after `[[`, and where the brackets start. Repeated when they move. */
  | {type: 'noteLinkQuery'; query: string; caret: CaretBounds}
  /** The cursor has left the query. */
  | {type: 'noteLinkQuery'; query: null}
  /** A key pressed while a note link query is open. */
  | {type: 'noteLinkKey'; key: 'ArrowUp' | 'ArrowDown' | 'Enter'}
  /** `matchIndex` is zero-based, and 0 when there is no match. */
  | {type: 'findResult'; matchCount: number; matchIndex: number}
  | {type: 'shortcut'; name: 'link' | 'find'};
