import type {LiveServerMessage, Peer} from '@inkleaf/model/protocol';
import {getUser} from '../auth/users';
import type {ServerContext} from '../core/context';
import type {ServerFeature} from '../core/feature';
import type {OpWriter} from '../notes/commit/OpWriter';
import {
  registerSocketRoute,
  type ChannelHandler,
  type JoinRequest,
} from '../sockets/registerSocketRoute';
import {LiveHub} from './LiveHub';
import {
  validateJoin,
  validateLiveMessage,
  validateOps,
  validateParams,
} from './messages';

async function joinNote(
  context: ServerContext,
  hub: LiveHub,
  opWriter: OpWriter,
  {
    socket,
    session: {userId},
    params,
    message: joinMessage,
  }: JoinRequest<LiveServerMessage>,
): Promise<ChannelHandler> {
  const {noteId} = validateParams(params);
  const join = validateJoin(joinMessage);
  const {displayName} = await getUser(context, context.db, userId);
  const peer: Peer = {
    clientId: join.clientId,
    userId,
    displayName,
    selection: null,
  };
  const member = {socket, peer, epoch: join.epoch};
  const {room, presence} = await hub.joinChannel(
    noteId,
    member,
    join.knownVersion,
  );

  async function commitOps(requestId: string, message: unknown): Promise<void> {
    try {
      const {clientId, ops} = validateOps(message);
      const {state, conflictCopies, deletedAt} = await opWriter.commitOps({
        // One string for all of the note's sockets, which maps compare by identity.
        noteId: room.noteId,
        userId,
        clientId,
        epoch: member.epoch,
        ops,
      });
      await room.waitForDeliveries();
      socket.sendMessage({
        type: 'ack',
        requestId,
        version: state.version,
        conflictCount: conflictCopies.length,
        deletedAt,
      });
    } catch (error) {
      socket.sendError(error, requestId);
    }
  }

  return unvalidatedMessage => {
    const message = validateLiveMessage(unvalidatedMessage);
    if (message.type === 'ops') {
      return commitOps(message.requestId, message);
    }
    peer.selection = message.selection;
    return presence.announceSelection(peer);
  };
}

export const liveFeature: ServerFeature = {
  registerFeature(server, context) {
    const hub = new LiveHub(context, server.opWriter);
    server.addHook('onClose', () => hub.close());
    registerSocketRoute<LiveServerMessage>(server, context, {
      url: '/live/:noteId',
      summary: 'WebSocket: the ops and cursors of one note',
      joinChannel: request => joinNote(context, hub, server.opWriter, request),
    });
  },
};
