import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { PROJECT_DIRECTORY } from './paths';

const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;
const LOG_DIRECTORY = path.join(PROJECT_DIRECTORY, 'test-results');

interface ServiceOptions {
  name: string;
  command: string;
  env: Record<string, string>;
  /** Answers 200 when the service is ready. */
  readyUrl: string;
}

export interface Service {
  waitUntilReady(): Promise<void>;
  stop(): Promise<void>;
}

async function isResponding(url: string): Promise<boolean> {
  try {
    return (await fetch(url)).ok;
  } catch {
    return false;
  }
}

/** Runs a shell command in its own process group, with its output in `test-results/<name>.log`. */
export function startService({
  name,
  command,
  env,
  readyUrl,
}: ServiceOptions): Service {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logPath = path.join(LOG_DIRECTORY, `${name}.log`);
  const logDescriptor = openSync(logPath, 'w');
  const child = spawn(command, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...env },
    shell: true,
    detached: true,
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  function killProcessGroup() {
    if (child.pid !== undefined && isRunning()) {
      process.kill(-child.pid, 'SIGKILL');
    }
  }
  process.once('exit', killProcessGroup);

  return {
    async waitUntilReady() {
      const deadlineMs = Date.now() + START_TIMEOUT_MS;
      while (!(await isResponding(readyUrl))) {
        if (!isRunning() || Date.now() > deadlineMs) {
          const logTail = readFileSync(logPath, 'utf8').slice(-4000);
          throw new Error(
            `The ${name} did not answer at ${readyUrl}:\n${logTail}`,
          );
        }
        await delay(POLL_INTERVAL_MS);
      }
    },
    async stop() {
      if (isRunning()) {
        killProcessGroup();
        await once(child, 'exit');
      }
    },
  };
}
