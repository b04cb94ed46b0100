import {defineConfig} from 'vitest/config';

const CORPUS_TESTS = '**/*.corpus.test.ts';
const S3_TESTS = '**/*.s3.test.ts';

export default defineConfig({
  test: {
    // The default leaves a core free, but workers spend much of their time waiting for PostgreSQL.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    globalSetup: 'server/src/testing/globalSetup.ts',
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{packages,server,src,dev,scripts,web}/**/*.test.ts'],
          exclude: [
            '**/node_modules/**',
            '**/*.native.test.ts',
            CORPUS_TESTS,
            S3_TESTS,
          ],
        },
      },
      {extends: true, test: {name: 'corpus', include: [CORPUS_TESTS]}},
      {extends: true, test: {name: 's3', include: [S3_TESTS]}},
    ],
  },
});
