import type { Post } from '../../src/posts/posts.schemas.js';
import type { TestServer } from '../test-server.js';
import { createChatMessage } from './chat.js';
import { insertAttendance, insertEvent } from './events.js';
import { addCoModerator, createTestLayer, postSubmission } from './layers.js';
import { uploadFile } from './media.js';
import { postReport, toPostTarget } from './moderation.js';
import { insertPost, publishPost, SAN_FRANCISCO } from './posts.js';
import { createTestUser, type TestUser } from './users.js';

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
  const post = await publishPost(server, user, {
    caption: 'First figs',
    placeName: 'Corner stall',
  });
  const { id: avatarMediaId } = await uploadFile(user);
  await user.api.put('/me/avatar').send({ mediaId: avatarMediaId }).expect(200);
  await peer.api.put(`/posts/${post.id}/pick`).expect(204);
  await user.api.put(`/places/${String(post.placeId)}/follow`).expect(204);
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
    mediaIds: [post.mediaId, avatarMediaId],
  };
}
