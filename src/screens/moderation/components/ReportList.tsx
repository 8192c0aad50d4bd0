import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { moderationKeys, useModerationQueue } from '../../../api/moderationApi';
import { EmptyState } from '../../../components/common/EmptyState';
import { PagedList } from '../../../components/common/PagedList';
import { CardsSkeleton } from '../../../components/common/Skeleton';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { spacing } from '../../../styles/tokens';
import { ReportCard } from './ReportCard';

export function ReportList() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useModerationQueue();
  const runSingleTap = useDoubleTapGuard();
  return (
    <PagedList
      query={query}
      gap={spacing.lg}
      getKey={item => item.targetId}
      // The key keeps a recycled row from inheriting a player or a request in flight.
      renderItem={item => (
        <ReportCard
          key={item.targetId}
          item={item}
          runSingleTap={runSingleTap}
        />
      )}
      onRefresh={() =>
        queryClient.invalidateQueries({ queryKey: moderationKeys.queueLength })
      }
      skeleton={<CardsSkeleton cardCount={2} coverHeight={240} />}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          tone="verified"
          title={t('moderation.queue.emptyTitle')}
          message={t('moderation.queue.emptyMessage')}
        />
      }
    />
  );
}
