import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { createPost, uploadMedia } from '../api/publishingApi';
import { useCurrentUser } from '../auth/useCurrentUser';
import { usePlatform } from '../platform/PlatformContext';
import type { FileSystem } from '../platform/types/files';
import { logError } from '../utils/logError';
import type { Draft } from './draftSchema';
import { DraftStorage } from './DraftStorage';
import {
  DraftStore,
  selectDraft,
  selectDrafts,
  type DraftsState,
} from './DraftStore';
import { UploadQueue, type Transfer } from './UploadQueue';

interface DraftServices {
  store: DraftStore;
  queue: UploadQueue;
}

/** Each session has its own query client, so no account can reach the services of another. */
const servicesBySession = new WeakMap<QueryClient, DraftServices>();

function getDraftServices(
  queryClient: QueryClient,
  fileSystem: FileSystem,
  userId: string,
): DraftServices {
  let services = servicesBySession.get(queryClient);
  if (!services) {
    const store = new DraftStore(new DraftStorage(fileSystem, userId));
    const queue = new UploadQueue(store, {
      uploadMedia: (file, options) => uploadMedia(fileSystem, file, options),
      createPost,
    });
    services = { store, queue };
    servicesBySession.set(queryClient, services);
  }
  return services;
}

/** The signed-in account's store and queue. `DraftUploader` loads the one and runs the other. */
export function useDraftServices(): DraftServices {
  const { fileSystem } = usePlatform();
  return getDraftServices(useQueryClient(), fileSystem, useCurrentUser().id);
}

export function useDraftsState<Value>(
  select: (state: DraftsState) => Value,
): Value {
  return useStore(useDraftServices().store.state, select);
}

/** Renders again only when the selected value changes. */
export function useDraftValue<Value>(
  id: string,
  select: (draft: Draft) => Value,
): Value {
  return useDraftsState(state => select(selectDraft(state, id)));
}

/** Meaningful only while the draft is queued. It changes with each progress event. */
export function useTransfer(id: string): Transfer | undefined {
  return useStore(useDraftServices().queue.transfers, state => state[id]);
}

export function useTransferPhase(id: string): Transfer['phase'] | undefined {
  const { transfers } = useDraftServices().queue;
  return useStore(transfers, state => state[id]?.phase);
}

export function useDraftCount(): number {
  return useDraftsState(state => selectDrafts(state).length);
}

/** Returns the function to await once the account is deleted. Signing out keeps the drafts. */
export function useEraseDrafts(): () => Promise<void> {
  const { store } = useDraftServices();
  return () => store.eraseDrafts().catch(logError);
}
