import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFollowedPlaces } from '../../../api/placesApi';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { IconButton } from '../../../components/common/IconButton';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { spacing } from '../../../styles/tokens';
import { useRecentSearches } from '../hooks/useRecentSearches';
import { isPerson } from '../searchResult';
import { ResultRow } from './ResultRow';

/** Recent searches and followed places, shown until something is typed. */
export function SearchSuggestions() {
  const { t } = useTranslation();
  const { recentSearches, removeRecentSearch, clearRecentSearches } =
    useRecentSearches();
  const placesQuery = useFollowedPlaces();
  const places = placesQuery.data ?? [];

  if (recentSearches.length === 0 && places.length === 0) {
    return (
      <EmptyState
        icon="compass-outline"
        title={t('map.search.promptTitle')}
        message={t('map.search.promptMessage')}
      />
    );
  }
  return (
    <>
      {recentSearches.length > 0 && (
        <View style={styles.section}>
          <SectionHeader
            title={t('map.search.recent')}
            action={{
              label: t('map.search.clearRecent'),
              onPress: clearRecentSearches,
            }}
          />
          {recentSearches.map(result => (
            <ResultRow
              key={result.id}
              result={result}
              trailing={
                <IconButton
                  icon="close"
                  color="textMuted"
                  label={t('map.search.removeRecent', {
                    name: isPerson(result) ? `@${result.handle}` : result.name,
                  })}
                  onPress={() => removeRecentSearch(result)}
                />
              }
            />
          ))}
        </View>
      )}
      {places.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title={t('map.search.followedPlaces')} />
          {places.map(place => (
            <ResultRow key={place.id} result={place} />
          ))}
          {placesQuery.hasNextPage && (
            <Button
              variant="plain"
              label={t('map.search.showMore')}
              isLoading={placesQuery.isFetchingNextPage}
              onPress={() => void placesQuery.fetchNextPage()}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { marginBottom: spacing.md } });
