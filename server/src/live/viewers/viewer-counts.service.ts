import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { ChatSubscriptionsService } from '../../chat/chat-subscriptions.service.js';
import { Clock, SECOND_MS } from '../../common/clock.js';
import type { StreamViewers } from '../live.schemas.js';
import { StreamAnnouncer } from '../stream-announcer.js';
import { ViewerCountsRepository } from './viewer-counts.repository.js';

/** The viewers of a process that crashed stop counting after this time. */
const REPORT_LIFETIME_MS = 10 * SECOND_MS;

/** A viewer is a user, other than the host, who has joined the stream's chat. */
@Injectable()
export class ViewerCountsService {
  private readonly processId = randomUUID();

  constructor(
    private readonly repository: ViewerCountsRepository,
    private readonly chatSubscriptions: ChatSubscriptionsService,
    private readonly announcer: StreamAnnouncer,
    private readonly clock: Clock,
  ) {}

  /** Runs periodically, so that many simultaneous joins cause one broadcast. */
  async updateViewerCounts(): Promise<void> {
    await this.repository.replaceReports(
      this.processId,
      this.countLocalViewers(),
      {
        reportedAt: this.clock.now(),
        expiredAt: this.clock.getOffsetTime(-REPORT_LIFETIME_MS),
      },
    );
    for (const viewers of await this.repository.updateTotals()) {
      await this.announcer.announceViewers(viewers);
    }
  }

  private countLocalViewers(): StreamViewers[] {
    const viewerIdsByStream = new Map<string, Set<string>>();
    const subscriptions = this.chatSubscriptions.listLocalSubscriptions();
    for (const { room, userId, status } of subscriptions) {
      if (
        room.roomType === 'stream' &&
        status &&
        status.moderatorId !== userId
      ) {
        const viewerIds = viewerIdsByStream.get(room.roomId) ?? new Set();
        viewerIdsByStream.set(room.roomId, viewerIds.add(userId));
      }
    }
    return [...viewerIdsByStream].map(([id, viewerIds]) => ({
      id,
      viewerCount: viewerIds.size,
    }));
  }
}
