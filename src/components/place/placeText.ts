import type { PlaceSummary } from '../../api/placesApi';
import { i18n } from '../../i18n';
import { joinMetadata } from '../../utils/text';
import type { IconName } from '../common/Icon';

export const placeKindIcons = {
  country: 'earth-outline',
  state: 'map-outline',
  city: 'business-outline',
  neighbourhood: 'home-outline',
  landmark: 'flag-outline',
  community: 'location-outline',
} as const satisfies Record<PlaceSummary['kind'], IconName>;

/** "City · California, United States". */
export function getPlaceDescription({ kind, context }: PlaceSummary): string {
  return joinMetadata(i18n.t(`map.placeKind.${kind}`), context);
}
