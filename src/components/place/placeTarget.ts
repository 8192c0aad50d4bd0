import type { PlaceSummary } from '../../api/placesApi';
import type { MapTarget } from '../../navigation/routes';

export function buildPlaceTarget({
  id,
  name,
  lat,
  lng,
  bounds,
}: PlaceSummary): MapTarget {
  return { type: 'place', placeId: id, name, lat, lng, bounds };
}
