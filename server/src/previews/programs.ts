import {spawn} from 'node:child_process';
import which from 'which';

export const POPPLER_PROGRAMS = ['pdfinfo', 'pdftoppm', 'pdftotext'] as const;
export const ALL_PROGRAMS = [...POPPLER_PROGRAMS, 'soffice'] as const;

/** The programs that parse users' files get none of the server's secrets. */
export function createProgramEnvironment() {
  return {PATH: process.env.PATH, LANG: 'C.UTF-8'};
}

export async function listMissingPrograms(
  programs: readonly string[],
): Promise<string[]> {
  const paths = await Promise.all(
    programs.map(program => which(program, {nothrow: true})),
  );
  return programs.filter((_program, index) => !paths[index]);
}

/** Kills the process group when standard input closes, as it also does when the server is killed. */
const WATCHDOG_SCRIPT =
  'exec 3<&0; { read -r line <&3; kill -KILL 0; } & exec "$@" </dev/null';

export interface ProcessGroup {
  exited: Promise<void>;
  isRunning(): boolean;
  kill(): Promise<void>;
}

/** Starts `command` so that none of its processes can outlive it or the server. */
export function spawnProcessGroup(
  command: string[],
  homeDirectory: string,
): ProcessGroup {
  const child = spawn('/bin/sh', ['-c', WATCHDOG_SCRIPT, 'sh', ...command], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
    cwd: homeDirectory,
    env: {
      ...createProgramEnvironment(),
      HOME: homeDirectory,
      TMPDIR: homeDirectory,
    },
  });
  const exited = new Promise<void>(resolve => {
    child.once('exit', () => resolve()).once('error', () => resolve());
  });
  return {
    exited,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    kill() {
      child.stdin.destroy();
      return exited;
    },
  };
}
