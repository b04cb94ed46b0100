import type {Notification} from '@inkleaf/model/entities';
import type {NotificationKind} from '@inkleaf/model/notificationProtocol';
import {isolateDirection} from '../../utils/textFormats';
import type {NoteParams} from '../Note/noteRoute';

const HEADLINES: Record<NotificationKind, (actorName: string) => string> = {
  update: actorName => `${actorName} edited a note`,
  mention: actorName => `${actorName} mentioned you`,
  comment: actorName => `${actorName} commented`,
  share: actorName => `${actorName} shared a note`,
  assignment: actorName => `${actorName} assigned you a task`,
  conflict: () => 'A conflict copy was saved',
  reminder: () => 'A task is due',
};

export function getHeadline(
  kind: NotificationKind,
  actorName: string | null | undefined,
): string {
  return HEADLINES[kind](isolateDirection(actorName ?? 'Someone'));
}

/** Returns the route params that open the note at the notification's thread, history entry or block. */
export function getNoteParams({
  kind,
  noteId,
  commentId,
  blockId,
}: Notification): NoteParams {
  return {
    noteId,
    ...(blockId && {blockId}),
    ...(commentId && {panel: 'comments', itemId: commentId}),
    ...(kind === 'conflict' && {panel: 'history'}),
  };
}
