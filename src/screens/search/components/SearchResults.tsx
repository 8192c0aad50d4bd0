import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlaceSearch } from '../../../api/placesApi';
import { usePeopleSearch } from '../../../api/usersApi';
import { Banner } from '../../../components/common/Banner';
import { EmptyState } from '../../../components/common/EmptyState';
import { ErrorState } from '../../../components/common/ErrorState';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { RowsSkeleton } from '../../../components/common/Skeleton';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../styles/tokens';
import type { SearchResult } from '../searchResult';
import { ResultRow } from './ResultRow';

/** Leaves room for the second section above the keyboard. */
const COLLAPSED_ROW_COUNT = 4;

/** A query that starts with "@" searches only people. */
export function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const isHandle = query.startsWith('@');
  const placesQuery = usePlaceSearch(isHandle ? '' : query);
  const peopleQuery = usePeopleSearch(query);
  const queries = isHandle ? [peopleQuery] : [placesQuery, peopleQuery];
  const resultCount = queries.flatMap(
    ({ data = [] }): SearchResult[] => data,
  ).length;
  const isFetching = queries.some(result => result.isFetching);
  const failedQueries = queries.filter(({ isError }) => isError);
  useAnnouncement(
    resultCount > 0 && !isFetching
      ? t('map.search.resultCount', { count: resultCount })
      : null,
  );

  if (queries.some(({ isPaused }) => isPaused)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.offline.title')}
        message={t('map.search.offlineMessage')}
      />
    );
  }
  if (resultCount > 0) {
    return (
      <>
        {!isHandle && <ResultSection name="places" query={placesQuery} />}
        <ResultSection name="people" query={peopleQuery} />
      </>
    );
  }
  if (isFetching) {
    return <RowsSkeleton />;
  }
  if (failedQueries.length > 0) {
    return (
      <ErrorState
        error={failedQueries[0]?.error}
        onRetry={() => failedQueries.forEach(({ refetch }) => void refetch())}
      />
    );
  }
  return <NoResults query={query} isHandle={isHandle} />;
}

function NoResults({ query, isHandle }: { query: string; isHandle: boolean }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      isAnnounced
      icon="search"
      tone="neutral"
      title={t('map.search.noResultsTitle', { query })}
      message={t(
        isHandle ? 'map.search.noPeopleMessage' : 'map.search.noResultsMessage',
      )}
    />
  );
}

interface ResultSectionProps {
  name: 'places' | 'people';
  query: UseQueryResult<SearchResult[]>;
}

function ResultSection({ name, query }: ResultSectionProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const results = query.data ?? [];
  const shownResults = isExpanded
    ? results
    : results.slice(0, COLLAPSED_ROW_COUNT);

  if (query.isError && results.length === 0) {
    return (
      <Banner
        tone="danger"
        title={t(`map.search.${name}Failed`)}
        action={{
          label: t('common.retry'),
          onPress: () => void query.refetch(),
        }}
        style={styles.section}
      />
    );
  }
  if (results.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t(`map.search.${name}`)}
        action={
          shownResults.length < results.length
            ? {
                label: t('map.search.showMore'),
                onPress: () => setIsExpanded(true),
              }
            : undefined
        }
      />
      {shownResults.map(result => (
        <ResultRow key={result.id} result={result} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginBottom: spacing.md } });
