import {
  SOCKET_CLOSE_CODE_OFFSET,
  type EventsServerMessage,
  type LiveClientMessage,
  type LiveServerMessage,
  type Peer,
  type SubmitOpsResponse,
} from '@inkleaf/model/protocol';
import {ApiError} from '@inkleaf/sync/errors';
import {createApiError} from './InMemoryDatabase';
import type {InMemoryServer} from './InMemoryServer';

/** The server's end of a socket. */
export interface ServerSocket {
  /** Undefined for `/events`. */
  noteId?: string;
  epoch?: string;
  peer?: Peer;
  send(message: LiveServerMessage | EventsServerMessage): void;
  close(code: number): void;
}

/** Answers socket messages and echoes committed ops and selections. */
export class SocketHub {
  private readonly joinedSockets = new Set<ServerSocket>();

  constructor(private readonly server: InMemoryServer) {
    server.database.on('changed', () =>
      this.broadcastMessage(undefined, {type: 'changed'}),
    );
    server.database.on('restored', () =>
      this.joinedSockets.forEach(socket =>
        socket.close(SOCKET_CLOSE_CODE_OFFSET + 409),
      ),
    );
    server.database.on('opsCommitted', (noteId, delta) =>
      this.broadcastMessage(noteId, {type: 'delta', ...delta}),
    );
  }

  handleMessage(socket: ServerSocket, message: LiveClientMessage): void {
    try {
      this.dispatchMessage(socket, message);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const {status, code} = error;
      if (message.type === 'ops') {
        const {requestId} = message;
        socket.send({
          type: 'error',
          requestId,
          status,
          code,
          message: error.message,
        });
      } else {
        socket.close(SOCKET_CLOSE_CODE_OFFSET + status);
      }
    }
  }

  removeSocket(socket: ServerSocket): void {
    if (this.joinedSockets.delete(socket) && socket.peer) {
      this.broadcastMessage(socket.noteId, {
        type: 'peerLeft',
        clientId: socket.peer.clientId,
      });
    }
  }

  private dispatchMessage(
    socket: ServerSocket,
    message: LiveClientMessage,
  ): void {
    switch (message.type) {
      case 'join':
        return this.joinSocket(socket, message);
      case 'ping':
        return socket.send({type: 'pong'});
      case 'selection':
        return (
          socket.peer &&
          this.setPeer(socket, {...socket.peer, selection: message.selection})
        );
      case 'ops': {
        const {version, conflictCount, deletedAt} = this.server.handleRequest({
          method: 'POST',
          path: `/notes/${socket.noteId}/ops`,
          body: {...message, epoch: socket.epoch},
        }) as SubmitOpsResponse;
        const {requestId} = message;
        return socket.send({
          type: 'ack',
          requestId,
          version,
          conflictCount,
          deletedAt,
        });
      }
    }
  }

  private joinSocket(
    socket: ServerSocket,
    {clientId, epoch, knownVersion}: Extract<LiveClientMessage, {type: 'join'}>,
  ): void {
    const {database, user} = this.server;
    const {noteId} = socket;
    if (!noteId) {
      socket.send({type: 'joined'});
    } else if (epoch === database.epoch) {
      const peers = this.getSockets(noteId).flatMap(other => other.peer ?? []);
      socket.epoch = epoch;
      socket.send({
        type: 'joined',
        canEdit: !this.server.readOnlyNoteIds.has(noteId),
        peers,
        ...database.getDelta(noteId, knownVersion),
      });
      const {id: userId, displayName} = user;
      this.setPeer(socket, {clientId, userId, displayName, selection: null});
    } else {
      throw createApiError(409, 'epoch_mismatch');
    }
    this.joinedSockets.add(socket);
  }

  private setPeer(socket: ServerSocket, peer: Peer): void {
    socket.peer = peer;
    this.broadcastMessage(socket.noteId, {type: 'peer', peer});
  }

  private getSockets(noteId: string | undefined): ServerSocket[] {
    return [...this.joinedSockets].filter(socket => socket.noteId === noteId);
  }

  private broadcastMessage(
    noteId: string | undefined,
    message: LiveServerMessage | EventsServerMessage,
  ): void {
    this.getSockets(noteId).forEach(socket => socket.send(message));
  }
}
