import { skipToken, useQuery } from '@tanstack/react-query';

import { usePlatform } from '../platform/PlatformContext';
import type { DraftMedia } from './draftSchema';
import { useDraftServices } from './useDrafts';

/** A URI that `Image` and the players can load, or null until it is known. */
export function useMediaUri(
  draftId: string,
  media: DraftMedia | null,
): string | null {
  const { fileSystem } = usePlatform();
  const { store } = useDraftServices();
  const path = media && store.getMediaFile(draftId, media).path;
  const { data: uri } = useQuery({
    queryKey: ['draftMediaUri', path],
    queryFn: path ? () => fileSystem.getFileUri(path) : skipToken,
    // The file is local, and each capture has a path of its own.
    networkMode: 'always',
    staleTime: Infinity,
  });
  return uri ?? null;
}
