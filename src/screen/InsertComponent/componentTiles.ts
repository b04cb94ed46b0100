import type {IconName} from '../../components/Icon';
import type {ActionContext} from '../Library/extensions';
import type {OpenNote} from '../Note/NoteContext';

export interface ComponentTile {
  label: string;
  icon: IconName;
  /** Runs once the sheet has closed. A rejection is shown as a toast. */
  insertComponent(openNote: OpenNote, context: ActionContext): unknown;
}

declare module '../Note/extensions' {
  interface NoteExtension {
    /** Tiles of the "Insert component" sheet. */
    componentTiles?: readonly ComponentTile[];
  }
}
