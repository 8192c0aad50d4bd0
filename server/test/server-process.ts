import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { vi } from 'vitest';

import type { Environment } from '../src/config/config.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const NODE_ARGUMENTS = [
  ...['--import', '@swc-node/register/esm-register'],
  'src/main.ts',
];
const START_WAIT_OPTIONS = { timeout: 100_000, interval: 50 };

/** The production entry point, in an operating system process with only the given environment. */
export class ServerProcess {
  stdout = '';
  stderr = '';
  /** Resolves with the exit code, or with null after a signal. */
  readonly exit: Promise<number | null>;
  private readonly child: ChildProcess;

  constructor(environment: Environment) {
    const child = spawn(process.execPath, NODE_ARGUMENTS, {
      cwd: SERVER_DIRECTORY,
      env: environment,
    });
    child.stdout.on('data', (chunk: Buffer) => (this.stdout += String(chunk)));
    child.stderr.on('data', (chunk: Buffer) => (this.stderr += String(chunk)));
    this.exit = once(child, 'close').then(() => child.exitCode);
    this.child = child;
  }

  get isRunning(): boolean {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  /** Returns the origin that the process listens on. */
  waitUntilListening(): Promise<string> {
    return vi.waitUntil(() => {
      if (!this.isRunning) {
        throw new Error(`The server process exited: ${this.stderr}`);
      }
      return /Listening at (http:[^"]+)"/.exec(this.stdout)?.[1];
    }, START_WAIT_OPTIONS);
  }

  /** Sends `signal` and waits for the exit. */
  async stop(signal: 'SIGTERM' | 'SIGKILL'): Promise<void> {
    this.child.kill(signal);
    await this.exit;
  }
}
