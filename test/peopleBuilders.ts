import type { PrivacyZone } from '../src/api/privacyZonesApi';
import type { Person, Profile } from '../src/api/usersApi';
import { buildUserSummary } from './builders';

export function buildPerson(overrides: Partial<Person> = {}): Person {
  return {
    ...buildUserSummary(),
    followState: 'none',
    followsViewer: false,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildPerson(),
    access: 'open',
    bio: '',
    postCount: 0,
    followerCount: 0,
    followingCount: 0,
    approvesFollowers: false,
    hasRequestedToFollowViewer: false,
    followRequestCount: 0,
    ...overrides,
  };
}

export function buildPrivacyZone(
  overrides: Partial<PrivacyZone> = {},
): PrivacyZone {
  return {
    id: 'zone-home',
    name: 'Home',
    lat: 37.7694,
    lng: -122.4469,
    radiusM: 300,
    ...overrides,
  };
}
