import { Injectable } from '@nestjs/common';

import { buildPage, type Page } from '../common/pagination.js';
import { UserMapper } from '../users/user.mapper.js';
import { EventLinks } from './event-links.js';
import type { EventRow } from './event.query.js';
import type { EventDetails } from './event.schema.js';

@Injectable()
export class EventMapper {
  constructor(
    private readonly links: EventLinks,
    private readonly userMapper: UserMapper,
  ) {}

  toEvent(row: EventRow, viewerId: string): EventDetails {
    return {
      ...row,
      organizer:
        row.organizer && this.userMapper.toUserSummary(row.organizer, viewerId),
      startAt: row.startAt.toISOString(),
      endAt: row.endAt?.toISOString() ?? null,
      isOrganizer: row.organizerId === viewerId,
      attendeePreview: row.attendeePreview.map(user =>
        this.userMapper.toUserSummary(user, viewerId),
      ),
      shareUrl: this.links.buildShareUrl(row, viewerId),
    };
  }

  /** Builds a page from rows that are sorted by their start. */
  toEventPage(
    rows: EventRow[],
    limit: number,
    viewerId: string,
  ): Page<EventDetails> {
    return buildPage(
      rows,
      limit,
      row => [row.startAt, row.id],
      row => this.toEvent(row, viewerId),
    );
  }
}
