import type { PlaceSummary } from '../../api/placesApi';
import type { UserSummary } from '../../api/types';

export type SearchResult = PlaceSummary | UserSummary;

export function isPerson(result: SearchResult): result is UserSummary {
  return 'handle' in result;
}
