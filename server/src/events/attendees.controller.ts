import { Controller, Delete, Get, Param, Put, Query } from '@nestjs/common';

import { ViewerId } from '../auth/session.js';
import { type IdParams, idParamsSchema } from '../common/common.schemas.js';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/pagination.js';
import { Responds, RespondsNoContent } from '../openapi/responds.decorator.js';
import {
  type Attendee,
  attendeePageSchema,
  type AttendeeParams,
  attendeeParamsSchema,
  type ModeratedAttendeesQuery,
  moderatedAttendeesQuerySchema,
} from './attendees.schemas.js';
import { AttendeesService } from './attendees.service.js';

@Controller('events/:id')
export class AttendeesController {
  constructor(private readonly attendees: AttendeesService) {}

  @Put('attendance')
  @RespondsNoContent()
  joinEvent(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.attendees.joinEvent(id, viewerId);
  }

  @Delete('attendance')
  @RespondsNoContent()
  leaveEvent(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.attendees.leaveEvent(id, viewerId);
  }

  @Get('attendees')
  @Responds(attendeePageSchema)
  listAttendees(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Attendee>> {
    return this.attendees.listAttendees(id, viewerId, query);
  }

  @Get('moderation/attendees')
  @Responds(attendeePageSchema)
  listModeratedAttendees(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: moderatedAttendeesQuerySchema })
    query: ModeratedAttendeesQuery,
  ): Promise<Page<Attendee>> {
    return this.attendees.listModeratedAttendees(id, viewerId, query);
  }

  @Delete('attendees/:userId')
  @RespondsNoContent()
  removeAttendee(
    @ViewerId() organizerId: string,
    @Param({ schema: attendeeParamsSchema }) { id, userId }: AttendeeParams,
  ): Promise<void> {
    return this.attendees.removeAttendee({ eventId: id, organizerId, userId });
  }

  @Put('bans/:userId')
  @RespondsNoContent()
  banAttendee(
    @ViewerId() organizerId: string,
    @Param({ schema: attendeeParamsSchema }) { id, userId }: AttendeeParams,
  ): Promise<void> {
    return this.attendees.banAttendee({ eventId: id, organizerId, userId });
  }

  @Delete('bans/:userId')
  @RespondsNoContent()
  unbanAttendee(
    @ViewerId() organizerId: string,
    @Param({ schema: attendeeParamsSchema }) { id, userId }: AttendeeParams,
  ): Promise<void> {
    return this.attendees.unbanAttendee({ eventId: id, organizerId, userId });
  }
}
