import { beforeEach, describe, expect, it } from 'vitest';

import {
  addCoModerator,
  createTestLayer,
  postSubmission,
} from '../../test/factories/layers.js';
import {
  createReporters,
  postRemoval,
} from '../../test/factories/moderation.js';
import { insertPost } from '../../test/factories/posts.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';

const server = await startTestServer();
const editor = await createTestUser(server, { isEditor: true });
let owner, user, layer;

beforeEach(async () => {
  owner = await createTestUser(server);
  user = await createTestUser(server);
  layer = await createTestLayer(owner, { approvalMode: 'manual' });
});

const listInboxTypes = async recipient =>
  (await recipient.api.get('/notifications')).body.items.map(
    ({ type }) => type,
  );

async function submitNewPost(submitter) {
  const post = await insertPost(server, submitter);
  await postSubmission(submitter, layer, post).expect(201);
}

async function removeTarget(targetType, { id }) {
  const target = { targetType, targetId: id };
  await createReporters(server, target);
  await postRemoval(editor, target).expect(204);
}

describe.each([
  [
    'its owner deletes',
    () => owner.api.delete(`/layers/${layer.id}`).expect(204),
  ],
  ['an editor removes', () => removeTarget('layer', layer)],
])('a Layer that %s', (_cause, removeLayer) => {
  it('notifies a co-moderator', async () => {
    await addCoModerator(owner, layer, user);
    await removeLayer();
    expect(await listInboxTypes(user)).toEqual(['layer_removed']);
  });

  it('notifies the submitter of several pending posts once', async () => {
    await submitNewPost(user);
    await submitNewPost(user);
    await removeLayer();
    expect(await listInboxTypes(user)).toEqual(['submission_cancelled']);
  });

  it('does not notify the owner of their own pending post', async () => {
    await submitNewPost(owner);
    await removeLayer();
    expect(await listInboxTypes(owner)).not.toContain('submission_cancelled');
  });

  it('leaves the followed list', async () => {
    await user.api.put(`/layers/${layer.id}/follow`).expect(204);
    await removeLayer();
    expect((await user.api.get('/layers?list=followed')).body.items).toEqual(
      [],
    );
  });
});

describe('the suspension of an owner', () => {
  it('passes the Layer to a co-moderator', async () => {
    await addCoModerator(owner, layer, user);
    await removeTarget('user', owner);
    const { body } = await user.api.get(`/layers/${layer.id}`);
    expect(body.viewerRole).toBe('owner');
  });

  it('keeps the pending queue for the successor', async () => {
    await addCoModerator(owner, layer, user);
    await submitNewPost(await createTestUser(server));
    await removeTarget('user', owner);
    const { body } = await user.api.get(`/layers/${layer.id}`);
    expect(body.pendingCount).toBe(1);
  });

  it('takes them out of the follower count', async () => {
    await addCoModerator(owner, layer, user);
    await removeTarget('user', owner);
    const { body } = await user.api.get(`/layers/${layer.id}`);
    expect(body.followerCount).toBe(0);
  });

  it('notifies a pending submitter when there is no successor', async () => {
    await submitNewPost(user);
    await removeTarget('user', owner);
    expect(await listInboxTypes(user)).toEqual(['submission_cancelled']);
  });
});

it('notifies a pending submitter when the only moderator deletes their account', async () => {
  await submitNewPost(user);
  await owner.api.delete('/me').expect(204);
  await expect
    .poll(() => listInboxTypes(user))
    .toEqual(['submission_cancelled']);
});
