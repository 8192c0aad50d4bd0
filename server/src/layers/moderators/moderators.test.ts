import { beforeEach, describe, expect, it } from 'vitest';

import {
  addCoModerator,
  createTestLayer,
  postInvitation,
} from '../../../test/factories/layers.js';
import { createTestUser } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';
import { DomainEvents } from '../../domain-events/domain-events.js';

const server = await startTestServer();
const domainEvents = server.app.get(DomainEvents);
let owner, user, layer;

beforeEach(async () => {
  owner = await createTestUser(server);
  user = await createTestUser(server);
  layer = await createTestLayer(owner);
});

const getRole = async viewer =>
  (await viewer.api.get(`/layers/${layer.id}`)).body.viewerRole;
const removeModerator = (viewer, moderator) =>
  viewer.api.delete(`/layers/${layer.id}/moderators/${moderator.id}`);
const transferLayer = newOwner =>
  owner.api.put(`/layers/${layer.id}/owner`).send({ userId: newOwner.id });
const listInvitations = async () =>
  (await user.api.get('/me/layer-invitations')).body.items;

describe('an invitation', () => {
  it('reaches a handle as people type it', async () => {
    await postInvitation(owner, layer, ` @${user.handle.toUpperCase()}`);
    expect(await listInvitations()).toMatchObject([{ id: layer.id }]);
  });

  it('grants no role before it is accepted', async () => {
    await postInvitation(owner, layer, user.handle);
    expect(await getRole(user)).toBeNull();
  });

  it('grants the co-moderator role once accepted', async () => {
    await addCoModerator(owner, layer, user);
    expect(await getRole(user)).toBe('co');
  });

  it('can be declined', async () => {
    await postInvitation(owner, layer, user.handle);
    await removeModerator(user, user).expect(204);
    expect(await listInvitations()).toEqual([]);
  });

  it('cannot be accepted by someone who has none', async () => {
    const path = `/layers/${layer.id}/invitation/accept`;
    expect((await user.api.post(path)).status).toBe(404);
  });

  it('is hidden from other users', async () => {
    await postInvitation(owner, layer, user.handle);
    const { api } = await createTestUser(server);
    const { body } = await api.get(`/layers/${layer.id}/moderators`);
    expect(body.items).toMatchObject([{ role: 'owner' }]);
  });

  it('names an unknown handle as the cause', async () => {
    const response = await postInvitation(owner, layer, 'nobody');
    expect(response.body.code).toBe('invitee_not_found');
  });

  it('is refused a second time', async () => {
    await postInvitation(owner, layer, user.handle);
    const response = await postInvitation(owner, layer, user.handle);
    expect(response.body.code).toBe('moderator_exists');
  });
});

describe('a co-moderator', () => {
  beforeEach(() => addCoModerator(owner, layer, user));

  it('cannot invite', async () => {
    const { handle } = await createTestUser(server);
    expect((await postInvitation(user, layer, handle)).status).toBe(403);
  });

  it('cannot remove the owner', async () => {
    expect((await removeModerator(user, owner)).status).toBe(403);
  });

  it('can be removed by the owner', async () => {
    await removeModerator(owner, user);
    expect(await getRole(user)).toBeNull();
  });

  it('loses the role when the owner blocks them', async () => {
    await domainEvents.publish('block.created', {
      blockerId: owner.id,
      blockedId: user.id,
    });
    expect(await getRole(user)).toBeNull();
  });
});

describe('ownership', () => {
  it('swaps roles in a transfer', async () => {
    await addCoModerator(owner, layer, user);
    await transferLayer(user);
    expect([await getRole(owner), await getRole(user)]).toEqual([
      'co',
      'owner',
    ]);
  });

  it('drops a co-moderator whom the new owner blocks', async () => {
    const blocked = await createTestUser(server);
    await addCoModerator(owner, layer, user);
    await addCoModerator(owner, layer, blocked);
    await user.api.put(`/users/${blocked.id}/block`).expect(204);
    await transferLayer(user);
    await user.api.delete(`/users/${blocked.id}/block`).expect(204);
    expect(await getRole(blocked)).toBeNull();
  });

  it('cannot go to someone who is only invited', async () => {
    await postInvitation(owner, layer, user.handle);
    expect((await transferLayer(user)).status).toBe(404);
  });

  it('cannot be left without a transfer', async () => {
    expect((await removeModerator(owner, owner)).status).toBe(403);
  });

  it('passes to the longest-serving co-moderator when the account is deleted', async () => {
    await addCoModerator(owner, layer, user);
    server.clock.advanceBy(1000);
    await addCoModerator(owner, layer, await createTestUser(server));
    await domainEvents.publish('account.deleting', { userId: owner.id });
    expect(await getRole(user)).toBe('owner');
  });
});
