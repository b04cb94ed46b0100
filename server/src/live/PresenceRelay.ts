import {setTimeout} from 'node:timers/promises';
import {createShortId} from '@inkleaf/model/ids';
import {BatchQueue} from '../utils/BatchQueue';
import type {ServerContext} from '../core/context';
import {splitIntoBatches} from '../utils/splitIntoBatches';
import type {PresenceUpdate} from './Presence';

declare module '../core/bus' {
  interface BusMessages {
    presenceChanged: {relayId: string; updates: PresenceUpdate[]};
  }
}

const PUBLISH_INTERVAL_MS = 40;
/** Leaves room for the envelope within the bus's limit of 8,000 bytes. */
const MAX_MESSAGE_BYTES = 7_500;

/** Includes the separating comma. */
function getUpdateBytes(update: PresenceUpdate): number {
  return Buffer.byteLength(JSON.stringify(update)) + 1;
}

/** Exchanges presence updates with the other server processes, in batches. */
export class PresenceRelay extends BatchQueue<PresenceUpdate> {
  constructor(
    {bus, db, logger}: ServerContext,
    handleRemoteUpdate: (update: PresenceUpdate) => void,
  ) {
    const relayId = createShortId();
    super(async queuedUpdates => {
      const latestUpdates = new Map(
        queuedUpdates.map(update => [update.noteId + update.clientId, update]),
      );
      try {
        for (const updates of splitIntoBatches(
          latestUpdates.values(),
          getUpdateBytes,
          MAX_MESSAGE_BYTES,
        )) {
          await bus.publish(db, 'presenceChanged', {relayId, updates});
        }
      } catch (error) {
        logger.warn({err: error}, 'presence publication failed');
      }
      await setTimeout(PUBLISH_INTERVAL_MS);
    });
    bus.subscribe('presenceChanged', message => {
      if (message.relayId !== relayId) {
        message.updates.forEach(update => handleRemoteUpdate(update));
      }
    });
  }
}
