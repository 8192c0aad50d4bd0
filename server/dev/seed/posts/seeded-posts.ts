import { randomUUID } from 'node:crypto';

import type { Coordinate } from '../../../src/common/common.schemas.js';
import type { Visibility } from '../../../src/database/tables.generated.js';
import type { TestHandle } from '../../test-logins.js';
import { PHOTO_ROWS, type Row, VIDEO_ROWS, VOICE_ROWS } from './post-rows.js';
import type { SoundName } from './seed-media.js';
import { type Spot, type SpotName, SPOTS } from './spots.js';

const METRES_PER_DEGREE = 111_320;
const GOLDEN_ANGLE_RAD = 2.39996;

interface PostFields extends Coordinate {
  id: string;
  author: TestHandle;
  spot: SpotName;
  placeName: string;
  ageHours: number;
  caption: string;
  visibility: Visibility;
}

export type SeededPost = PostFields &
  (
    | { kind: 'photo' | 'video'; source: string }
    | { kind: 'voice'; source: SoundName }
  );

/** Spreads posts around a spot, the same way on every run. */
function scatterAround(spot: Spot, index: number): Coordinate {
  const offsetDeg =
    (spot.radiusM * (0.4 + (index % 4) * 0.2)) / METRES_PER_DEGREE;
  const angleRad = index * GOLDEN_ANGLE_RAD;
  const longitudeScale = Math.cos((spot.lat * Math.PI) / 180);
  return {
    lat: spot.lat + offsetDeg * Math.sin(angleRad),
    lng: spot.lng + (offsetDeg * Math.cos(angleRad)) / longitudeScale,
  };
}

function toPosts<Kind extends SeededPost['kind'], Source>(
  kind: Kind,
  rows: Row<Source>[],
) {
  return rows.map(
    (
      [author, source, spot, ageHours, caption, visibility = 'public'],
      index,
    ) => ({
      id: randomUUID(),
      kind,
      source,
      author,
      spot,
      placeName: SPOTS[spot].placeName,
      ...scatterAround(SPOTS[spot], rows.length + index),
      ageHours,
      caption,
      visibility,
    }),
  );
}

/** Every post that `seedPosts` creates, with its id, for the later seed steps. */
export const SEEDED_POSTS: SeededPost[] = [
  ...toPosts('photo', PHOTO_ROWS),
  ...toPosts('video', VIDEO_ROWS),
  ...toPosts('voice', VOICE_ROWS),
];

/** Returns the public posts that show one of the photographs. */
export function listPostsByPhoto(...photoNames: string[]): SeededPost[] {
  return SEEDED_POSTS.filter(
    post => post.visibility === 'public' && photoNames.includes(post.source),
  );
}

export function getPostByCaption(captionStart: string): SeededPost {
  const post = SEEDED_POSTS.find(({ caption }) =>
    caption.startsWith(captionStart),
  );
  if (!post) {
    throw new Error(`No seeded caption starts with "${captionStart}"`);
  }
  return post;
}
