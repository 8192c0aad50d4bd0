import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { HOUR_MS } from '../../src/common/clock.js';
import type { Coordinate } from '../../src/common/common.schemas.js';
import { AvatarsService } from '../../src/media/avatars.service.js';
import { Ffmpeg } from '../../src/media/ffmpeg/ffmpeg.js';
import { withTemporaryDirectory } from '../../src/media/temporary-directory.js';
import { UploadsService } from '../../src/media/uploads.service.js';
import type { Post } from '../../src/posts/posts.schemas.js';
import { PublishingService } from '../../src/publishing/publishing.service.js';
import { TEST_LOGINS, type TestHandle } from '../test-logins.js';
import {
  writeAvatar,
  writePhoto,
  writeVideo,
  writeVoice,
} from './posts/seed-media.js';
import { SEEDED_POSTS, type SeededPost } from './posts/seeded-posts.js';
import type { SeedContext } from './seed-context.js';

const AVATAR_PHOTOS: Record<TestHandle, string> = {
  tidewalker: 'rowing-boats',
  highflyer: 'kite',
  wallflower: 'paint-brushes',
  figtree: 'fig',
  earlybird: 'bird-sculpture',
  fogline: 'foggy-pier',
  farafield: 'mountain-trail',
  newsdesk: 'painted-stripes',
};

/** Uploads the file that `writeFile` generates, and returns its media id. */
function uploadFile(
  { app, userIds }: SeedContext,
  handle: TestHandle,
  writeFile: (filePath: string) => Promise<void>,
): Promise<string> {
  return withTemporaryDirectory(async directory => {
    const filePath = join(directory, 'upload');
    await writeFile(filePath);
    const uploads = app.get(UploadsService);
    return (await uploads.storeUpload(userIds[handle], filePath)).id;
  });
}

function writePostMedia(
  ffmpeg: Ffmpeg,
  post: SeededPost,
  filePath: string,
): Promise<void> {
  switch (post.kind) {
    case 'voice':
      return writeVoice(ffmpeg, post.source, filePath);
    case 'video':
      return writeVideo(ffmpeg, post.source, filePath);
    case 'photo': {
      const uses = SEEDED_POSTS.filter(({ source }) => source === post.source);
      return writePhoto(post.source, uses.indexOf(post), filePath);
    }
  }
}

async function seedAvatar(
  context: SeedContext,
  handle: TestHandle,
): Promise<void> {
  const mediaId = await uploadFile(context, handle, filePath =>
    writeAvatar(AVATAR_PHOTOS[handle], filePath),
  );
  await context.app
    .get(AvatarsService)
    .setAvatar(context.userIds[handle], mediaId);
}

export async function seedPosts(context: SeedContext): Promise<void> {
  const { app, clock, userIds } = context;
  await Promise.all(
    TEST_LOGINS.map(({ handle }) => seedAvatar(context, handle)),
  );
  const uploads = await Promise.all(
    SEEDED_POSTS.toSorted(
      (first, second) => second.ageHours - first.ageHours,
    ).map(async post => ({
      post,
      mediaId: await uploadFile(context, post.author, filePath =>
        writePostMedia(app.get(Ffmpeg), post, filePath),
      ),
    })),
  );

  const nowMs = clock.now().getTime();
  for (const [index, { post, mediaId }] of uploads.entries()) {
    const { id, caption, visibility, placeName, lat, lng } = post;
    clock.setTime(new Date(nowMs - post.ageHours * HOUR_MS));
    const accuracyM = 4 + ((index * 7) % 18);
    await app.get(PublishingService).createPost(userIds[post.author], {
      id,
      mediaId,
      caption,
      visibility,
      placeName,
      fix: { lat, lng, accuracyM, fixAt: clock.now() },
    });
  }
}

interface PhotoPostOptions extends Coordinate {
  author: TestHandle;
  photoName: string;
  caption: string;
  placeName?: string;
  eventId?: string;
}

/** Creates one more public photo post at the clock's time, for the later seed steps. */
export async function createPhotoPost(
  context: SeedContext,
  { author, photoName, lat, lng, ...fields }: PhotoPostOptions,
): Promise<Post> {
  const { app, clock, userIds } = context;
  const mediaId = await uploadFile(context, author, filePath =>
    writePhoto(photoName, 1, filePath),
  );
  return app.get(PublishingService).createPost(userIds[author], {
    ...fields,
    id: randomUUID(),
    mediaId,
    visibility: 'public',
    fix: { lat, lng, accuracyM: 8, fixAt: clock.now() },
  });
}
