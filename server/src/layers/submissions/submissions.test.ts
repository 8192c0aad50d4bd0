import { describe, expect, it } from 'vitest';

import {
  addCoModerator,
  createTestLayer,
  postSubmission,
} from '../../../test/factories/layers.js';
import { insertPost } from '../../../test/factories/posts.js';
import { createTestUser, insertFollow } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';

const server = await startTestServer();
const owner = await createTestUser(server);
const author = await createTestUser(server);
const follower = await createTestUser(server);
await insertFollow(server, follower, author);

const createManualLayer = () =>
  createTestLayer(owner, { approvalMode: 'manual' });

async function submitNewPost(layer, fields = {}) {
  server.clock.advanceBy(1000);
  const post = await insertPost(server, author, fields);
  await postSubmission(author, layer, post).expect(201);
  return post;
}

const postDecision = (moderator, layer, posts, state) =>
  moderator.api
    .post(`/layers/${layer.id}/decisions`)
    .send({ postIds: posts.map(({ id }) => id), state });
const deleteSubmission = (user, layer, post) =>
  user.api.delete(`/layers/${layer.id}/submissions/${post.id}`);
const listPostIds = async layer =>
  (await owner.api.get(`/layers/${layer.id}/posts`)).body.items.map(
    ({ id }) => id,
  );
const listQueue = async layer =>
  (await owner.api.get(`/layers/${layer.id}/submissions`)).body.items;
const listStates = async (viewer, post) =>
  (await viewer.api.get(`/posts/${post.id}/layers`)).body.items.map(
    ({ state }) => state,
  );

describe('submitting a post', () => {
  it('lists it at once in auto mode', async () => {
    const layer = await createTestLayer(owner);
    const post = await submitNewPost(layer);
    expect(await listPostIds(layer)).toEqual([post.id]);
  });

  it('does not list it in manual mode', async () => {
    const layer = await createManualLayer();
    await submitNewPost(layer);
    expect(await listPostIds(layer)).toEqual([]);
  });

  it('shows the pending state to the submitter only', async () => {
    const post = await submitNewPost(await createManualLayer());
    expect([
      await listStates(author, post),
      await listStates(follower, post),
    ]).toEqual([['pending'], []]);
  });

  it("accepts another user's public post", async () => {
    const post = await insertPost(server, author);
    const layer = await createTestLayer(owner);
    expect((await postSubmission(follower, layer, post)).status).toBe(201);
  });

  it("refuses another user's followers post", async () => {
    const post = await insertPost(server, author, { visibility: 'followers' });
    const layer = await createTestLayer(owner);
    const response = await postSubmission(follower, layer, post);
    expect(response.body.code).toBe('forbidden');
  });

  it('queues a repeated submission once', async () => {
    const layer = await createManualLayer();
    const post = await submitNewPost(layer);
    await postSubmission(author, layer, post).expect(201);
    expect(await listQueue(layer)).toHaveLength(1);
  });

  it('refuses a post that was rejected before', async () => {
    const layer = await createManualLayer();
    const post = await submitNewPost(layer);
    await postDecision(owner, layer, [post], 'rejected');
    const response = await postSubmission(author, layer, post);
    expect(response.body.code).toBe('post_already_submitted');
  });
});

describe('withdrawing a post', () => {
  it('is open to its author after someone else submitted it', async () => {
    const layer = await createTestLayer(owner);
    const post = await insertPost(server, author);
    await postSubmission(follower, layer, post);
    await deleteSubmission(author, layer, post).expect(204);
    expect(await listPostIds(layer)).toEqual([]);
  });

  it('is closed to other users', async () => {
    const layer = await createTestLayer(owner);
    const post = await submitNewPost(layer);
    expect((await deleteSubmission(follower, layer, post)).status).toBe(404);
  });
});

describe('the pending queue', () => {
  it('lists the oldest first', async () => {
    const layer = await createManualLayer();
    const first = await submitNewPost(layer);
    const second = await submitNewPost(layer);
    const queue = await listQueue(layer);
    expect(queue.map(({ post }) => post.id)).toEqual([first.id, second.id]);
  });

  it('redacts a post that the moderator may not see', async () => {
    const layer = await createManualLayer();
    const post = await submitNewPost(layer, { visibility: 'followers' });
    expect(await listQueue(layer)).toMatchObject([
      { postId: post.id, post: null },
    ]);
  });

  it('is counted for moderators only', async () => {
    const layer = await createManualLayer();
    await submitNewPost(layer);
    const getCount = async viewer =>
      (await viewer.api.get(`/layers/${layer.id}`)).body.pendingCount;
    expect([await getCount(owner), await getCount(author)]).toEqual([1, 0]);
  });

  it('is closed to other users', async () => {
    const layer = await createManualLayer();
    const response = await author.api.get(`/layers/${layer.id}/submissions`);
    expect(response.body.code).toBe('forbidden');
  });
});

describe('a decision', () => {
  it('approves many posts at once', async () => {
    const layer = await createManualLayer();
    const posts = [await submitNewPost(layer), await submitNewPost(layer)];
    await postDecision(owner, layer, posts, 'approved');
    expect(await listPostIds(layer)).toEqual([posts[1].id, posts[0].id]);
  });

  it('is closed to other users', async () => {
    const layer = await createManualLayer();
    const post = await submitNewPost(layer);
    const response = await postDecision(author, layer, [post], 'approved');
    expect(response.body.code).toBe('forbidden');
  });

  it('wins once when two moderators decide at the same time', async () => {
    const layer = await createManualLayer();
    await addCoModerator(owner, layer, follower);
    const post = await submitNewPost(layer);
    const responses = await Promise.all([
      postDecision(owner, layer, [post], 'approved'),
      postDecision(follower, layer, [post], 'rejected'),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('reports the posts that were already decided', async () => {
    const layer = await createManualLayer();
    const posts = [await submitNewPost(layer), await submitNewPost(layer)];
    await postDecision(owner, layer, [posts[0]], 'rejected');
    expect((await postDecision(owner, layer, posts, 'approved')).body).toEqual({
      decidedPostIds: [posts[1].id],
      skippedPostIds: [posts[0].id],
    });
  });

  it('removes a post from that Layer only', async () => {
    const layer = await createTestLayer(owner);
    const post = await submitNewPost(layer);
    server.clock.advanceBy(1000);
    await postSubmission(author, await createTestLayer(owner), post);
    await postDecision(owner, layer, [post], 'removed');
    expect(await listStates(author, post)).toEqual(['removed', 'approved']);
  });

  it('notifies the submitter', async () => {
    const layer = await createManualLayer();
    await postDecision(owner, layer, [await submitNewPost(layer)], 'rejected');
    const { body } = await author.api.get('/notifications');
    expect(body.items[0].type).toBe('submission_rejected');
  });
});
