import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterEach, beforeEach, expect, it, onTestFinished, vi} from 'vitest';
import {waitUntil} from '../notes/testing/fixtures';
import {OfficeConverter} from './OfficeConverter';
import {extractPageTexts} from './poppler';
import {createDocx} from './testing/documents';

vi.setConfig({testTimeout: 180_000});
let directory;
let conversion;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'inkleaf-test-'));
  vi.stubEnv('TMPDIR', directory);
  conversion = {
    inputPath: path.join(directory, 'input'),
    importFilter: 'MS Word 2007 XML',
    exportFilter: 'pdf',
  };
  await writeFile(conversion.inputPath, createDocx(['Minutes']));
});
afterEach(async () => {
  vi.unstubAllEnvs();
  await rm(directory, {recursive: true, force: true});
});

/** Returns the ids of the processes whose LibreOffice profile is in this test's directory. */
function listOfficeProcessIds() {
  return execFileSync('ps', ['-Aww', '-o', 'pid,args'], {encoding: 'utf8'})
    .split('\n')
    .filter(line => line.includes(`UserInstallation=file://${directory}/`))
    .map(line => parseInt(line, 10));
}

function waitUntilOfficeExited() {
  return waitUntil(() => expect(listOfficeProcessIds()).toEqual([]));
}

it('starts LibreOffice on first use, reuses it, restarts it after a crash and stops it', async () => {
  const converter = new OfficeConverter();
  onTestFinished(() => converter.stop());
  expect(listOfficeProcessIds()).toEqual([]);
  await converter.convertToPdf(conversion);
  const firstIds = listOfficeProcessIds();
  await converter.convertToPdf(conversion);
  const reusedIds = listOfficeProcessIds().filter(id => firstIds.includes(id));
  expect(reusedIds).not.toEqual([]);

  const groupId = Number(
    execFileSync('ps', ['-o', 'pgid=', '-p', String(reusedIds[0])]),
  );
  process.kill(-groupId, 'SIGKILL');
  expect(
    await extractPageTexts(await converter.convertToPdf(conversion)),
  ).toEqual([expect.stringContaining('Minutes')]);
  await converter.convertToPdf(conversion);
  expect(listOfficeProcessIds()).not.toEqual([]);

  await converter.stop();
  await waitUntilOfficeExited();
});

it('kills LibreOffice after a timeout', async () => {
  await expect(
    new OfficeConverter(1).convertToPdf(conversion),
  ).rejects.toMatchObject({failure: 'timeout'});
  await waitUntilOfficeExited();
});

it('leaves no LibreOffice behind when the server is killed', async () => {
  const script = `
    import {OfficeConverter} from ${JSON.stringify(new URL('OfficeConverter.ts', import.meta.url))};
    await new OfficeConverter().convertToPdf(${JSON.stringify(conversion)});
    console.log('converted');`;
  const child = spawn(
    process.execPath,
    ['--import=tsx', '--input-type=module', '--eval', script],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  await once(child.stdout, 'data');
  expect(listOfficeProcessIds()).not.toEqual([]);
  child.kill('SIGKILL');
  await waitUntilOfficeExited();
});
