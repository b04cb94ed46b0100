import {BatchQueue} from '../utils/BatchQueue';
import type {ServerContext} from '../core/context';
import type {OpWriter} from '../notes/commit/OpWriter';
import {readLogTails} from '../notes/opLog';
import {Presence, PRESENCE_REFRESH_INTERVAL_MS} from './Presence';
import {PresenceRelay} from './PresenceRelay';
import {Room, type Member} from './Room';

export interface Channel {
  room: Room;
  presence: Presence;
  /** Includes the sockets that are still joining. */
  socketCount: number;
}

/** Routes commits, access changes and presence from every process to the rooms of this one. */
export class LiveHub {
  private readonly channelsByNoteId = new Map<string, Channel>();
  private readonly staleRooms = new BatchQueue<Room>(rooms =>
    this.pollRooms(rooms),
  );
  private readonly accessChanges = new BatchQueue<string>(async ids =>
    this.markRoomsStale(new Set(ids)),
  );
  private readonly relay: PresenceRelay;
  private readonly presenceTimer = setInterval(
    () =>
      this.channelsByNoteId.forEach(({presence}) => presence.refreshPeers()),
    PRESENCE_REFRESH_INTERVAL_MS,
  ).unref();

  constructor(
    private readonly context: ServerContext,
    opWriter: OpWriter,
  ) {
    const channels = this.channelsByNoteId;
    this.relay = new PresenceRelay(context, update =>
      channels.get(update.noteId)?.presence.applyRemoteUpdate(update),
    );
    opWriter.on('committed', tail =>
      channels.get(tail.noteId)?.room.deliverTail(tail),
    );
    context.bus.subscribe('accessChanged', ({id}) =>
      this.accessChanges.addItem(id),
    );
    context.bus.subscribe('opsCommitted', ({writerId, noteIds}) => {
      if (writerId !== opWriter.id) {
        noteIds
          .flatMap(noteId => channels.get(noteId) ?? [])
          .forEach(({room}) => this.staleRooms.addItem(room));
      }
    });
  }

  /** Adds `member` to the channel of `noteId` until its socket closes. */
  async joinChannel(
    noteId: string,
    member: Member,
    knownVersion: number | undefined,
  ): Promise<Channel> {
    const channel =
      this.channelsByNoteId.get(noteId) ?? this.createChannel(noteId);
    const {room, presence} = channel;
    const {socket, peer} = member;
    channel.socketCount++;
    socket.onClose(() => {
      if (--channel.socketCount === 0) {
        this.channelsByNoteId.delete(noteId);
      }
    });

    await room.addMember(member, knownVersion, () =>
      presence.listPeers(peer.clientId),
    );
    presence.announceJoin(peer);
    socket.onClose(() => {
      room.removeMember(member);
      presence.announceLeave(peer.clientId);
    });
    return channel;
  }

  async close(): Promise<void> {
    clearInterval(this.presenceTimer);
    await Promise.all([
      this.relay.waitUntilIdle(),
      this.staleRooms.waitUntilIdle(),
    ]);
  }

  private createChannel(noteId: string): Channel {
    const room = new Room(this.context.db, noteId);
    const channel = {
      room,
      presence: new Presence(room, update => this.relay.addItem(update)),
      socketCount: 0,
    };
    this.channelsByNoteId.set(noteId, channel);
    return channel;
  }

  private markRoomsStale(spaceOrNoteIds: ReadonlySet<string>): void {
    for (const {room} of this.channelsByNoteId.values()) {
      // A room that is still loading could be in any space.
      if (
        !room.spaceId ||
        spaceOrNoteIds.has(room.spaceId) ||
        spaceOrNoteIds.has(room.noteId)
      ) {
        this.staleRooms.addItem(room);
      }
    }
  }

  /** Reads the log tails of all `rooms` in one query. A room that gets none rereads its note. */
  private async pollRooms(rooms: Room[]): Promise<void> {
    const positions = rooms.flatMap(({noteId, version}) =>
      version === undefined ? [] : [{noteId, afterVersion: version}],
    );
    const tails = await readLogTails(this.context.db, positions).catch(
      (error: unknown) => {
        this.context.logger.warn({err: error}, 'log tail query failed');
        return [];
      },
    );
    const tailsByNoteId = new Map(tails.map(tail => [tail.noteId, tail]));
    rooms.forEach(room => room.deliverTail(tailsByNoteId.get(room.noteId)));
  }
}
