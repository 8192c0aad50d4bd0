import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';

import { LIMITS } from '../../config/limits.js';
import { ApiError } from '../../errors/api-error.js';

/** `mp4` includes MOV, M4A and 3GP, whose streams tell a video from a voice note. */
type FileFormat = 'image' | 'heic' | 'mp4';

const FORMATS_BY_EXTENSION: Partial<Record<string, FileFormat>> = {
  jpg: 'image',
  png: 'image',
  apng: 'image',
  webp: 'image',
  heic: 'heic',
  mp4: 'mp4',
  mov: 'mp4',
  m4a: 'mp4',
  m4v: 'mp4',
  '3gp': 'mp4',
};

/** Identifies a file by its bytes. The name and content type that a client sends are ignored. */
export async function detectFileFormat(filePath: string): Promise<FileFormat> {
  const fileType = await fileTypeFromFile(filePath).catch(() => undefined);
  const format = FORMATS_BY_EXTENSION[fileType?.ext ?? ''];
  if (!format) {
    throw new ApiError(
      'media_unsupported',
      `file has the type ${fileType?.mime ?? 'unknown'}; expected JPEG, PNG, WebP, HEIC, MP4, MOV or M4A`,
    );
  }
  return format;
}

/** Returns the size limit that applies to a file that starts with `signature`. */
export async function getMaxUploadBytes(signature: Buffer): Promise<number> {
  const fileType = await fileTypeFromBuffer(signature).catch(() => undefined);
  return fileType?.mime.startsWith('image/')
    ? LIMITS.maxPhotoBytes
    : LIMITS.maxVideoBytes;
}
