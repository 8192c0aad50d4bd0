import { createContext, use } from 'react';

import type { PlatformServices } from './PlatformServices';

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  const platform = use(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform was called outside a PlatformContext');
  }
  return platform;
}
