import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';

import { SECOND_MS } from '../common/clock.js';
import { PeriodicTask } from '../common/periodic-task.js';
import { StreamEndingService } from './ending/stream-ending.service.js';
import { ViewerCountsService } from './viewers/viewer-counts.service.js';

const CHECK_INTERVAL_MS = SECOND_MS;

/** Ends expired streams and updates viewer counts, in every server process. */
@Injectable()
export class StreamMonitor implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly check: PeriodicTask;

  constructor(ending: StreamEndingService, viewerCounts: ViewerCountsService) {
    this.check = new PeriodicTask(
      'Stream check',
      CHECK_INTERVAL_MS,
      async () => {
        await ending.endExpiredStreams();
        await viewerCounts.updateViewerCounts();
      },
    );
  }

  onApplicationBootstrap(): void {
    this.check.start();
  }

  onModuleDestroy(): Promise<void> {
    return this.check.stop();
  }
}
