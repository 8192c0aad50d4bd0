import { getMediaDirectoryKey } from '../../media/media-files.js';

/** Inside the media's directory, so that deleting the post deletes the segments. */
export function getSegmentDirectoryKey(mediaId: string): string {
  return `${getMediaDirectoryKey(mediaId)}/segments`;
}

/** Every write has a new `fileId`, so that competing server processes never overwrite each other. */
export function getSegmentKey(mediaId: string, fileId: string): string {
  return `${getSegmentDirectoryKey(mediaId)}/${fileId}`;
}
