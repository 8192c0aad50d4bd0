import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';

import { SECOND_MS } from '../common/clock.js';
import { StreamEndingService } from './ending/stream-ending.service.js';
import { ViewerCountsService } from './viewers/viewer-counts.service.js';

const CHECK_INTERVAL_MS = SECOND_MS;

/** Runs in every server process, because the job queue's schedules are no finer than a minute. */
@Injectable()
export class StreamMonitor implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(StreamMonitor.name);
  private timer: NodeJS.Timeout | undefined;
  private runningCheck: Promise<void> | undefined;

  constructor(
    private readonly ending: StreamEndingService,
    private readonly viewerCounts: ViewerCountsService,
  ) {}

  onApplicationBootstrap(): void {
    this.timer = setInterval(() => {
      this.runningCheck ??= this.checkStreams();
    }, CHECK_INTERVAL_MS);
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    await this.runningCheck;
  }

  private async checkStreams(): Promise<void> {
    try {
      await this.ending.endExpiredStreams();
      await this.viewerCounts.updateViewerCounts();
    } catch (error) {
      this.logger.warn(`Stream check failed: ${String(error)}`);
    } finally {
      this.runningCheck = undefined;
    }
  }
}
