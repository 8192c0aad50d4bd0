import type { CurrentUser, Post, UserSummary } from '../src/api/types';
import type { Page } from '../src/api/usePagedQuery';

let idCount = 0;

export function createId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildUserSummary(
  overrides: Partial<UserSummary> = {},
): UserSummary {
  return {
    id: createId(),
    handle: 'tidewalker',
    displayName: 'Tidewalker',
    avatarUrl: null,
    ...overrides,
  };
}

export function buildCurrentUser(
  overrides: Partial<CurrentUser> = {},
): CurrentUser {
  return {
    ...buildUserSummary({ handle: 'figtree', displayName: 'Fig Tree' }),
    email: 'figtree@example.com',
    bio: '',
    isEditor: false,
    approvesFollowers: false,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildPost(overrides: Partial<Post> = {}): Post {
  const id = overrides.id ?? createId();
  const createdAt = new Date().toISOString();
  return {
    id,
    author: buildUserSummary(),
    kind: 'photo',
    isLive: false,
    mediaUrl: `http://api.hereabouts.test/media/${id}`,
    thumbUrl: `http://api.hereabouts.test/media/${id}/thumbnail`,
    thumbhash: null,
    width: 2048,
    height: 1536,
    durationSec: null,
    waveform: null,
    caption: 'Last light',
    lat: 37.7685,
    lng: -122.4412,
    accuracyM: 8,
    fixAt: createdAt,
    placeName: 'Buena Vista Park',
    placeId: null,
    visibility: 'public',
    eventId: null,
    editorPick: false,
    isUnderReview: false,
    isSaved: false,
    createdAt,
    editedAt: null,
    ...overrides,
  };
}

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
): Page<Item> {
  return { items, nextCursor };
}
