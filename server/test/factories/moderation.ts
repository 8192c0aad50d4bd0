import type { QueueItem } from '../../src/moderation/queue/queue.schemas.js';
import type { ReportTarget } from '../../src/moderation/report-target.js';
import type { TestServer } from '../test-server.js';
import { createChatMessage } from './chat.js';
import { insertEvent } from './events.js';
import { createTestLayer } from './layers.js';
import { listItems } from './people.js';
import { insertPost } from './posts.js';
import { createTestUser, type TestUser } from './users.js';

export function toPostTarget(post: { id: string }): ReportTarget {
  return { targetType: 'post', targetId: post.id };
}

export function postReport(
  reporter: TestUser,
  target: ReportTarget,
  fields: object = {},
) {
  return reporter.api
    .post('/reports')
    .send({ ...target, reason: 'spam', ...fields });
}

/** Reports `target` from `reporterCount` new accounts, and returns them. */
export async function createReporters(
  server: TestServer,
  target: ReportTarget,
  reporterCount = 1,
): Promise<TestUser[]> {
  const reporters: TestUser[] = [];
  while (reporters.length < reporterCount) {
    const reporter = await createTestUser(server);
    await postReport(reporter, target).expect(204);
    reporters.push(reporter);
  }
  return reporters;
}

export function postDismissal(editor: TestUser, target: ReportTarget) {
  return editor.api.post('/moderation/dismissals').send(target);
}

export function postRemoval(editor: TestUser, target: ReportTarget) {
  return editor.api.post('/moderation/removals').send(target);
}

export async function findQueueItem(
  editor: TestUser,
  { targetId }: ReportTarget,
): Promise<QueueItem | undefined> {
  const items = await listItems<QueueItem>(
    editor,
    '/moderation/queue?limit=100',
  );
  return items.find(item => item.targetId === targetId);
}

/**
 * Creates a user who owns a public target of each type. `path` is a route whose response
 * contains the target's id while the target is visible.
 */
export async function createTargets(server: TestServer) {
  const owner = await createTestUser(server, { bio: 'A test bio' });
  const post = await insertPost(server, owner);
  const layer = await createTestLayer(owner);
  const event = await insertEvent(server, owner);
  const otherEvent = await insertEvent(server, await createTestUser(server));
  await owner.api.put(`/events/${otherEvent.id}/attendance`);
  const room = { roomType: 'event', roomId: otherEvent.id } as const;
  const message = await createChatMessage(server, room, owner);
  const targets = {
    post: { targetType: 'post', targetId: post.id, path: `/posts/${post.id}` },
    user: {
      targetType: 'user',
      targetId: owner.id,
      path: `/users/${owner.id}`,
    },
    layer: {
      targetType: 'layer',
      targetId: layer.id,
      path: `/layers/${layer.id}`,
    },
    event: {
      targetType: 'event',
      targetId: event.id,
      path: `/events/${event.id}`,
    },
    message: {
      targetType: 'message',
      targetId: message.id,
      path: `/chats/event/${otherEvent.id}/messages`,
    },
  } as const;
  return { owner, targets };
}
