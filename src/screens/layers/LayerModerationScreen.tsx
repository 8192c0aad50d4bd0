import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateLayers, layerKeys, useLayer } from '../../api/layersApi';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryState } from '../../components/common/QueryState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { ModerationTabs } from './components/moderation/ModerationTabs';

export function LayerModerationScreen({
  route,
}: RootScreenProps<'LayerModeration'>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { layerId } = route.params;
  const layerQuery = useLayer(layerId);

  useEffect(() => {
    // The pending count must match the queue, which always loads afresh.
    void queryClient.invalidateQueries(
      { queryKey: layerKeys.detail(layerId) },
      { cancelRefetch: false },
    );
    // Decisions update only the queue. The screens beneath catch up once, on the way out.
    return () => void invalidateLayers(queryClient);
  }, [layerId, queryClient]);

  return (
    <Screen
      avoidsKeyboard
      header={
        <Header title={layerQuery.data?.name ?? t('layers.detail.moderate')} />
      }
    >
      <QueryState query={layerQuery}>
        {layer =>
          layer.viewerRole ? (
            <ModerationTabs layer={layer} onRefresh={layerQuery.refetch} />
          ) : (
            <EmptyState
              icon="lock-closed-outline"
              tone="neutral"
              title={t('layers.moderation.forbidden.title')}
              message={t('layers.moderation.forbidden.message')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
