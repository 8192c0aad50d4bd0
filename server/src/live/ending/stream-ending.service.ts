import { Injectable } from '@nestjs/common';

import { ChatSubscriptionsService } from '../../chat/chat-subscriptions.service.js';
import { Clock, SECOND_MS } from '../../common/clock.js';
import { LIMITS } from '../../config/limits.js';
import { Database } from '../../database/database.js';
import type { StreamEndReason } from '../../database/tables.generated.js';
import { StreamAnnouncer } from '../stream-announcer.js';
import { ReplaysService } from './replays.service.js';
import {
  StreamEndingRepository,
  type StreamFilter,
} from './stream-ending.repository.js';

@Injectable()
export class StreamEndingService {
  constructor(
    private readonly repository: StreamEndingRepository,
    private readonly replays: ReplaysService,
    private readonly announcer: StreamAnnouncer,
    private readonly chatSubscriptions: ChatSubscriptionsService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Stops the matching streams at once. A job that commits with the change creates each replay. */
  endStreams(filter: StreamFilter, reason: StreamEndReason): Promise<void> {
    return this.database.runInTransaction(async () => {
      const now = this.clock.now();
      for (const id of await this.repository.endStreams(filter, reason, now)) {
        await this.announcer.announceStatus(id);
        await this.chatSubscriptions.recheckAccess({
          rooms: [{ roomType: 'stream', roomId: id }],
        });
        await this.replays.enqueueFinalization({ streamId: id });
      }
    });
  }

  /** Both deadlines follow from the stream's row, so they hold across a restart. */
  async endExpiredStreams(filter: StreamFilter = {}): Promise<void> {
    const idleSince = this.getPastTime(LIMITS.streamTimeoutSec);
    const startedBy = this.getPastTime(LIMITS.maxStreamDurationSec);
    await this.endStreams({ ...filter, idleSince }, 'timeout');
    await this.endStreams({ ...filter, startedBy }, 'duration_limit');
  }

  private getPastTime(ageSec: number): Date {
    return this.clock.getOffsetTime(-ageSec * SECOND_MS);
  }
}
