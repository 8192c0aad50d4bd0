/** The fictional accounts of the seed. The preview's panel lists them. */
export const TEST_LOGINS = [
  { handle: 'tidewalker', displayName: 'Tidewalker', role: 'Poster' },
  { handle: 'highflyer', displayName: 'High Flyer', role: 'Organizer' },
  { handle: 'wallflower', displayName: 'Wallflower', role: 'Layer owner' },
  { handle: 'figtree', displayName: 'Fig Tree', role: 'Co-moderator' },
  { handle: 'earlybird', displayName: 'Early Bird', role: 'Attendee' },
  { handle: 'fogline', displayName: 'Fog Line', role: 'Explorer' },
  { handle: 'farafield', displayName: 'Far Afield', role: 'Traveller' },
  { handle: 'newsdesk', displayName: 'News Desk', role: 'Editor' },
] as const;

export type TestHandle = (typeof TEST_LOGINS)[number]['handle'];

export function getTestEmail(handle: TestHandle): string {
  return `${handle}@hereabouts.test`;
}
