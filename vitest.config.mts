import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

const CORPUS_TESTS = '**/*.corpus.test.ts';
const EXTENDED_TESTS = '**/*.extended.test.ts';
const S3_TESTS = '**/*.s3.test.ts';
const OTHER_SUITES = [
  '**/node_modules/**',
  '**/*.native.test.ts',
  CORPUS_TESTS,
  EXTENDED_TESTS,
  S3_TESTS,
];

export default defineConfig({
  test: {
    // More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    globalSetup: 'server/src/testing/globalSetup.ts',
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{packages,server,src,dev,scripts,web}/**/*.test.ts'],
          exclude: OTHER_SUITES,
          // Importing the server again for each file would cost more than its tests.
          isolate: false,
        },
      },
      {extends: true, test: {name: 'corpus', include: [CORPUS_TESTS]}},
      {extends: true, test: {name: 'extended', include: [EXTENDED_TESTS]}},
      {extends: true, test: {name: 's3', include: [S3_TESTS]}},
    ],
  },
});
