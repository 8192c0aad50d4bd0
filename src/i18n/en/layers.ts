import type { ErrorMessages } from '../ErrorMessages';

export const layers = {
  open: 'Open Layer',
  search: 'Search Layers',
  postCount_one: '{{value}} post',
  postCount_other: '{{value}} posts',
  followerCount_one: '{{value}} follower',
  followerCount_other: '{{value}} followers',
  youAreInside: 'You’re here',
  type: { thematic: 'Thematic', regional: 'Regional' },
  noResults: {
    title: 'No Layers found',
    message: 'Try another name or theme.',
  },
  picker: {
    inside: 'Covers this spot',
    outside: 'Doesn’t cover this spot',
    needsApproval: 'Needs approval',
    state: {
      pending: 'Waiting for a moderator',
      approved: 'Already in this Layer',
      rejected: 'Not accepted by the moderators',
      removed: 'Taken out of this Layer',
    },
    empty: {
      title: 'No Layers around here yet',
      message: 'Search for one by its name or theme.',
    },
  },
  submission: {
    title: 'Add to Layer',
    add: 'Add post',
    submit: 'Submit for approval',
    added: 'Added to {{name}}.',
    submitted: 'Sent to the moderators of {{name}}.',
    pendingChip: '{{name}} · Pending',
    restricted: 'A Layer doesn’t change who can see this post.',
  },
  withdrawal: {
    action: 'Withdraw from Layer',
    title: 'Withdraw from {{name}}?',
    message:
      'The post stays on the map, but it can’t be added to this Layer again.',
    confirm: 'Withdraw',
    done: 'Withdrawn from {{name}}.',
  },
} as const;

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
