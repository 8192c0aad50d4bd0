import { Logger } from '@nestjs/common';

/** Repeats a task in this process, for intervals below the minute of a job schedule. Runs never overlap. */
export class PeriodicTask {
  private readonly logger = new Logger(PeriodicTask.name);
  private timer: NodeJS.Timeout | undefined;
  private currentRun: Promise<void> | undefined;

  constructor(
    private readonly name: string,
    private readonly intervalMs: number,
    private readonly task: () => Promise<void>,
  ) {}

  start(): void {
    this.timer = setInterval(() => {
      this.currentRun ??= this.runTask();
    }, this.intervalMs);
  }

  /** Waits for the run in progress. */
  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.currentRun;
  }

  private async runTask(): Promise<void> {
    try {
      await this.task();
    } catch (error) {
      this.logger.warn(`${this.name} failed: ${String(error)}`);
    } finally {
      this.currentRun = undefined;
    }
  }
}
