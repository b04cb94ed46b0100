import {createShortId} from '@inkleaf/model/ids';
import {shortenOps} from '@inkleaf/model/merge/splices';
import type {
  LiveClientMessage,
  LiveServerMessage,
  NoteDelta,
  Peer,
  SubmitOpsRequest,
  SubmitOpsResponse,
  TextSelection,
} from '@inkleaf/model/protocol';
import type {NoteDocument} from '../notes/NoteDocument';
import type {Transport} from '../ports';
import {Emitter} from '../util/Emitter';
import {Timer} from '../util/timers';
import {ReconnectingSocket} from './ReconnectingSocket';

const SELECTION_DELAY_MS = 50;
const ACK_TIMEOUT_MS = 15_000;

/** One session's connection to `/live/:noteId`. */
export class LiveChannel extends Emitter<{peersChanged: []; refused: []}> {
  peers: readonly Peer[] = [];
  private readonly socket: ReconnectingSocket<
    LiveClientMessage,
    LiveServerMessage
  >;
  private readonly selectionTimer = new Timer(() => this.sendSelection());
  private readonly ackTimer = new Timer(() => this.socket.dropConnection());
  private selection: TextSelection | null = null;
  private joinedEpoch: string | undefined;
  private request:
    | {requestId: string; resolve(ack: SubmitOpsResponse | undefined): void}
    | undefined;

  constructor(
    transport: Transport,
    private readonly document: NoteDocument,
    private readonly clientId: string,
  ) {
    super();
    this.socket = new ReconnectingSocket<LiveClientMessage, LiveServerMessage>({
      transport,
      path: `/live/${document.noteId}`,
      createJoinMessage: token => ({
        type: 'join',
        token,
        clientId,
        epoch: document.body.epoch,
        knownVersion: document.body.state.version,
      }),
      onMessage: message => this.handleMessage(message),
      onDisconnect: status => this.handleDisconnect(status),
    });
  }

  /** Connects for the document's epoch, or disconnects. */
  setEnabled(isEnabled: boolean): void {
    if (this.joinedEpoch !== this.document.body.epoch) {
      this.joinedEpoch = this.document.body.epoch;
      this.socket.setEnabled(false);
    }
    this.socket.setEnabled(isEnabled);
  }

  setSelection(selection: TextSelection | null): void {
    this.selection = selection;
    if (this.socket.isJoined) {
      this.selectionTimer.schedule(SELECTION_DELAY_MS);
    }
  }

  /**
   * Resolves to undefined when the socket is closed, closes or reports an error, as it does for a
   * splice of text that has changed. One request at a time.
   */
  submitOps({
    clientId,
    ops,
  }: SubmitOpsRequest): Promise<SubmitOpsResponse | undefined> {
    if (!this.socket.isJoined) {
      return Promise.resolve(undefined);
    }
    return new Promise(resolve => {
      const requestId = createShortId();
      this.request = {requestId, resolve};
      this.ackTimer.schedule(ACK_TIMEOUT_MS);
      this.socket.sendRequest({
        type: 'ops',
        requestId,
        clientId,
        ops: shortenOps(this.document.body.state, ops),
      });
    });
  }

  private handleMessage(message: LiveServerMessage): void {
    switch (message.type) {
      case 'joined':
        this.setCanEdit(message.canEdit);
        this.setPeers(message.peers);
        if (this.selection) {
          this.sendSelection();
        }
        return this.applyDelta(message);
      case 'delta':
        return this.applyDelta(message);
      case 'ack':
      case 'error':
        if (message.requestId === this.request?.requestId) {
          this.settleRequest(message.type === 'ack' ? message : undefined);
        }
        return;
      case 'access':
        return this.setCanEdit(message.canEdit);
      case 'peer':
        return this.setPeers([...this.peers, message.peer]);
      case 'peerLeft':
        return this.setPeers(
          this.peers.filter(peer => peer.clientId !== message.clientId),
        );
    }
  }

  private handleDisconnect(status: number | undefined): void {
    this.selectionTimer.cancel();
    this.settleRequest(undefined);
    this.setPeers([]);
    if (status !== undefined) {
      this.emit('refused');
    }
  }

  /** After a gap, joining again fetches the missing ops. */
  private applyDelta(delta: NoteDelta): void {
    if (!this.document.applyDelta(delta)) {
      this.socket.dropConnection();
    }
  }

  private settleRequest(ack: SubmitOpsResponse | undefined): void {
    this.ackTimer.cancel();
    this.request?.resolve(ack);
    this.request = undefined;
  }

  private setCanEdit(canEdit: boolean): void {
    this.document.setDenialReason(canEdit ? undefined : 'forbidden');
  }

  /** A later peer replaces an earlier one with the same `clientId`, at the same index. */
  private setPeers(peers: readonly Peer[]): void {
    const peersByClientId = new Map(peers.map(peer => [peer.clientId, peer]));
    peersByClientId.delete(this.clientId);
    this.peers = [...peersByClientId.values()];
    this.emit('peersChanged');
  }

  private sendSelection(): void {
    this.socket.sendMessage({type: 'selection', selection: this.selection});
  }
}
