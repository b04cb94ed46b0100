import type {BlockFields} from '@inkleaf/model/blocks';
import {getBlocks} from '@inkleaf/model/merge/noteState';
import type {Op} from '@inkleaf/model/ops';
import {getTodos} from '@inkleaf/model/projections';
import {uniq} from 'es-toolkit';
import {Check} from 'typebox/value';
import type {HookEvents} from '../core/hooks';
import {UuidSchema} from '../core/schemas';
import type {LoadedNote} from '../notes/loadNotes';
import type {NotificationEvent} from './notifications';

function getWrittenBlocks(op: Op): {id: string; fields: BlockFields}[] {
  switch (op.type) {
    case 'group':
      return op.ops.flatMap(getWrittenBlocks);
    case 'insertBlock':
      return [op.block];
    case 'updateBlock':
      return [{id: op.blockId, fields: op.fields}];
    default:
      return [];
  }
}

/** Returns, by block id, the user who last wrote `assigneeId` since the previous snapshot. */
function getAssignerIds({note, tailOps}: LoadedNote): Map<string, string> {
  const writes =
    tailOps.length === 0
      ? [{blocks: getBlocks(note.state), userId: note.createdBy}]
      : tailOps.map(({op, userId}) => ({blocks: getWrittenBlocks(op), userId}));
  return new Map(
    writes.flatMap(({blocks, userId}) =>
      blocks
        .filter(block => block.fields.assigneeId)
        .map(block => [block.id, userId] as const),
    ),
  );
}

function getAssignmentEvents(loadedNote: LoadedNote): NotificationEvent[] {
  const {note, snapshotState, tailOps} = loadedNote;
  const assignerIds = getAssignerIds(loadedNote);
  if (assignerIds.size === 0 || note.isTemplate) {
    return [];
  }
  const previousBlocks = tailOps.length === 0 ? [] : getBlocks(snapshotState);
  const previousAssigneeIds = new Map(
    previousBlocks.map(block => [block.id, block.fields.assigneeId]),
  );
  return getTodos(note.id, getBlocks(note.state)).flatMap(
    ({noteId, blockId, assigneeId, done}) => {
      const actorId = assignerIds.get(blockId);
      const isReassigned = assigneeId !== previousAssigneeIds.get(blockId);
      return actorId && isReassigned && !done && Check(UuidSchema, assigneeId)
        ? {kind: 'assignment', noteId, blockId, actorId, userIds: [assigneeId]}
        : [];
    },
  );
}

/** Returns the events of a note's creation, or of the ops that its new snapshot includes. */
export function getEditEvents(loadedNote: LoadedNote): NotificationEvent[] {
  const {note, tailOps} = loadedNote;
  if (note.deletedAt !== null) {
    return [];
  }
  const updateEvents = uniq(tailOps.map(op => op.userId)).map(
    (actorId): NotificationEvent => ({
      kind: 'update',
      noteId: note.id,
      actorId,
    }),
  );
  return [...updateEvents, ...getAssignmentEvents(loadedNote)];
}

/** Has no actor, since both authors are notified and may be one user on two devices. */
export function getConflictEvent({
  note,
  blockId,
  authorId,
  displacedBy,
}: HookEvents['conflictCopySaved']): NotificationEvent {
  return {
    kind: 'conflict',
    noteId: note.id,
    blockId,
    userIds: [authorId, displacedBy],
  };
}
