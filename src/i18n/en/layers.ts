import type { ErrorMessages } from '../ErrorMessages';

export const layers = {} as const;

export const layersErrors = {
  post_outside_layer: "This post was made outside the Layer's area.",
  layer_not_found: 'This Layer is no longer available.',
  submission_already_decided:
    'Another moderator has already decided on this post.',
} as const satisfies ErrorMessages;
