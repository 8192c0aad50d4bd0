import { describe, expect, it } from 'vitest';

import {
  createChatMessage,
  createEventChat,
} from '../../../test/factories/chat.js';
import {
  createReporters,
  createTargets,
  findQueueItem,
  postDismissal,
  postReport,
  toPostTarget,
} from '../../../test/factories/moderation.js';
import { insertPost } from '../../../test/factories/posts.js';
import { createTestUser, insertFollow } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';
import { ChatDeletionService } from '../../chat/chat-deletion.service.js';

const server = await startTestServer();
const editor = await createTestUser(server, { isEditor: true });
const author = await createTestUser(server);

describe('the moderation queue', () => {
  it('pages through targets by their first report', async () => {
    const older = toPostTarget(await insertPost(server, author));
    const newer = toPostTarget(await insertPost(server, author));
    for (const target of [older, newer, older]) {
      server.clock.advanceBy(1);
      await createReporters(server, target);
    }
    const first = await editor.api.get('/moderation/queue?limit=1');
    const second = await editor.api.get(
      `/moderation/queue?limit=1&cursor=${first.body.nextCursor}`,
    );
    expect([first.body, second.body]).toMatchObject([
      { items: [older], totalCount: 2 },
      { items: [newer], nextCursor: null },
    ]);
  });

  it.each([
    ['post', { post: { caption: 'A test post' } }],
    ['user', { bio: 'A test bio' }],
    ['message', { text: 'A test message', eventTitle: 'A test event' }],
    ['layer', { name: 'A test Layer' }],
    ['event', { title: 'A test event' }],
  ] as const)('shows a reported %s with its owner', async (type, content) => {
    const { owner, targets } = await createTargets(server);
    await createReporters(server, targets[type]);
    expect(await findQueueItem(editor, targets[type])).toMatchObject({
      owner: { id: owner.id },
      content: { type, ...content },
    });
  });

  it('does not name the private event of a reported message', async () => {
    const { room, sender, reader } = await createEventChat(server, {
      visibility: 'private',
    });
    const { id } = await createChatMessage(server, room, sender);
    const target = { targetType: 'message', targetId: id } as const;
    await postReport(reader, target).expect(204);
    expect(await findQueueItem(editor, target)).toMatchObject({
      content: { roomType: 'event', eventTitle: null },
    });
  });

  it("groups a target's reasons and notes", async () => {
    const target = toPostTarget(await insertPost(server, author));
    await createReporters(server, target, 2);
    await postReport(editor, target, {
      reason: 'unsafe',
      note: ' Cliff edge ',
    });
    expect(await findQueueItem(editor, target)).toMatchObject({
      reportCount: 3,
      reasons: [
        { reason: 'spam', reportCount: 2 },
        { reason: 'unsafe', reportCount: 1 },
      ],
      notes: [{ reporterHandle: editor.handle, note: 'Cliff edge' }],
    });
  });

  it('shows a restricted post only until it is decided', async () => {
    const follower = await createTestUser(server);
    await insertFollow(server, follower, author);
    const target = toPostTarget(
      await insertPost(server, author, { visibility: 'followers' }),
    );
    await postReport(follower, target).expect(204);
    expect(await findQueueItem(editor, target)).toBeDefined();
    await postDismissal(editor, target).expect(204);
    expect(await findQueueItem(editor, target)).toBeUndefined();
  });

  it.each(['post', 'layer'] as const)(
    'keeps no report of a %s that its owner deleted',
    async type => {
      const { owner, targets } = await createTargets(server);
      const { targetId, path } = targets[type];
      await createReporters(server, targets[type]);
      await owner.api.delete(path).expect(204);
      const reports = await server.database.query
        .selectFrom('reports')
        .select('id')
        .where('targetId', '=', targetId)
        .execute();
      expect(reports).toEqual([]);
    },
  );

  it('drops a message that was deleted in its chat', async () => {
    const { owner, targets } = await createTargets(server);
    await createReporters(server, targets.message);
    await server.app
      .get(ChatDeletionService)
      .deleteMessage(targets.message.targetId, owner.id);
    expect(await findQueueItem(editor, targets.message)).toBeUndefined();
  });

  it.each([
    ['get', '/moderation/queue'],
    ['get', '/moderation/actions'],
    ['post', '/moderation/dismissals'],
    ['post', '/moderation/removals'],
  ] as const)('refuses %s %s without the editor flag', async (method, path) => {
    expect((await author.api[method](path)).body.code).toBe('forbidden');
  });
});
