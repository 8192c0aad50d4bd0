import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isNotFoundError } from '../../api/ApiError';
import { spacing } from '../../styles/tokens';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Spinner } from './Spinner';

export interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & {
    refetch: () => unknown;
  };
  /** Shown during the first load. Defaults to a spinner. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Cached data outlives a failed refresh, unless the server says that the viewer has lost access. */
export function getAvailableData<Data>({
  data,
  error,
}: Pick<UseQueryResult<Data>, 'data' | 'error'>): Data | undefined {
  return isNotFoundError(error) ? undefined : data;
}

/** Renders a query's data, or its loading, offline or error state. */
export function QueryState<Data>({
  query,
  skeleton,
  children,
}: QueryStateProps<Data>) {
  const { t } = useTranslation();

  const data = getAvailableData(query);
  if (data !== undefined) {
    return children(data);
  }
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return (
    skeleton ?? (
      <View style={styles.loading}>
        <Spinner />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxxl,
  },
});
