import type { EventDetails } from '../../api/eventsApi';

export type PostingRestriction =
  'closed' | 'banned' | 'notJoined' | 'notStarted' | 'tooFar';

export function isEventOpen({ state }: Pick<EventDetails, 'state'>): boolean {
  return state === 'upcoming' || state === 'ongoing';
}

/** Applies a start or an end that has passed since the event was fetched, as it does offline. */
export function advanceEventState(
  event: EventDetails,
  nowMs: number,
): EventDetails {
  if (!isEventOpen(event) || nowMs < Date.parse(event.startAt)) {
    return event;
  }
  const hasEnded = event.endAt !== null && Date.parse(event.endAt) <= nowMs;
  return { ...event, state: hasEnded ? 'ended' : 'ongoing' };
}

/** Why the viewer cannot post or go live in the event, or null when they can. */
export function getPostingRestriction(
  event: EventDetails,
  isOutOfRange: boolean,
): PostingRestriction | null {
  if (!isEventOpen(event)) {
    return 'closed';
  }
  if (event.attendanceState === 'banned') {
    return 'banned';
  }
  if (event.state === 'upcoming') {
    return 'notStarted';
  }
  if (event.attendanceState !== 'joined') {
    return 'notJoined';
  }
  return isOutOfRange ? 'tooFar' : null;
}

/** The link path to share, or null for a private event, to which only its organizer invites. */
export function getSharePath({
  id,
  visibility,
  inviteToken,
}: EventDetails): string | null {
  if (inviteToken) {
    return `e/${id}?invite=${inviteToken}`;
  }
  return visibility === 'private' ? null : `e/${id}`;
}
