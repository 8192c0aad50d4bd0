import { Injectable } from '@nestjs/common';

import { buildPage, type Page } from '../common/pagination.js';
import { MediaUrls } from '../media/media-urls.js';
import { UserMapper } from '../users/user.mapper.js';
import type { EventRow } from './event.query.js';
import type { EventDetails } from './events.schemas.js';
import { InviteTokens } from './invite-tokens.js';

@Injectable()
export class EventMapper {
  constructor(
    private readonly inviteTokens: InviteTokens,
    private readonly mediaUrls: MediaUrls,
    private readonly userMapper: UserMapper,
  ) {}

  toEvent(row: EventRow, viewerId: string): EventDetails {
    const isOrganizer = row.organizerId === viewerId;
    return {
      ...row,
      organizer:
        row.organizer && this.userMapper.toUserSummary(row.organizer, viewerId),
      startAt: row.startAt.toISOString(),
      endAt: row.endAt?.toISOString() ?? null,
      isOrganizer,
      attendeePreview: row.attendeePreview.map(user =>
        this.userMapper.toUserSummary(user, viewerId),
      ),
      cover: row.cover && {
        thumbUrl: this.mediaUrls.buildUrl(
          row.cover.mediaId,
          'thumbnail',
          viewerId,
        ),
        thumbhash: row.cover.thumbhash,
      },
      // Only the organizer gets it: otherwise any attendee could undo a revocation.
      inviteToken:
        isOrganizer && row.visibility !== 'public'
          ? this.inviteTokens.createToken(row)
          : null,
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
