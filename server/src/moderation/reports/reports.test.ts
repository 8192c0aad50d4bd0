import { randomUUID } from 'node:crypto';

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
import { createTestUser, insertBlock } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';
import { targetTypeSchema } from '../report-target.js';

const server = await startTestServer();
const editor = await createTestUser(server, { isEditor: true });
const author = await createTestUser(server);

async function createReportedPost(reporterCount: number) {
  const target = toPostTarget(await insertPost(server, author));
  const reporters = await createReporters(server, target, reporterCount);
  return { target, reporters };
}

async function isUnderReview({
  targetId,
}: {
  targetId: string;
}): Promise<boolean> {
  const response = await author.api.get(`/posts/${targetId}`).expect(200);
  return response.body.isUnderReview;
}

describe('reporting', () => {
  it.each(targetTypeSchema.options)(
    "refuses one's own %s",
    async targetType => {
      const { owner, targets } = await createTargets(server);
      const response = await postReport(owner, targets[targetType]);
      expect(response.body.code).toBe('report_own_content');
    },
  );

  it.each(targetTypeSchema.options)(
    'refuses a missing %s',
    async targetType => {
      const response = await postReport(author, {
        targetType,
        targetId: randomUUID(),
      });
      expect(response.status).toBe(404);
    },
  );

  it.each(['post', 'message', 'layer', 'event'] as const)(
    'refuses a %s that a block hides',
    async targetType => {
      const { owner, targets } = await createTargets(server);
      await insertBlock(server, owner, author);
      expect((await postReport(author, targets[targetType])).status).toBe(404);
    },
  );

  it("refuses a message in a private event that is not the reporter's", async () => {
    const { room, sender } = await createEventChat(server, {
      visibility: 'private',
    });
    const { id } = await createChatMessage(server, room, sender);
    const response = await postReport(author, {
      targetType: 'message',
      targetId: id,
    });
    expect(response.status).toBe(404);
  });

  it('accepts a user whom the reporter has blocked', async () => {
    const blocked = await createTestUser(server);
    await insertBlock(server, author, blocked);
    const response = await postReport(author, {
      targetType: 'user',
      targetId: blocked.id,
    });
    expect(response.status).toBe(204);
  });

  it('counts a repeat once', async () => {
    const { target, reporters } = await createReportedPost(3);
    await Promise.all(
      reporters.map(reporter => postReport(reporter, target).expect(204)),
    );
    expect(await findQueueItem(editor, target)).toMatchObject({
      reportCount: 3,
    });
  });
});

describe('a reported post', () => {
  it('stays visible with two reporters', async () => {
    const { target } = await createReportedPost(2);
    expect(await isUnderReview(target)).toBe(false);
  });

  it('is hidden by three concurrent reporters', async () => {
    const { target } = await createReportedPost(0);
    const reporters = await Promise.all(
      [1, 2, 3].map(() => createTestUser(server)),
    );
    await Promise.all(
      reporters.map(reporter => postReport(reporter, target).expect(204)),
    );
    expect(await isUnderReview(target)).toBe(true);
  });

  it('is restored by Dismiss', async () => {
    const { target } = await createReportedPost(3);
    await postDismissal(editor, target).expect(204);
    expect(await isUnderReview(target)).toBe(false);
  });

  it('cannot be hidden again by the same reporters', async () => {
    const { target, reporters } = await createReportedPost(3);
    await postDismissal(editor, target).expect(204);
    await Promise.all(
      reporters.map(reporter => postReport(reporter, target).expect(204)),
    );
    expect(await isUnderReview(target)).toBe(false);
  });

  it('can be hidden again by three other reporters', async () => {
    const { target } = await createReportedPost(3);
    await postDismissal(editor, target).expect(204);
    await createReporters(server, target, 3);
    expect(await isUnderReview(target)).toBe(true);
  });

  it('is restored when its reporters delete their accounts', async () => {
    const { target, reporters } = await createReportedPost(3);
    for (const reporter of reporters) {
      await reporter.api.delete('/me').expect(204);
    }
    await expect.poll(() => isUnderReview(target)).toBe(false);
  });
});
