import type { QueueItem } from '../../../../api/layerQueueApi';
import { getPostTitle } from '../../../../components/post/postText';
import { i18n } from '../../../../i18n';
import { formatAge } from '../../../../utils/formatTime';
import { joinMetadata } from '../../../../utils/text';

export function getQueueItemTitle({ post }: QueueItem): string {
  return post ? getPostTitle(post) : i18n.t('layers.queue.redacted.title');
}

/** "@ana · 2 h": who submitted the item, and when. */
export function formatSubmission({
  submitter,
  submittedAt,
}: QueueItem): string {
  return joinMetadata(
    submitter
      ? `@${submitter.handle}`
      : i18n.t('layers.queue.unknownSubmitter'),
    formatAge(submittedAt),
  );
}
