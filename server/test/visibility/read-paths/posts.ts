import { type MediaVariant, MediaUrls } from '../../../src/media/media-urls.js';
import { sendRead } from '../responses.js';
import { detectByCaption, type ReadPath } from './read-path.js';

/** Requests the URL that the viewer was given while the post was public. */
function detectByMediaUrl(variant: MediaVariant): ReadPath['canRead'] {
  return async ({ server, mediaId }, viewer) => {
    const url = server.app.get(MediaUrls).buildUrl(mediaId, variant, viewer.id);
    return (
      (await sendRead(server.anonymous, url.replace(server.url, ''))) !==
      undefined
    );
  };
}

export const POST_READ_PATHS: ReadPath[] = [
  { name: 'post', canRead: detectByCaption(({ post }) => `/posts/${post.id}`) },
  {
    name: 'media file',
    canRead: detectByMediaUrl('file'),
    servesReviewer: true,
  },
  {
    name: 'media thumbnail',
    canRead: detectByMediaUrl('thumbnail'),
    servesReviewer: true,
  },
];
