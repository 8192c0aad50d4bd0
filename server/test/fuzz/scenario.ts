import { createChatMessage } from '../factories/chat.js';
import { insertAttendance, insertEvent } from '../factories/events.js';
import {
  addCoModerator,
  createTestLayer,
  postInvitation,
  postSubmission,
} from '../factories/layers.js';
import { startLiveStream } from '../factories/live.js';
import { uploadFile } from '../factories/media.js';
import { postReport, toPostTarget } from '../factories/moderation.js';
import { insertLinkedPost } from '../factories/places.js';
import { insertPost, SAN_FRANCISCO } from '../factories/posts.js';
import {
  createTestUser,
  insertFollow,
  type TestUser,
} from '../factories/users.js';
import type { TestServer } from '../test-server.js';

interface ScenarioOptions {
  isEditor: boolean;
  /** A stream runs FFmpeg, so only the routes that need one ask for it. */
  hasStream: boolean;
}

async function createLayers(user: TestUser, peer: TestUser) {
  const layer = await createTestLayer(user);
  await addCoModerator(user, layer, peer);
  const peerLayer = await createTestLayer(peer);
  await postInvitation(peer, peerLayer, user.handle).expect(204);
  return { layer, peerLayer };
}

async function createPrivacyZone(user: TestUser) {
  const response = await user.api
    .post('/me/privacy-zones')
    .send({ name: 'Home', ...SAN_FRANCISCO, radiusM: 200 })
    .expect(201);
  return response.body as { id: string };
}

/** Creates the rows that requests refer to: `user` owns them, and `peer` takes part. */
export async function createScenario(
  server: TestServer,
  { isEditor, hasStream }: ScenarioOptions,
) {
  const user = await createTestUser(server, { isEditor });
  const peer = await createTestUser(server);
  await insertFollow(server, peer, user, 'pending');
  const event = await insertEvent(server, user);
  await insertAttendance(server, event, peer);
  const post = await insertLinkedPost(server, user, { placeName: 'Fig tree' });
  const peerPost = await insertPost(server, peer, { eventId: event.id });
  const { layer, peerLayer } = await createLayers(user, peer);
  await postSubmission(user, layer, post).expect(201);
  await postReport(user, toPostTarget(peerPost)).expect(204);
  const room = { roomType: 'event', roomId: event.id } as const;
  const message = await createChatMessage(server, room, peer);
  const privacyZone = await createPrivacyZone(user);
  const media = await uploadFile(user);
  const stream = hasStream
    ? await startLiveStream(server, { host: user })
    : undefined;
  return {
    server,
    user,
    peer,
    ids: {
      user: user.id,
      peer: peer.id,
      post: post.id,
      peerPost: peerPost.id,
      media: media.id,
      place: String(post.placeId),
      event: event.id,
      layer: layer.id,
      peerLayer: peerLayer.id,
      message: message.id,
      privacyZone: privacyZone.id,
      stream: stream?.id ?? post.id,
    },
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
