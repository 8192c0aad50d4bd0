import { Injectable } from '@nestjs/common';

import { getSubscriberRoom } from '../chat/chat-room.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import type { StreamStatus, StreamViewers } from './live.schemas.js';
import { toStreamStatus } from './stream-status.js';
import { StreamsRepository } from './streams.repository.js';

/** Sends to the subscribers of a stream's chat, whose access the chat keeps current. */
@Injectable()
export class StreamAnnouncer {
  constructor(
    private readonly repository: StreamsRepository,
    private readonly realtime: RealtimeService,
  ) {}

  async announceStatus(id: string): Promise<void> {
    const stream = await this.repository.findStream(id);
    if (stream) {
      await this.broadcast('live:state', toStreamStatus(stream));
    }
  }

  announceViewers(viewers: StreamViewers): Promise<void> {
    return this.broadcast('live:viewers', viewers);
  }

  private broadcast(
    eventName: string,
    payload: StreamStatus | StreamViewers,
  ): Promise<void> {
    const room = getSubscriberRoom({ roomType: 'stream', roomId: payload.id });
    return this.realtime.broadcast({ rooms: [room], eventName, payload });
  }
}
