export const LAYER_ERROR_STATUSES = {
  post_outside_layer: 422,
  layer_not_found: 422,
  submission_already_decided: 409,
} as const;
