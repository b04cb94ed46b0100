import type {WorkerRuntime} from '@inkleaf/server/core/workers';

const SOURCE_DIRECTORY_URL = new URL('../../server/src/', import.meta.url);

/** Loads worker threads from TypeScript source. Each thread has to register tsx itself. */
export const sourceWorkerRuntime: WorkerRuntime = {
  resolveWorkerUrl: workerPath =>
    new URL(`${workerPath}.ts`, SOURCE_DIRECTORY_URL).href,
  execArgv: ['--import', new URL('registerTsx.js', import.meta.url).href],
};
