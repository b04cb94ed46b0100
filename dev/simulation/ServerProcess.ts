import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import type {Environment} from '@inkleaf/server/core/config';

const LISTENING_URL_PATTERN = /listening at (http:\/\/127\.0\.0\.1:\d+)/;

/** One process of the built server, on a new port after each start. */
export class ServerProcess {
  /** Undefined while the process is not listening. */
  url: string | undefined;
  /** The exits that `killProcess` did not cause, after the process had started listening. */
  crashCount = 0;
  private child: ChildProcess | undefined;
  private exited: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly mainFile: string,
    private readonly environment: Environment,
  ) {}

  startProcess(): Promise<void> {
    const child = spawn(process.execPath, [this.mainFile], {
      env: this.environment,
      // Keeps the project's .env from pointing the server at real services.
      cwd: this.environment.STORAGE_DIRECTORY,
      // Ctrl-C must not reach the servers while the last seeds finish.
      detached: true,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.child = child;
    const killChild = () => child.kill('SIGKILL');
    process.once('exit', killChild);
    this.exited = once(child, 'exit').then(() =>
      process.off('exit', killChild),
    );
    return new Promise((resolve, reject) => {
      createInterface(child.stdout).on('line', line => {
        const url = LISTENING_URL_PATTERN.exec(line)?.[1];
        if (url) {
          this.url = url;
          resolve();
        }
      });
      child.once('exit', exitCode => {
        this.crashCount += this.url ? 1 : 0;
        this.url = undefined;
        reject(new Error(`server process exited with code ${exitCode}`));
      });
    });
  }

  async killProcess(): Promise<void> {
    this.url = undefined;
    this.child?.kill('SIGKILL');
    await this.exited;
  }
}
