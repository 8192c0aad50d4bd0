import { z } from 'zod';

import {
  coordinateQuerySchema,
  dateInputSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
  visibilitySchema,
} from '../common/common.schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { createLineSchema, createTextSchema } from '../common/text.schemas.js';
import { LIMITS } from '../config/limits.js';
import { userSummarySchema } from '../users/users.schemas.js';

const MAX_SLOW_MODE_SEC = 3600;
const MAX_INVITE_TOKEN_LENGTH = 100;

export const eventStateSchema = z
  .enum(['upcoming', 'ongoing', 'ended', 'cancelled'])
  .meta({ id: 'EventState' });
export type EventState = z.infer<typeof eventStateSchema>;

const attendanceStateSchema = z
  .enum(['joined', 'left', 'removed', 'banned'])
  .meta({ id: 'AttendanceState' });

export const eventSchema = z
  .object({
    id: idSchema,
    organizer: userSummarySchema
      .nullable()
      .describe('Null after the organizer has deleted their account.'),
    title: z.string(),
    description: z.string(),
    lat: z.number(),
    lng: z.number(),
    placeName: z.string(),
    timeZone: z.string().describe('The IANA time zone of the pin.'),
    startAt: timestampSchema,
    endAt: timestampSchema.nullable(),
    rules: z.string(),
    visibility: visibilitySchema,
    state: eventStateSchema,
    slowModeSec: z.int().describe('0 when slow mode is off.'),
    isOrganizer: z.boolean(),
    attendanceState: attendanceStateSchema
      .nullable()
      .describe('Null when the viewer has never joined.'),
    attendeeCount: z.int(),
    attendeePreview: z.array(userSummarySchema),
    cover: z
      .object({ thumbUrl: z.string(), thumbhash: z.string() })
      .nullable()
      .describe('From the newest post that the viewer may see.'),
    inviteToken: z
      .string()
      .nullable()
      .describe(
        'For the organizer of a followers or private event. The link is `/e/{id}?invite={inviteToken}`.',
      ),
  })
  .meta({ id: 'Event' });
export type EventDetails = z.infer<typeof eventSchema>;

export const eventPageSchema = createPageSchema(eventSchema).meta({
  id: 'EventPage',
});

const eventFieldsSchema = z.object({
  title: createLineSchema(LIMITS.maxEventTitleLength).min(1),
  description: createTextSchema(LIMITS.maxEventDescriptionLength),
  lat: latitudeSchema,
  lng: longitudeSchema,
  placeName: createLineSchema(LIMITS.maxPlaceNameLength).min(1),
  startAt: dateInputSchema,
  endAt: dateInputSchema.nullable(),
  rules: createTextSchema(LIMITS.maxRulesLength),
  visibility: visibilitySchema,
});

export const eventCreationSchema = eventFieldsSchema
  .partial({ description: true, endAt: true, rules: true })
  .extend({
    id: idSchema
      .optional()
      .describe('A repeated request with the same id returns the first event.'),
  })
  .meta({ id: 'EventCreation' });
export type EventCreation = z.infer<typeof eventCreationSchema>;

export const eventUpdateSchema = eventFieldsSchema
  .extend({ slowModeSec: z.int().min(0).max(MAX_SLOW_MODE_SEC) })
  .partial()
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'lat and lng must be sent together',
  )
  .meta({ id: 'EventUpdate' });
export type EventUpdate = z.infer<typeof eventUpdateSchema>;

export const nearbyEventsQuerySchema = pageQuerySchema.extend(
  coordinateQuerySchema.shape,
);
export type NearbyEventsQuery = z.infer<typeof nearbyEventsQuerySchema>;

export const joinedEventsQuerySchema = pageQuerySchema.extend({
  period: z
    .enum(['current', 'past'])
    .default('current')
    .describe(
      '`current` is upcoming or ongoing; `past` is ended or cancelled.',
    ),
});
export type JoinedEventsQuery = z.infer<typeof joinedEventsQuerySchema>;

export const postableEventListSchema = z.object({
  items: z.array(
    z
      .object({
        event: eventSchema,
        distanceM: z.number(),
        isInRange: z.boolean(),
      })
      .meta({ id: 'PostableEvent' }),
  ),
});
export type PostableEventList = z.infer<typeof postableEventListSchema>;

export const timeZoneSchema = z.object({ timeZone: z.string() });
export type TimeZone = z.infer<typeof timeZoneSchema>;

export const inviteTokenSchema = z.string().max(MAX_INVITE_TOKEN_LENGTH);

export const inviteRedemptionSchema = z.object({ token: inviteTokenSchema });
export type InviteRedemption = z.infer<typeof inviteRedemptionSchema>;
