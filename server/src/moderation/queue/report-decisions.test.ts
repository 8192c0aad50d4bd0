import { describe, expect, it } from 'vitest';

import {
  createReporters,
  createTargets,
  findQueueItem,
  postDismissal,
  postRemoval,
} from '../../../test/factories/moderation.js';
import {
  getProfile,
  listItems,
  listNotificationTypes,
} from '../../../test/factories/people.js';
import { connectSocket } from '../../../test/factories/sockets.js';
import { createTestUser, insertFollow } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';
import { type TargetType, targetTypeSchema } from '../report-target.js';

const server = await startTestServer();
const editor = await createTestUser(server, { isEditor: true });
const stranger = await createTestUser(server);

async function createReportedTarget(targetType: TargetType) {
  const { owner, targets } = await createTargets(server);
  await createReporters(server, targets[targetType]);
  return { owner, targets, target: targets[targetType] };
}

async function isVisible({
  path,
  targetId,
}: {
  path: string;
  targetId: string;
}): Promise<boolean> {
  const response = await stranger.api.get(path);
  return response.ok && response.text.includes(targetId);
}

describe('a decision', () => {
  it.each(targetTypeSchema.options)(
    'to dismiss keeps the %s visible',
    async targetType => {
      const { target } = await createReportedTarget(targetType);
      await postDismissal(editor, target).expect(204);
      expect(await isVisible(target)).toBe(true);
    },
  );

  it.each(targetTypeSchema.options)(
    'to remove hides the %s',
    async targetType => {
      const { target } = await createReportedTarget(targetType);
      await postRemoval(editor, target).expect(204);
      expect(await isVisible(target)).toBe(false);
    },
  );

  it("to remove notifies the content's owner", async () => {
    const { owner, target } = await createReportedTarget('post');
    await postRemoval(editor, target).expect(204);
    expect(await listNotificationTypes(server, owner)).toEqual([
      'content_removed',
    ]);
  });

  it('needs an open report', async () => {
    const { targets } = await createTargets(server);
    const response = await postRemoval(editor, targets.post);
    expect(response.body.code).toBe('reports_already_resolved');
  });

  it('is made once when two arrive together', async () => {
    const { target } = await createReportedTarget('post');
    const responses = await Promise.all([
      postRemoval(editor, target),
      postDismissal(editor, target),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('is logged', async () => {
    const { owner, target } = await createReportedTarget('layer');
    server.clock.advanceBy(1);
    await postRemoval(editor, target).expect(204);
    const [action] = await listItems(editor, '/moderation/actions');
    expect(action).toMatchObject({
      type: 'remove',
      targetType: 'layer',
      targetId: target.targetId,
      editor: { id: editor.id },
      targetOwner: { id: owner.id },
      reportCount: 1,
    });
  });
});

describe('a suspension', () => {
  it("ends the user's sessions", async () => {
    const { owner, target } = await createReportedTarget('user');
    await postRemoval(editor, target).expect(204);
    expect((await owner.api.get('/me')).status).toBe(401);
  });

  it("closes the user's sockets", async () => {
    const { owner, target } = await createReportedTarget('user');
    const socket = await connectSocket(server, owner);
    const disconnection = socket.waitForDisconnect();
    await postRemoval(editor, target).expect(204);
    expect(await disconnection).toBe('io server disconnect');
  });

  it.each(['post', 'message', 'layer', 'event'] as const)(
    "hides the user's %s",
    async targetType => {
      const { targets, target } = await createReportedTarget('user');
      await postRemoval(editor, target).expect(204);
      expect(await isVisible(targets[targetType])).toBe(false);
    },
  );

  it.each(['post', 'message', 'layer', 'event'] as const)(
    "takes the user's %s out of the queue",
    async targetType => {
      const { targets, target } = await createReportedTarget('user');
      await createReporters(server, targets[targetType]);
      await postRemoval(editor, target).expect(204);
      expect(await findQueueItem(editor, targets[targetType])).toBeUndefined();
    },
  );

  it('takes the user out of follower counts', async () => {
    const { owner, target } = await createReportedTarget('user');
    await insertFollow(server, owner, stranger);
    await postRemoval(editor, target).expect(204);
    expect((await getProfile(stranger, stranger)).followerCount).toBe(0);
  });

  it('is refused for an editor', async () => {
    const target = { targetType: 'user', targetId: editor.id } as const;
    await createReporters(server, target);
    const response = await postRemoval(editor, target);
    expect(response.body.code).toBe('editor_not_suspendable');
  });
});
