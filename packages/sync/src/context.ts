import type {SyncEvents} from './events';
import {DocumentCache} from './notes/DocumentCache';
import type {Transport} from './ports';
import {Queue} from './queue/Queue';
import {RecoveredEdits} from './queue/RecoveredEdits';
import {SealedEdits} from './queue/SealedEdits';
import {DeviceStore} from './replica/DeviceStore';
import {EntityView} from './replica/EntityView';
import {Replica} from './replica/Replica';
import type {SyncClientOptions} from './types';
import {Emitter} from './util/Emitter';

/** The parts of one sync client. */
export interface SyncContext {
  events: SyncEvents;
  transport: Transport;
  store: DeviceStore;
  replica: Replica;
  entities: EntityView;
  queue: Queue;
  documents: DocumentCache;
  recoveredEdits: RecoveredEdits;
  sealedEdits: SealedEdits;
}

export function createSyncContext(options: SyncClientOptions): SyncContext {
  const events: SyncEvents = new Emitter();
  const store = new DeviceStore(options, events);
  const replica = new Replica(store, options.user);
  const entities = new EntityView(replica, events);
  const queue = new Queue(store, entities);
  replica.on('feedStateChanged', previous => {
    if (previous.user !== replica.feedState.user) {
      events.emit('user');
    }
    if (previous.epoch !== replica.feedState.epoch) {
      events.emit('status');
    }
  });
  return {
    events,
    transport: options.transport,
    store,
    replica,
    entities,
    queue,
    documents: new DocumentCache({store, replica, entities, queue}),
    recoveredEdits: new RecoveredEdits(store, events),
    sealedEdits: new SealedEdits(store, events, options.tabs),
  };
}
