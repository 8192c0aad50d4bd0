import { DEFAULT_POSITION } from '../dev/fakes/FakeGeolocation';
import type { EventDetails } from '../src/api/eventsApi';
import { buildUserSummary, createId } from './builders';

const HOUR_MS = 3_600_000;

/** A public, ongoing event at the fake device's position, which the viewer has not joined. */
export function buildEvent(
  overrides: Partial<EventDetails> = {},
): EventDetails {
  const organizer = buildUserSummary({
    handle: 'highflyer',
    displayName: 'High Flyer',
  });
  const startMs =
    Date.now() + (overrides.state === 'upcoming' ? HOUR_MS : -HOUR_MS);
  return {
    id: createId(),
    organizer,
    title: 'Kites over the Panhandle',
    description: '',
    ...DEFAULT_POSITION,
    placeName: 'The Panhandle',
    timeZone: 'America/Los_Angeles',
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(startMs + 2 * HOUR_MS).toISOString(),
    rules: '',
    visibility: 'public',
    state: 'ongoing',
    slowModeSec: 0,
    isOrganizer: false,
    attendanceState: null,
    attendeeCount: 1,
    attendeePreview: [organizer],
    cover: null,
    inviteToken: null,
    ...overrides,
  };
}
