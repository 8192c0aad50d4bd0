import { Injectable } from '@nestjs/common';

import { LIMITS } from '../config/limits.js';
import { ApiError } from '../errors/api-error.js';
import { assertEventState, createBannedError } from './event-errors.js';
import {
  type EventPostAttempt,
  EventPostsRepository,
} from './event-posts.repository.js';

@Injectable()
export class EventPostsService {
  constructor(private readonly repository: EventPostsRepository) {}

  /** Call it in the transaction that inserts the post. */
  async assertCanPost(attempt: EventPostAttempt): Promise<void> {
    const { eventId, userId } = attempt;
    const eligibility = await this.repository.findEligibility(attempt);
    if (!eligibility) {
      throw new ApiError('event_not_found', `Event ${eventId} was not found`);
    }
    const { attendanceState, state, distanceM } = eligibility;
    if (attendanceState === 'banned') {
      throw createBannedError(eventId, userId);
    }
    if (attendanceState !== 'joined') {
      throw new ApiError(
        'event_not_joined',
        `User ${userId} has not joined event ${eventId}`,
      );
    }
    assertEventState({ id: eventId, state }, 'ongoing');
    if (distanceM > LIMITS.eventPostRadiusM) {
      throw new ApiError(
        'event_too_far',
        `fix is ${Math.ceil(distanceM)} m from event ${eventId}; the maximum is ${LIMITS.eventPostRadiusM}`,
      );
    }
  }
}
