import type {Block, EmbedBlockType} from '@inkleaf/model/blocks';
import type {NoteSummary} from '@inkleaf/model/entities';
import type {NoteSession} from '@inkleaf/sync/types';
import type {ComponentType, ReactNode} from 'react';
import type {IconName} from '../../components/Icon';
import type {MenuAction} from '../../components/overlay/openActionMenu';
import type {ActionContext} from '../Library/extensions';
import type {OpenNote} from './NoteContext';

interface NotePanel {
  title: string;
  /** Fills the panel and scrolls its own content. It may be `lazy`. */
  Component: ComponentType;
}

interface ComponentTile {
  label: string;
  icon: IconName;
  /** Runs once the sheet has closed. A rejection is shown as a toast. */
  insertComponent(openNote: OpenNote, context: ActionContext): unknown;
}

export interface NoteGateProps {
  note: NoteSummary;
  /** Draws the editor on `session`. The gate closes the session. */
  renderNote(session: NoteSession): ReactNode;
  /** Draws `content`, such as an unlock form, below the note's header. */
  renderPlaceholder(content: ReactNode): ReactNode;
}

/**
 * What a feature adds to an open note. Every component but the gate may call `useNote()`.
 * `HeaderActions` and `ToolbarButtons` stay mounted when another note opens.
 */
export interface NoteExtension {
  /** Extensions are drawn by ascending `order`. */
  order: number;
  /** Mounted while the note is open, to handle editor events, annotate blocks or show sheets. */
  Background?: ComponentType;
  /** `IconButton`s before the note's menu. */
  HeaderActions?: ComponentType;
  /** Items of the open note's menu. `LibraryExtension.getNoteActions` adds them to rows as well. */
  getMenuActions?(openNote: OpenNote, context: ActionContext): MenuAction[];
  /** `IconButton`s of size 22 at the end of the toolbar, which a read-only note lacks. */
  ToolbarButtons?: ComponentType;
  /** Tiles of the "Insert component" sheet. */
  componentTiles?: readonly ComponentTile[];
  /** Drawn between the title and the body. */
  Banner?: ComponentType;
  /** Drawn between the body and the keyboard. */
  Footer?: ComponentType;
  /** By the value of the `panel` route param: a side panel on desktop, otherwise a sheet. */
  panels?: Record<string, NotePanel>;
  /** By default the Markdown preview draws an embed from its annotation and emits `blockAction`. */
  previewEmbeds?: Partial<
    Record<EmbedBlockType, ComponentType<{block: Block}>>
  >;
  /** Supplies the session of the notes that it matches, in place of `SyncClient.openNote`. */
  gate?: {
    matchesNote(note: NoteSummary): boolean;
    Component: ComponentType<NoteGateProps>;
  };
}

declare module '../../core/AppFeature' {
  interface AppFeature {
    /** Called when the first note opens; use `import()` to stay out of the start-up bundle. */
    loadNoteExtension?(): Promise<{default: NoteExtension}>;
  }
}
