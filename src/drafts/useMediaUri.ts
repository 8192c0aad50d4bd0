import { useEffect, useState } from 'react';

import { usePlatform } from '../platform/PlatformContext';
import { logError } from '../utils/logError';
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
  const [resolved, setResolved] = useState<{ path: string; uri: string }>();

  useEffect(() => {
    if (path) {
      fileSystem
        .getFileUri(path)
        .then(uri => setResolved({ path, uri }), logError);
    }
  }, [fileSystem, path]);

  return resolved?.path === path ? resolved.uri : null;
}
