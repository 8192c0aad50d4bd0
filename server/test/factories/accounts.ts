import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import type { UploadedMedia } from '../../src/media/media.schemas.js';
import type { Post } from '../../src/posts/post.schema.js';
import type { TestServer } from '../test-server.js';
import { createChatMessage } from './chat.js';
import { insertAttendance, insertEvent } from './events.js';
import { addCoModerator, createTestLayer, postSubmission } from './layers.js';
import { postReport, toPostTarget } from './moderation.js';
import { insertPost, SAN_FRANCISCO } from './posts.js';
import { createTestUser, type TestUser } from './users.js';

const PHOTO_PATH = fileURLToPath(
  new URL('../../dev/photos/fig.jpg', import.meta.url),
);

async function uploadPhoto(user: TestUser): Promise<string> {
  const response = await user.api
    .post('/media')
    .attach('file', PHOTO_PATH)
    .expect(201);
  return (response.body as UploadedMedia).id;
}

/** Uploads and publishes a photo through the API, so that the post has files. */
export async function publishPhoto(
  server: TestServer,
  author: TestUser,
  fields: object = {},
): Promise<{ post: Post; mediaId: string }> {
  const mediaId = await uploadPhoto(author);
  const response = await author.api
    .post('/posts')
    .send({
      id: randomUUID(),
      mediaId,
      visibility: 'public',
      fix: { ...SAN_FRANCISCO, accuracyM: 10, fixAt: server.clock.now() },
      ...fields,
    })
    .expect(201);
  return { post: response.body as Post, mediaId };
}

async function addPeopleData(
  server: TestServer,
  user: TestUser,
  peer: TestUser,
): Promise<void> {
  const blocked = await createTestUser(server);
  await user.api.put(`/users/${peer.id}/follow`).expect(200);
  await peer.api.put(`/users/${user.id}/follow`).expect(200);
  await user.api.put(`/users/${blocked.id}/block`).expect(204);
  await user.api
    .post('/me/privacy-zones')
    .send({ name: 'Home', ...SAN_FRANCISCO, radiusM: 200 })
    .expect(201);
  await postReport(peer, { targetType: 'user', targetId: user.id }).expect(204);
  await server.anonymous
    .post('/auth/email-codes')
    .send({ email: user.email })
    .expect(204);
}

async function addLayerData(user: TestUser, peer: TestUser, post: Post) {
  await createTestLayer(user);
  const sharedLayer = await createTestLayer(user);
  await addCoModerator(user, sharedLayer, peer);
  const peerLayer = await createTestLayer(peer);
  await user.api.put(`/layers/${peerLayer.id}/follow`).expect(204);
  await postSubmission(user, peerLayer, post).expect(201);
  return sharedLayer;
}

async function addEventData(
  server: TestServer,
  user: TestUser,
  peer: TestUser,
) {
  const peerEvent = await insertEvent(server, peer);
  await insertAttendance(server, peerEvent, user);
  await createChatMessage(
    server,
    { roomType: 'event', roomId: peerEvent.id },
    user,
  );
  return insertEvent(server, user);
}

/** Creates a user with data in every feature, and a peer whose data refers to theirs. */
export async function createPopulatedAccount(server: TestServer) {
  const user = await createTestUser(server);
  const peer = await createTestUser(server, { isEditor: true });
  const { post, mediaId } = await publishPhoto(server, user, {
    caption: 'First figs',
    placeName: 'Corner stall',
  });
  const avatarMediaId = await uploadPhoto(user);
  await user.api.put('/me/avatar').send({ mediaId: avatarMediaId }).expect(200);
  await peer.api.put(`/posts/${post.id}/pick`).expect(204);
  await addPeopleData(server, user, peer);
  const sharedLayer = await addLayerData(user, peer, post);
  const event = await addEventData(server, user, peer);
  const peerPost = await insertPost(server, peer, { eventId: event.id });
  await user.api.put(`/posts/${peerPost.id}/save`).expect(204);
  await postReport(user, toPostTarget(peerPost)).expect(204);
  return {
    user,
    peer,
    post,
    peerPost,
    sharedLayer,
    event,
    mediaIds: [mediaId, avatarMediaId],
  };
}
