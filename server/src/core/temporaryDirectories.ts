import {lstat, mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

const DIRECTORY_NAME_PATTERN = /^inkleaf-process-(\d+)-\w{6}$/;

/** Creates a private directory whose name identifies this process. The caller deletes it. */
export function createTemporaryDirectory(): Promise<string> {
  return mkdtemp(path.join(tmpdir(), `inkleaf-process-${process.pid}-`));
}

function hasProcessExited(processId: number): boolean {
  try {
    // Signal 0 only tests that the process exists.
    process.kill(processId, 0);
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

async function deleteIfAbandoned(
  directory: string,
  processId: number,
): Promise<void> {
  // A restarted container has the process id of its predecessor.
  const isAbandoned =
    processId === process.pid
      ? (await lstat(directory)).mtimeMs < performance.timeOrigin
      : hasProcessExited(processId);
  if (isAbandoned) {
    await rm(directory, {recursive: true, force: true});
  }
}

/** Deletes the temporary directories of killed processes. Skips those of other operating-system users. */
export async function deleteAbandonedDirectories(): Promise<void> {
  const deletions = (await readdir(tmpdir())).flatMap(name => {
    const processId = DIRECTORY_NAME_PATTERN.exec(name)?.[1];
    return processId
      ? deleteIfAbandoned(path.join(tmpdir(), name), Number(processId))
      : [];
  });
  await Promise.allSettled(deletions);
}
