import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';

import { ViewerId } from '../auth/session.js';
import { HOUR_MS } from '../common/clock.js';
import {
  type Coordinate,
  coordinateQuerySchema,
  type IdParams,
  idParamsSchema,
} from '../common/common.schemas.js';
import type { Page } from '../common/pagination.js';
import { Responds } from '../openapi/responds.decorator.js';
import { RouteRateLimit } from '../rate-limits/rate-limit.guard.js';
import { EventInvitesService } from './event-invites.service.js';
import { EventListsService } from './event-lists.service.js';
import {
  type EventDetails,
  eventPageSchema,
  eventSchema,
  type EventCreation,
  eventCreationSchema,
  type EventUpdate,
  eventUpdateSchema,
  type InviteRedemption,
  inviteRedemptionSchema,
  type JoinedEventsQuery,
  joinedEventsQuerySchema,
  type NearbyEventsQuery,
  nearbyEventsQuerySchema,
  type PostableEventList,
  postableEventListSchema,
  type TimeZone,
  timeZoneSchema,
} from './events.schemas.js';
import { EventsService } from './events.service.js';
import { findTimeZone } from './time-zone.js';

@Controller('events')
export class EventsController {
  constructor(
    private readonly events: EventsService,
    private readonly lists: EventListsService,
    private readonly invites: EventInvitesService,
  ) {}

  @Post()
  @RouteRateLimit({ name: 'new events', maxCount: 100, windowMs: HOUR_MS })
  @Responds(eventSchema, HttpStatus.CREATED)
  createEvent(
    @ViewerId() viewerId: string,
    @Body({ schema: eventCreationSchema }) creation: EventCreation,
  ): Promise<EventDetails> {
    return this.events.createEvent(viewerId, creation);
  }

  @Get('nearby')
  @Responds(eventPageSchema)
  listNearbyEvents(
    @ViewerId() viewerId: string,
    @Query({ schema: nearbyEventsQuerySchema }) query: NearbyEventsQuery,
  ): Promise<Page<EventDetails>> {
    return this.lists.listNearbyEvents(viewerId, query);
  }

  @Get('joined')
  @Responds(eventPageSchema)
  listJoinedEvents(
    @ViewerId() viewerId: string,
    @Query({ schema: joinedEventsQuerySchema }) query: JoinedEventsQuery,
  ): Promise<Page<EventDetails>> {
    return this.lists.listJoinedEvents(viewerId, query);
  }

  @Get('postable')
  @Responds(postableEventListSchema)
  listPostableEvents(
    @ViewerId() viewerId: string,
    @Query({ schema: coordinateQuerySchema }) coordinate: Coordinate,
  ): Promise<PostableEventList> {
    return this.lists.listPostableEvents(viewerId, coordinate);
  }

  @Get('time-zone')
  @Responds(timeZoneSchema)
  getTimeZone(
    @Query({ schema: coordinateQuerySchema }) coordinate: Coordinate,
  ): TimeZone {
    return { timeZone: findTimeZone(coordinate) };
  }

  @Get(':id')
  @Responds(eventSchema)
  getEvent(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<EventDetails> {
    return this.events.getEvent(id, viewerId);
  }

  @Patch(':id')
  @Responds(eventSchema)
  updateEvent(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: eventUpdateSchema }) update: EventUpdate,
  ): Promise<EventDetails> {
    return this.events.updateEvent(id, viewerId, update);
  }

  @Post(':id/cancel')
  @Responds(eventSchema)
  cancelEvent(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<EventDetails> {
    return this.events.cancelEvent(id, viewerId);
  }

  @Post(':id/end')
  @Responds(eventSchema)
  endEvent(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<EventDetails> {
    return this.events.endEvent(id, viewerId);
  }

  @Post(':id/invite-redemptions')
  @Responds(eventSchema)
  redeemInvite(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: inviteRedemptionSchema }) { token }: InviteRedemption,
  ): Promise<EventDetails> {
    return this.invites.redeemInvite(id, viewerId, token);
  }

  @Delete(':id/invite')
  @Responds(eventSchema)
  revokeInvite(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<EventDetails> {
    return this.invites.revokeInvite(id, viewerId);
  }
}
