export const PEOPLE_ERROR_STATUSES = {
  follow_unavailable: 422,
  pick_not_public: 422,
  privacy_zone_limit_reached: 422,
} as const;
