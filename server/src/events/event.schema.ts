import { z } from 'zod';

import {
  idSchema,
  timestampSchema,
  visibilitySchema,
} from '../common/common.schemas.js';
import { createPageSchema } from '../common/pagination.js';
import { userSummarySchema } from '../users/users.schemas.js';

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
