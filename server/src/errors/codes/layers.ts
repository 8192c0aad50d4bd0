export const LAYER_ERROR_STATUSES = {
  boundary_open: 422,
  boundary_self_intersecting: 422,
  boundary_too_large: 422,
  boundary_invalid: 422,
  post_outside_layer: 422,
  layer_not_found: 422,
  post_already_submitted: 409,
  submission_already_decided: 409,
  invitee_not_found: 422,
  moderator_exists: 409,
  moderator_limit_reached: 422,
} as const;
