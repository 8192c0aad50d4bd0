import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { OfflineBar } from '../common/OfflineBar';
import { StatusPill } from '../common/StatusPill';

/** A quick response shows no pill, which would otherwise flash after every pan. */
const LOADING_DELAY_MS = 400;

interface MapStatusProps {
  query: UseQueryResult;
  offlineMessage?: string;
}

/** The offline, retry or loading pill of a map's pins. A background refresh shows none. */
export function MapStatus({ query, offlineMessage }: MapStatusProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLoading =
    query.isFetching &&
    (query.isPending || query.isPlaceholderData || query.isError);
  const isSlow = useDebouncedValue(isLoading, LOADING_DELAY_MS);

  if (!isOnline) {
    return <OfflineBar message={offlineMessage} />;
  }
  if (isLoading) {
    return isSlow && <StatusPill isLoading label={t('map.status.loading')} />;
  }
  return (
    query.isError && (
      <StatusPill
        icon="refresh"
        label={t('map.status.retry')}
        onPress={() => void query.refetch()}
      />
    )
  );
}
