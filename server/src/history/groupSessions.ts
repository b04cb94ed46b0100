import {
  isVersionBoundary,
  type VersionContent,
} from '@inkleaf/model/historyProtocol';
import {applyOps, scopeToSender} from '@inkleaf/model/merge/applyOps';
import {getBlocks} from '@inkleaf/model/merge/noteState';
import type {CommittedOp, NoteState} from '@inkleaf/model/ops';
import {union} from 'es-toolkit';
import {MINUTE_MS} from '../core/clock';
import type {LoadedNote} from '../notes/loadNotes';
import {SERVER_CLIENT_ID} from '../notes/submitOps';
import type {EditSession} from './tables';

/** A longer pause ends an edit session or a burst of conflict copies. */
const MAX_PAUSE_MS = 2 * MINUTE_MS;
const MAX_SESSION_DURATION_MS = 10 * MINUTE_MS;

export function isAfterPause(
  previousTimestamp: string,
  timestamp: string,
): boolean {
  return Date.parse(timestamp) - Date.parse(previousTimestamp) > MAX_PAUSE_MS;
}

export function getVersionContent(
  state: NoteState,
  cipher: string | null,
): VersionContent {
  const {version, title, format} = state;
  return {
    version,
    title,
    format,
    blocks: getBlocks(state),
    ...(cipher && {cipher}),
  };
}

function createSession(
  noteId: string,
  {
    version,
    userId,
    createdAt,
  }: Pick<CommittedOp, 'version' | 'userId' | 'createdAt'>,
  earlierParticipantIds: string[] = [],
): EditSession {
  return {
    noteId,
    firstVersion: version,
    version,
    startedAt: createdAt,
    endedAt: createdAt,
    authorIds: [userId],
    participantIds: union(earlierParticipantIds, [userId]),
    clientIds: [],
    clientUserIds: [],
    content: null,
  };
}

/** A person's first edit starts a session, but people who are already editing together share one. */
function shouldStartSession(session: EditSession, op: CommittedOp): boolean {
  const startsServerEdit =
    op.clientId === SERVER_CLIENT_ID && op.baseVersion === session.version;
  return (
    session.version === 0 ||
    !session.participantIds.includes(op.userId) ||
    isAfterPause(session.endedAt, op.createdAt) ||
    Date.parse(op.createdAt) - Date.parse(session.startedAt) >
      MAX_SESSION_DURATION_MS ||
    startsServerEdit ||
    isVersionBoundary(op.op)
  );
}

function extendSession(session: EditSession, op: CommittedOp): void {
  const {version, createdAt, userId} = op;
  const {clientId} = scopeToSender(op);
  session.version = version;
  session.endedAt = createdAt;
  if (!session.authorIds.includes(userId)) {
    session.authorIds.push(userId);
  }
  if (!session.clientIds.includes(clientId)) {
    session.clientIds.push(clientId);
    session.clientUserIds.push(userId);
  }
}

/** Returns `openSession`, or the session of the note's creation, extended by `tailOps`, and the sessions that they start. */
export function groupSessions(
  {note, snapshotState, tailOps}: LoadedNote,
  openSession: EditSession | undefined,
): EditSession[] {
  let session =
    openSession ??
    createSession(note.id, {
      version: snapshotState.version,
      userId: note.createdBy,
      createdAt: note.createdAt,
    });
  const sessions = [session];
  let state = snapshotState;
  for (const [opIndex, op] of tailOps.entries()) {
    if (shouldStartSession(session, op)) {
      ({state} = applyOps(
        state,
        tailOps.slice(state.version - snapshotState.version, opIndex),
      ));
      session.content = JSON.stringify(getVersionContent(state, note.cipher));
      session = createSession(
        note.id,
        op,
        isAfterPause(session.endedAt, op.createdAt)
          ? []
          : session.participantIds,
      );
      sessions.push(session);
    }
    extendSession(session, op);
  }
  return sessions;
}
