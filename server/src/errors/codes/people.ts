export const PEOPLE_ERROR_STATUSES = {
  follow_unavailable: 422,
  block_self: 422,
  privacy_zone_limit_reached: 422,
  report_own_content: 422,
  reports_already_resolved: 409,
  editor_not_suspendable: 422,
  pick_not_public: 422,
  export_link_expired: 410,
} as const;
