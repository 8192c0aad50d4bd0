import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/common/clock.js';
import {
  type BoundaryInput,
  boundaryInputSchema,
} from '../../src/layers/boundaries/boundary.schemas.js';
import { LayersService } from '../../src/layers/layers.service.js';
import { ModeratorsService } from '../../src/layers/moderators/moderators.service.js';
import { DecisionsService } from '../../src/layers/submissions/decisions.service.js';
import { SubmissionsService } from '../../src/layers/submissions/submissions.service.js';
import { PlaceSearchService } from '../../src/places/place-search.service.js';
import { PlacesService } from '../../src/places/places.service.js';
import { SEEDED_LAYERS, type SeededLayer } from './layers/seeded-layers.js';
import type { SeedContext } from './seed-context.js';

/** Older than every seeded post. */
const LAYER_AGE_MS = 30 * DAY_MS;

async function findBoundary(
  { app }: SeedContext,
  viewerId: string,
  placeName: string,
): Promise<BoundaryInput> {
  const matches = await app
    .get(PlaceSearchService)
    .searchPlaces({ query: placeName }, viewerId);
  const place = matches.find(
    ({ name, kind }) => name === placeName && kind === 'landmark',
  );
  if (!place) {
    throw new Error(`No landmark is named "${placeName}"`);
  }
  const { boundary } = await app
    .get(PlacesService)
    .getBoundary(place.id, viewerId);
  return boundaryInputSchema.parse(boundary);
}

async function createLayer(
  context: SeedContext,
  { owner, fields, placeName, followers, coModerators = [] }: SeededLayer,
): Promise<string> {
  const { app, userIds } = context;
  const layers = app.get(LayersService);
  const moderators = app.get(ModeratorsService);
  const ownerId = userIds[owner];
  const boundary = placeName
    ? await findBoundary(context, ownerId, placeName)
    : null;
  const { id } = await layers.createLayer(ownerId, {
    ...fields,
    type: boundary ? 'regional' : 'thematic',
    boundary,
  });
  for (const handle of followers) {
    await layers.followLayer(id, userIds[handle]);
  }
  for (const handle of coModerators) {
    await moderators.inviteModerator(id, ownerId, handle);
    await moderators.acceptInvitation(id, userIds[handle]);
  }
  return id;
}

/** Submits each post a few minutes after it was made. */
async function submitPosts(
  { app, clock, userIds }: SeedContext,
  layerId: string,
  { owner, approvedPosts, pendingPosts = [] }: SeededLayer,
  nowMs: number,
): Promise<void> {
  for (const post of [...approvedPosts, ...pendingPosts]) {
    clock.setTime(new Date(nowMs - post.ageHours * HOUR_MS + 5 * MINUTE_MS));
    const { state } = await app
      .get(SubmissionsService)
      .submitPost(layerId, post.id, userIds[post.author]);
    if (state === 'pending' && approvedPosts.includes(post)) {
      await app
        .get(DecisionsService)
        .decideSubmissions(layerId, userIds[owner], {
          postIds: [post.id],
          state: 'approved',
        });
    }
  }
}

export async function seedLayers(context: SeedContext): Promise<void> {
  const { app, clock, userIds } = context;
  const nowMs = clock.now().getTime();
  for (const layer of SEEDED_LAYERS) {
    clock.setTime(new Date(nowMs - LAYER_AGE_MS));
    const layerId = await createLayer(context, layer);
    await submitPosts(context, layerId, layer, nowMs);
    clock.setTime(new Date(nowMs - 2 * HOUR_MS));
    for (const handle of layer.invitees ?? []) {
      await app
        .get(ModeratorsService)
        .inviteModerator(layerId, userIds[layer.owner], handle);
    }
  }
}
