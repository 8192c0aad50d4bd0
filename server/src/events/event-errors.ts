import { ApiError, type ErrorCode } from '../errors/api-error.js';
import type { EventState } from './events.schemas.js';

export function createBannedError(eventId: string, userId: string): ApiError {
  return new ApiError(
    'attendee_banned',
    `User ${userId} is banned from event ${eventId}`,
  );
}

const STATE_REQUIREMENTS = {
  upcoming: { states: ['upcoming'], code: 'event_not_upcoming' },
  ongoing: { states: ['ongoing'], code: 'event_not_ongoing' },
  open: { states: ['upcoming', 'ongoing'], code: 'event_closed' },
} satisfies Record<string, { states: EventState[]; code: ErrorCode }>;

export function assertEventState(
  event: { id: string; state: EventState },
  requirement: keyof typeof STATE_REQUIREMENTS,
): void {
  const { states, code } = STATE_REQUIREMENTS[requirement];
  if (!states.some(state => state === event.state)) {
    throw new ApiError(
      code,
      `Event ${event.id} is ${event.state}; it must be ${states.join(' or ')}`,
    );
  }
}
