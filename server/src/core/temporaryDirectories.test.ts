import {spawnSync} from 'node:child_process';
import {mkdtemp, readdir, rm, utimes, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {expect, it, onTestFinished, vi} from 'vitest';
import {startTestServer} from '../testing/testServer';
import {createTemporaryDirectory} from './temporaryDirectories';

const KILLED_PROCESS_SCRIPT = `
  import {createTemporaryDirectory} from ${JSON.stringify(new URL('temporaryDirectories.ts', import.meta.url))};
  await createTemporaryDirectory();
  process.kill(process.pid, 'SIGKILL');`;

it('deletes the temporary files of killed processes, and none that are in use', async () => {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'inkleaf-test-'));
  vi.stubEnv('TMPDIR', rootDirectory);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    return rm(rootDirectory, {recursive: true});
  });
  const listDirectories = async () =>
    (await readdir(rootDirectory)).filter(name => name.includes('-process-'));
  spawnSync(process.execPath, [
    '--import=tsx',
    '--input-type=module',
    `--eval=${KILLED_PROCESS_SCRIPT}`,
  ]);
  await utimes(await createTemporaryDirectory(), 0, 0);
  const usedDirectory = await createTemporaryDirectory();
  expect(await listDirectories()).toHaveLength(3);

  const server = await startTestServer();
  onTestFinished(server.close);
  expect(await listDirectories()).toEqual([path.basename(usedDirectory)]);

  const writeDirectory = path.join(
    server.context.config.storageDirectory,
    '.temporary',
  );
  await writeFile(path.join(writeDirectory, 'active'), '');
  await writeFile(path.join(writeDirectory, 'abandoned'), '');
  await utimes(path.join(writeDirectory, 'abandoned'), 0, 0);
  await server.runJob('deleteAbandonedWrites');
  expect(await readdir(writeDirectory)).toEqual(['active']);
});
