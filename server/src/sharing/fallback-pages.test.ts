import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { insertEvent } from '../../test/factories/events.js';
import {
  createTestLayer,
  postSubmission,
} from '../../test/factories/layers.js';
import { insertPost } from '../../test/factories/posts.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';

const MARKUP = '"><b>bold</b>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;b&gt;bold&lt;/b&gt;';

const server = await startTestServer();
const author = await createTestUser(server);

/** Replaces the id, which a page repeats in its links, so that two pages compare equal. */
async function fetchPage(prefix: string, id: string) {
  const { status, text } = await server.anonymous.get(`/${prefix}/${id}`);
  return { status, text: text.replaceAll(id, ':id') };
}

describe('the post page', () => {
  it('has preview tags', async () => {
    const { id } = await insertPost(server, author, { caption: 'Low tide' });
    const { text } = await fetchPage('p', id);
    expect(text).toContain('property="og:description" content="Low tide"');
    expect(text).toContain(`property="og:image" content="${server.url}/media/`);
  });

  it('links to the app', async () => {
    const { id } = await insertPost(server, author);
    expect((await fetchPage('p', id)).text).toContain(
      'href="hereabouts://p/:id"',
    );
  });

  it.each([
    { visibility: 'followers' },
    { visibility: 'private' },
    { status: 'removed' },
    { isUnderReview: true },
  ] as const)(
    'answers for a post with %o as for a missing one',
    async overrides => {
      const { id } = await insertPost(server, author, overrides);
      expect(await fetchPage('p', id)).toEqual(
        await fetchPage('p', randomUUID()),
      );
    },
  );

  it('names a typeface that the server has', async () => {
    const { text } = await fetchPage('p', randomUUID());
    const [fontPath = ''] = /\/fonts\/[\w.-]+/.exec(text) ?? [];
    expect((await server.anonymous.get(fontPath)).type).toBe('font/woff2');
  });

  it("ignores the author's session", async () => {
    const { id } = await insertPost(server, author, { visibility: 'private' });
    expect((await author.api.get(`/p/${id}`)).status).toBe(404);
  });

  it('answers for a truncated id as for a missing post', async () => {
    expect(await fetchPage('p', '0b9f6c1e-77')).toEqual(
      await fetchPage('p', randomUUID()),
    );
  });
});

describe('the event page', () => {
  it("shows the time in the venue's zone", async () => {
    const { id } = await insertEvent(server, author, {
      startAt: new Date('2099-07-10T18:00:00Z'),
      endAt: null,
      timeZone: 'Europe/Berlin',
    });
    expect((await fetchPage('e', id)).text).toMatch(/Jul 10, 2099, 8:00\sPM/);
  });

  it.each(['followers', 'private'] as const)(
    'answers for a %s event as for a missing one',
    async visibility => {
      const { id } = await insertEvent(server, author, { visibility });
      expect(await fetchPage('e', id)).toEqual(
        await fetchPage('e', randomUUID()),
      );
    },
  );
});

describe('the page of an invite link', async () => {
  const { id } = await insertEvent(server, author, { visibility: 'private' });
  const { inviteToken } = (await author.api.get(`/events/${id}`)).body;
  const search = `?invite=${inviteToken}`;
  const response = await server.anonymous.get(`/e/${id}${search}`);

  it('has the token only in its link to the app', () => {
    expect(response.text.match(/[^"]*invite=[^"]*/g)).toEqual([
      `hereabouts://e/${id}${search}`,
    ]);
  });

  it('shows nothing of the event', () => {
    expect(response.text).not.toContain('A test event');
  });

  it('sends no referrer', () => {
    expect(response.headers['referrer-policy']).toBe('no-referrer');
  });
});

describe('the Layer page', () => {
  it('shows approved public posts only', async () => {
    const layer = await createTestLayer(author);
    const submitter = await createTestUser(server);
    const approvedPost = await insertPost(server, author);
    const privatePost = await insertPost(server, author, {
      visibility: 'private',
    });
    await postSubmission(author, layer, approvedPost);
    await postSubmission(author, layer, privatePost);
    await author.api
      .patch(`/layers/${layer.id}`)
      .send({ approvalMode: 'manual' });
    await postSubmission(submitter, layer, await insertPost(server, submitter));
    const { text } = await fetchPage('l', layer.id);
    expect(text.match(/href="\/p\/[^"]+"/g)).toEqual([
      `href="/p/${approvedPost.id}"`,
    ]);
  });
});

describe('the profile page', () => {
  it('shows public posts only', async () => {
    const user = await createTestUser(server);
    const publicPost = await insertPost(server, user);
    await insertPost(server, user, { visibility: 'followers' });
    const { text } = await fetchPage('u', user.handle);
    expect(text.match(/href="\/p\/[^"]+"/g)).toEqual([
      `href="/p/${publicPost.id}"`,
    ]);
  });

  it('answers for a suspended user as for a missing one', async () => {
    const user = await createTestUser(server, {
      suspendedAt: server.clock.now(),
    });
    expect(await fetchPage('u', user.handle)).toEqual(
      await fetchPage('u', 'nobody_here'),
    );
  });
});

describe('user text', () => {
  it.each([
    [
      'p',
      async () =>
        (
          await insertPost(server, author, {
            caption: MARKUP,
            placeName: MARKUP,
          })
        ).id,
    ],
    [
      'e',
      async () =>
        (
          await insertEvent(server, author, {
            title: MARKUP,
            description: MARKUP,
            placeName: MARKUP,
          })
        ).id,
    ],
    [
      'l',
      async () =>
        (await createTestLayer(author, { name: MARKUP, rules: MARKUP })).id,
    ],
    [
      'u',
      async () =>
        (await createTestUser(server, { displayName: MARKUP, bio: MARKUP }))
          .handle,
    ],
  ])('stays text on /%s', async (prefix, createTarget) => {
    const { text } = await fetchPage(prefix, await createTarget());
    expect(text).toContain(ESCAPED_MARKUP);
    expect(text).not.toContain('<b>');
  });
});
