import type { EventCreation } from '../../../src/events/events.schemas.js';
import type { TestHandle } from '../../test-logins.js';

export const KITE_EVENT_ID = 'e0000000-0000-4000-8000-000000000001';
const KITE_EVENT_PIN = { lat: 37.7723, lng: -122.446 };

export interface SeededEvent {
  organizer: TestHandle;
  fields: Omit<EventCreation, 'startAt' | 'endAt'>;
  /** Hours from the current full hour, or a day from today and the venue's approximate hour. */
  start: { hourOffset: number } | { dayOffset: number; localHour: number };
  durationHours: number | null;
  attendees: TestHandle[];
  isCancelled?: boolean;
  photos?: [author: TestHandle, photoName: string, caption: string][];
}

export const SEEDED_EVENTS: SeededEvent[] = [
  {
    organizer: 'highflyer',
    fields: {
      id: KITE_EVENT_ID,
      title: 'Kites over the Panhandle',
      description:
        'Bring a kite or borrow one of ours. We are on the east lawn.',
      rules:
        'Keep lines clear of the bike path.\nAsk before you film children.\nNo drones while kites are up.\nTake your string home.',
      ...KITE_EVENT_PIN,
      placeName: 'The Panhandle',
      visibility: 'public',
    },
    start: { hourOffset: -2 },
    durationHours: 8,
    attendees: [
      'tidewalker',
      'figtree',
      'earlybird',
      'wallflower',
      'farafield',
    ],
    photos: [
      [
        'farafield',
        'bridge-cables',
        'Line-rigging inspiration from the ride over',
      ],
      ['earlybird', 'fallen-leaf', 'Our wind gauge'],
      ['wallflower', 'dogs-at-window', 'Spectators across Fell Street'],
      ['figtree', 'cups', 'Lemonade by the big eucalyptus'],
      ['highflyer', 'kite', 'First one up'],
      ['tidewalker', 'dandelions', 'The view from the picnic blanket'],
    ],
  },
  {
    organizer: 'wallflower',
    fields: {
      title: 'Paint the garage doors',
      description:
        'Six doors, one long mural. We keep going until it is finished, so drop by whenever you can.',
      rules: 'Brushes only, no spray cans.\nStay inside the chalk outlines.',
      lat: 37.7717,
      lng: -122.4334,
      placeName: 'Lower Haight',
      visibility: 'public',
    },
    start: { hourOffset: -1 },
    durationHours: null,
    attendees: ['figtree', 'fogline'],
    photos: [
      ['figtree', 'painted-stripes', 'Door two is done'],
      ['wallflower', 'paint-brushes', 'Plenty of brushes left'],
    ],
  },
  {
    organizer: 'earlybird',
    fields: {
      title: 'Dawn chorus walk',
      description:
        'A slow loop of the park while the birds are at their loudest. We meet at the Haight Street steps and finish with coffee. No experience needed, and there are two spare pairs of binoculars. If it rains we go anyway, because the birds do.',
      rules:
        'Phones on silent.\nNo playback of bird calls.\nDogs stay at home for this one.',
      lat: 37.7682,
      lng: -122.4412,
      placeName: 'Buena Vista Park',
      visibility: 'public',
    },
    start: { dayOffset: 2, localHour: 7 },
    durationHours: 2,
    attendees: ['fogline', 'figtree'],
  },
  {
    organizer: 'figtree',
    fields: {
      title: 'Seedling and cutting swap',
      description:
        'Bring what you have too much of, and leave with something new.',
      lat: 37.7655,
      lng: -122.4499,
      placeName: 'Cole Valley Market',
      visibility: 'public',
    },
    start: { dayOffset: 5, localHour: 10 },
    durationHours: 3,
    attendees: ['tidewalker', 'earlybird', 'wallflower', 'highflyer'],
  },
  {
    organizer: 'tidewalker',
    fields: {
      title: 'Birthday picnic',
      description: 'Just a few of us. I will bring the cake.',
      lat: 37.7599,
      lng: -122.4477,
      placeName: 'Tank Hill',
      visibility: 'private',
    },
    start: { dayOffset: 9, localHour: 16 },
    durationHours: 3,
    attendees: ['figtree', 'highflyer'],
  },
  {
    organizer: 'farafield',
    fields: {
      title: 'Evening walk along the Wall',
      description: 'From Ostbahnhof to the Oberbaum Bridge, mural by mural.',
      lat: 52.505,
      lng: 13.4397,
      placeName: 'East Side Gallery',
      visibility: 'public',
    },
    start: { dayOffset: 20, localHour: 20 },
    durationHours: 2,
    attendees: ['tidewalker', 'wallflower'],
  },
  {
    organizer: 'highflyer',
    fields: {
      title: 'Stargazing on Twin Peaks',
      description: 'One telescope, many blankets.',
      lat: 37.7547,
      lng: -122.4466,
      placeName: 'Twin Peaks',
      visibility: 'public',
    },
    start: { dayOffset: -4, localHour: 19 },
    durationHours: 4,
    attendees: ['tidewalker', 'fogline', 'farafield'],
    photos: [
      ['tidewalker', 'summit-sunset', 'Waiting for the dark'],
      ['highflyer', 'night-sky', 'Worth the cold'],
    ],
  },
  {
    organizer: 'fogline',
    fields: {
      title: 'Mount Sutro trail clean-up',
      description: 'Gloves and bags provided.',
      lat: 37.7586,
      lng: -122.4565,
      placeName: 'Mount Sutro',
      visibility: 'public',
    },
    start: { dayOffset: 3, localHour: 9 },
    durationHours: 3,
    attendees: ['tidewalker', 'earlybird'],
    isCancelled: true,
  },
];
