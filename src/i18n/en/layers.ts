import type { ErrorMessages } from '../ErrorMessages';

export const layers = {} as const;

export const layersErrors = {
  post_outside_layer: "This post was made outside the Layer's area.",
  boundary_open: 'The boundary isn’t closed. Add at least three points.',
  boundary_self_intersecting:
    'The boundary crosses itself. Move a point so that no edges cross.',
  boundary_too_large:
    'The boundary has too many points. The most allowed is 10,000.',
  boundary_invalid: 'That boundary doesn’t enclose an area. Draw it again.',
  post_already_submitted: 'This post has already been submitted to that Layer.',
  invitee_not_found: 'We couldn’t find anyone with that handle.',
  moderator_exists: 'That person is already a moderator, or has been invited.',
  moderator_limit_reached: 'This Layer has the most moderators allowed.',
  layer_not_found: 'This Layer is no longer available.',
  submission_already_decided:
    'Another moderator has already decided on this post.',
} as const satisfies ErrorMessages;
