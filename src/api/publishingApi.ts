import type { FileSystem, LocalFile } from '../platform/types/files';
import { ApiError } from './ApiError';
import { api } from './client';
import type { Schemas } from './types';

interface MediaUploadOptions {
  signal?: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

export async function uploadMedia(
  fileSystem: FileSystem,
  file: LocalFile,
  options: MediaUploadOptions = {},
) {
  // The native client reports a missing file as a network failure, which callers would retry.
  if (!(await fileSystem.getFileSize(file.path))) {
    throw new ApiError('media_corrupt', `${file.path} is missing or empty`);
  }
  const formData = new FormData();
  await fileSystem.appendFilePart(formData, 'file', file);
  return api.upload('/media', { formData, ...options });
}

/** Idempotent: a repeat with the same `body.id` returns the first request's post. */
export function createPost(body: Schemas['PostCreation'], signal: AbortSignal) {
  return api.post('/posts', { body, signal });
}
