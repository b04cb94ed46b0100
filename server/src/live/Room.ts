import {canActOnNote} from '@inkleaf/model/permissions';
import type {LiveServerMessage, NoteDelta, Peer} from '@inkleaf/model/protocol';
import {noop} from 'es-toolkit';
import type {Queryable} from '../core/database';
import {loadNotes, type LoadedNote} from '../notes/loadNotes';
import {assertAcceptsOps} from '../notes/noteErrors';
import {getNoteDelta, getReplayableOps, type LogTail} from '../notes/opLog';
import {
  assertNoteAction,
  createNoteNotFoundError,
  listNoteAccess,
  type NoteAccess,
} from '../policy/authorization';
import {encodeMessage, type ClientSocket} from '../sockets/ClientSocket';

export interface Member {
  socket: ClientSocket<LiveServerMessage>;
  peer: Peer;
  epoch: string | undefined;
}

/** The sockets of one process that have one note open. All of them have received the note up to `version`. */
export class Room {
  // Undefined until the note has been loaded.
  version?: number;
  spaceId?: string;
  private accessStamp?: string;
  private readonly accessByMember = new Map<Member, NoteAccess>();
  private lastTask: Promise<unknown> = Promise.resolve();
  private pendingTaskCount = 0;

  constructor(
    private readonly db: Queryable,
    readonly noteId: string,
  ) {}

  get members(): Member[] {
    return [...this.accessByMember.keys()];
  }

  /** Sends `joined` and adds `member`, or rejects with the reason for the refusal. */
  addMember(
    member: Member,
    knownVersion: number | undefined,
    listPeers: () => Peer[],
  ): Promise<void> {
    return this.enqueueTask(async () => {
      const loadedNote = await this.reloadNote();
      const [access] = await listNoteAccess(this.db, [
        {noteId: this.noteId, userId: member.peer.userId},
      ]);
      assertNoteAction(access, 'read');
      assertAcceptsOps(
        {epoch: loadedNote.epoch, encrypted: loadedNote.note.encrypted},
        member.epoch,
      );
      const delta = await this.getDelta(
        loadedNote,
        knownVersion,
        access.historyFloor,
      );
      member.epoch = loadedNote.epoch;
      member.socket.sendMessage({
        type: 'joined',
        canEdit: canActOnNote(access, 'edit'),
        peers: listPeers(),
        ...delta,
      });
      this.accessByMember.set(member, access);
    });
  }

  removeMember(member: Member): void {
    this.accessByMember.delete(member);
  }

  /** Sends the members everything up to `tail`, at once if no task is pending. Without `tail`, rereads the note. */
  deliverTail(tail: LogTail | undefined): void {
    const tryBroadcast = () =>
      this.accessByMember.size === 0 || (tail && this.tryBroadcastTail(tail));
    if (this.pendingTaskCount > 0 || !tryBroadcast()) {
      this.enqueueTask(async () => {
        if (!tryBroadcast()) {
          await this.reloadNote();
        }
      }).catch(error =>
        this.members.forEach(({socket}) => socket.closeWithError(error)),
      );
    }
  }

  /** Resolves once the tails that were delivered so far have been sent. */
  waitForDeliveries(): Promise<unknown> {
    return this.lastTask;
  }

  broadcastMessage(message: LiveServerMessage, exceptClientId?: string): void {
    const frame = encodeMessage(message);
    for (const {socket, peer} of this.accessByMember.keys()) {
      if (peer.clientId !== exceptClientId) {
        socket.sendFrame(frame);
      }
    }
  }

  /** Runs tasks one at a time, so that deltas are sent in order and after the access checks before them. */
  private enqueueTask(task: () => Promise<void>): Promise<void> {
    this.pendingTaskCount++;
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(noop).then(() => this.pendingTaskCount--);
    return result;
  }

  /** Returns false when `tail` leaves a gap or anyone's access may have changed. */
  private tryBroadcastTail(tail: LogTail): boolean {
    if (this.version === undefined || tail.accessStamp !== this.accessStamp) {
      return false;
    }
    if (tail.version <= this.version) {
      return true;
    }
    const ops = getReplayableOps(tail, this.version);
    if (ops) {
      this.version = tail.version;
      this.broadcastMessage({type: 'delta', version: tail.version, ops});
    }
    return ops !== undefined;
  }

  private async reloadNote(): Promise<LoadedNote> {
    const [loadedNote] = await loadNotes(this.db, [this.noteId]);
    if (!loadedNote) {
      throw createNoteNotFoundError();
    }
    // Access is read after the note, so nobody receives an op that was committed after their removal.
    if (
      this.accessByMember.size > 0 &&
      loadedNote.accessStamp !== this.accessStamp
    ) {
      await this.reauthorizeMembers(loadedNote);
    }
    if (
      this.accessByMember.size > 0 &&
      loadedNote.note.version !== this.version
    ) {
      const historyFloors = [...this.accessByMember.values()].map(
        access => access.historyFloor,
      );
      const delta = await this.getDelta(
        loadedNote,
        this.version,
        Math.max(...historyFloors),
      );
      this.broadcastMessage({type: 'delta', ...delta});
    }
    this.version = loadedNote.note.version;
    this.spaceId = loadedNote.note.spaceId;
    this.accessStamp = loadedNote.accessStamp;
    return loadedNote;
  }

  private async reauthorizeMembers({note, epoch}: LoadedNote): Promise<void> {
    const accesses = await listNoteAccess(this.db, [
      ...this.accessByMember.values(),
    ]);
    const accessByUserId = new Map(
      accesses.map(access => [access.userId, access]),
    );
    for (const [member, previousAccess] of this.accessByMember) {
      try {
        const access = accessByUserId.get(member.peer.userId);
        assertNoteAction(access, 'read');
        assertAcceptsOps({epoch, encrypted: note.encrypted}, member.epoch);
        this.accessByMember.set(member, access);
        const canEdit = canActOnNote(access, 'edit');
        if (canEdit !== canActOnNote(previousAccess, 'edit')) {
          member.socket.sendMessage({type: 'access', canEdit});
        }
      } catch (error) {
        this.removeMember(member);
        member.socket.closeWithError(error);
      }
    }
  }

  private getDelta(
    {note, tailOps}: LoadedNote,
    knownVersion: number | undefined,
    historyFloor: number,
  ): Promise<NoteDelta> {
    return getNoteDelta(this.db, {
      noteId: note.id,
      state: note.state,
      knownVersion,
      historyFloor,
      recentOps: tailOps,
    });
  }
}
