import type {Folder, NoteSummary} from '@inkleaf/model/entities';
import type {EncryptionService} from '@inkleaf/sync/encryption/EncryptionService';
import type {AttachmentService} from '@inkleaf/sync/files/AttachmentService';
import type {Transport} from '@inkleaf/sync/ports';
import type {SyncClient} from '@inkleaf/sync/types';
import type {Store} from '@reduxjs/toolkit';
import type {ComponentType} from 'react';
import type {NoteLocation} from '../../components/notes/noteLocation';
import type {MenuAction} from '../../components/overlay/openActionMenu';
import type {AppNavigation} from '../../hooks/useAppNavigation';
import type {PlatformServices} from '../../platform/PlatformServices';

/** What a menu action may use. One that needs hooks shows a component with `presentOverlay`. */
export interface ActionContext {
  client: SyncClient;
  attachmentService: AttachmentService;
  encryptionService: EncryptionService;
  transport: Transport;
  platform: PlatformServices;
  store: Store;
  navigation: AppNavigation;
  libraryExtensions: readonly LibraryExtension[];
}

export interface NewNoteTarget {
  location: NoteLocation;
  openNote(noteId: string): void;
}

/** What a feature adds to the Library. It is in the start-up bundle, so `import()` in `onPress`. */
export interface LibraryExtension {
  /** Further ways to start a note, offered to those who may create one. */
  getNewNoteActions?(
    target: NewNoteTarget,
    context: ActionContext,
  ): MenuAction[];
  /** Items of the menu of a row and of the open note. Not called for a note in Trash. */
  getNoteActions?(note: NoteSummary, context: ActionContext): MenuAction[];
  getFolderActions?(folder: Folder, context: ActionContext): MenuAction[];
  getSpaceActions?(spaceId: string, context: ActionContext): MenuAction[];
  /** A 16-point icon after the title of a row. */
  RowBadge?: ComponentType<{note: NoteSummary}>;
}

declare module '../../core/AppFeature' {
  interface AppFeature {
    library?: LibraryExtension;
  }
}
