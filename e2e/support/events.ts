import type { Coordinate } from '../../src/utils/geoTypes';
import type { Account } from './api';

const HOUR_MS = 3_600_000;

export interface TestEvent {
  id: string;
  title: string;
  /** The deep link that opens the event. */
  link: string;
}

export function getTimeInHours(hourOffset: number): string {
  return new Date(Date.now() + hourOffset * HOUR_MS).toISOString();
}

/** Creates a public, ongoing event at `location`. Other `fields` go into the body of `POST /events`. */
export async function createEvent(
  organizer: Account,
  location: Coordinate,
  fields: object = {},
): Promise<TestEvent> {
  const { data } = await organizer.api.post<{ id: string; title: string }>(
    '/events',
    {
      title: 'Kite afternoon',
      ...location,
      placeName: 'The east lawn',
      startAt: getTimeInHours(-1),
      endAt: getTimeInHours(2),
      visibility: 'public',
      ...fields,
    },
  );
  return { id: data.id, title: data.title, link: `hereabouts://e/${data.id}` };
}

export async function joinEvent(
  account: Account,
  event: { id: string },
): Promise<void> {
  await account.api.put(`/events/${event.id}/attendance`);
}
