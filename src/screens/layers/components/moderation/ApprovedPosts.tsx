import { useTranslation } from 'react-i18next';

import { useLayerQueue, type QueueItem } from '../../../../api/layerQueueApi';
import type { Layer } from '../../../../api/layersApi';
import { confirmAction } from '../../../../components/common/confirmAction';
import { EmptyState } from '../../../../components/common/EmptyState';
import { IconButton } from '../../../../components/common/IconButton';
import { PagedList } from '../../../../components/common/PagedList';
import { useOpenPost } from '../../../../components/post/useOpenPost';
import { useDecisions } from '../../hooks/useDecisions';
import { QueueRow } from './QueueRow';
import { getQueueItemTitle } from './queueText';

export function ApprovedPosts({ layer }: { layer: Layer }) {
  const { t } = useTranslation();
  const openPost = useOpenPost();
  const queue = useLayerQueue(layer.id, 'approved');
  const sendDecision = useDecisions(layer.id, 'approved');

  async function confirmRemoval({ postId }: QueueItem) {
    const isConfirmed = await confirmAction({
      title: t('layers.approved.removal.title', { name: layer.name }),
      message: t('layers.approved.removal.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendDecision({ postIds: [postId], state: 'removed' });
    }
  }

  return (
    <PagedList
      query={queue}
      getKey={item => item.postId}
      renderItem={item => (
        <QueueRow
          item={item}
          disabled={item.post === null}
          onPress={() => item.post && openPost(item.post)}
          trailing={
            <IconButton
              variant="soft"
              icon="trash-outline"
              label={t('layers.approved.remove', {
                title: getQueueItemTitle(item),
              })}
              onPress={() => void confirmRemoval(item)}
            />
          }
        />
      )}
      emptyState={
        <EmptyState
          icon="images-outline"
          title={t('layers.detail.empty.title')}
          message={t('layers.approved.empty')}
        />
      }
    />
  );
}
