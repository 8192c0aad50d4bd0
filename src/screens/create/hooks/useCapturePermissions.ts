import { useEffect, useState } from 'react';

import type { PostKind } from '../../../api/types';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { usePlatform } from '../../../platform/PlatformContext';
import { logError } from '../../../utils/logError';

type CapturePermission = 'camera' | 'microphone';

const REQUIRED_PERMISSIONS: Record<PostKind, CapturePermission[]> = {
  photo: ['camera'],
  voice: ['microphone'],
  video: ['camera', 'microphone'],
  live: ['camera', 'microphone'],
};

export function useCapturePermissions(kind: PostKind) {
  const { permissions } = usePlatform();
  const isForeground = useIsForeground();
  const [denied, setDenied] = useState<CapturePermission | null>(null);

  // The user returns from Settings.
  useEffect(() => {
    if (isForeground && denied) {
      permissions.checkPermission(denied).then(status => {
        if (status === 'granted') {
          setDenied(null);
        }
      }, logError);
    }
  }, [denied, isForeground, permissions]);

  /** Resolves to true when everything that `kind` needs is granted. */
  async function requestPermissions(): Promise<boolean> {
    for (const name of REQUIRED_PERMISSIONS[kind]) {
      if ((await permissions.requestPermission(name)) !== 'granted') {
        setDenied(name);
        return false;
      }
    }
    setDenied(null);
    return true;
  }

  const isRelevant = denied && REQUIRED_PERMISSIONS[kind].includes(denied);
  return { deniedPermission: isRelevant ? denied : null, requestPermissions };
}
