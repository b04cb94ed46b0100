import type {HttpServer, ServerFeature} from '../core/feature';
import {registerImportRoutes} from './routes';
import {purgeImports, runImport} from './runImport';
import {importsMigration} from './tables';

export const importsFeature: ServerFeature = {
  migrations: {'065_imports': importsMigration},
  async registerFeature(server, context) {
    const {jobs} = context;
    await server.register((scope: HttpServer) =>
      registerImportRoutes(scope, context),
    );
    jobs.registerJob(
      'runImport',
      ({importId}, attempt) => runImport(context, importId, attempt),
      {isLongRunning: true},
    );
    jobs.registerJob('purgeImports', () => purgeImports(context), {
      cron: '41 * * * *',
    });
  },
};
