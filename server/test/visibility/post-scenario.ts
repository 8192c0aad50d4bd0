import { randomUUID } from 'node:crypto';

import type { Coordinate } from '../../src/common/common.schemas.js';
import { NotificationsService } from '../../src/notifications/notifications.service.js';
import type { Post } from '../../src/posts/posts.schemas.js';
import { insertAttendance, insertEvent } from '../factories/events.js';
import { createTestLayer, postSubmission } from '../factories/layers.js';
import {
  createReporters,
  postRemoval,
  toPostTarget,
} from '../factories/moderation.js';
import { buildFix, publishPost } from '../factories/posts.js';
import { createTestUser, type TestUser } from '../factories/users.js';
import type { TestServer } from '../test-server.js';
import { attachStream } from './read-paths/live.js';
import { createViewers, relateViewers, type Viewers } from './viewers.js';

/** One post that every feature refers to. It is alone in its area, place, Layers and event. */
export interface PostScenario {
  server: TestServer;
  viewers: Viewers;
  /** As it was while public. Its caption and place name are unique. */
  post: Post;
  mediaId: string;
  layerId: string;
  eventId: string;
  /** By viewer id: a Layer of theirs in which the post is pending. */
  pendingLayerIds: Map<string, string>;
}

async function setVisibility(
  { viewers, post }: PostScenario,
  visibility: string,
): Promise<void> {
  await viewers.author.api
    .patch(`/posts/${post.id}`)
    .send({ visibility })
    .expect(200);
}

/** How a public post enters each state. */
const TRANSITIONS = {
  public: () => Promise.resolve(),
  followers: scenario => setVisibility(scenario, 'followers'),
  private: scenario => setVisibility(scenario, 'private'),
  reportedFollowers: async scenario => {
    await createReporters(scenario.server, toPostTarget(scenario.post));
    await setVisibility(scenario, 'followers');
  },
  underReview: async ({ server, post }) => {
    await createReporters(server, toPostTarget(post), 3);
  },
  removed: async ({ server, viewers, post }) => {
    await createReporters(server, toPostTarget(post));
    await postRemoval(viewers.editor, toPostTarget(post)).expect(204);
  },
  deleted: async ({ viewers, post }) => {
    await viewers.author.api.delete(`/posts/${post.id}`).expect(204);
  },
  authorSuspended: async ({ server, viewers }) => {
    const target = { targetType: 'user', targetId: viewers.author.id } as const;
    await createReporters(server, target);
    await postRemoval(viewers.editor, target).expect(204);
  },
} satisfies Record<string, (scenario: PostScenario) => Promise<void>>;

export type PostState = keyof typeof TRANSITIONS;

/** Gives `viewer` their own references to the post, and returns the id of their Layer. */
async function referToPost(
  server: TestServer,
  viewer: TestUser,
  author: TestUser,
  post: Post,
): Promise<string> {
  await viewer.api.put(`/posts/${post.id}/save`).expect(204);
  await server.app.get(NotificationsService).notify({
    type: 'live_started',
    recipientIds: [viewer.id],
    postId: post.id,
  });
  const layer = await createTestLayer(viewer, { approvalMode: 'manual' });
  const submitter = viewer === author ? await createTestUser(server) : author;
  await postSubmission(submitter, layer, post).expect(201);
  return layer.id;
}

export async function createPostScenario(
  server: TestServer,
  state: PostState,
  coordinate: Coordinate,
): Promise<PostScenario> {
  const viewers = await createViewers(server);
  const { author, editor } = viewers;
  const curator = await createTestUser(server);
  const layer = await createTestLayer(curator);
  const event = await insertEvent(server, curator, coordinate);
  await insertAttendance(server, event, author);
  const { mediaId, ...post } = await publishPost(server, author, {
    caption: randomUUID(),
    placeName: randomUUID().replaceAll('-', ''),
    fix: buildFix(server, coordinate),
    layerId: layer.id,
    eventId: event.id,
  });
  await attachStream(server, { id: post.id, mediaId }, curator.id);
  const pendingLayerIds = new Map<string, string>();
  for (const viewer of Object.values(viewers)) {
    pendingLayerIds.set(
      viewer.id,
      await referToPost(server, viewer, author, post),
    );
  }
  await editor.api.put(`/posts/${post.id}/pick`).expect(204);
  await relateViewers(viewers);

  const scenario = {
    server,
    viewers,
    post,
    mediaId,
    layerId: layer.id,
    eventId: event.id,
    pendingLayerIds,
  };
  await TRANSITIONS[state](scenario);
  return scenario;
}
