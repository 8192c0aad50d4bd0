import { ApiError } from '../src/api/ApiError';
import type { Post, Schemas } from '../src/api/types';
import { LIMITS } from '../src/config/limits';
import type { PublishingClient } from '../src/drafts/UploadQueue';
import { buildPost } from './builders';

const NETWORK_ERROR = new ApiError('network', 'No response arrived');

function waitForTransfer(durationMs: number, signal: AbortSignal) {
  return new Promise<void>((resolve, reject) => {
    const handleAbort = () => reject(new Error('Aborted'));
    signal.addEventListener('abort', handleAbort);
    setTimeout(() => {
      signal.removeEventListener('abort', handleAbort);
      resolve();
    }, durationMs);
  });
}

/** The server's publishing rules behind an unreliable link. It needs fake timers. */
export class FakePublishingServer implements PublishingClient {
  readonly posts: Post[] = [];
  readonly postRequests: Schemas['PostCreation'][] = [];
  /** The duration of each stored upload, by media id. */
  readonly uploads = new Map<string, number>();
  uploadCount = 0;
  uploadDurationMs = 1000;
  isReachable = true;
  isStalled = false;
  losesPostResponses = false;
  uploadError: ApiError | null = null;
  postError: ApiError | null = null;

  uploadMedia: PublishingClient['uploadMedia'] = async (_file, options) => {
    this.uploadCount += 1;
    const id = `media-${this.uploadCount}`;
    for (let sentMs = 0; sentMs < this.uploadDurationMs; sentMs += 1000) {
      await this.transfer(1000, options.signal);
      if (!this.isStalled) {
        options.onProgress((sentMs + 1000) / this.uploadDurationMs);
      }
    }
    if (this.uploadError) {
      throw this.uploadError;
    }
    this.uploads.set(id, this.uploadDurationMs);
    return { id };
  };

  createPost: PublishingClient['createPost'] = async (body, signal) => {
    await this.transfer(100, signal);
    this.postRequests.push(body);
    const post =
      this.posts.find(({ id }) => id === body.id) ?? this.insertPost(body);
    await this.transfer(100, signal);
    if (this.losesPostResponses) {
      throw NETWORK_ERROR;
    }
    return post;
  };

  private async transfer(durationMs: number, signal: AbortSignal) {
    await waitForTransfer(durationMs, signal);
    if (!this.isReachable) {
      throw NETWORK_ERROR;
    }
  }

  private insertPost({ id, mediaId, fix }: Schemas['PostCreation']): Post {
    const uploadDurationMs = this.uploads.get(mediaId);
    if (uploadDurationMs === undefined) {
      throw new ApiError('media_not_found', `No upload ${mediaId}`, 422);
    }
    const ageMs = Date.now() - Date.parse(fix.fixAt) - uploadDurationMs;
    if (ageMs > LIMITS.maxFixAgeAtUploadSec * 1000) {
      throw new ApiError('fix_stale', `fix.fixAt is ${ageMs} ms old`, 422);
    }
    if (this.postError) {
      throw this.postError;
    }
    this.uploads.delete(mediaId);
    const post = buildPost({ id, ...fix });
    this.posts.push(post);
    return post;
  }
}
