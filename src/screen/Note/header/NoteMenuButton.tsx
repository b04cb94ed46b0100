import type {NoteSummary} from '@inkleaf/model/entities';
import {IconButton} from '../../../components/IconButton';
import {getNoteTitle} from '../../../components/notes/noteLabels';
import {
  openActionMenu,
  type MenuAction,
} from '../../../components/overlay/openActionMenu';
import {getNoteMenuActions} from '../../Library/actions/noteMenu';
import {useActionContext} from '../../Library/actions/useActionContext';
import type {ActionContext} from '../../Library/extensions';
import {useNoteRoute} from '../noteRoute';

interface NoteMenuButtonProps {
  note: NoteSummary;
  getExtraActions?(context: ActionContext): MenuAction[];
  onOpen?(): void;
}

export function NoteMenuButton({
  note,
  getExtraActions,
  onOpen,
}: NoteMenuButtonProps) {
  const context = useActionContext();
  const route = useNoteRoute();
  const getActions = () =>
    getNoteMenuActions(context, note, {
      openNote: noteId => route.openNote({noteId}),
      onDelete: route.closeNote,
      editorActions: getExtraActions?.(context),
    });
  if (!getExtraActions && getActions().length === 0) {
    return null;
  }
  return (
    <IconButton
      icon="dots-vertical"
      label="Note actions"
      onPress={event => {
        onOpen?.();
        openActionMenu(
          {title: getNoteTitle(note), actions: getActions()},
          event,
        );
      }}
    />
  );
}
