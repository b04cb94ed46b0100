import {updateUser} from '../auth/users';
import type {HttpServer, ServerFeature} from '../core/feature';
import {registerEncryptionRoutes} from './routes';
import {purgeStagedFiles} from './stagedFiles';
import {registerStagingRoute} from './stagingRoute';
import {
  certificateSuspensionMigration,
  cipherStorageMigration,
  encryptionMigration,
} from './tables';

declare module '../core/bus' {
  interface BusMessages {
    /** Subscribers drop the note's plaintext from their memory. */
    noteEncrypted: {noteId: string};
  }
}

declare module '../core/jobs' {
  interface JobPayloads {
    purgeStagedFiles: object;
  }
}

export const encryptionFeature: ServerFeature = {
  migrations: {
    '060_encryption': encryptionMigration,
    '061_cipher_storage': cipherStorageMigration,
    '062_certificate_suspension': certificateSuspensionMigration,
  },
  async registerFeature(server, context) {
    const {hooks, bus, jobs} = context;
    registerEncryptionRoutes(server, context);
    await server.register((scope: HttpServer) =>
      registerStagingRoute(scope, context),
    );
    jobs.registerJob('purgeStagedFiles', () => purgeStagedFiles(context), {
      cron: '41 * * * *',
    });

    hooks.addHandler('noteEncrypted', (transaction, payload) =>
      bus.publish(transaction, 'noteEncrypted', payload),
    );
    bus.subscribe('noteEncrypted', ({noteId}) =>
      server.opWriter.evictNote(noteId),
    );
    // The certificate is either a stranger's, or the only key to notes of the address's owner.
    hooks.addHandler('credentialsRevoked', (transaction, {userId}) =>
      updateUser(context, transaction, userId, {certificateSuspended: true}),
    );
  },
};
