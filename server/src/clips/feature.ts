import type {ServerFeature} from '../core/feature';
import {fetchClip} from './fetchClip';
import {ignoreRefusal, storeRemoteImages} from './remoteImages';
import {registerClipRoutes} from './routes';
import {clipsMigration} from './tables';

export const clipsFeature: ServerFeature = {
  migrations: {'055_clips': clipsMigration},
  registerFeature(server, context) {
    registerClipRoutes(server, context);
    context.hooks.addHandler('noteEncrypted', (transaction, {noteId}) =>
      transaction.deleteFrom('clips').where('noteId', '=', noteId).execute(),
    );
    context.jobs.registerJob(
      'fetchClip',
      (job, attempt) => fetchClip(context, job, attempt).catch(ignoreRefusal),
      {isLongRunning: true},
    );
    context.jobs.registerJob(
      'storeRemoteImages',
      (job, {abortSignal}) =>
        storeRemoteImages(context, job, abortSignal).catch(ignoreRefusal),
      {isLongRunning: true},
    );
  },
};
