import { detectByCaption, type ReadPath } from './read-path.js';

export const EVENT_READ_PATHS: ReadPath[] = [
  {
    name: 'event posts',
    canRead: detectByCaption(({ eventId }) => `/events/${eventId}/posts`),
  },
];
