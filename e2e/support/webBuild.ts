import {execFile} from 'node:child_process';
import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';

export const PROJECT_DIRECTORY = join(import.meta.dirname, '../..');

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, '.data/e2e-web');
const SOURCE_DIRECTORIES = ['src', 'packages', 'web', 'dev'];
const SOURCE_FILES = ['App.tsx', 'package.json'];
const UNBUNDLED_PATH =
  /\.test\.|\/(node_modules|testing|generated|native|dev\/(server|seed|sync))\//;

function hashSources(): string {
  const paths = SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(join(PROJECT_DIRECTORY, directory), {
      recursive: true,
      withFileTypes: true,
    }),
  )
    .filter(entry => entry.isFile())
    .map(entry =>
      join(entry.parentPath, entry.name).slice(PROJECT_DIRECTORY.length),
    )
    .filter(path => !UNBUNDLED_PATH.test(path));
  const hash = createHash('sha256');
  for (const path of [...SOURCE_FILES, ...paths.sort()]) {
    hash.update(path).update(readFileSync(join(PROJECT_DIRECTORY, path)));
  }
  return hash.digest('hex');
}

/**
 * Builds the dev web entry point in production mode and returns its directory. The previous build
 * is reused when no source has changed, or when `E2E_SKIP_BUILD` is set.
 */
export async function buildWebApp(): Promise<string> {
  const markerPath = join(OUTPUT_DIRECTORY, `.built-${hashSources()}`);
  if (!process.env.E2E_SKIP_BUILD && !existsSync(markerPath)) {
    await promisify(execFile)(
      join(PROJECT_DIRECTORY, 'node_modules/.bin/vite'),
      [
        'build',
        '--config=dev/web/vite.config.ts',
        `--outDir=${OUTPUT_DIRECTORY}`,
        '--logLevel=error',
      ],
      {cwd: PROJECT_DIRECTORY},
    );
    writeFileSync(markerPath, '');
  }
  return OUTPUT_DIRECTORY;
}
