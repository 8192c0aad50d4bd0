import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/common/clock.js';
import { AttendeesService } from '../../src/events/attendees.service.js';
import { EventInvitesService } from '../../src/events/event-invites.service.js';
import type { EventDetails } from '../../src/events/events.schemas.js';
import { EventsService } from '../../src/events/events.service.js';
import { SEEDED_EVENTS, type SeededEvent } from './events/seeded-events.js';
import type { SeedContext } from './seed-context.js';
import { createPhotoPost } from './seed-posts.js';

const LONGITUDE_DEGREES_PER_HOUR = 15;

function getStartMs({ start, fields }: SeededEvent, nowMs: number): number {
  if ('hourOffset' in start) {
    return (Math.floor(nowMs / HOUR_MS) + start.hourOffset) * HOUR_MS;
  }
  const utcOffsetHours = Math.round(fields.lng / LONGITUDE_DEGREES_PER_HOUR);
  const dayStartMs = (Math.floor(nowMs / DAY_MS) + start.dayOffset) * DAY_MS;
  return dayStartMs + (start.localHour - utcOffsetHours) * HOUR_MS;
}

async function seedAttendees(
  { app, clock, userIds }: SeedContext,
  { id, inviteToken }: EventDetails,
  { attendees }: SeededEvent,
): Promise<void> {
  for (const handle of attendees) {
    clock.advanceBy(40 * MINUTE_MS);
    if (inviteToken) {
      await app
        .get(EventInvitesService)
        .redeemInvite(id, userIds[handle], inviteToken);
    }
    await app.get(AttendeesService).joinEvent(id, userIds[handle]);
  }
}

/** Spreads the posts over the first hour, on a spiral around the pin. */
async function seedEventPosts(
  context: SeedContext,
  { id, lat, lng, placeName, startAt }: EventDetails,
  { photos = [] }: SeededEvent,
): Promise<void> {
  for (const [index, [author, photoName, caption]] of photos.entries()) {
    const postedAtMs = Date.parse(startAt) + (index + 1) * 9 * MINUTE_MS;
    context.clock.setTime(new Date(postedAtMs));
    const offsetDegrees = 0.0003 + index * 0.0001;
    await createPhotoPost(context, {
      author,
      photoName,
      caption,
      placeName,
      eventId: id,
      lat: lat + offsetDegrees * Math.sin(index * 2),
      lng: lng + offsetDegrees * Math.cos(index * 2),
    });
  }
}

export async function seedEvents(context: SeedContext): Promise<void> {
  const { app, clock, userIds } = context;
  const events = app.get(EventsService);
  const nowMs = clock.now().getTime();
  for (const seededEvent of SEEDED_EVENTS) {
    const { organizer, fields, durationHours, isCancelled } = seededEvent;
    const startMs = getStartMs(seededEvent, nowMs);
    clock.setTime(new Date(Math.min(startMs, nowMs) - DAY_MS));
    const event = await events.createEvent(userIds[organizer], {
      ...fields,
      startAt: new Date(startMs),
      endAt:
        durationHours === null
          ? null
          : new Date(startMs + durationHours * HOUR_MS),
    });
    await seedAttendees(context, event, seededEvent);
    await seedEventPosts(context, event, seededEvent);
    if (isCancelled) {
      await events.cancelEvent(event.id, userIds[organizer]);
    }
  }
}
