import type {SyncContext} from '../context';
import {LiveChannel} from '../live/LiveChannel';
import type {SyncScheduler} from '../SyncScheduler';
import type {NoteSession} from '../types';
import {Emitter} from '../util/Emitter';
import {editNote, getReadOnlyReason, submitOps} from './editing';
import type {NoteDocument} from './NoteDocument';
import {OpAuthor} from './OpAuthor';

export function createNoteSession(
  context: SyncContext,
  scheduler: SyncScheduler,
  document: NoteDocument,
): NoteSession {
  const {events, documents, replica, transport} = context;
  const author = new OpAuthor(replica.feedState.user.id);
  const channel = new LiveChannel(transport, document, author.clientId);
  const sessionEvents = new Emitter<{view: []; peers: []; access: []}>();
  const isReadOnly = () =>
    document.isEncrypted() ||
    getReadOnlyReason(context, document) !== undefined;

  const updateChannel = () =>
    channel.setEnabled(
      scheduler.isConnected() &&
        document.body.epoch === replica.feedState.epoch &&
        document.denialReason !== 'removed' &&
        !document.isEncrypted(),
    );
  let wasReadOnly = isReadOnly();
  const updateAccess = () => {
    updateChannel();
    if (wasReadOnly !== isReadOnly()) {
      wasReadOnly = !wasReadOnly;
      sessionEvents.emit('access');
    }
  };

  const subscriptions = [
    document.subscribe('changed', () => sessionEvents.emit('view')),
    document.subscribe('accessChanged', updateAccess),
    events.subscribe('memberships', updateAccess),
    events.subscribe('noteShares', updateAccess),
    events.subscribe('notes', updateAccess),
    scheduler.subscribe('connectionChanged', updateChannel),
    channel.subscribe('peersChanged', () => sessionEvents.emit('peers')),
    channel.subscribe('refused', () => scheduler.requestPull()),
  ];
  document.channels.add(channel);
  updateChannel();

  let isClosed = false;
  return {
    noteId: document.noteId,
    getView: () => document.getView(),
    getPeers: () => channel.peers,
    isReadOnly,
    subscribe: (topic, listener) => sessionEvents.subscribe(topic, listener),
    submitOps(ops, base) {
      if (isClosed) {
        // An editor can flush its last change after its screen has closed and the document is evicted.
        void editNote(
          context,
          document.noteId,
          author,
          ops,
          base ?? document.getBase(),
        );
      } else {
        submitOps(context, document, author, ops, base);
      }
    },
    setSelection: selection => channel.setSelection(selection),
    close() {
      if (isClosed) {
        return;
      }
      isClosed = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      channel.setEnabled(false);
      document.channels.delete(channel);
      documents.scheduleUpdates(document);
      documents.projectSummaries();
    },
  };
}
