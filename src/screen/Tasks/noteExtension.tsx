import type {BlockAnnotation} from '@inkleaf/editor/protocol';
import type {Block} from '@inkleaf/model/blocks';
import {
  removeContainerMarkers,
  TASK_MARKER,
} from '@inkleaf/model/conversion/markdown/syntax';
import type {Profile} from '@inkleaf/model/entities';
import {getTodos} from '@inkleaf/model/projections';
import {getPlainText} from '@inkleaf/model/richText';
import {useMemo, useState} from 'react';
import {IconButton} from '../../components/IconButton';
import {useEntities} from '../../hooks/useEntities';
import {useToday} from '../../hooks/useToday';
import {useUserColors} from '../../hooks/useUserColors';
import {parseIsoDate} from '../../utils/dateFormats';
import type {UserColorGetter} from '../../utils/userColors';
import type {NoteExtension} from '../Note/extensions';
import {
  useBlockAnnotations,
  useEditorEvent,
  useNote,
  useNoteBlocks,
  useNoteView,
  useToolbarState,
} from '../Note/NoteContext';
import {formatDueDate} from './dueDates';
import {TodoDetailsSheet} from './TodoDetailsSheet';

/** Reads one block, where `getTodos` would parse a whole Markdown note at each keystroke. */
function isBlockDone({type, fields}: Block): boolean {
  return type === 'sourceLine'
    ? TASK_MARKER.exec(
        removeContainerMarkers(getPlainText(fields.text)),
      )?.[1] !== ' '
    : fields.done === true;
}

function getTodoAnnotation(
  block: Block,
  profiles: readonly Profile[],
  today: string,
  getUserColor: UserColorGetter,
): BlockAnnotation {
  const assignee = profiles.find(({id}) => id === block.fields.assigneeId);
  const dueDate = parseIsoDate(block.fields.dueDate);
  return {
    ...(assignee && {
      assignee: {
        displayName: assignee.displayName,
        color: getUserColor(assignee.id),
      },
    }),
    ...(dueDate && {
      dueDate: {
        label: formatDueDate(dueDate, today),
        isOverdue: dueDate < today && !isBlockDone(block),
      },
    }),
  };
}

function hasTodoDetails({fields}: Block): boolean {
  return Boolean(fields.assigneeId || fields.dueDate);
}

function BlockTodoSheet({
  blockId,
  onClose,
}: {
  blockId: string;
  onClose(): void;
}) {
  const {note, session} = useNote();
  const todo = getTodos(note.id, useNoteView('blocks')).find(
    todo => todo.blockId === blockId,
  );
  return (
    todo && (
      <TodoDetailsSheet
        note={note}
        todo={todo}
        onSubmitOps={ops => session.submitOps(ops)}
        onClose={onClose}
      />
    )
  );
}

function TodoDetails() {
  const {isReadOnly} = useNote();
  const blocks = useNoteBlocks(hasTodoDetails);
  const profiles = useEntities('profiles');
  const today = useToday();
  const getUserColor = useUserColors();
  const [editedBlockId, setEditedBlockId] = useState<string>();

  const annotations = useMemo(
    () =>
      Object.fromEntries(
        blocks.map(block => [
          block.id,
          getTodoAnnotation(block, profiles, today, getUserColor),
        ]),
      ),
    [blocks, profiles, today, getUserColor],
  );
  useBlockAnnotations(annotations);
  useEditorEvent('blockAction', ({action, blockId}) => {
    if (action === 'editTodo' && !isReadOnly) {
      setEditedBlockId(blockId);
    }
  });

  return editedBlockId && !isReadOnly ? (
    <BlockTodoSheet
      blockId={editedBlockId}
      onClose={() => setEditedBlockId(undefined)}
    />
  ) : null;
}

function TodoDetailsButton() {
  const {editor} = useNote();
  const {blockId, blockType} = useToolbarState();
  return (
    blockId !== null &&
    blockType === 'todo' && (
      <IconButton
        icon="calendar-account-outline"
        label="Assignee and due date"
        size={22}
        onPress={() =>
          editor.dispatchEvent({
            type: 'blockAction',
            blockId,
            action: 'editTodo',
          })
        }
      />
    )
  );
}

const tasksExtension: NoteExtension = {
  order: 5,
  Background: TodoDetails,
  ToolbarButtons: TodoDetailsButton,
};

export default tasksExtension;
