import {createRequiredContext} from '../../core/createRequiredContext';

export interface NoteParams {
  noteId: string;
  /** The block to scroll to. */
  blockId?: string;
  /** Opens the find bar at the first match of this text. */
  query?: string;
  /** The name of the open panel. */
  panel?: string;
  /** The item that the panel shows first, such as a comment thread. */
  itemId?: string;
  /** Shows or hides the Markdown preview, which by default only a read-only note shows. */
  preview?: 'on' | 'off';
}

declare module '../../utils/routes' {
  interface RouteParams {
    Note: NoteParams;
  }
}

/** The route that shows a note: the Note screen, or the Library with the note beside its list. */
export interface NoteRoute {
  params: NoteParams;
  /** True on the Note screen. */
  isStandalone: boolean;
  setParams(params: Partial<NoteParams>): void;
  openNote(params: NoteParams): void;
  closeNote(): void;
  /** Set while `params` is ahead of the navigation state. */
  commitParams?(): void;
}

export const [NoteRouteContext, useNoteRoute] =
  createRequiredContext<NoteRoute>('NoteRouteContext');
