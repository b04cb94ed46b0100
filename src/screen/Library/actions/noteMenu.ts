import type {NoteSummary} from '@inkleaf/model/entities';
import type {NoteAction} from '@inkleaf/model/permissions';
import type {SyncClient} from '@inkleaf/sync/types';
import type {IconName} from '../../../components/Icon';
import {isNoteActionAllowed} from '../../../components/notes/noteAccess';
import type {MenuAction} from '../../../components/overlay/openActionMenu';
import type {ActionContext} from '../extensions';
import {
  duplicateNote,
  promptMoveNotes,
  promptRenameNote,
  promptTagNotes,
  type NoteBatch,
} from './noteActions';
import {purgeNotes, restoreNotes, trashNotes} from './trashActions';

interface GuardedAction extends MenuAction {
  icon: IconName;
  permission: NoteAction;
}

interface BatchCallbacks {
  /** Called once the notes are moved, tagged or restored. */
  onChange?: () => void;
  /** Called once the notes are in Trash or purged. */
  onDelete(): void;
}

interface NoteMenuOptions extends BatchCallbacks {
  openNote(noteId: string): void;
  /** The items of the open editor, which come first. */
  editorActions?: readonly MenuAction[];
  /** The items of a list's row, which come first. */
  rowActions?: readonly MenuAction[];
}

function filterAllowedActions(
  client: SyncClient,
  notes: NoteBatch,
  actions: GuardedAction[],
): GuardedAction[] {
  return actions.filter(({permission}) =>
    notes.every(note => isNoteActionAllowed(client, note, permission)),
  );
}

/** Returns the actions that apply to any number of notes and that the user may take on all `notes`. */
export function getBatchActions(
  client: SyncClient,
  notes: NoteBatch,
  {onChange, onDelete}: BatchCallbacks,
): GuardedAction[] {
  const actions: GuardedAction[] = notes[0].deletedAt
    ? [
        {
          permission: 'restore',
          label: 'Restore',
          icon: 'restore',
          onPress: () => restoreNotes(client, notes).then(onChange),
        },
        {
          permission: 'purge',
          label: 'Delete forever',
          icon: 'delete-forever-outline',
          isDestructive: true,
          onPress: async () => (await purgeNotes(client, notes)) && onDelete(),
        },
      ]
    : [
        {
          permission: 'move',
          label: 'Move',
          icon: 'folder-move-outline',
          onPress: () => promptMoveNotes(client, notes, onChange),
        },
        {
          permission: 'edit',
          label: 'Add tag',
          icon: 'tag-plus-outline',
          onPress: () => promptTagNotes(client, notes, onChange),
        },
        {
          permission: 'trash',
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => trashNotes(client, notes).then(onDelete),
        },
      ];
  return filterAllowedActions(client, notes, actions);
}

function getSingleNoteActions(
  context: ActionContext,
  note: NoteSummary,
  {openNote}: NoteMenuOptions,
): GuardedAction[] {
  const {client} = context;
  const actions: GuardedAction[] = [
    {
      permission: 'move',
      label: note.pinned ? 'Unpin' : 'Pin',
      icon: note.pinned ? 'pin-off-outline' : 'pin-outline',
      onPress: () => client.updateNote(note.id, {pinned: !note.pinned}),
    },
    {
      permission: 'edit',
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => promptRenameNote(client, note),
    },
  ];
  // The replica has no readable body to copy for an encrypted note.
  if (!note.encrypted) {
    actions.push({
      permission: 'move',
      label: 'Duplicate',
      icon: 'content-duplicate',
      onPress: () => duplicateNote(context, note, openNote),
    });
  }
  return filterAllowedActions(client, [note], actions);
}

function joinSections(sections: readonly MenuAction[][]): MenuAction[] {
  return sections
    .filter(actions => actions.length > 0)
    .flatMap((actions, sectionIndex) =>
      actions.map((action, index) => ({
        ...action,
        hasDividerAbove: sectionIndex > 0 && index === 0,
      })),
    );
}

/** Returns the menu of one note in sections, with the destructive items last. */
export function getNoteMenuActions(
  context: ActionContext,
  note: NoteSummary,
  options: NoteMenuOptions,
): MenuAction[] {
  const {client, libraryExtensions} = context;
  const batchActions = getBatchActions(client, [note], options);
  const builtInActions = note.deletedAt
    ? batchActions
    : [...getSingleNoteActions(context, note, options), ...batchActions];
  const sections: (readonly MenuAction[])[] = [
    options.editorActions ?? options.rowActions ?? [],
    // The open editor has its own controls for the title and tags.
    builtInActions.filter(
      ({permission}) => !options.editorActions || permission !== 'edit',
    ),
    note.deletedAt
      ? []
      : libraryExtensions.flatMap(
          extension => extension.getNoteActions?.(note, context) ?? [],
        ),
  ];
  return joinSections([
    ...sections.map(actions => actions.filter(action => !action.isDestructive)),
    sections.flat().filter(action => action.isDestructive),
  ]);
}
