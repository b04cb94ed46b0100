import {existsSync} from 'node:fs';
import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {pathToFileURL} from 'node:url';
import PQueue from 'p-queue';
import {createTemporaryDirectory} from '../core/temporaryDirectories';
import {isPasswordProtected} from './passwordProtection';
import {PreviewError} from './PreviewError';
import {spawnProcessGroup, type ProcessGroup} from './programs';

export interface Conversion {
  /** Has no extension. */
  inputPath: string;
  /** Without it LibreOffice detects the format, and loads the links of HTML named as a document. */
  importFilter: string;
  exportFilter: string;
}

interface OfficeInstance extends ProcessGroup {
  profileDirectory: string;
}

const CONVERSION_TIMEOUT_MS = 120_000;
const STARTUP_TIMEOUT_MS = 120_000;
const STARTUP_POLL_INTERVAL_MS = 25;
const MAX_ATTEMPT_COUNT = 2;

/** By default LibreOffice embeds the files and URLs that a document links to in its output. */
const PROFILE_SETTINGS = `<?xml version="1.0" encoding="UTF-8"?>
<oor:items xmlns:oor="http://openoffice.org/2001/registry">
  <item oor:path="/org.openoffice.Office.Common/Security/Scripting">
    <prop oor:name="BlockUntrustedRefererLinks"><value>true</value></prop>
    <prop oor:name="DisableMacrosExecution"><value>true</value></prop>
  </item>
</oor:items>`;

function spawnOffice(
  profileDirectory: string,
  officeArguments: string[],
): ProcessGroup {
  const profileOption = `-env:UserInstallation=${pathToFileURL(profileDirectory)}`;
  return spawnProcessGroup(
    ['soffice', profileOption, '--headless', '--norestore', ...officeArguments],
    profileDirectory,
  );
}

/** Waits until `group` exits. Returns false if it had to be killed after `timeoutMs`. */
async function waitForExit(
  group: ProcessGroup,
  timeoutMs: number,
): Promise<boolean> {
  const signal = AbortSignal.timeout(timeoutMs);
  signal.addEventListener('abort', group.kill);
  await group.exited;
  signal.removeEventListener('abort', group.kill);
  return !signal.aborted;
}

async function createProfile(): Promise<string> {
  const directory = await createTemporaryDirectory();
  await mkdir(path.join(directory, 'user'));
  await writeFile(
    path.join(directory, 'user/registrymodifications.xcu'),
    PROFILE_SETTINGS,
  );
  await writeFile(path.join(directory, 'keepalive.txt'), 'keepalive');
  // LibreOffice restarts once on a new profile, and would miss a job that is handed over meanwhile.
  await waitForExit(
    spawnOffice(directory, ['--terminate_after_init']),
    STARTUP_TIMEOUT_MS,
  );
  return directory;
}

/** LibreOffice locks its profile after it has opened the socket on which it takes jobs. */
async function waitUntilListening(instance: OfficeInstance): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!existsSync(path.join(instance.profileDirectory, '.lock'))) {
    if (signal.aborted || !instance.isRunning()) {
      await instance.kill();
      throw new Error(
        `soffice exited or did not start within ${STARTUP_TIMEOUT_MS} ms`,
      );
    }
    await setTimeout(STARTUP_POLL_INTERVAL_MS);
  }
}

/**
 * Converts documents one at a time in a long-running LibreOffice, which starts with the first. An open
 * document keeps it running, and a second `soffice` on the same profile hands its job over to it.
 */
export class OfficeConverter {
  private readonly queue = new PQueue({concurrency: 1});
  private instance?: OfficeInstance;

  constructor(private readonly timeoutMs = CONVERSION_TIMEOUT_MS) {}

  /** Returns the path of the PDF, which is beside the input. Throws `PreviewError`. */
  convertToPdf(conversion: Conversion): Promise<string> {
    return this.queue.add(async () => {
      const pdfPath = `${conversion.inputPath}.pdf`;
      await rm(pdfPath, {force: true});
      // The exit code does not tell a damaged document from a LibreOffice that has just died.
      for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
        await this.runConversion(conversion);
        if (existsSync(pdfPath)) {
          return pdfPath;
        }
      }
      const hasPassword = await isPasswordProtected(conversion.inputPath);
      throw new PreviewError(hasPassword ? 'password_protected' : 'corrupt');
    });
  }

  async stop(): Promise<void> {
    const {instance} = this;
    this.instance = undefined;
    if (instance) {
      await instance.kill();
      await rm(instance.profileDirectory, {
        recursive: true,
        force: true,
        maxRetries: 3,
      });
    }
  }

  private async runConversion({
    inputPath,
    importFilter,
    exportFilter,
  }: Conversion): Promise<void> {
    const {profileDirectory} = await this.getRunningInstance();
    const client = spawnOffice(profileDirectory, [
      `--infilter=${importFilter}`,
      ...['--convert-to', exportFilter],
      ...['--outdir', path.dirname(inputPath)],
      inputPath,
    ]);
    if (!(await waitForExit(client, this.timeoutMs))) {
      await this.stop();
      throw new PreviewError('timeout');
    }
  }

  private async getRunningInstance(): Promise<OfficeInstance> {
    if (this.instance?.isRunning()) {
      return this.instance;
    }
    await this.stop();
    const profileDirectory = await createProfile();
    const instance = {
      ...spawnOffice(profileDirectory, ['--view', 'keepalive.txt']),
      profileDirectory,
    };
    this.instance = instance;
    await waitUntilListening(instance);
    return instance;
  }
}
