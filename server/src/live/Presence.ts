import type {Peer} from '@inkleaf/model/protocol';
import type {Room} from './Room';

/** A peer whose process has stopped repeating it is dropped after three intervals. */
export const PRESENCE_REFRESH_INTERVAL_MS = 15_000;
const REMOTE_PEER_TIMEOUT_MS = 3 * PRESENCE_REFRESH_INTERVAL_MS;

/** `peer` is null when the client has left. */
export interface PresenceUpdate {
  noteId: string;
  clientId: string;
  peer: Peer | null;
}

/** Who has a note open and what they have selected, across server processes. */
export class Presence {
  private readonly remotePeers = new Map<
    string,
    {peer: Peer; expiresAtMs: number}
  >();

  constructor(
    private readonly room: Room,
    private readonly publishUpdate: (update: PresenceUpdate) => void,
  ) {}

  listPeers(exceptClientId: string): Peer[] {
    const entries = [...this.remotePeers.values(), ...this.room.members];
    const peersByClientId = new Map(
      entries.map(({peer}) => [peer.clientId, peer]),
    );
    peersByClientId.delete(exceptClientId);
    return [...peersByClientId.values()];
  }

  announceJoin(peer: Peer): void {
    this.broadcastPeer(peer);
    this.publishPeer(peer);
  }

  announceSelection(peer: Peer): void {
    this.broadcastPeer(peer);
    // A note that is open in one process only costs no bus traffic.
    if (this.remotePeers.size > 0) {
      this.publishPeer(peer);
    }
  }

  announceLeave(clientId: string): void {
    if (!this.hasLocalPeer(clientId)) {
      this.broadcastLeave(clientId);
      this.publishUpdate({noteId: this.room.noteId, clientId, peer: null});
    }
  }

  applyRemoteUpdate({clientId, peer}: PresenceUpdate): void {
    if (!peer) {
      this.remotePeers.delete(clientId);
      this.broadcastLeave(clientId);
      return;
    }
    // The process of a new peer may not know the local ones yet.
    if (!this.remotePeers.has(clientId)) {
      this.publishLocalPeers();
    }
    this.remotePeers.set(clientId, {
      peer,
      expiresAtMs: performance.now() + REMOTE_PEER_TIMEOUT_MS,
    });
    this.broadcastPeer(peer);
  }

  /** Repeats the local peers to other processes, and drops the peers of a process that has died. */
  refreshPeers(): void {
    if (this.remotePeers.size > 0) {
      this.publishLocalPeers();
    }
    for (const [clientId, {expiresAtMs}] of this.remotePeers) {
      if (expiresAtMs < performance.now()) {
        this.applyRemoteUpdate({
          noteId: this.room.noteId,
          clientId,
          peer: null,
        });
      }
    }
  }

  private hasLocalPeer(clientId: string): boolean {
    return this.room.members.some(({peer}) => peer.clientId === clientId);
  }

  private broadcastPeer(peer: Peer): void {
    this.room.broadcastMessage({type: 'peer', peer}, peer.clientId);
  }

  /** A client that has reconnected is still present when its previous socket closes. */
  private broadcastLeave(clientId: string): void {
    if (!this.hasLocalPeer(clientId) && !this.remotePeers.has(clientId)) {
      this.room.broadcastMessage({type: 'peerLeft', clientId});
    }
  }

  private publishPeer(peer: Peer): void {
    this.publishUpdate({
      noteId: this.room.noteId,
      clientId: peer.clientId,
      peer,
    });
  }

  private publishLocalPeers(): void {
    this.room.members.forEach(({peer}) => this.publishPeer(peer));
  }
}
