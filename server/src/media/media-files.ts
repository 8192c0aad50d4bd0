import type { MediaKind } from '../database/tables.generated.js';
import type { MediaVariant } from './media-urls.js';
import type { StoredFile } from './storage/stored-file-sender.js';

export const FILE_TYPES = {
  photo: { fileExtension: 'jpg', contentType: 'image/jpeg' },
  voice: { fileExtension: 'm4a', contentType: 'audio/mp4' },
  video: { fileExtension: 'mp4', contentType: 'video/mp4' },
} satisfies Record<MediaKind, object>;

/** The columns of a media row that determine its storage keys. */
export interface MediaLocator {
  id: string;
  kind: MediaKind;
  needsRendition: boolean;
}

/** Every file under this key is deleted with the media row. The first level keeps directories small. */
export function getMediaDirectoryKey(mediaId: string): string {
  return `media/${mediaId.slice(0, 2)}/${mediaId}`;
}

export function getThumbnailKey(mediaId: string): string {
  return `${getMediaDirectoryKey(mediaId)}/thumbnail.jpg`;
}

/** A rendition has another key than its source, and therefore another ETag. */
export function getFileKey({ id, kind, needsRendition }: MediaLocator): string {
  const name = needsRendition ? 'source' : 'file';
  return `${getMediaDirectoryKey(id)}/${name}.${FILE_TYPES[kind].fileExtension}`;
}

export function getStoredFile(
  media: MediaLocator,
  variant: MediaVariant,
): StoredFile {
  if (variant === 'thumbnail') {
    const { contentType } = FILE_TYPES.photo;
    return { key: getThumbnailKey(media.id), contentType, isFinal: true };
  }
  return {
    key: getFileKey(media),
    contentType: FILE_TYPES[media.kind].contentType,
    isFinal: !media.needsRendition,
  };
}
