import { showErrorToast } from '../components/common/toast';
import { usePlatform } from '../platform/PlatformContext';
import type { Coordinate } from '../utils/geoTypes';

/** Returns a function that hands the destination to the device's maps app. */
export function useOpenDirections(
  { lat, lng }: Coordinate,
  name: string,
): () => void {
  const { links } = usePlatform();
  return () => {
    links.openDirections({ lat, lng, name }).catch(showErrorToast);
  };
}
