import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayerQueue, type QueueItem } from '../../../../api/layerQueueApi';
import type { Layer } from '../../../../api/layersApi';
import { confirmAction } from '../../../../components/common/confirmAction';
import { EmptyState } from '../../../../components/common/EmptyState';
import { PagedList } from '../../../../components/common/PagedList';
import { useDoubleTapGuard } from '../../../../hooks/useDoubleTapGuard';
import { useBackAction } from '../../../../navigation/useBackAction';
import { createThemedStyles } from '../../../../styles/theme';
import { useDecisions } from '../../hooks/useDecisions';
import { useQueueSelection } from '../../hooks/useQueueSelection';
import { PendingRow } from './PendingRow';
import { PreviewSheet } from './PreviewSheet';
import { QueueToolbar } from './QueueToolbar';
import { ApprovalButtons, type ApprovalState } from './ApprovalButtons';

interface PendingQueueProps {
  layer: Layer;
  onRefresh: () => Promise<unknown>;
}

export function PendingQueue({ layer, onRefresh }: PendingQueueProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const queue = useLayerQueue(layer.id, 'pending');
  const sendDecision = useDecisions(layer.id, 'pending');
  const selection = useQueueSelection(queue);
  const runSingleTap = useDoubleTapGuard();
  // The item outlives `isVisible`, so that the sheet keeps its content while it closes.
  const [preview, setPreview] = useState<{
    item?: QueueItem;
    isVisible: boolean;
  }>({ isVisible: false });
  const items = queue.data ?? [];
  useBackAction(selection.isActive, selection.endSelection);

  function decideItem({ postId }: QueueItem, state: ApprovalState) {
    void sendDecision({ postIds: [postId], state });
  }

  function decideAndPreviewNext(item: QueueItem, state: ApprovalState) {
    const nextItem =
      items[items.findIndex(({ postId }) => postId === item.postId) + 1];
    decideItem(item, state);
    setPreview({ item: nextItem ?? item, isVisible: nextItem !== undefined });
  }

  async function decideSelection(state: ApprovalState) {
    const postIds = selection.selectedIds;
    const isConfirmed =
      state === 'approved' ||
      (await confirmAction({
        title: t('layers.queue.rejection.title', { count: postIds.length }),
        message: t('layers.queue.rejection.message'),
        confirmLabel: t('layers.queue.rejected.action'),
        isDestructive: true,
      }));
    if (isConfirmed && (await sendDecision({ postIds, state }))) {
      selection.endSelection();
    }
  }

  return (
    <>
      {items.length > 0 && (
        <QueueToolbar pendingCount={layer.pendingCount} selection={selection} />
      )}
      <PagedList
        query={queue}
        onRefresh={onRefresh}
        getKey={item => item.postId}
        renderItem={item => (
          <PendingRow
            item={item}
            selection={selection}
            onPreview={() => setPreview({ item, isVisible: true })}
            onDecide={state => runSingleTap(() => decideItem(item, state))}
          />
        )}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            tone="verified"
            title={t('layers.queue.empty.title')}
            message={t(`layers.queue.empty.${layer.approvalMode}`)}
          />
        }
      />
      {selection.isActive && items.length > 0 && (
        <View style={styles.bulkActions}>
          <ApprovalButtons
            count={selection.selectedIds.length}
            onDecide={state => void decideSelection(state)}
          />
        </View>
      )}
      <PreviewSheet
        {...preview}
        pendingCount={layer.pendingCount}
        onClose={() => setPreview({ ...preview, isVisible: false })}
        onDecide={(item, state) =>
          runSingleTap(() => decideAndPreviewNext(item, state))
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bulkActions: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
