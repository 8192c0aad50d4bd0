import { lstat, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const NAME_PREFIX = 'hereabouts-media-';
const NAME_PATTERN = new RegExp(`^${NAME_PREFIX}(\\d+)-\\w+$`);

function removeDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true, maxRetries: 3 });
}

/** Runs `operation` with an empty directory, and removes the directory afterwards. */
export async function withTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(
    join(tmpdir(), `${NAME_PREFIX}${process.pid}-`),
  );
  try {
    return await operation(directory);
  } finally {
    await removeDirectory(directory);
  }
}

function isProcessRunning(processId: number): boolean {
  try {
    // Signal 0 only tests whether the process exists.
    return process.kill(processId, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH';
  }
}

async function isOrphaned(
  directory: string,
  processId: number,
): Promise<boolean> {
  if (processId !== process.pid) {
    return !isProcessRunning(processId);
  }
  // A restarted container reuses its process id.
  const { mtimeMs } = await lstat(directory);
  return mtimeMs < performance.timeOrigin;
}

/** Removes the temporary directories of server processes that crashed on this machine. */
export async function removeOrphanedDirectories(): Promise<void> {
  const removals = (await readdir(tmpdir())).map(async name => {
    const directory = join(tmpdir(), name);
    const processId = NAME_PATTERN.exec(name)?.[1];
    if (processId && (await isOrphaned(directory, Number(processId)))) {
      await removeDirectory(directory);
    }
  });
  // A directory that belongs to another system user must not stop start-up.
  await Promise.allSettled(removals);
}
