import {EventEmitter} from 'node:events';
import type {EventsServerMessage} from '@inkleaf/model/protocol';
import throttle from 'es-toolkit/compat/throttle';
import {BatchQueue} from '../utils/BatchQueue';
import type {ServerContext} from '../core/context';
import {listSpaceIds} from '../policy/grants';
import type {ClientSocket} from '../sockets/ClientSocket';

const MIN_EVENT_INTERVAL_MS = 500;

/** Tells each `/events` socket when its user's feed has new rows. */
export class EventsHub {
  /** The event names are the ids of spaces and users. */
  private readonly topics = new EventEmitter().setMaxListeners(0);

  constructor(private readonly context: ServerContext) {
    context.bus.subscribe('feedChanged', ({id}) => this.topics.emit(id));
  }

  async addSocket(
    socket: ClientSocket<EventsServerMessage>,
    userId: string,
  ): Promise<void> {
    const sendChanged = throttle(
      () => socket.sendMessage({type: 'changed'}),
      MIN_EVENT_INTERVAL_MS,
    );
    let spaceIds: string[] = [];
    let hasJoined = false;
    const setSpaceIds = (nextSpaceIds: string[]) => {
      spaceIds.forEach(spaceId => this.topics.off(spaceId, sendChanged));
      spaceIds = socket.isOpen ? nextSpaceIds : [];
      spaceIds.forEach(spaceId => this.topics.on(spaceId, sendChanged));
    };
    // The user's own topic also announces membership changes, which alter the subscriptions.
    const userChanges = new BatchQueue<string>(async () => {
      try {
        setSpaceIds(await listSpaceIds(this.context.db, userId));
        if (hasJoined) {
          sendChanged();
        } else {
          hasJoined = true;
          socket.sendMessage({type: 'joined'});
        }
      } catch (error) {
        socket.closeWithError(error);
      }
    });
    const handleUserChange = () => userChanges.addItem(userId);
    this.topics.on(userId, handleUserChange);
    socket.onClose(() => {
      this.topics.off(userId, handleUserChange);
      setSpaceIds([]);
      sendChanged.cancel();
    });
    handleUserChange();
    await userChanges.waitUntilIdle();
  }
}
