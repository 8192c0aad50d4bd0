import { usePersistedState } from '../../../api/usePersistedState';
import type { SearchResult } from '../searchResult';

const RECENT_SEARCHES_KEY = ['recentSearches'];
const NO_SEARCHES: SearchResult[] = [];
const MAX_RECENT_SEARCH_COUNT = 8;

/** The places and people that this account last opened from Search, newest first. */
export function useRecentSearches() {
  const [recentSearches, updateSearches] = usePersistedState(
    RECENT_SEARCHES_KEY,
    NO_SEARCHES,
  );

  function addRecentSearch(result: SearchResult) {
    updateSearches(searches =>
      [result, ...searches.filter(({ id }) => id !== result.id)].slice(
        0,
        MAX_RECENT_SEARCH_COUNT,
      ),
    );
  }

  function removeRecentSearch(result: SearchResult) {
    updateSearches(searches => searches.filter(({ id }) => id !== result.id));
  }

  return {
    recentSearches,
    addRecentSearch,
    removeRecentSearch,
    clearRecentSearches: () => updateSearches(() => NO_SEARCHES),
  };
}
