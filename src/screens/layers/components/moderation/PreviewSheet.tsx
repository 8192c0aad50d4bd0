import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { QueueItem } from '../../../../api/layerQueueApi';
import { AppText } from '../../../../components/common/AppText';
import { EmptyState } from '../../../../components/common/EmptyState';
import {
  Sheet,
  type SheetControlProps,
} from '../../../../components/common/Sheet';
import { ReviewMedia } from '../../../../components/post/ReviewMedia';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { spacing } from '../../../../styles/tokens';
import { joinMetadata } from '../../../../utils/text';
import { formatSubmission, getQueueItemTitle } from './queueText';
import { ApprovalButtons, type ApprovalState } from './ApprovalButtons';

interface PreviewSheetProps extends SheetControlProps {
  item?: QueueItem;
  pendingCount: number;
  onDecide: (item: QueueItem, state: ApprovalState) => void;
}

/** Has a fixed height, so that the buttons stay under the thumb from one item to the next. */
export function PreviewSheet({
  item,
  pendingCount,
  onDecide,
  ...sheetProps
}: PreviewSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      hasList
      title={t('layers.queue.waitingCount', { count: pendingCount })}
      footer={
        item && <ApprovalButtons onDecide={state => onDecide(item, state)} />
      }
    >
      {item && <PreviewContent key={item.postId} item={item} />}
    </Sheet>
  );
}

function PreviewContent({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const { post } = item;
  // The focus stays on the buttons while one item replaces another.
  useAnnouncement(`${getQueueItemTitle(item)}, ${formatSubmission(item)}`);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {post ? (
        <>
          <ReviewMedia post={post} style={styles.media} />
          {post.caption !== '' && (
            <AppText variant="bodyLarge">{post.caption}</AppText>
          )}
          <AppText variant="label">
            {joinMetadata(`@${post.author.handle}`, post.placeName)}
          </AppText>
        </>
      ) : (
        <EmptyState
          icon="eye-off-outline"
          tone="neutral"
          title={t('layers.queue.redacted.title')}
          message={t('layers.queue.redacted.message')}
        />
      )}
      <AppText variant="metadata">
        {t('layers.queue.submitted', { submission: formatSubmission(item) })}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  media: { flexGrow: 1, minHeight: 220, marginBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.screen },
});
