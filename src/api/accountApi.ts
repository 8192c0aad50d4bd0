import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePlatform } from '../platform/PlatformContext';
import type { LocalFile } from '../platform/types/files';
import { logError } from '../utils/logError';
import { api } from './client';
import { patchCachedEntity } from './entityCache';
import { invalidatePostLists } from './postsApi';
import { uploadMedia } from './publishingApi';
import type { CurrentUser, Schemas } from './types';

export type DeletionSummary = Schemas['AccountDeletionSummary'];

const accountKeys = {
  deletionSummary: ['account', 'deletionSummary'] as const,
};

/** Uploads a photo as the avatar and deletes the local file. `null` removes the avatar. */
export function useUpdateAvatar() {
  const queryClient = useQueryClient();
  const { fileSystem } = usePlatform();

  async function uploadAvatar(file: LocalFile) {
    try {
      const media = await uploadMedia(fileSystem, file);
      return await api.put('/me/avatar', { body: { mediaId: media.id } });
    } finally {
      await fileSystem.deletePath(file.path).catch(logError);
    }
  }

  return useMutation({
    mutationFn: (file: LocalFile | null) =>
      file ? uploadAvatar(file) : api.delete('/me/avatar'),
    onSuccess: user =>
      patchCachedEntity<CurrentUser>(queryClient, user.id, user),
  });
}

export function useMakePostsPrivate() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/me/posts/make-private'),
    onSuccess: () => invalidatePostLists(queryClient),
  });
}

/** Hands the archive's link to the browser, whose download continues outside the app. */
export function useExportAccount() {
  const { links } = usePlatform();
  return useMutation({
    mutationFn: async () => {
      const { url } = await api.post('/me/export-links');
      await links.openUrl(url);
    },
  });
}

export function useDeletionSummary() {
  return useQuery({
    queryKey: accountKeys.deletionSummary,
    queryFn: ({ signal }) => api.get('/me/deletion-summary', { signal }),
    gcTime: 0,
  });
}

/** `onDeleted` runs even if the revoked session has unmounted the caller first. */
export function useDeleteAccount(onDeleted: () => Promise<void>) {
  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: onDeleted,
  });
}

/** Needs no session. */
export async function isAccountDeleted(id: string): Promise<boolean> {
  const status = await api.get('/users/{id}/deletion-status', { path: { id } });
  return status.isDeleted;
}
