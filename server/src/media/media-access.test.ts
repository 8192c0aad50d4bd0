import { describe, expect, it } from 'vitest';

import { getResponseStatus, uploadFile } from '../../test/factories/media.js';
import { publishPost } from '../../test/factories/posts.js';
import {
  createTestUser,
  insertBlock,
  insertFollow,
} from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { ANONYMOUS_VIEWER_ID } from '../visibility/relations.js';
import { MediaUrls, type MediaVariant } from './media-urls.js';

const server = await startTestServer();
const author = await createTestUser(server);
const stranger = await createTestUser(server);
const editor = await createTestUser(server, { isEditor: true });
const publicPost = await publishPost(server, author);
const followersPost = await publishPost(server, author, {
  visibility: 'followers',
});

describe.each<MediaVariant>(['file', 'thumbnail'])(
  'GET /media/:id/%s',
  variant => {
    const buildUrl = (mediaId: string, viewerId: string) =>
      server.app.get(MediaUrls).buildUrl(mediaId, variant, viewerId);
    const getStatus = (mediaId: string, viewerId: string) =>
      getResponseStatus(buildUrl(mediaId, viewerId));

    it('serves a followers post to a follower', async () => {
      const follower = await createTestUser(server);
      await insertFollow(server, follower, author);
      expect(await getStatus(followersPost.mediaId, follower.id)).toBe(200);
    });

    it('answers 404 to a former follower', async () => {
      const follower = await createTestUser(server);
      await insertFollow(server, follower, author);
      const url = buildUrl(followersPost.mediaId, follower.id);
      await server.database.query
        .deleteFrom('userFollows')
        .where('followerId', '=', follower.id)
        .execute();
      expect(await getResponseStatus(url)).toBe(404);
    });

    it('answers 404 without a token', async () => {
      const response = await author.api.get(
        `/media/${followersPost.mediaId}/${variant}`,
      );
      expect(response.status).toBe(404);
    });

    it('answers 404 to the token of other media', async () => {
      const url = buildUrl(publicPost.mediaId, author.id).replace(
        publicPost.mediaId,
        followersPost.mediaId,
      );
      expect(await getResponseStatus(url)).toBe(404);
    });

    it('answers 404 to a blocked viewer', async () => {
      const blocked = await createTestUser(server);
      await insertBlock(server, author, blocked);
      expect(await getStatus(publicPost.mediaId, blocked.id)).toBe(404);
    });

    it('answers 404 to a suspended viewer', async () => {
      const suspended = await createTestUser(server, {
        suspendedAt: server.clock.now(),
      });
      expect(await getStatus(publicPost.mediaId, suspended.id)).toBe(404);
    });

    it('serves only public posts to the anonymous viewer', async () => {
      expect(await getStatus(publicPost.mediaId, ANONYMOUS_VIEWER_ID)).toBe(
        200,
      );
      expect(await getStatus(followersPost.mediaId, ANONYMOUS_VIEWER_ID)).toBe(
        404,
      );
    });

    it('serves an unclaimed upload to its owner only', async () => {
      const { id } = await uploadFile(author);
      expect(await getStatus(id, author.id)).toBe(200);
      expect(await getStatus(id, stranger.id)).toBe(404);
    });

    it('serves a restricted post to an editor only once it is reported', async () => {
      const post = await publishPost(server, author, {
        visibility: 'followers',
      });
      const follower = await createTestUser(server);
      await insertFollow(server, follower, author);
      expect(await getStatus(post.mediaId, editor.id)).toBe(404);
      await follower.api
        .post('/reports')
        .send({ targetType: 'post', targetId: post.id, reason: 'spam' });
      expect(await getStatus(post.mediaId, editor.id)).toBe(200);
    });
  },
);
